import { recomputed } from '@/domain/diary/entry';
import type { Food } from '@/domain/food/food';
import { withFullerPrice } from '@/domain/recipes/batch';
import type { Db, Tx } from '../db/store';
import { changeEntries, undoEntryChange, type EntryChange } from '../diary/entry-commands';
import { entryOfRow } from '../diary/entry-rows';
import { foodColumns } from '../foods/food-copy';
import { loadBatches } from './batch-queries';
import { loadRecipe } from './recipe-queries';

/** A batch that was cooked while prices were missing, and the same pot with those that have come since. */
export interface BatchPricing {
  readonly id: string;
  readonly cooked: Food;
  readonly priced: Food;
}

export interface PricedBatch extends BatchPricing {
  readonly portions: EntryChange;
}

/** Null where the batch has its full cost, or its recipe knows no more. */
export async function loadBatchPricing(db: Db, id: string): Promise<BatchPricing | null> {
  const [batch] = await loadBatches(db, [id]);
  const recipe = batch?.recipeId ? await loadRecipe(db, batch.recipeId) : null;
  const priced = batch && recipe && withFullerPrice(batch.food, recipe.food);
  return batch && priced ? { id, cooked: batch.food, priced } : null;
}

async function setPot({ db }: Tx, id: string, pot: Food): Promise<void> {
  await db.updateTable('batch').set(foodColumns(pot)).where('id', '=', id).execute();
}

/** Its portions follow, eaten and planned, so that they go on adding up to the pot. */
export async function priceBatch(tx: Tx, pricing: BatchPricing): Promise<PricedBatch> {
  const { id, priced } = pricing;
  await setPot(tx, id, priced);
  const rows = await tx.db.selectFrom('entry').selectAll().where('batchId', '=', id).execute();
  const before = rows.map(entryOfRow);
  const after = before.map((entry) => recomputed(entry, priced));
  return { ...pricing, portions: await changeEntries(tx, { before, after }) };
}

export async function undoPriceBatch(tx: Tx, { id, cooked, portions }: PricedBatch): Promise<void> {
  await setPot(tx, id, cooked);
  await undoEntryChange(tx, portions);
}
