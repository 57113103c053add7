import type { BudgetStatus } from '@/domain/budget/budget-status';
import type { PerNutrient } from '@/domain/nutrition/nutrients';
import type { Colors } from '@/ui/tokens';

/** For text and tags. */
export const STATUS_TONES = { within: 'accent', close: 'warning', over: 'danger' } as const satisfies Record<
  BudgetStatus,
  string
>;

/** For bars. */
export const STATUS_FILLS: Record<BudgetStatus, keyof Colors> = {
  within: 'accent',
  close: 'warningFill',
  over: 'danger',
};

export const NUTRIENT_FILLS: PerNutrient<keyof Colors> = {
  kcal: 'series1',
  protein: 'series2',
  carbs: 'series3',
  fat: 'series4',
};
