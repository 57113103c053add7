import { quantityOf } from '@/domain/amounts/quantity';
import { saveTrip } from '@/store/shopping/trip-commands';
import { loadStock } from '@/store/stock/stock-queries';

export const packs = (count) => quantityOf(count, 'package');

/** By default one package, at the price the product had when it was loaded. */
export function purchaseOf({ id, food }, changes = {}) {
  const { name, pack, priceMinor } = food;
  return { productId: id, name, quantity: packs(1), pack, priceMinor, isOffer: false, ...changes };
}

/** Records a trip for one product, and gives its id. */
export function buy(store, product, { shop = null, day, ...changes } = {}) {
  return store.write((tx) =>
    saveTrip(tx, {
      day: day ?? tx.today,
      shop,
      receiptMinor: null,
      purchases: [purchaseOf(product, changes)],
    }),
  );
}

/** In grams, millilitres or pieces. */
export async function atHome(store, product) {
  return ((await store.read((db) => loadStock(db))).get(product.id) ?? 0) / 1000;
}
