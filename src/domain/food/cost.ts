import type { Quantity } from '../amounts/quantity';
import { over, ratio, times, type Ratio } from '../numbers/ratio';
import { amountOf, packageAmount } from './amount';
import type { Food } from './food';

/** What an amount in the food's unit costs, in minor units and not yet rounded. Null with no price. */
export function exactCost(food: Food, amount: Ratio): Ratio | null {
  const inPackage = packageAmount(food);
  if (food.priceMinor === null || inPackage === null) return null;
  return over(times(ratio(food.priceMinor, food.priceDivisor), amount), inPackage);
}

export function exactCostOf(food: Food, quantity: Quantity): Ratio | null {
  const amount = amountOf(food, quantity);
  return amount && exactCost(food, amount);
}
