import type { Minor } from '@/domain/money/money';
import type { Trip } from '@/domain/shopping/purchase';
import type { ListItemRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';
import { undoEntryChange, type EntryChange } from '../diary/entry-commands';
import { recordPrices } from '../prices/price-commands';
import { priceEntriesOf } from './first-prices';
import { chooseForList, NO_CORRECTION, restoreItems } from './list-commands';
import { loadShoppingList } from './list-queries';
import { deleteTrip, saveTrip } from './trip-commands';

/** What finishing did. `undoFinishShopping` takes it back. */
export interface FinishedShopping {
  readonly tripId: string;
  readonly paidMinor: Minor;
  readonly items: readonly ListItemRow[];
  readonly seenPriceIds: readonly string[];
  readonly shopBefore: string | null;
  readonly pricedEntries: EntryChange;
}

/**
 * Turns the ticked lines into a trip, at the prices that the list showed. The others stay for the next shop, and
 * a price corrected on one of them is kept as seen in this one. Null where nothing is ticked.
 */
export async function finishShopping(
  tx: Tx,
  { shop, receiptMinor }: Pick<Trip, 'shop' | 'receiptMinor'>,
  priceEntriesFor: readonly string[] = [],
): Promise<FinishedShopping | null> {
  const { db, today } = tx;
  const list = await loadShoppingList(db, today);
  const purchases = list.lines.filter(({ ticked }) => ticked);
  if (purchases.length === 0) return null;
  const seen = list.lines.flatMap(
    ({ ticked, correction, usualPrice, productId, pack, priceMinor, isOffer }) =>
      shop && !ticked && correction && usualPrice && productId && pack && priceMinor !== null
        ? [{ productId, pack, priceMinor, isOffer, shop, kind: 'seen' as const }]
        : [],
  );
  const seenKeys = seen.map(({ productId }) => productId);
  const items = await db
    .selectFrom('listItem')
    .selectAll()
    .where((eb) => eb('ticked', '=', 1).or('id', 'in', seenKeys))
    .execute();
  const tripId = await saveTrip(tx, { day: today, shop, receiptMinor, purchases });
  const seenPriceIds = await recordPrices(tx, seen);
  await db.deleteFrom('listItem').where('ticked', '=', 1).execute();
  await db.updateTable('listItem').set(NO_CORRECTION).where('id', 'in', seenKeys).execute();
  await chooseForList(tx, { shop });
  return {
    tripId,
    paidMinor: receiptMinor ?? list.basket.totalMinor,
    items,
    seenPriceIds,
    shopBefore: list.shop,
    pricedEntries: await priceEntriesOf(tx, priceEntriesFor),
  };
}

export async function undoFinishShopping(tx: Tx, finished: FinishedShopping): Promise<void> {
  await undoEntryChange(tx, finished.pricedEntries);
  await deleteTrip(tx, finished.tripId);
  await tx.db.deleteFrom('price').where('id', 'in', finished.seenPriceIds).execute();
  await restoreItems(tx, finished.items);
  await chooseForList(tx, { shop: finished.shopBefore });
}
