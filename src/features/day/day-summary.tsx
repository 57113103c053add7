import Flame from 'lucide-react-native/icons/flame';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_FILLS, STATUS_TONES } from '@/components/diary/colors';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { PeriodBudgets } from '@/components/periods/period-budgets';
import { budgetStatus } from '@/domain/budget/budget-status';
import { budgetOn, goalsOn, type TargetHistory } from '@/domain/budget/targets';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { lacksNutrient, totalsOf } from '@/domain/diary/totals';
import type { Minor } from '@/domain/money/money';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { NutrientTotals } from './nutrient-totals';

interface Props {
  readonly day: DayKey;
  readonly today: DayKey;
  /** Those that count toward the day. */
  readonly entries: readonly Entry[];
  readonly targets: TargetHistory;
  readonly streak: number;
  readonly onSetBudget: () => void;
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  label: { flexGrow: 1 },
  link: { marginRight: -12 },
});

function BudgetLeft({ spent, budget }: { spent: Minor; budget: Minor }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const status = budgetStatus(spent, budget);
  const amount = format.money(Math.abs(budget - spent));
  return (
    <View testID="budget-status" style={styles.end}>
      <Text variant="strong" tone={STATUS_TONES[status]}>
        {t(status === 'over' ? 'common.overBy' : 'common.left', { amount })}
      </Text>
      <Text variant="note">{t(`diary.budget.${status}`, { amount: format.money(budget) })}</Text>
    </View>
  );
}

export function DaySummary({ day, today, entries, targets, streak, onSetBudget }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = totalsOf(entries);
  const budget = budgetOn(targets, day);
  const label = t(day > today ? 'diary.plannedSpend' : day === today ? 'diary.spentToday' : 'diary.spent');
  const spend = format.money(totals.costMinor);
  const spoken = t('diary.totalsSpoken', {
    label,
    amount: spend,
    energy: format.energy(totals.nutrients.kcal),
  });
  const incomplete = entries.filter(lacksNutrient).length;
  const lacks = dotted(
    totals.unpriced > 0 && t('common.unpriced', { count: totals.unpriced }),
    incomplete > 0 && t('diary.lacksNutrients', { count: incomplete }),
  );
  return (
    <Card>
      <Column gap="xs">
        <Row wrap>
          <Text variant="label" tone="quiet" style={styles.label}>
            {label}
          </Text>
          {day > today && <Tag label={t('diary.planned')} />}
          <Tag
            testID="streak"
            icon={Flame}
            tone={streak > 0 ? 'accent' : 'quiet'}
            label={t('diary.streak', { count: streak })}
          />
        </Row>
        <Row wrap spread aria-live="polite" aria-atomic>
          <Total testID="day-spend" spoken={spoken} aria-live={undefined}>
            {spend}
          </Total>
          {budget !== null && <BudgetLeft spent={totals.costMinor} budget={budget} />}
          {budget === null && day >= today && (
            <Button kind="plain" label={t('diary.setBudget')} style={styles.link} onPress={onSetBudget} />
          )}
        </Row>
        {budget !== null && (
          <Meter
            testID="budget-bar"
            label={t('diary.budgetUsed')}
            fraction={totals.costMinor / budget}
            color={STATUS_FILLS[budgetStatus(totals.costMinor, budget)]}
          />
        )}
        <PeriodBudgets day={day} />
      </Column>
      <NutrientTotals totals={totals} goals={goalsOn(targets, day)} />
      {lacks !== '' && <Text variant="note">{lacks}</Text>}
    </Card>
  );
}
