import type { Quantity } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import { helpingOf, type Entry, type Helping } from '@/domain/diary/entry';
import type { Meal, Slot } from '@/domain/diary/meal';
import type { FoodChoice } from '@/domain/food/food';
import { inBatches, newId } from '../db/columns';
import type { Tx } from '../db/store';
import { atCurrentPrices, loadCurrentFoods } from '../foods/current-foods';
import { adoptFood } from '../products/product-commands';
import { recordIngredientsEaten } from '../stock/ingredient-uses';
import { loadEntriesById } from './entry-queries';
import { entryRow } from './entry-rows';

/** What a command did to the diary. `undoEntryChange` takes it back. */
export interface EntryChange {
  readonly before: readonly Entry[];
  readonly after: readonly Entry[];
}

/** Every change to entries goes through here. A row is simply swapped, with what it takes from the food at home. */
export async function changeEntries(tx: Tx, change: EntryChange): Promise<EntryChange> {
  const { db } = tx;
  for (const batch of inBatches(change.before)) {
    await db
      .deleteFrom('entry')
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute();
  }
  for (const batch of inBatches(change.after))
    await db.insertInto('entry').values(batch.map(entryRow)).execute();
  await recordIngredientsEaten(tx, change.after);
  return change;
}

export async function undoEntryChange(tx: Tx, { before, after }: EntryChange): Promise<void> {
  // A product may have been deleted since, and then the entry comes back without its link.
  const current = await loadCurrentFoods(
    tx.db,
    before.map(({ source }) => source),
  );
  const restored = before.map((entry) => (current(entry.source) ? entry : { ...entry, source: null }));
  await changeEntries(tx, { before: [...after, ...before], after: restored });
}

/** Logs each helping in its slot, at today's price. What is logged for a later day is planned. */
export async function logHelpings(tx: Tx, helpings: readonly (Helping & Slot)[]): Promise<EntryChange> {
  const priced = await atCurrentPrices(tx.db, helpings);
  const after = priced.map((helping) => ({
    ...helping,
    id: newId(),
    planned: helping.day > tx.today,
    loggedAt: tx.now,
  }));
  const productIds = after.flatMap(({ source }) => (source?.kind === 'product' ? [source.id] : []));
  if (productIds.length > 0) {
    await tx.db
      .updateTable('product')
      .set({ lastUsedAt: tx.now })
      .where('id', 'in', [...new Set(productIds)])
      .execute();
  }
  return changeEntries(tx, { before: [], after });
}

export function logInSlot(tx: Tx, { day, meal }: Slot, helpings: readonly Helping[]): Promise<EntryChange> {
  return logHelpings(
    tx,
    helpings.map((helping) => ({ ...helping, day, meal })),
  );
}

export async function logFood(
  tx: Tx,
  slot: Slot,
  choice: FoodChoice,
  quantity: Quantity,
): Promise<EntryChange> {
  const helping = helpingOf(choice.food, quantity, await adoptFood(tx, choice));
  if (helping === null)
    throw new RangeError(`${choice.food.name} cannot be measured in ${quantity.measure}.`);
  return logInSlot(tx, slot, [helping]);
}

export async function deleteEntries(tx: Tx, ids: readonly string[]): Promise<EntryChange> {
  return changeEntries(tx, { before: await loadEntriesById(tx.db, ids), after: [] });
}

/** Where entries go. With no meal, each keeps its own. */
export interface Destination {
  readonly day: DayKey;
  readonly meal?: Meal;
}

function movedTo(entry: Entry, { day, meal = entry.meal }: Destination, today: DayKey): Entry {
  return { ...entry, day, meal, planned: entry.planned || day > today };
}

/** Saves an edited entry with the figures that its sheet showed. */
export async function updateEntry(tx: Tx, edited: Entry): Promise<EntryChange> {
  const before = await loadEntriesById(tx.db, [edited.id]);
  return changeEntries(tx, { before, after: [movedTo(edited, edited, tx.today)] });
}

/** Moving never reprices. */
export async function moveEntries(tx: Tx, ids: readonly string[], to: Destination): Promise<EntryChange> {
  const before = await loadEntriesById(tx.db, ids);
  return changeEntries(tx, { before, after: before.map((entry) => movedTo(entry, to, tx.today)) });
}

/** A copy takes today's price. */
export async function copyEntries(
  tx: Tx,
  ids: readonly string[],
  destinations: readonly Destination[],
): Promise<EntryChange> {
  const entries = await loadEntriesById(tx.db, ids);
  return logHelpings(
    tx,
    destinations.flatMap((to) => entries.map((entry) => movedTo(entry, to, tx.today))),
  );
}

/** Planned entries whose day has come become eaten, at the prices of this moment. */
export async function markEaten(tx: Tx, ids: readonly string[]): Promise<EntryChange> {
  const before = (await loadEntriesById(tx.db, ids)).filter(({ planned, day }) => planned && day <= tx.today);
  const priced = await atCurrentPrices(tx.db, before);
  return changeEntries(tx, {
    before,
    after: priced.map((entry) => ({ ...entry, planned: false, loggedAt: tx.now })),
  });
}
