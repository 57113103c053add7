import type { FoodChoice, FoodRef } from '@/domain/food/food';
import { productDetails, type Product, type ProductDetails } from '@/domain/food/product';
import { flag, newId } from '../db/columns';
import type { Tx } from '../db/store';
import { recordTypedPrice } from '../prices/price-commands';
import { keepRecipeCopies } from '../recipes/ingredient-copies';
import { loadProduct } from './product-queries';
import { productColumns } from './product-rows';

export async function createProduct(tx: Tx, details: ProductDetails): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto('product')
    .values({ id, ...productColumns(details), lastUsedAt: null, createdAt: tx.now, updatedAt: tx.now })
    .execute();
  const { priceMinor, pack } = details.food;
  if (priceMinor !== null && pack !== null) await recordTypedPrice(tx, id, { priceMinor, pack });
  return id;
}

/**
 * Gives the product as it was. No past entry changes. A new price, or a new package at the old price,
 * joins the product's prices.
 */
export async function updateProduct(tx: Tx, id: string, details: ProductDetails): Promise<Product> {
  const before = await loadProduct(tx.db, id);
  if (before === null) throw new Error('The product has been deleted.');
  await keepRecipeCopies(tx, id);
  await tx.db
    .updateTable('product')
    .set({
      ...productColumns(details),
      ...(details.barcode !== before.barcode && { itemPartConfirmed: 0 }),
      updatedAt: tx.now,
    })
    .where('id', '=', id)
    .execute();
  const { priceMinor } = details.food;
  const pack = details.food.pack ?? before.food.pack;
  const packChanged = pack?.count !== before.food.pack?.count || pack?.measure !== before.food.pack?.measure;
  if (pack !== null && (priceMinor !== before.food.priceMinor || (priceMinor !== null && packChanged))) {
    await recordTypedPrice(tx, id, { priceMinor, pack });
  }
  return before;
}

export async function setRegular({ db, now }: Tx, id: string, isRegular: boolean): Promise<void> {
  await db
    .updateTable('product')
    .set({ isRegular: flag(isRegular), updatedAt: now })
    .where('id', '=', id)
    .execute();
}

/** The user's own food for a choice. A built-in food becomes a product the first time. */
export async function adoptFood(tx: Tx, { origin, food }: FoodChoice): Promise<FoodRef> {
  if (origin.kind !== 'builtIn') return origin;
  const { id: builtInId, brand = null, barcode = null, energyIsEstimate = false } = origin;
  const known = await tx.db
    .selectFrom('product')
    .select('id')
    .where((eb) => eb('builtInId', '=', builtInId).or('barcode', '=', barcode))
    .executeTakeFirst();
  const details = productDetails(food, { source: 'lookup', builtInId, brand, barcode, energyIsEstimate });
  return { kind: 'product', id: known?.id ?? (await createProduct(tx, details)) };
}
