import type { ShopPrice } from '@/domain/csv/new-products';
import type { Db } from '../db/store';

export interface RecordedPrice extends ShopPrice {
  readonly id: string;
  readonly productId: string;
}

/** Every price that any product has had, with the name of its shop. */
export async function loadShopPrices(db: Db): Promise<RecordedPrice[]> {
  const rows = await db
    .selectFrom('price')
    .leftJoin('shop', 'shop.id', 'price.shopId')
    .select(['price.id', 'productId', 'priceMinor', 'packCount', 'packMeasure', 'shop.name as shop'])
    .execute();
  return rows.flatMap(({ priceMinor, packCount, packMeasure, ...row }) =>
    priceMinor === null ? [] : { ...row, priceMinor, pack: { count: packCount, measure: packMeasure } },
  );
}
