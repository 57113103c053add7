import { countRatio } from '../amounts/count';
import { milli, milliRatio, quantityOf, type Milli, type Quantity } from '../amounts/quantity';
import type { DayKey } from '../days/day';
import { amountOf } from '../food/amount';
import { exactCost, exactCostOf } from '../food/cost';
import type { Food, FoodChoice, FoodRef } from '../food/food';
import { roundToMinor, type Minor } from '../money/money';
import { approximate, over, ratio } from '../numbers/ratio';

export type BatchEnding = 'finished' | 'thrownAway';

/** One cooked pot. Amounts are in its food's unit. */
export interface Batch {
  readonly id: string;
  /** Null once the recipe has been deleted. */
  readonly recipeId: string | null;
  /** At the prices of the day it was cooked. */
  readonly food: Food;
  readonly photoFile: string | null;
  readonly cookedDay: DayKey;
  /** An ISO instant. */
  readonly cookedAt: string;
  /** Neither eaten nor planned. */
  readonly leftMilli: Milli;
  readonly plannedMilli: Milli;
}

/** Three thirds of a portion add up to 0.999, and the last thousandth is no leftover. */
export const CRUMBS_MILLI = 10;

export function withoutCrumbs(amountMilli: number): Milli {
  return milli(amountMilli > CRUMBS_MILLI ? amountMilli : 0);
}

export function servingsIn(food: Food, amountMilli: Milli): number {
  return approximate(over(milliRatio(amountMilli), amountOf(food, food.serving) ?? ratio(1)));
}

/** Part of a pot in the measure that it is served in: "2.5 portions", "850 g". */
export function servedQuantity(food: Food, amountMilli: Milli): Quantity {
  const count = servingsIn(food, amountMilli) * approximate(countRatio(food.serving.count));
  return quantityOf(Number(count.toFixed(2)), food.serving.measure);
}

/** A serving, or the rest where less than that is left. */
export function nextHelpingOf({ food, leftMilli }: Batch): Quantity {
  return leftMilli > 0 && servingsIn(food, leftMilli) < 1 ? servedQuantity(food, leftMilli) : food.serving;
}

export function batchChoice({ id, food }: Batch): FoodChoice<FoodRef> {
  return { origin: { kind: 'batch', id }, food };
}

export function costOfPart(food: Food, amountMilli: Milli): Minor | null {
  const cost = exactCost(food, milliRatio(amountMilli));
  return cost && roundToMinor(cost);
}

export function potCost(food: Food): Minor | null {
  const cost = exactCostOf(food, quantityOf(1, 'package'));
  return cost && roundToMinor(cost);
}

/** A cooked pot that lacked prices, at its recipe's cost now. Null where it lacked none, or none has come. */
export function withFullerPrice(cooked: Food, recipe: Food): Food | null {
  const [then, now] = [potCost(cooked), potCost(recipe)];
  if (now === null || (then !== null && !cooked.priceIsPartial)) return null;
  if (recipe.priceIsPartial && then !== null && now <= then) return null;
  // The price is for the whole pot, so it holds even if the recipe's yield has changed since.
  const { priceMinor, priceDivisor, priceIsPartial } = recipe;
  return { ...cooked, priceMinor, priceDivisor, priceIsPartial };
}
