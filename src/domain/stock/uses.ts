import { milliRatio, roundToMilli } from '../amounts/quantity';
import type { Helping } from '../diary/entry';
import { amountOf, packageAmount } from '../food/amount';
import type { IngredientUse } from '../food/food';
import { over, times } from '../numbers/ratio';

/** A helping's share of its recipe's ingredients. A batch's portion takes none, and nor does a meal out. */
export function ingredientsOf({ food, quantity, source, eatingOut }: Helping): IngredientUse[] {
  if (!food?.ingredients || !quantity || eatingOut || source?.kind === 'batch') return [];
  const eaten = amountOf(food, quantity);
  const pot = packageAmount(food);
  if (!eaten || !pot) return [];
  return food.ingredients.map(({ productId, amountMilli }) => ({
    productId,
    amountMilli: roundToMilli(times(milliRatio(amountMilli), over(eaten, pot))),
  }));
}
