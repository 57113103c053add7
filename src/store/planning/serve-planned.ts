import { recomputed, type Entry } from '@/domain/diary/entry';
import { amountOf } from '@/domain/food/amount';
import { withoutCrumbs } from '@/domain/recipes/batch';
import type { Tx } from '../db/store';
import { changeEntries, type EntryChange } from '../diary/entry-commands';
import { entryOfRow } from '../diary/entry-rows';
import { loadBatches } from '../recipes/batch-queries';

/**
 * Turns the planned meals of a recipe into portions of its batch, the earliest first and while the pot lasts.
 * Otherwise they would stay on the shopping list, and take the ingredients again when they are eaten.
 */
export async function servePlannedFrom(tx: Tx, batchId: string): Promise<EntryChange> {
  const [batch] = await loadBatches(tx.db, [batchId]);
  if (!batch?.recipeId) return { before: [], after: [] };
  const rows = await tx.db
    .selectFrom('entry')
    .selectAll()
    .where('recipeId', '=', batch.recipeId)
    .where('planned', '=', 1)
    .where('day', '>=', tx.today)
    .orderBy('day')
    .orderBy('id')
    .execute();

  const before: Entry[] = [];
  const after: Entry[] = [];
  let servedMilli = 0;
  for (const entry of rows.map(entryOfRow)) {
    if (!entry.quantity || amountOf(batch.food, entry.quantity) === null) continue;
    const served = recomputed<Entry>({ ...entry, source: { kind: 'batch', id: batchId } }, batch.food);
    servedMilli += served.amountMilli ?? 0;
    if (withoutCrumbs(servedMilli - batch.leftMilli) > 0) break;
    before.push(entry);
    after.push(served);
  }
  return changeEntries(tx, { before, after });
}
