import type { FoodChoice, FoodRef } from '@/domain/food/food';
import { productDetails, type ProductDetails } from '@/domain/food/product';
import { newId } from '../db/columns';
import type { Tx } from '../db/store';
import { recordTypedPrice } from '../prices/price-commands';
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
