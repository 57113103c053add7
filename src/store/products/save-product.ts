import type { ProductDetails } from '@/domain/food/product';
import { nutrientsDiffer } from '@/domain/products/past-entries';
import type { Tx } from '../db/store';
import type { Mend } from './past-entries';
import { createProduct, updateProduct } from './product-commands';

export interface SavedProduct {
  readonly id: string;
  /** What the change could be carried over to past entries as. */
  readonly mends: readonly Mend[];
}

/** Saves the form, as a new product where there is no id. */
export async function saveProduct(tx: Tx, id: string | null, details: ProductDetails): Promise<SavedProduct> {
  if (id === null) return { id: await createProduct(tx, details), mends: [] };
  const { food: before } = await updateProduct(tx, id, details);
  const mends: Mend[] = [];
  if (before.priceMinor === null && details.food.priceMinor !== null) mends.push('price');
  if (nutrientsDiffer(before, details.food)) mends.push('nutrients');
  return { id, mends };
}
