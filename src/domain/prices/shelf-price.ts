import { daysBetween, type DayKey } from '../days/day';
import type { Food } from '../food/food';
import { soldAmount, type Conversions } from '../stock/as-sold';
import type { Price, PriceTag } from './price';

/** Shops change their offers weekly. */
const OFFER_DAYS = 7;

/** What the shelf most likely says today: the latest of these prices, passing over offers that have run out. */
function shelfPrice(food: Conversions, oldestFirst: readonly Price[], today: DayKey): Price | null {
  const usable = oldestFirst.filter(({ pack }) => soldAmount(food, pack) !== null);
  const standing = usable.findLast(({ isOffer, day }) => !isOffer || daysBetween(day, today) < OFFER_DAYS);
  return standing ?? usable.at(-1) ?? null;
}

/** The shelf price at each shop that has one, by the shop's name. */
export function shelfPricesByShop(
  food: Conversions,
  oldestFirst: readonly Price[],
  today: DayKey,
): Map<string, Price> {
  const byShop = new Map<string, Price>();
  for (const shop of new Set(oldestFirst.map((price) => price.shop))) {
    const price = shelfPrice(
      food,
      oldestFirst.filter((other) => other.shop === shop),
      today,
    );
    if (shop !== null && price !== null) byShop.set(shop, price);
  }
  return byShop;
}

/** What a product is likely to cost. */
export interface ExpectedPrices {
  /** Last paid or typed, wherever that was. */
  readonly usualPrice: PriceTag | null;
  /** A list and no Map, so that a line that is read again can be seen to be the same. */
  readonly shopPrices: readonly (readonly [shop: string, PriceTag])[];
}

export function priceAt(shop: string | null, { shopPrices }: ExpectedPrices): PriceTag | undefined {
  return shopPrices.find(([name]) => name === shop)?.[1];
}

export function expectedPrices(food: Food, oldestFirst: readonly Price[], today: DayKey): ExpectedPrices {
  const paidOrTyped = oldestFirst.filter(({ kind }) => kind !== 'seen');
  return {
    usualPrice: food.priceMinor === null ? null : shelfPrice(food, paidOrTyped, today),
    shopPrices: [...shelfPricesByShop(food, oldestFirst, today)],
  };
}
