import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATUS_FILLS, STATUS_TONES } from '@/components/diary/colors';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { budgetStatus } from '@/domain/budget/budget-status';
import type { TargetHistory } from '@/domain/budget/targets';
import { addDays, type DayRange } from '@/domain/days/day';
import { totalsOf } from '@/domain/diary/totals';
import { weekBudget } from '@/domain/periods/week-budget';
import type { Week } from '@/store/planning/week';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Total } from '@/ui/total';
import { RepeatSheet } from './repeat-sheet';

interface Props {
  readonly week: Week;
  readonly targets: TargetHistory;
  readonly reach: DayRange;
}

const styles = StyleSheet.create({ dates: { paddingVertical: space.sm } });

export function WeekSummary({ week: { range, entries }, targets, reach }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [isRepeating, setRepeating] = useState(false);
  const { costMinor, priced, unpriced } = totalsOf(entries);
  const plannedMinor = totalsOf(entries.filter(({ planned }) => planned)).costMinor;
  const budget = weekBudget(targets, range);
  const status = budget !== null && priced > 0 ? budgetStatus(costMinor, budget) : null;
  const [before, after] = [addDays(range.from, -1), addDays(range.to, 1)];
  return (
    <Card rows testID="week-summary">
      <Row gap="none">
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" grow style={styles.dates}>
          {format.dayRange(range)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('plan.week.previous')}
          disabled={before < reach.from}
          onPress={() => go.toSection('Week', { day: before })}
        />
        <IconButton
          icon={ChevronRight}
          label={t('plan.week.next')}
          disabled={after > reach.to}
          onPress={() => go.toSection('Week', { day: after })}
        />
      </Row>
      <Column>
        <Row wrap spread>
          <Total testID="week-cost">{format.money(costMinor)}</Total>
          {budget !== null && (
            <Text variant="label" tone={status ? STATUS_TONES[status] : 'quiet'} testID="week-status">
              {t(costMinor > budget ? 'plan.week.over' : 'plan.week.left', {
                amount: format.money(Math.abs(budget - costMinor)),
                budget: format.money(budget),
              })}
            </Text>
          )}
        </Row>
        {budget !== null && <Meter fraction={costMinor / budget} color={STATUS_FILLS[status ?? 'within']} />}
        <Column gap="xs">
          <Text variant="note">
            {entries.length === 0
              ? t('plan.week.empty')
              : dotted(
                  status && t(`common.status.${status}`),
                  t('plan.week.eaten', { amount: format.money(costMinor - plannedMinor) }),
                  t('plan.week.planned', { amount: format.money(plannedMinor) }),
                  unpriced > 0 && t('common.unpriced', { count: unpriced }),
                )}
          </Text>
          <Row>
            <Chip icon={Repeat} label={t('plan.repeat.title')} onPress={() => setRepeating(true)} />
          </Row>
        </Column>
      </Column>
      {isRepeating && <RepeatSheet week={range} onClose={() => setRepeating(false)} />}
    </Card>
  );
}
