import { roundToMilli, type Milli, type Quantity } from '../amounts/quantity';
import { amountOf } from '../food/amount';
import { exactCost } from '../food/cost';
import { nutrientBasis, type Food, type FoodRef } from '../food/food';
import { roundToMinor, type Minor } from '../money/money';
import { approximate } from '../numbers/ratio';
import { scaleNutrients, type Nutrients } from '../nutrition/nutrients';
import type { Slot } from './meal';

/** An amount of something, with its cost and nutrients fixed. */
export interface Helping {
  /** Empty for a quick add that was given no name. */
  readonly name: string;
  readonly source: FoodRef | null;
  /** The copy that the figures were computed from. Null where they were typed or imported. */
  readonly food: Food | null;
  readonly quantity: Quantity | null;
  /** The quantity in the food's unit, for adding up. */
  readonly amountMilli: Milli | null;
  readonly costMinor: Minor | null;
  readonly nutrients: Nutrients;
  readonly eatingOut: boolean;
}

/** A helping in the diary. */
export interface Entry extends Helping, Slot {
  readonly id: string;
  /** Planned entries count toward nothing until they are marked as eaten. */
  readonly planned: boolean;
  /** When it was logged or marked as eaten, as an ISO instant. */
  readonly loggedAt: string;
}

/** Null where the food cannot be measured that way. */
export function helpingOf(food: Food, quantity: Quantity, source: FoodRef | null = null): Helping | null {
  const amount = amountOf(food, quantity);
  if (amount === null) return null;
  const cost = exactCost(food, amount);
  return {
    name: food.name,
    source,
    food,
    quantity,
    amountMilli: roundToMilli(amount),
    costMinor: cost && roundToMinor(cost),
    nutrients: scaleNutrients(food.nutrients, approximate(amount), nutrientBasis(food.unit)),
    eatingOut: false,
  };
}

/** A helping that is only its figures, with no food behind it. */
export function freeHelping(
  figures: Pick<Helping, 'name' | 'costMinor' | 'nutrients'> &
    Partial<Pick<Helping, 'quantity' | 'eatingOut'>>,
): Helping {
  return { source: null, food: null, quantity: null, amountMilli: null, eatingOut: false, ...figures };
}

/** The food to recompute a helping from: today's, unless it is gone or is measured differently now. */
export function foodToRecompute({ food, quantity }: Helping, current: Food | undefined): Food | null {
  const fits = current && quantity && current.unit === food?.unit && amountOf(current, quantity) !== null;
  return fits ? current : food;
}

/** The same helping from another food or quantity. It stays as it is where that cannot be worked out. */
export function recomputed<Kind extends Helping>(
  helping: Kind,
  food: Food | null,
  quantity: Quantity | null = helping.quantity,
): Kind {
  const fresh = food && quantity && helpingOf(food, quantity, helping.source);
  return fresh ? { ...helping, ...fresh, eatingOut: helping.eatingOut } : helping;
}

/** `food` at the price, and so the package, that `priced` had. */
export function withPriceOf(food: Food, priced: Food): Food {
  const { priceMinor, pack, yieldMilli, priceDivisor, priceIsPartial } = priced;
  return { ...food, priceMinor, pack, yieldMilli, priceDivisor, priceIsPartial };
}
