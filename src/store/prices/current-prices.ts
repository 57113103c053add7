import { sql } from 'kysely';
import type { StandardMeasure } from '@/domain/amounts/measures';
import type { Quantity } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import { soldAmount } from '@/domain/stock/as-sold';
import type { PriceRow } from '../db/schema/shopping';
import type { Db } from '../db/store';
import { conversionsOf, type ConversionColumns } from '../stock/conversions';
import { END_OF_TIME } from '../stock/stock-events';
import { settleOffers } from './settle-offers';

export interface PackPrice {
  readonly priceMinor: Minor | null;
  readonly pack: Quantity<StandardMeasure>;
}

export interface CurrentPrice extends PackPrice {
  readonly priceId: string;
}

type LatestRow = ConversionColumns &
  Pick<PriceRow, 'id' | 'productId' | 'priceMinor' | 'packCount' | 'packMeasure' | 'isOffer'>;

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
  const only = productIds
    ? sql`WHERE product.id IN (SELECT value FROM json_each(${JSON.stringify(productIds)}))`
    : sql``;
  const { rows } = await sql<LatestRow>`
    SELECT price.id, productId, priceMinor, price.packCount, price.packMeasure, isOffer,
      unit, pieceGramsMilli, densityMilli
    FROM product CROSS JOIN price ON price.rowid = (
      SELECT rowid FROM price WHERE productId = product.id AND kind != 'seen' AND day <= ${onDay}
      ORDER BY day DESC, recordedAt DESC, id DESC LIMIT 1
    ) ${only}`.execute(db);
  const onOffer = rows.filter(({ isOffer }) => isOffer === 1);
  const settled = await settleOffers(
    db,
    onOffer.map((row) => ({ productId: row.productId, food: conversionsOf(row) })),
    onDay,
  );
  const prices = new Map<string, CurrentPrice>();
  for (const latest of rows) {
    const { id: priceId, priceMinor, packCount, packMeasure } = settled.get(latest.productId) ?? latest;
    const pack = { count: packCount, measure: packMeasure };
    if (soldAmount(conversionsOf(latest), pack)) prices.set(latest.productId, { priceId, priceMinor, pack });
  }
  return prices;
}
