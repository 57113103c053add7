import { milliRatio, type Milli } from '../amounts/quantity';
import { exactCost } from '../food/cost';
import type { Food } from '../food/food';
import { roundToMinor, type Minor } from '../money/money';

/** What an amount as sold is worth at the food's price. Null with no price. */
export function worthOf(food: Food, amountMilli: Milli): Minor | null {
  const cost = exactCost({ ...food, yieldMilli: undefined }, milliRatio(amountMilli));
  return cost && roundToMinor(cost);
}
