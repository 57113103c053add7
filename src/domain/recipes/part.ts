import { quantityOf, type Quantity } from '../amounts/quantity';
import { freeHelping, helpingOf, type Helping } from '../diary/entry';
import type { Food } from '../food/food';
import { UNKNOWN_NUTRIENTS } from '../nutrition/nutrients';

export const WHOLE_POT = quantityOf(1, 'package');

/** The figures of an amount of a food, by default one serving. They are unknown where it cannot be measured so. */
export function partOf(food: Food, quantity: Quantity = food.serving): Helping {
  return (
    helpingOf(food, quantity) ??
    freeHelping({ name: food.name, costMinor: null, nutrients: UNKNOWN_NUTRIENTS })
  );
}
