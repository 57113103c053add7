import type { Price } from '@/domain/prices/price';
import { paidFor } from '@/domain/shopping/purchase';
import { flag } from '../db/columns';
import type { PriceRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';
import { shopIdOf } from '../shopping/shops';
import { purchaseOfRow } from '../shopping/trip-queries';
import { packPriceColumns } from './pack-columns';

/** A price paid on a trip is also a line of that trip, which is corrected with it and keeps its day and shop. */
export async function correctPrice(
  tx: Tx,
  price: Omit<Price, 'productId' | 'recordedAt' | 'tripId'>,
): Promise<void> {
  const { db } = tx;
  const { id, priceMinor, pack, isOffer, kind, day } = price;
  const line = await db
    .selectFrom('purchase')
    .innerJoin('price', 'price.purchaseId', 'purchase.id')
    .selectAll('purchase')
    .where('price.id', '=', id)
    .executeTakeFirst();
  const tag = { priceMinor, packCount: pack.count, packMeasure: pack.measure, isOffer: flag(isOffer) };
  const place = line ? {} : { kind, day, shopId: await shopIdOf(tx, price.shop) };
  await db
    .updateTable('price')
    .set({ ...tag, ...place })
    .where('id', '=', id)
    .execute();
  if (!line) return;
  const purchase = { ...purchaseOfRow(line), priceMinor, pack, isOffer };
  await db
    .updateTable('purchase')
    .set({ ...packPriceColumns(purchase), paidMinor: paidFor(purchase) })
    .where('id', '=', line.id)
    .execute();
}

/** Entries keep their cost, and a trip keeps what was paid. `restorePrice` takes it back. */
export async function deletePrice({ db }: Tx, id: string): Promise<PriceRow | undefined> {
  return db.deleteFrom('price').where('id', '=', id).returningAll().executeTakeFirst();
}

export async function restorePrice({ db }: Tx, row: PriceRow): Promise<void> {
  await db.insertInto('price').values(row).execute();
}
