import { budgetOn, type TargetHistory } from '../budget/targets';
import { daysOf, type DayRange } from '../days/day';
import { minor, type Minor } from '../money/money';

/** The weekly budget, or else the seven daily ones together. Null where a day has neither. */
export function weekBudget(targets: TargetHistory, week: DayRange): Minor | null {
  const daily = daysOf(week).flatMap((day) => budgetOn(targets, day) ?? []);
  const dailyTogether = daily.length === 7 ? minor(daily.reduce((sum, budget) => sum + budget, 0)) : null;
  return budgetOn(targets, week.to, 'week') ?? dailyTogether;
}
