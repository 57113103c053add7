import { recomputed, withPriceOf, type Helping } from '../diary/entry';
import type { Food } from '../food/food';
import { NUTRIENTS } from '../nutrition/nutrients';

// Both mends start from the entry's own copy, so a serving that was resized since changes nothing.

/** An unpriced helping at the product's price. Null where it has a price, or the package does not convert. */
export function pricedHelping<Kind extends Helping>(helping: Kind, current: Food): Kind | null {
  const { food, costMinor } = helping;
  if (food === null || costMinor !== null) return null;
  const priced = recomputed(helping, {
    ...withPriceOf(food, current),
    pieceGramsMilli: food.pieceGramsMilli ?? current.pieceGramsMilli,
    densityMilli: food.densityMilli ?? current.densityMilli,
  });
  return priced.costMinor === null ? null : priced;
}

export function nutrientsDiffer(a: Food, b: Food): boolean {
  return NUTRIENTS.some(
    (nutrient) => a.nutrients[nutrient]?.toFixed(3) !== b.nutrients[nutrient]?.toFixed(3),
  );
}

/** A helping with the product's nutrients and its own cost. Null where it has them, or is in another unit. */
export function correctedHelping<Kind extends Helping>(helping: Kind, current: Food): Kind | null {
  const { food, costMinor } = helping;
  if (food?.unit !== current.unit || !nutrientsDiffer(food, current)) return null;
  return { ...recomputed(helping, { ...food, nutrients: current.nutrients }), costMinor };
}
