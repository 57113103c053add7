import { sql, type RawBuilder } from 'kysely';
import type { Minor } from '@/domain/money/money';
import type { Price } from '@/domain/prices/price';
import type { PriceRow } from '../db/schema/shopping';
import type { Db } from '../db/store';

type Row = PriceRow & Pick<Price, 'shop' | 'tripId'> & { priceMinor: Minor };

async function loadPrices(db: Db, condition: RawBuilder<unknown>): Promise<Price[]> {
  const { rows } = await sql<Row>`
    SELECT price.*, shop.name AS shop, tripId
    FROM price LEFT JOIN shop ON shop.id = shopId LEFT JOIN purchase ON purchase.id = purchaseId
    WHERE price.priceMinor IS NOT NULL AND ${condition} ORDER BY day, recordedAt, price.id`.execute(db);
  return rows.map(({ id, productId, day, recordedAt, kind, priceMinor, shop, tripId, ...row }) => ({
    id,
    productId,
    day,
    recordedAt,
    kind,
    priceMinor,
    pack: { count: row.packCount, measure: row.packMeasure },
    isOffer: row.isOffer === 1,
    shop,
    tripId,
  }));
}

/** Every price of a product, oldest first. */
export function loadPriceHistory(db: Db, productId: string): Promise<Price[]> {
  return loadPrices(db, sql`price.productId = ${productId}`);
}

/** For each product, the latest offer and the latest normal price: at each shop, and of those paid or typed anywhere. */
export function loadLatestPrices(db: Db, productIds: readonly string[]): Promise<Price[]> {
  const latest = (where: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    SELECT rowid FROM price WHERE productId = product.value AND isOffer = offer.value AND ${where}
    ORDER BY day DESC, recordedAt DESC, id DESC LIMIT 1)`;
  const each = sql`json_each(${JSON.stringify(productIds)}) AS product, json_each('[0, 1]') AS offer`;
  return loadPrices(
    db,
    sql`price.rowid IN (
      SELECT ${latest(sql`shopId = shop.id`)} FROM ${each}, shop
      UNION ALL SELECT ${latest(sql`kind != 'seen'`)} FROM ${each})`,
  );
}
