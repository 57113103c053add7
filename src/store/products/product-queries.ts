import type { Product } from '@/domain/food/product';
import { idList } from '../db/columns';
import type { Db } from '../db/store';
import { loadCurrentPrices } from '../prices/current-prices';
import { productOfRow } from './product-rows';

/** These products, or all of them, at today's prices. */
export async function loadProducts(db: Db, ids?: readonly string[]): Promise<Product[]> {
  if (ids?.length === 0) return [];
  const [rows, prices] = await Promise.all([
    db
      .selectFrom('product')
      .selectAll()
      .$if(ids !== undefined, (query) => query.where('id', 'in', idList(ids ?? [])))
      .execute(),
    loadCurrentPrices(db, ids),
  ]);
  return rows.map((row) => productOfRow(row, prices.get(row.id)));
}

/** In the order of their ids. */
export async function loadListedProducts(db: Db, ids: readonly string[]): Promise<Product[]> {
  const byId = new Map((await loadProducts(db, ids)).map((product) => [product.id, product]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export async function loadProduct(db: Db, id: string): Promise<Product | null> {
  const [product] = await loadProducts(db, [id]);
  return product ?? null;
}
