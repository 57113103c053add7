import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { budgetStatus } from '@/domain/budget/budget-status';
import { budgetOn, goalsOn, type TargetHistory } from '@/domain/budget/targets';
import type { DayKey } from '@/domain/days/day';
import type { Totals } from '@/domain/diary/totals';
import type { Minor } from '@/domain/money/money';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { space, type Colors } from '@/ui/tokens';
import { NUTRIENT_FILLS, STATUS_FILLS, STATUS_TONES } from '../diary/colors';
import { dotted } from '../format/formatter';
import { useFormat } from '../format/use-format';
import { useToday } from '../store/use-today';

interface FigureProps {
  readonly value: string;
  readonly note: string;
  /** Null with no budget or goal. */
  readonly fraction: number | null;
  readonly color: keyof Colors;
  readonly testID: string;
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  status: { maxWidth: '100%' },
  figures: { flexWrap: 'wrap' },
  figure: { flexGrow: 1, flexBasis: 76, minWidth: 'auto' },
});

function Figure({ value, note, fraction, color, testID }: FigureProps): ReactNode {
  return (
    <Column gap="xs" style={styles.figure} testID={testID} accessible>
      <Text variant="strong">{value}</Text>
      {fraction !== null && <Meter thin fraction={fraction} color={color} />}
      <Text variant="note">{note}</Text>
    </Column>
  );
}

interface Props {
  readonly day: DayKey;
  readonly totals: Totals;
  readonly targets: TargetHistory;
}

/** A day with no priced entry is not within its budget, it is unknown. */
function budgetOf({ day, totals, targets }: Props): Minor | null {
  return totals.priced > 0 ? budgetOn(targets, day) : null;
}

/** The day's name, with the colour of its cost in words. With large text that goes below the name. */
export function DayHeading(props: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const budget = budgetOf(props);
  const status = budget === null ? null : budgetStatus(props.totals.costMinor, budget);
  return (
    <Row wrap spread style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {format.nearDay(props.day, today)}
      </Text>
      {status && (
        <Tag tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} style={styles.status} />
      )}
    </Row>
  );
}

/** A day's cost, energy and protein, each against the budget or goal that holds on that day. */
export function DayFigures({ day, totals, targets }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { costMinor, nutrients, unknown, unpriced, entries } = totals;
  const budget = budgetOf({ day, totals, targets });
  const status = budget === null ? null : budgetStatus(costMinor, budget);
  const goals = goalsOn(targets, day);
  const leftMinor = (budget ?? 0) - costMinor;
  const known = (nutrient: 'kcal' | 'protein'): number | null =>
    unknown[nutrient] === entries && nutrients[nutrient] === 0 ? null : nutrients[nutrient];
  const caveats = dotted(
    unpriced > 0 && t('common.unpriced', { count: unpriced }),
    unknown.kcal + unknown.protein > 0 &&
      t('diary.lacksNutrients', { count: Math.max(unknown.kcal, unknown.protein) }),
  );
  return (
    <Column gap="xs">
      <Row top gap="md" style={styles.figures}>
        <Figure
          testID="plan-cost"
          value={format.money(costMinor)}
          note={
            status === null
              ? t('common.cost')
              : t(leftMinor < 0 ? 'common.overBy' : 'common.left', {
                  amount: format.money(Math.abs(leftMinor)),
                })
          }

          fraction={budget && costMinor / budget}
          color={STATUS_FILLS[status ?? 'within']}
        />
        <Figure
          testID="plan-kcal"
          value={format.energyValue(known('kcal'))}
          note={
            goals.kcal === null
              ? format.energyUnit
              : t('plan.figures.ofEnergy', { goal: format.energy(goals.kcal) })
          }
          fraction={goals.kcal && nutrients.kcal / goals.kcal}
          color={NUTRIENT_FILLS.kcal}
        />
        <Figure
          testID="plan-protein"
          value={format.grams(known('protein'))}
          note={
            goals.protein === null
              ? t('common.nutrientsShort.protein')
              : t('plan.figures.ofProtein', { goal: format.grams(goals.protein) })
          }
          fraction={goals.protein && nutrients.protein / goals.protein}
          color={NUTRIENT_FILLS.protein}
        />
      </Row>
      {caveats !== '' && <Text variant="note">{caveats}</Text>}
    </Column>
  );
}
