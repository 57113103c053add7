import type { OwnFood } from '@/domain/food/own-food';
import { productChoice } from '@/domain/food/product';
import type { Db } from '../db/store';
import { loadProducts } from '../products/product-queries';

/** Batches with something left, oldest first. */
export async function loadLeftovers(_db: Db): Promise<OwnFood[]> {
  return [];
}

/** Everything that this person can log, at today's prices. */
export async function loadOwnFoods(db: Db): Promise<OwnFood[]> {
  const products = await loadProducts(db);
  return products.map((product) => {
    const { brand, photoFile, isRegular, lastUsedAt } = product;
    return { ...productChoice(product), brand, photoFile, isRegular, lastUsedAt };
  });
}
