import { sql } from 'kysely';
import type { DayKey, DayRange } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import type { Purchase, Trip } from '@/domain/shopping/purchase';
import type { PurchaseRow } from '../db/schema/shopping';
import type { Db } from '../db/store';
import { packOfColumns } from '../prices/pack-columns';

export interface TripSummary {
  readonly id: string;
  readonly day: DayKey;
  readonly shop: string | null;
  readonly items: number;
  readonly paidMinor: Minor;
  /** Items that the money paid leaves out. A receipt's total leaves out none. */
  readonly unpriced: number;
}

/** Newest first. With no range, every trip. */
export async function loadTrips(db: Db, range?: DayRange): Promise<TripSummary[]> {
  const { rows } = await sql<TripSummary>`
    SELECT trip.id, day, shop.name AS shop, count(purchase.id) AS items,
      coalesce(receiptMinor, sum(paidMinor), 0) AS paidMinor,
      iif(receiptMinor IS NULL, count(purchase.id) - count(paidMinor), 0) AS unpriced
    FROM trip LEFT JOIN shop ON shop.id = shopId LEFT JOIN purchase ON tripId = trip.id
    ${range ? sql`WHERE day BETWEEN ${range.from} AND ${range.to}` : sql``}
    GROUP BY trip.id ORDER BY day DESC, recordedAt DESC, trip.id DESC`.execute(db);
  return rows;
}

export function purchaseOfRow(row: PurchaseRow): Purchase {
  const { productId, name, count, measure, priceMinor } = row;
  return {
    productId,
    name,
    quantity: { count, measure },
    pack: packOfColumns(row),
    priceMinor,
    isOffer: row.isOffer === 1,
  };
}

export async function loadTrip(db: Db, id: string): Promise<Trip | null> {
  const [trip, purchases] = await Promise.all([
    db
      .selectFrom('trip')
      .leftJoin('shop', 'shop.id', 'trip.shopId')
      .select(['day', 'shop.name as shop', 'receiptMinor'])
      .where('trip.id', '=', id)
      .executeTakeFirst(),
    db.selectFrom('purchase').selectAll().where('tripId', '=', id).orderBy('id').execute(),
  ]);
  return trip ? { ...trip, purchases: purchases.map(purchaseOfRow) } : null;
}
