import type { Quantity } from '../amounts/quantity';
import type { Food } from '../food/food';
import { foodToRecompute, recomputed, withPriceOf, type Entry } from './entry';
import { sameQuantity } from './logged-quantity';

export interface QuantityEdit {
  readonly edited: Entry;
  /** The same amount at the price it was logged at, where that costs something else. */
  readonly atLoggedPrice: Entry | null;
}

/** An entry with another quantity is worked out from the food as it is now. With the same one it stays as logged. */
export function withQuantity(entry: Entry, quantity: Quantity, current: Food | undefined): QuantityEdit {
  const food = foodToRecompute(entry, current);
  if (sameQuantity(quantity, entry.quantity) || !food || !entry.food)
    return { edited: entry, atLoggedPrice: null };
  const edited = recomputed(entry, food, quantity);
  const kept = recomputed(entry, withPriceOf(food, entry.food), quantity);
  const differs = kept !== entry && kept.costMinor !== null && kept.costMinor !== edited.costMinor;
  return { edited, atLoggedPrice: differs ? kept : null };
}
