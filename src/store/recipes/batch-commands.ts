import { roundToMilli } from '@/domain/amounts/quantity';
import { packageAmount } from '@/domain/food/amount';
import type { BatchEnding } from '@/domain/recipes/batch';
import { newId } from '../db/columns';
import type { Tx } from '../db/store';
import { changeEntries, deleteEntries, undoEntryChange, type EntryChange } from '../diary/entry-commands';
import { entryOfRow } from '../diary/entry-rows';
import { atCurrentPrices } from '../foods/current-foods';
import { foodColumns } from '../foods/food-copy';
import { servePlannedFrom } from '../planning/serve-planned';
import { recordCooking } from '../stock/ingredient-uses';
import { loadBatches } from './batch-queries';
import { loadRecipe } from './recipe-queries';

/** Makes a batch at today's prices. It takes its ingredients from home now, so its portions take none. */
export async function cookBatch(tx: Tx, recipeId: string): Promise<string> {
  const { db, today, now } = tx;
  const recipe = await loadRecipe(db, recipeId);
  const amount = recipe && packageAmount(recipe.food);
  if (!recipe || !amount) throw new RangeError('There is no such recipe.');
  const { ingredients = [], ...pot } = recipe.food;
  const id = newId();
  await db
    .insertInto('batch')
    .values({
      id,
      recipeId,
      ...foodColumns(pot),
      amountMilli: roundToMilli(amount),
      cookedDay: today,
      cookedAt: now,
    })
    .execute();
  await recordCooking(tx, id, ingredients);
  await servePlannedFrom(tx, id);
  return id;
}

/** Takes back the cooking. Planned portions are of the recipe again, and eaten ones keep their figures. */
export async function uncookBatch(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  const [batch] = await loadBatches(db, [id]);
  const source = batch?.recipeId ? ({ kind: 'recipe', id: batch.recipeId } as const) : null;
  const rows = await db
    .selectFrom('entry')
    .selectAll()
    .where('batchId', '=', id)
    .where('planned', '=', 1)
    .execute();
  const before = rows.map(entryOfRow);
  await changeEntries(tx, {
    before,
    after: await atCurrentPrices(
      db,
      before.map((entry) => ({ ...entry, source })),
    ),
  });
  await db.deleteFrom('batch').where('id', '=', id).execute();
}

/** Nothing of it is left to eat, so its portions on later days leave the plan. `reopenBatch` takes it back. */
export async function endBatch(tx: Tx, id: string, ending: BatchEnding): Promise<EntryChange> {
  await tx.db
    .updateTable('batch')
    .set({ ending, endedDay: tx.today, endedAt: tx.now })
    .where('id', '=', id)
    .execute();
  const ahead = await tx.db
    .selectFrom('entry')
    .select('id')
    .where('batchId', '=', id)
    .where('planned', '=', 1)
    .where('day', '>', tx.today)
    .execute();
  return deleteEntries(
    tx,
    ahead.map((entry) => entry.id),
  );
}

export async function reopenBatch(tx: Tx, id: string, unplanned: EntryChange): Promise<void> {
  await tx.db
    .updateTable('batch')
    .set({ ending: null, endedDay: null, endedAt: null })
    .where('id', '=', id)
    .execute();
  await undoEntryChange(tx, unplanned);
}
