import { budgetStatus, type BudgetStatus } from '../budget/budget-status';
import type { BudgetPeriod } from '../budget/targets';
import { daysBetween, isWithin, monthOf, weekOf, type DayKey, type DayRange } from '../days/day';
import { minor, type Minor } from '../money/money';

/** The day, week or month that a day is in. */
export function periodOf(period: BudgetPeriod, day: DayKey, firstWeekday: number): DayRange {
  if (period === 'day') return { from: day, to: day };
  return period === 'week' ? weekOf(day, firstWeekday) : monthOf(day);
}

interface PeriodProgress {
  readonly status: BudgetStatus;
  /** Below 0 once the budget is passed. */
  readonly leftMinor: Minor;
  /** What is left, shared among the remaining days with today among them. Null outside the period, or over budget. */
  readonly pace: { readonly perDayMinor: Minor; readonly days: number } | null;
}

export function periodProgress(range: DayRange, spent: Minor, budget: Minor, today: DayKey): PeriodProgress {
  const leftMinor = minor(budget - spent);
  const days = daysBetween(today, range.to) + 1;
  return {
    status: budgetStatus(spent, budget),
    leftMinor,
    // Rounded down, so that spending this much every day keeps to the budget.
    pace:
      isWithin(today, range) && leftMinor >= 0
        ? { perDayMinor: minor(Math.floor(leftMinor / days)), days }
        : null,
  };
}
