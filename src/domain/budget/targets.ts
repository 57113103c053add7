import type { DayKey } from '../days/day';
import type { Minor } from '../money/money';
import { perNutrient, type Nutrient, type Nutrients } from '../nutrition/nutrients';

export const BUDGET_PERIODS = ['day', 'week', 'month'] as const;

export type BudgetPeriod = (typeof BUDGET_PERIODS)[number];

/** Every change that was ever made, oldest first. Each holds from its day on, and null ends a target. */
export interface TargetHistory {
  readonly budgets: readonly { period: BudgetPeriod; fromDay: DayKey; amountMinor: Minor | null }[];
  readonly goals: readonly { nutrient: Nutrient; fromDay: DayKey; amount: number | null }[];
}

export function budgetOn(
  { budgets }: TargetHistory,
  day: DayKey,
  period: BudgetPeriod = 'day',
): Minor | null {
  return budgets.findLast((change) => change.period === period && change.fromDay <= day)?.amountMinor ?? null;
}

export function goalsOn({ goals }: TargetHistory, day: DayKey): Nutrients {
  return perNutrient(
    (nutrient) =>
      goals.findLast((change) => change.nutrient === nutrient && change.fromDay <= day)?.amount ?? null,
  );
}
