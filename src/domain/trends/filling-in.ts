import { withPriceOf } from '../diary/entry';
import type { Food } from '../food/food';
import { perNutrient } from '../nutrition/nutrients';
import type { Figure } from './trend';

export function foodLacks(food: Food, figure: Figure): boolean {
  if (figure === 'cost') return food.priceMinor === null || food.priceIsPartial === true;
  return food.nutrients[figure] === null || food.nutrientsArePartial === true;
}

/**
 * A copy of a food with the figure that it lacks taken from today's food. Null where it lacks nothing, where
 * today's food lacks the same, or where that is measured differently. What the copy knew in full stays.
 */
export function filledIn(copy: Food, current: Food, figure: Figure): Food | null {
  if (!foodLacks(copy, figure) || foodLacks(current, figure) || copy.unit !== current.unit) return null;
  if (figure === 'cost') {
    const { pieceGramsMilli = current.pieceGramsMilli, densityMilli = current.densityMilli } = copy;
    return { ...withPriceOf(copy, current), pieceGramsMilli, densityMilli };
  }
  const nutrients = copy.nutrientsArePartial
    ? current.nutrients
    : perNutrient((nutrient) => copy.nutrients[nutrient] ?? current.nutrients[nutrient]);
  return { ...copy, nutrients, nutrientsArePartial: current.nutrientsArePartial };
}
