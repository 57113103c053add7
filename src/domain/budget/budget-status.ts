import type { Minor } from '../money/money';

export type BudgetStatus = 'within' | 'close' | 'over';

/** Compares whole numbers, since 5.60 / 7.00 is below 0.8 in floats. */
export function budgetStatus(spent: Minor, budget: Minor): BudgetStatus {
  if (spent > budget) return 'over';
  return 5 * spent < 4 * budget ? 'within' : 'close';
}
