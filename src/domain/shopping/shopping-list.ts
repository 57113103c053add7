import { quantityOf, roundToMilli, type Milli } from '../amounts/quantity';
import type { Product } from '../food/product';
import type { Minor } from '../money/money';
import { priceAt, type ExpectedPrices } from '../prices/shelf-price';
import { CRUMB_MILLI } from '../stock/as-sold';
import { amountToBuy } from './amount-to-buy';
import type { Need } from './needs';
import { basketTotal, boughtAmount, type BasketTotal, type Purchase } from './purchase';

type Priced = Pick<Purchase, 'pack' | 'priceMinor' | 'isOffer'>;

/** What a person did to one line of the list. */
export interface ListItem {
  readonly extraPacks: number;
  /** Typed, or fixed by a tick. Otherwise it follows the plan. */
  readonly quantity: Purchase['quantity'] | null;
  readonly ticked: boolean;
  /** A price corrected in place. */
  readonly correction: Priced | null;
}

export const UNTOUCHED: ListItem = { extraPacks: 0, quantity: null, ticked: false, correction: null };

/** All that is known about something that may belong on the list. */
export interface Wanted extends ListItem, Need, ExpectedPrices {
  /** The product's id, or the item's own where it is only text. */
  readonly key: string;
  readonly name: string;
  readonly product: Product | null;
  readonly atHomeMilli: Milli;
}

export interface ListLine extends Wanted, Purchase {
  readonly quantity: Purchase['quantity'];
  /** The shop has no price for it, so the usual one stands in. */
  readonly priceIsGuess: boolean;
  /** What the package was expected to cost, where a correction says otherwise. */
  readonly wasMinor: Minor | null;
}

export interface ShopTotal extends BasketTotal {
  readonly shop: string;
  /** What this shop has no price for. They count at their usual price, so that a gap never looks like a saving. */
  readonly guessed: readonly string[];
}

export interface ShoppingList extends BasketTotal {
  readonly lines: readonly ListLine[];
  /** What is ticked. */
  readonly basket: BasketTotal;
  /** Cheapest first. */
  readonly shops: readonly ShopTotal[];
}

export function shortMilliOf({ plannedMilli, atHomeMilli }: Wanted): number {
  return plannedMilli - atHomeMilli;
}

/** Whether the plan needs more than is at home. */
export function isShort(wanted: Wanted): boolean {
  return shortMilliOf(wanted) > CRUMB_MILLI;
}

function lineAt(wanted: Wanted, shop: string | null): ListLine {
  const { product, correction, usualPrice, extraPacks } = wanted;
  const atShop = priceAt(shop, wanted);
  const expected = atShop ?? usualPrice;
  const { pack, priceMinor, isOffer }: Priced = correction ??
    expected ?? { pack: product?.food.pack ?? null, priceMinor: null, isOffer: false };
  const quantity =
    wanted.quantity ??
    (product
      ? amountToBuy(product, pack, shortMilliOf(wanted), extraPacks)
      : quantityOf(extraPacks, 'package'));
  return {
    ...wanted,
    productId: product?.id ?? null,
    quantity,
    pack,
    priceMinor,
    isOffer,
    priceIsGuess: shop !== null && !correction && !atShop && usualPrice !== null,
    wasMinor: expected && expected.priceMinor !== priceMinor ? expected.priceMinor : null,
  };
}

/** The same line at another shop. Its packages may be of another size, so a fixed quantity travels as an amount. */
function elsewhere(wanted: Wanted, line: ListLine): Wanted {
  if (wanted.product === null) return wanted;
  const fixed = wanted.quantity && boughtAmount(wanted.product.food, line);
  const correction = wanted.usualPrice ? null : wanted.correction;
  if (!fixed) return { ...wanted, correction };
  const plannedMilli = (roundToMilli(fixed) + wanted.atHomeMilli) as Milli;
  return { ...wanted, correction, plannedMilli, quantity: null, extraPacks: 0 };
}

/** What the plan needs less what is at home, plus what was added by hand, at the prices of `shop`. */
export function shoppingList(candidates: readonly Wanted[], shop: string | null): ShoppingList {
  const wanted = candidates.filter((item) => item.quantity !== null || item.extraPacks > 0 || isShort(item));
  const lines = wanted.map((item) => lineAt(item, shop));
  const shops = [...new Set(wanted.flatMap(({ shopPrices }) => shopPrices.map(([name]) => name)))].map(
    (name) => {
      const there =
        name === shop ? lines : wanted.map((item) => lineAt(elsewhere(item, lineAt(item, shop)), name));
      const guessed = there.filter(({ priceIsGuess }) => priceIsGuess).map((line) => line.name);
      return { shop: name, ...basketTotal(there), guessed };
    },
  );
  return {
    lines,
    ...basketTotal(lines),
    basket: basketTotal(lines.filter(({ ticked }) => ticked)),
    // A shop that leaves more out does not rank as cheap.
    shops: shops.sort((a, b) => a.unpriced.length - b.unpriced.length || a.totalMinor - b.totalMinor),
  };
}
