import { sql } from 'kysely';
import type { DayKey } from '@/domain/days/day';
import type { CurrentPrice } from '@/domain/prices/price';
import { soldAmount } from '@/domain/stock/as-sold';
import { idList } from '../db/columns';
import type { PriceRow } from '../db/schema/shopping';
import type { Db } from '../db/store';
import { conversionsOf, type ConversionColumns } from '../stock/conversions';
import { END_OF_TIME } from '../stock/stock-events';
import { candidatesOn, latestPrices, settleOffers } from './settle-offers';

type LatestRow = ConversionColumns &
  Pick<PriceRow, 'id' | 'productId' | 'priceMinor' | 'packCount' | 'packMeasure'> & {
    candidates: string | null;
  };

/**
 * The price that entries are costed at, by product id: the one last paid or typed, unless that was an offer
 * which is used up. With `onDay`, the price in force at the end of that day. A product whose package cannot
 * be converted to its unit has no price.
 */
export async function loadCurrentPrices(
  db: Db,
  productIds?: readonly string[],
  onDay: DayKey = END_OF_TIME,
): Promise<Map<string, CurrentPrice>> {
  const only = productIds ? sql`WHERE product.id IN ${idList(productIds)}` : sql``;
  const { rows } = await sql<LatestRow>`
    SELECT latest.id, productId, priceMinor, latest.packCount, latest.packMeasure, unit, pieceGramsMilli, densityMilli,
      CASE WHEN isOffer THEN ${candidatesOn(onDay)} END AS candidates
    FROM product CROSS JOIN price AS latest ON latest.rowid = (${latestPrices(onDay, 1)}) ${only}`.execute(
    db,
  );
  const onOffer = rows.flatMap((row) =>
    row.candidates === null
      ? []
      : { productId: row.productId, food: conversionsOf(row), candidates: row.candidates },
  );
  const settled = await settleOffers(db, onOffer, onDay);
  const prices = new Map<string, CurrentPrice>();
  for (const row of rows) {
    const price = settled.get(row.productId) ?? {
      priceId: row.id,
      priceMinor: row.priceMinor,
      pack: { count: row.packCount, measure: row.packMeasure },
    };
    if (soldAmount(conversionsOf(row), price.pack)) prices.set(row.productId, price);
  }
  return prices;
}
