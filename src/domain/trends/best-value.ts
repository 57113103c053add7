import { exactCost } from '../food/cost';
import { nutrientBasis, type Food, type FoodChoice, type FoodRef } from '../food/food';
import { roundToMinor, type Minor } from '../money/money';
import { approximate, decimalRatio, over, ratio, type Ratio } from '../numbers/ratio';
import { foodLacks } from './filling-in';

/** What foods are compared by: 25 g of protein, or 500 kcal. */
export const YARDSTICKS = { protein: 25, kcal: 500 } as const;

export type Yardstick = keyof typeof YARDSTICKS;

export interface ValuedFood extends FoodChoice<FoodRef> {
  readonly costMinor: Minor;
  /** How much of the food holds the yardstick, in its unit. */
  readonly amount: number;
}

export interface ValueRanking {
  /** Cheapest first. */
  readonly ranked: readonly ValuedFood[];
  /** They have no full price, or the nutrient is not known. */
  readonly leftOut: readonly FoodChoice<FoodRef>[];
}

function amountHolding(food: Food, yardstick: Yardstick): Ratio | null {
  const density = decimalRatio((food.nutrients[yardstick] ?? 0).toFixed(6));
  return density.top === 0n ? null : over(ratio(YARDSTICKS[yardstick] * nutrientBasis(food.unit)), density);
}

/** A food with no full price never ranks, since it would look cheaper than it is. */
export function rankByValue(ownFoods: readonly FoodChoice<FoodRef>[], yardstick: Yardstick): ValueRanking {
  // A batch is its recipe at an older price.
  const foods = ownFoods.filter(({ origin }) => origin.kind !== 'batch');
  const priced = foods.filter(({ food }) => !foodLacks(food, 'cost'));
  const valued = priced.flatMap(({ origin, food }) => {
    const amount = amountHolding(food, yardstick);
    const cost = amount && exactCost(food, amount);
    if (!amount || !cost) return [];
    return {
      unrounded: approximate(cost),
      origin,
      food,
      costMinor: roundToMinor(cost),
      amount: approximate(amount),
    };
  });
  return {
    ranked: valued.sort((a, b) => a.unrounded - b.unrounded),
    leftOut: foods.filter(({ food }) => foodLacks(food, 'cost') || food.nutrients[yardstick] === null),
  };
}
