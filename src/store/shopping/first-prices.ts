import type { Purchase } from '@/domain/shopping/purchase';
import type { Db, Tx } from '../db/store';
import type { EntryChange } from '../diary/entry-commands';
import { loadCurrentPrices } from '../prices/current-prices';
import { mendEntries } from '../products/past-entries';

/** The products that these purchases price for the first time. */
export interface FirstPrices {
  readonly productIds: readonly string[];
  /** Their entries that have no cost. */
  readonly entries: number;
}

export function pricedProductIds(purchases: readonly Purchase[]): string[] {
  return purchases.flatMap(({ productId, priceMinor, pack }) =>
    productId && pack && priceMinor !== null ? productId : [],
  );
}

/** Ask before the purchases are saved. */
export async function loadFirstPrices(db: Db, pricedIds: readonly string[]): Promise<FirstPrices> {
  const prices = await loadCurrentPrices(db, pricedIds);
  const productIds = [...new Set(pricedIds)].filter((id) => (prices.get(id)?.priceMinor ?? null) === null);
  const { entries } = await db
    .selectFrom('entry')
    .select((eb) => eb.fn.countAll<number>().as('entries'))
    .where('productId', 'in', productIds)
    .where('costMinor', 'is', null)
    .executeTakeFirstOrThrow();
  return { productIds, entries };
}

/** Gives these products' unpriced entries the price that has just been paid. */
export async function priceEntriesOf(tx: Tx, productIds: readonly string[]): Promise<EntryChange> {
  const changes: EntryChange[] = [];
  for (const id of productIds) changes.push(await mendEntries(tx, id, 'price'));
  return { before: changes.flatMap(({ before }) => before), after: changes.flatMap(({ after }) => after) };
}
