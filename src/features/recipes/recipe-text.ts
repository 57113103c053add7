import type { TFunction } from 'i18next';
import { dotted, type Formatter } from '@/components/format/formatter';
import type { Milli } from '@/domain/amounts/quantity';
import { servedQuantity, type Batch } from '@/domain/recipes/batch';
import type { RecipeYield } from '@/domain/recipes/recipe';

/** "6 portions · 1.8 kg". */
export function yieldText({ portions, weight }: RecipeYield, format: Formatter): string {
  return dotted(
    portions && format.quantity({ count: portions, measure: 'portion' }),
    weight && format.quantity(weight),
  );
}

/** "3 portions left · 1 portion planned". */
export function remainsText(
  { food, leftMilli, plannedMilli }: Batch,
  format: Formatter,
  t: TFunction,
): string {
  const amountOf = (amountMilli: Milli): string => format.quantity(servedQuantity(food, amountMilli));
  return dotted(
    leftMilli > 0 && t('recipes.batch.left', { amount: amountOf(leftMilli) }),
    plannedMilli > 0 && t('recipes.batch.planned', { amount: amountOf(plannedMilli) }),
  );
}
