import { countRatio } from '../amounts/count';
import { isStandard, standardSize, unitOf, type Unit } from '../amounts/measures';
import { milli, quantityOf, roundToMilli, type Milli, type Quantity } from '../amounts/quantity';
import type { Food } from '../food/food';
import { minor, type Minor } from '../money/money';
import { ratio, times } from '../numbers/ratio';
import { UNKNOWN_NUTRIENTS } from '../nutrition/nutrients';
import type { BasketItem } from './inflation';

/** One entry's cost is rounded, so a price is read from this many days of them. */
export const PRICE_WINDOW_DAYS = 30;

/** An entry with no product behind it, such as an imported one. */
export interface LoggedAmount extends Quantity {
  readonly name: string;
  readonly costMinor: Minor | null;
}

interface Tally {
  readonly name: string;
  readonly unit: Unit;
  readonly amountMilli: Milli;
  readonly costMinor: Minor;
}

/** By name and kind of measure. A measure of unknown size, such as a slice, is compared only with itself. */
function tallied(entries: readonly LoggedAmount[]): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  for (const { name, count, measure, costMinor } of entries) {
    const [unit, size] = isStandard(measure)
      ? [unitOf(measure), standardSize(measure)]
      : (['pc', ratio(1)] as const);
    const key = `${isStandard(measure) ? unit : measure} ${name.toLowerCase()}`;
    const before = tallies.get(key);
    tallies.set(key, {
      name,
      unit,
      amountMilli: milli((before?.amountMilli ?? 0) + roundToMilli(times(countRatio(count), size))),
      costMinor: minor((before?.costMinor ?? 0) + (costMinor ?? 0)),
    });
  }
  return tallies;
}

function foodAt({ name, unit }: Tally, price: Tally | undefined): Food {
  const pack = price?.amountMilli ? quantityOf(price.amountMilli / 1000, unit) : null;
  return {
    name,
    unit,
    pack,
    priceMinor: price && pack ? price.costMinor : null,
    serving: quantityOf(1, unit),
    nutrients: UNKNOWN_NUTRIENTS,
  };
}

/** Foods that have no record of prices, priced at what their entries cost around each of the two dates. */
export function loggedBasket(
  entries: Record<'eaten' | 'now' | 'earlier', readonly LoggedAmount[]>,
): BasketItem[] {
  const pricesOf = (when: 'now' | 'earlier'): Map<string, Tally> =>
    tallied(entries[when].filter(({ costMinor }) => costMinor !== null));
  const [now, earlier] = [pricesOf('now'), pricesOf('earlier')];
  return [...tallied(entries.eaten)].map(([key, eaten]) => ({
    key,
    productId: null,
    amountMilli: eaten.amountMilli,
    now: foodAt(eaten, now.get(key)),
    earlier: foodAt(eaten, earlier.get(key)),
  }));
}
