import { countRatio } from '../amounts/count';
import { unitOf, type StandardMeasure } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import type { DayKey } from '../days/day';
import { minor, roundToMinor, type Minor } from '../money/money';
import { over, ratio, times, type Ratio } from '../numbers/ratio';
import { soldAmount, type Conversions } from '../stock/as-sold';

/** Whole packages, or an amount of something loose. */
export type BoughtMeasure = StandardMeasure | 'package';

/** Something in the basket or on a receipt. */
export interface Purchase {
  /** Null for an item that is only text, or whose product was deleted. */
  readonly productId: string | null;
  readonly name: string;
  readonly quantity: Quantity<BoughtMeasure>;
  readonly pack: Quantity<StandardMeasure> | null;
  /** The price of one package. For loose goods the package is the kg or lb that they are priced by. */
  readonly priceMinor: Minor | null;
  readonly isOffer: boolean;
}

export interface Trip {
  readonly day: DayKey;
  /** The shop's name. */
  readonly shop: string | null;
  readonly purchases: readonly Purchase[];
  /** The receipt's total, where it was typed. */
  readonly receiptMinor: Minor | null;
}

type Bought = Pick<Purchase, 'quantity' | 'pack'>;

/** How much was bought, in the product's unit. Null for packages of unknown size. */
export function boughtAmount(
  food: Conversions,
  { quantity: { count, measure }, pack }: Bought,
): Ratio | null {
  if (measure !== 'package') return soldAmount(food, { count, measure });
  const inPack = pack && soldAmount(food, pack);
  return inPack && times(countRatio(count), inPack);
}

/** A loose amount is always of the same kind as its package, so a purchase needs no product to be costed. */
function packsBought(bought: Bought): Ratio | null {
  if (bought.quantity.measure === 'package') return countRatio(bought.quantity.count);
  if (bought.pack === null) return null;
  const likePack = { unit: unitOf(bought.pack.measure) };
  const amount = boughtAmount(likePack, bought);
  const inPack = soldAmount(likePack, bought.pack);
  return amount && inPack && over(amount, inPack);
}

export function paidFor(purchase: Purchase): Minor | null {
  const packs = packsBought(purchase);
  return packs && purchase.priceMinor !== null
    ? roundToMinor(times(packs, ratio(purchase.priceMinor)))
    : null;
}

export interface BasketTotal {
  readonly totalMinor: Minor;
  /** The names of what the total leaves out for want of a price. */
  readonly unpriced: readonly string[];
}

/** Purchases round one by one, as on a receipt. */
export function basketTotal(purchases: readonly Purchase[]): BasketTotal {
  return {
    totalMinor: minor(purchases.reduce((sum, purchase) => sum + (paidFor(purchase) ?? 0), 0)),
    unpriced: purchases.filter((purchase) => paidFor(purchase) === null).map(({ name }) => name),
  };
}
