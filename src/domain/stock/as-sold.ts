import type { StandardMeasure } from '../amounts/measures';
import { milliRatio, roundToMilli, type Milli, type Quantity } from '../amounts/quantity';
import { amountOf } from '../food/amount';
import type { Food } from '../food/food';
import { over, type Ratio } from '../numbers/ratio';

// Shops and cupboards hold food as it is sold, so these amounts are of dry rice even where it is logged cooked.

/** How a product's weight, volume and pieces relate. */
export type Conversions = Pick<Food, 'unit' | 'pieceGramsMilli' | 'densityMilli'>;

/** The exact amount in the product's unit, or null where the product does not say how to convert. */
export function soldAmount(food: Conversions, quantity: Quantity<StandardMeasure>): Ratio | null {
  return amountOf({ ...food, pack: null, serving: quantity }, quantity);
}

/** How much as sold it takes to eat `eaten`. */
export function beforeCooking(eaten: Milli, yieldMilli: Milli | null | undefined): Milli {
  return yieldMilli ? roundToMilli(over(milliRatio(eaten), milliRatio(yieldMilli))) : eaten;
}

/**
 * Each use is rounded to a thousandth, so sixteen ounces miss a pound by a little. So small a difference
 * is nothing: it keeps no offer alive, and puts no package on the list.
 */
export const CRUMB_MILLI = 25;
