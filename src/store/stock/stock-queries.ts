import { sql } from 'kysely';
import type { Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import { stockAfter } from '@/domain/stock/stock';
import type { Db } from '../db/store';
import { conversionsOf, type ConversionColumns } from './conversions';
import { END_OF_TIME, loadStockEvents } from './stock-events';

/** How much of each product is at home, as sold and in its own unit. Products with none are left out. */
export async function loadStock(
  db: Db,
  productIds?: readonly string[],
  onDay: DayKey = END_OF_TIME,
): Promise<Map<string, Milli>> {
  const only = productIds
    ? sql`AND id IN (SELECT value FROM json_each(${JSON.stringify(productIds)}))`
    : sql``;
  // Nothing matters from before the last "this much left", or else from before the first purchase.
  const { rows } = await sql<ConversionColumns & { productId: string; fromDay: DayKey }>`
    SELECT id AS productId, unit, pieceGramsMilli, densityMilli, coalesce(
      (SELECT max(day) FROM stockCorrection WHERE productId = product.id AND kind = 'left' AND day <= ${onDay}),
      (SELECT min(day) FROM purchase CROSS JOIN trip ON trip.id = tripId WHERE productId = product.id)
    ) AS fromDay
    FROM product WHERE fromDay IS NOT NULL ${only}`.execute(db);
  const events = await loadStockEvents(
    db,
    rows.map((row) => ({ productId: row.productId, food: conversionsOf(row), from: row.fromDay })),
    onDay,
  );
  const levels = rows.map(
    ({ productId }, position) => [productId, stockAfter(events[position] ?? [])] as const,
  );
  return new Map(levels.filter(([, amountMilli]) => amountMilli > 0));
}
