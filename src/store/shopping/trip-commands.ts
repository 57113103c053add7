import { paidFor, type Trip } from '@/domain/shopping/purchase';
import { inBatches, newId } from '../db/columns';
import type { PriceRow, PurchaseRow, TripRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';
import { packOfColumns, packPriceColumns } from '../prices/pack-columns';
import { recordPrices } from '../prices/price-commands';
import { shopIdOf } from './shops';

async function existingProducts(
  { db }: Tx,
  rows: readonly { productId: string | null }[],
): Promise<Set<unknown>> {
  const ids = rows.flatMap(({ productId }) => productId ?? []);
  const found = await db.selectFrom('product').select('id').where('id', 'in', ids).execute();
  return new Set(found.map(({ id }) => id));
}

/** All the rows of a deleted trip, for Undo. */
export interface DeletedTrip {
  readonly trip: TripRow;
  readonly purchases: readonly PurchaseRow[];
  readonly prices: readonly PriceRow[];
}

/** Its purchases, their prices and their stock go with it. */
export async function deleteTrip({ db }: Tx, id: string): Promise<DeletedTrip | null> {
  const trip = await db.selectFrom('trip').selectAll().where('id', '=', id).executeTakeFirst();
  if (!trip) return null;
  const ofTrip = db.selectFrom('purchase').where('tripId', '=', id);
  const purchases = await ofTrip.selectAll().execute();
  const prices = await db
    .selectFrom('price')
    .selectAll()
    .where('purchaseId', 'in', ofTrip.select('id'))
    .execute();
  await db.deleteFrom('trip').where('id', '=', id).execute();
  return { trip, purchases, prices };
}

/** Writes purchases, without their link where the product has been deleted meanwhile. */
async function insertPurchases(tx: Tx, purchases: readonly PurchaseRow[]): Promise<PurchaseRow[]> {
  const products = await existingProducts(tx, purchases);
  const rows = purchases.map((row) => (products.has(row.productId) ? row : { ...row, productId: null }));
  for (const batch of inBatches(rows)) await tx.db.insertInto('purchase').values(batch).execute();
  return rows;
}

export async function restoreTrip(tx: Tx, { trip, purchases, prices }: DeletedTrip): Promise<void> {
  await tx.db.insertInto('trip').values(trip).execute();
  const products = new Set((await insertPurchases(tx, purchases)).map(({ productId }) => productId));
  for (const batch of inBatches(prices.filter(({ productId }) => products.has(productId))))
    await tx.db.insertInto('price').values(batch).execute();
}

/** Records the money paid, the prices and the stock together. With an id, it corrects that trip. */
export async function saveTrip(tx: Tx, trip: Trip, id: string = newId()): Promise<string> {
  const { shop, receiptMinor } = trip;
  const day = trip.day > tx.today ? tx.today : trip.day;
  // A corrected trip keeps its place among the day's meals.
  const recordedAt = (await deleteTrip(tx, id))?.trip.recordedAt ?? tx.now;
  await tx.db
    .insertInto('trip')
    .values({ id, day, recordedAt, shopId: await shopIdOf(tx, shop), receiptMinor })
    .execute();
  const rows = await insertPurchases(
    tx,
    trip.purchases.map((purchase) => ({
      id: newId(),
      tripId: id,
      productId: purchase.productId,
      name: purchase.name,
      count: purchase.quantity.count,
      measure: purchase.quantity.measure,
      paidMinor: paidFor(purchase),
      ...packPriceColumns(purchase),
    })),
  );
  await recordPrices(
    tx,
    rows.flatMap(({ id: purchaseId, productId, priceMinor, isOffer, ...row }) => {
      const pack = packOfColumns(row);
      if (productId === null || priceMinor === null || pack === null) return [];
      return {
        productId,
        priceMinor,
        pack,
        isOffer: isOffer === 1,
        kind: 'paid',
        day,
        recordedAt,
        shop,
        purchaseId,
      };
    }),
  );
  return id;
}
