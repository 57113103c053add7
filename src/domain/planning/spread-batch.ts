import { milli } from '../amounts/quantity';
import { helpingOf, type Helping } from '../diary/entry';
import type { Slot } from '../diary/meal';
import { servedQuantity, withoutCrumbs, type Batch } from '../recipes/batch';

const PORTION_MILLI = 1000;

/** How many meals what is left makes. A pot that was only weighed can be shared among any number. */
export function mealsLeftIn({ food, leftMilli }: Batch): number | null {
  if (food.unit !== 'pc') return null;
  const whole = Math.floor(leftMilli / PORTION_MILLI);
  return whole + (withoutCrumbs(leftMilli - whole * PORTION_MILLI) > 0 ? 1 : 0);
}

/** A portion for each slot while they last, or equal shares of a pot that was only weighed. */
export function spreadBatch({ id, food, leftMilli }: Batch, slots: readonly Slot[]): (Helping & Slot)[] {
  const eachMilli = food.unit === 'pc' ? PORTION_MILLI : Math.floor(leftMilli / slots.length / 1000) * 1000;
  return slots.flatMap((slot, index) => {
    const amountMilli = withoutCrumbs(Math.min(eachMilli, leftMilli - index * eachMilli));
    const helping =
      amountMilli > 0 && helpingOf(food, servedQuantity(food, milli(amountMilli)), { kind: 'batch', id });
    return helping ? [{ ...helping, ...slot }] : [];
  });
}
