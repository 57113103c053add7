import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { budgetStatus } from '@/domain/budget/budget-status';
import { budgetOn } from '@/domain/budget/targets';
import type { DayKey } from '@/domain/days/day';
import { countedOn, totalsOf } from '@/domain/diary/totals';
import { minor, type Minor } from '@/domain/money/money';
import { loadDay } from '@/store/diary/entry-queries';
import { loadTargets } from '@/store/settings/targets';
import { Column } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { STATUS_FILLS } from '../diary/colors';
import { useFormat } from '../format/use-format';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';

/** Where the day's budget would stand with this cost added. */
export function BudgetAfter({ day, costMinor }: { day: DayKey; costMinor: Minor | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const entries = useRead(loadDay, day)?.entries;
  const targets = useRead(loadTargets);
  const budget = targets && budgetOn(targets, day);
  if (!entries || !budget) return null;
  const spent = minor(totalsOf(countedOn(entries, today)).costMinor + (costMinor ?? 0));
  const status = budgetStatus(spent, budget);
  const amount = format.money(Math.abs(budget - spent));
  return (
    <Column gap="xs">
      <Meter fraction={spent / budget} color={STATUS_FILLS[status]} />
      <Text variant="note" tone={status === 'over' ? 'danger' : 'quiet'}>
        {t(status === 'over' ? 'diary.quantity.goesOver' : 'diary.quantity.leaves', { amount })}
      </Text>
    </Column>
  );
}
