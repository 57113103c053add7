import type { ImportRow } from '../db/schema/imports';
import type { Db } from '../db/store';
import type { FirstPrices } from '../shopping/first-prices';

/** The products that an import brought a price for, and that have entries with no cost. */
export async function loadNewlyPriced(db: Db, { id, endId }: ImportRow): Promise<FirstPrices> {
  const imported = db
    .selectFrom('price')
    .select('productId')
    .where('id', '>=', id)
    .where('id', '<=', endId)
    .where('kind', '!=', 'seen');
  const rows = await db
    .selectFrom('entry')
    .select((eb) => ['productId', eb.fn.countAll<number>().as('entries')])
    .where('productId', 'in', imported)
    .where('costMinor', 'is', null)
    .groupBy('productId')
    .execute();
  return {
    productIds: rows.flatMap(({ productId }) => productId ?? []),
    entries: rows.reduce((sum, { entries }) => sum + entries, 0),
  };
}
