import { milliRatio, type Milli } from '../amounts/quantity';
import { exactCost } from '../food/cost';
import type { Food } from '../food/food';
import { minor, type Minor } from '../money/money';
import { approximate } from '../numbers/ratio';
import { changeBetween } from './trend';

/** The basket is what was eaten in this many days, up to and including today. */
export const BASKET_DAYS = 90;

export const INFLATION_MONTHS = [3, 12] as const;

/** A food that was eaten, as it is priced now and as it was priced then. */
export interface BasketItem {
  readonly key: string;
  readonly productId: string | null;
  readonly amountMilli: Milli;
  readonly now: Food;
  readonly earlier: Food;
}

export interface PriceRise extends BasketItem {
  /** 0.08 is 8% dearer. */
  readonly change: number;
}

export interface Inflation {
  /** What the compared foods cost, in the amounts that were eaten. */
  readonly nowMinor: Minor;
  readonly earlierMinor: Minor;
  /** Null where no food has a price at both times. */
  readonly change: number | null;
  readonly compared: number;
  /** Foods that had no price then, or have none now. */
  readonly leftOut: readonly BasketItem[];
  /** The steepest first. */
  readonly rises: readonly PriceRise[];
}

/** Below half a per cent, a rise would be shown as 0%. */
const SMALLEST_RISE = 0.005;

/** The same amounts at both prices, so that eating more is no inflation and a shrunken pack is. */
export function inflationOf(basket: readonly BasketItem[]): Inflation {
  const compared = basket.flatMap((item) => {
    const amount = milliRatio(item.amountMilli);
    const [now, earlier] = [exactCost(item.now, amount), exactCost(item.earlier, amount)];
    return now && earlier ? { item, now: approximate(now), earlier: approximate(earlier) } : [];
  });
  const total = (when: 'now' | 'earlier'): number => compared.reduce((sum, costs) => sum + costs[when], 0);
  return {
    nowMinor: minor(Math.round(total('now'))),
    earlierMinor: minor(Math.round(total('earlier'))),
    change: changeBetween(total('earlier'), total('now')),
    compared: compared.length,
    leftOut: basket.filter(({ now, earlier }) => now.priceMinor === null || earlier.priceMinor === null),
    rises: compared
      .map(({ item, now, earlier }) => ({ ...item, change: changeBetween(earlier, now) ?? 0 }))
      .filter(({ change }) => change >= SMALLEST_RISE)
      .sort((a, b) => b.change - a.change),
  };
}
