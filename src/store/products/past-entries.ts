import type { Entry } from '@/domain/diary/entry';
import { correctedHelping, pricedHelping } from '@/domain/products/past-entries';
import type { Db, Tx } from '../db/store';
import { changeEntries, type EntryChange } from '../diary/entry-commands';
import { entryOfRow } from '../diary/entry-rows';
import { loadProduct } from './product-queries';

const MENDS = { price: pricedHelping, nutrients: correctedHelping };

/** What past entries can take over from their product: a first price, or corrected nutrients. */
export type Mend = keyof typeof MENDS;

async function planMend(db: Db, productId: string, mend: Mend): Promise<EntryChange> {
  const product = await loadProduct(db, productId);
  const rows = await db
    .selectFrom('entry')
    .selectAll()
    .where('productId', '=', productId)
    .$if(mend === 'price', (query) => query.where('costMinor', 'is', null))
    .execute();
  const before: Entry[] = [];
  const after: Entry[] = [];
  for (const entry of rows.map(entryOfRow)) {
    const mended = product && MENDS[mend](entry, product.food);
    if (mended === null) continue;
    before.push(entry);
    after.push(mended);
  }
  return { before, after };
}

/** How many entries each mend would change. Those that would change none are left out. */
export async function loadMendOffers(
  db: Db,
  productId: string,
  mends: readonly Mend[],
): Promise<{ mend: Mend; count: number }[]> {
  const offers = await Promise.all(
    mends.map(async (mend) => ({ mend, count: (await planMend(db, productId, mend)).after.length })),
  );
  return offers.filter(({ count }) => count > 0);
}

export async function mendEntries(tx: Tx, productId: string, mend: Mend): Promise<EntryChange> {
  return changeEntries(tx, await planMend(tx.db, productId, mend));
}
