import { pricedHelping } from '@/domain/products/past-entries';
import type { Tx } from '../db/store';
import { changeEntries, undoEntryChange, type EntryChange } from '../diary/entry-commands';
import { loadEntriesById } from '../diary/entry-queries';
import { loadProduct } from '../products/product-queries';
import { recordPrices, type NewPrice } from './price-commands';
import { deletePrice } from './price-corrections';

export interface AddedPrice {
  readonly priceIds: readonly string[];
  readonly pricedEntry: EntryChange;
}

/** With `entryId`, that entry is priced too if it has no cost, since it is what the price was typed for. */
export async function addPrice(tx: Tx, price: NewPrice, entryId?: string): Promise<AddedPrice> {
  const priceIds = await recordPrices(tx, [price]);
  const [entry] = await loadEntriesById(tx.db, entryId ? [entryId] : []);
  const product = entry && (await loadProduct(tx.db, price.productId));
  const priced = entry && product && pricedHelping(entry, product.food);
  const change = entry && priced ? { before: [entry], after: [priced] } : { before: [], after: [] };
  return { priceIds, pricedEntry: await changeEntries(tx, change) };
}

export async function undoAddPrice(tx: Tx, { priceIds, pricedEntry }: AddedPrice): Promise<void> {
  await undoEntryChange(tx, pricedEntry);
  for (const id of priceIds) await deletePrice(tx, id);
}
