import { sql } from 'kysely';
import { milli } from '@/domain/amounts/quantity';
import { addDays, type DayKey } from '@/domain/days/day';
import { inBatches } from '../db/columns';
import type { Db, Store, Tx } from '../db/store';
import { loadStock } from './stock-queries';

/** Most late entries and corrections fall within this, and so leave the levels standing. */
const UNSETTLED_DAYS = 7;

/** Products that were ever bought or counted, and have no level as late as this day. */
async function loadBehind(db: Db, day: DayKey): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM product
    WHERE (EXISTS (SELECT 1 FROM purchase WHERE productId = product.id)
        OR EXISTS (SELECT 1 FROM stockCorrection WHERE productId = product.id))
      AND NOT EXISTS (SELECT 1 FROM stockLevel WHERE productId = product.id AND day >= ${day})`.execute(db);
  return rows.map(({ id }) => id);
}

export async function storeStockLevels({ db }: Tx, day: DayKey): Promise<void> {
  const ids = await loadBehind(db, day);
  const stock = await loadStock(db, ids, day);
  const levels = ids.map((productId) => ({ productId, day, amountMilli: stock.get(productId) ?? milli(0) }));
  for (const batch of inBatches(levels)) await db.replaceInto('stockLevel').values(batch).execute();
}

/** Writes only where a level is behind, since a write makes the screens read again. */
export async function keepStockLevels(store: Store, today: DayKey): Promise<void> {
  const day = addDays(today, -UNSETTLED_DAYS);
  const behind = await store.read((db) => loadBehind(db, day));
  if (behind.length > 0) await store.write((tx) => storeStockLevels(tx, day));
}
