import type { StandardMeasure } from '@/domain/amounts/measures';
import type { Quantity } from '@/domain/amounts/quantity';
import type { Minor } from '@/domain/money/money';
import type { Db } from '../db/store';

export interface PackPrice {
  readonly priceMinor: Minor | null;
  readonly pack: Quantity<StandardMeasure>;
}

/** The price that entries are costed at, by product id: the one last paid or typed. */
export async function loadCurrentPrices(
  db: Db,
  productIds?: readonly string[],
): Promise<Map<string, PackPrice>> {
  const rows = await db
    .selectFrom('product')
    .innerJoin('price', (join) =>
      join.on('price.id', '=', (eb) =>
        eb
          .selectFrom('price as latest')
          .select('latest.id')
          .whereRef('latest.productId', '=', 'product.id')
          .where('latest.kind', '!=', 'seen')
          .orderBy('latest.day', 'desc')
          .orderBy('latest.id', 'desc')
          .limit(1),
      ),
    )
    .select(['price.productId', 'price.priceMinor', 'price.packCount', 'price.packMeasure'])
    .$if(productIds !== undefined, (query) => query.where('product.id', 'in', productIds ?? []))
    .execute();
  return new Map(
    rows.map((row) => [
      row.productId,
      { priceMinor: row.priceMinor, pack: { count: row.packCount, measure: row.packMeasure } },
    ]),
  );
}
