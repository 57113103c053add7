import type { Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import type { Product } from '@/domain/food/product';
import type { Minor } from '@/domain/money/money';
import { worthOf } from '@/domain/stock/worth';
import { inNameOrder } from '@/domain/text/name-order';
import type { Db } from '../db/store';
import { loadCurrentPrices } from '../prices/current-prices';
import { loadProducts } from '../products/product-queries';
import { loadStock } from './stock-queries';

export interface PantryItem {
  readonly product: Product;
  /** As sold, in the product's unit. */
  readonly amountMilli: Milli;
  readonly worthMinor: Minor | null;
}

/** What is at home, or was at the end of `onDay`, valued at the prices then in force. */
export async function loadPantry(db: Db, onDay?: DayKey): Promise<PantryItem[]> {
  const stock = await loadStock(db, undefined, onDay);
  const ids = [...stock.keys()];
  const [products, pricesThen] = await Promise.all([
    loadProducts(db, ids),
    onDay && loadCurrentPrices(db, ids, onDay),
  ]);
  return inNameOrder(products, ({ food }) => food.name).flatMap((product) => {
    const amountMilli = stock.get(product.id);
    if (amountMilli === undefined) return [];
    const price = pricesThen ? (pricesThen.get(product.id) ?? { priceMinor: null }) : {};
    return { product, amountMilli, worthMinor: worthOf({ ...product.food, ...price }, amountMilli) };
  });
}
