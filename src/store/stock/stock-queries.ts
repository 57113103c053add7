import { sql } from 'kysely';
import type { Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import { stockAfter } from '@/domain/stock/stock';
import { idList } from '../db/columns';
import type { Db } from '../db/store';
import { conversionsOf, type ConversionColumns } from './conversions';
import { END_OF_TIME, historyUntil, readHistory } from './stock-events';

/** How much of each product is at home, as sold and in its own unit. Products with none are left out. */
export async function loadStock(
  db: Db,
  productIds?: readonly string[],
  onDay: DayKey = END_OF_TIME,
): Promise<Map<string, Milli>> {
  // Nothing matters from before the last "this much left", or else from before the first trip.
  // A level that was stored since then stands for the days up to its own.
  const { rows } = await sql<ConversionColumns & { id: string; openingMilli: Milli; history: string }>`
    WITH stocked AS MATERIALIZED (
      SELECT id, unit, pieceGramsMilli, densityMilli, coalesce(
        (SELECT max(day) FROM stockCorrection WHERE productId = product.id AND kind = 'left' AND day <= ${onDay}),
        iif(EXISTS (SELECT 1 FROM purchase WHERE productId = product.id), (SELECT min(day) FROM trip), NULL)
      ) AS firstDay
      FROM product WHERE firstDay IS NOT NULL ${productIds ? sql`AND id IN ${idList(productIds)}` : sql``}
    ), wanted AS MATERIALIZED (
      SELECT stocked.*, coalesce(date(day, '+1 day'), firstDay) AS fromDay, coalesce(amountMilli, 0) AS openingMilli,
        iif(day IS NULL, '', (SELECT min(+id) FROM trip WHERE trip.day > stockLevel.day)) AS fromTrip
      FROM stocked LEFT JOIN stockLevel ON productId = id AND day BETWEEN firstDay AND ${onDay}
    )
    SELECT id, unit, pieceGramsMilli, densityMilli, openingMilli, ${historyUntil(onDay)} AS history
    FROM wanted`.execute(db);
  const levels = rows.map(
    (row) => [row.id, stockAfter(readHistory(conversionsOf(row), row.history), row.openingMilli)] as const,
  );
  return new Map(levels.filter(([, amountMilli]) => amountMilli > 0));
}
