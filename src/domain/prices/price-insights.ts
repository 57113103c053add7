import { unitOf, type MeasureSystem, type StandardMeasure, type Unit } from '../amounts/measures';
import { quantityOf } from '../amounts/quantity';
import type { DayKey } from '../days/day';
import { approximate, exceeds, over, ratio, times, type Ratio } from '../numbers/ratio';
import { soldAmount, type Conversions } from '../stock/as-sold';
import type { Price, PriceTag } from './price';
import { shelfPricesByShop } from './shelf-price';

const SHELF_MEASURES: Record<MeasureSystem, Record<Unit, StandardMeasure>> = {
  metric: { g: 'kg', ml: 'l', pc: 'pc' },
  us: { g: 'lb', ml: 'l', pc: 'pc' },
};

/** What prices are compared by: the kind of measure that the product is sold in, and pounds for American packs. */
export function comparisonMeasure({ measure }: PriceTag['pack']): StandardMeasure {
  return SHELF_MEASURES[measure === 'lb' || measure === 'oz' ? 'us' : 'metric'][unitOf(measure)];
}

/** Minor units for one `per`, as sold and not rounded. Null where the package cannot be converted. */
export function unitPrice(
  food: Conversions,
  { priceMinor, pack }: Pick<PriceTag, 'priceMinor' | 'pack'>,
  per: StandardMeasure,
): Ratio | null {
  const inPack = soldAmount(food, pack);
  const inOne = soldAmount(food, quantityOf(1, per));
  return inPack && inOne && over(times(ratio(priceMinor), inOne), inPack);
}

export interface ComparedPrice {
  readonly price: Price;
  readonly perUnit: Ratio;
}

/** The prices that can be compared, in the same order. */
export function comparedPrices(
  food: Conversions,
  prices: readonly Price[],
  per: StandardMeasure,
): ComparedPrice[] {
  return prices.flatMap((price) => {
    const perUnit = unitPrice(food, price, per);
    return perUnit ? [{ price, perUnit }] : [];
  });
}

/** Each shop's shelf price, cheapest first. */
export function rankShops(
  food: Conversions,
  history: readonly Price[],
  per: StandardMeasure,
  today: DayKey,
): ComparedPrice[] {
  return comparedPrices(food, [...shelfPricesByShop(food, history, today).values()], per).sort(
    (a, b) => Number(exceeds(a.perUnit, b.perUnit)) - Number(exceeds(b.perUnit, a.perUnit)),
  );
}

/** The first of a ranking, where it is cheaper than another shop and ties with none. */
export function cheapestOf([first, second]: readonly ComparedPrice[]): ComparedPrice | null {
  return first && second && exceeds(second.perUnit, first.perUnit) ? first : null;
}

export interface ShrunkPack {
  readonly before: Price;
  readonly after: Price;
  /** How much dearer the same amount became: 0.11 is 11%. */
  readonly rise: number;
}

/**
 * Whether the package sold now replaced a larger one at the same price or less. Offers say nothing about that,
 * and nor does another shop's size.
 */
export function shrunkPack(food: Conversions, history: readonly Price[]): ShrunkPack | null {
  const normal = history.flatMap((price) => {
    const size = price.isOffer ? null : soldAmount(food, price.pack);
    return size ? [{ price, size }] : [];
  });
  const shop = normal.at(-1)?.price.shop ?? null;
  const run = normal.filter(({ price }) => shop === null || price.shop === null || price.shop === shop);
  const now = run.at(-1)?.size;
  const index = run.findLastIndex(({ size }) => now && (exceeds(size, now) || exceeds(now, size)));
  const [before, after] = [run[index], run[index + 1]];
  if (!before || !after || !exceeds(before.size, after.size)) return null;
  if (before.price.priceMinor === 0 || after.price.priceMinor < before.price.priceMinor) return null;
  const dearer = ratio(after.price.priceMinor, before.price.priceMinor);
  const rise = approximate(times(dearer, over(before.size, after.size))) - 1;
  // 454 g and a pound are one package.
  return approximate(over(after.size, before.size)) > 0.995
    ? null
    : { before: before.price, after: after.price, rise };
}
