import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { budgetOn } from '@/domain/budget/targets';
import { isWithin, type DayKey } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import { periodOf, periodProgress } from '@/domain/periods/period';
import { loadSpending } from '@/store/planning/period-spending';
import { loadTargets } from '@/store/settings/targets';
import { Text } from '@/ui/text';
import { dotted } from '../format/formatter';
import { usePreferences } from '../format/use-format';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';

const PERIODS = ['week', 'month'] as const;

interface LineProps {
  readonly period: (typeof PERIODS)[number];
  readonly day: DayKey;
  readonly budgetMinor: Minor;
}

function PeriodLine({ period, day, budgetMinor }: LineProps): ReactNode {
  const { t } = useTranslation();
  const { format, firstWeekday } = usePreferences();
  const today = useToday();
  const spending = useRead(loadSpending, periodOf(period, day, firstWeekday));
  if (!spending) return null;

  const { range, costMinor, unpriced } = spending;
  const { leftMinor, pace } = periodProgress(range, costMinor, budgetMinor, today);
  const figures = {
    spent: format.money(costMinor),
    budget: format.money(budgetMinor),
    date: format.day(range.from, period === 'week' ? 'dayMonth' : 'month'),
  };
  const rest = pace
    ? t('plan.periods.perDay', { count: pace.days, amount: format.money(pace.perDayMinor) })
    : t(leftMinor < 0 ? 'common.overBy' : 'common.left', { amount: format.money(Math.abs(leftMinor)) });
  return (
    <Text variant="note" tone={leftMinor < 0 ? 'danger' : 'quiet'} testID={`${period}-budget`}>
      {dotted(
        t(`plan.periods.${isWithin(today, range) ? 'current' : 'other'}.${period}`, figures),
        rest,
        unpriced > 0 && t('common.unpriced', { count: unpriced }),
      )}
    </Text>
  );
}

/** A line for the weekly and for the monthly budget, where they were set on this day. */
export function PeriodBudgets({ day }: { day: DayKey }): ReactNode {
  const targets = useRead(loadTargets);
  return PERIODS.map((period) => {
    const budgetMinor = targets && budgetOn(targets, day, period);
    return budgetMinor ? (
      <PeriodLine key={period} period={period} day={day} budgetMinor={budgetMinor} />
    ) : null;
  });
}
