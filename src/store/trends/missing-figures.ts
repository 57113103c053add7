import { sql } from 'kysely';
import type { DayRange } from '@/domain/days/day';
import { recomputed, type Entry } from '@/domain/diary/entry';
import type { Food, FoodRef } from '@/domain/food/food';
import { filledIn } from '@/domain/trends/filling-in';
import type { Figure } from '@/domain/trends/trend';
import type { EntryRow } from '../db/schema/diary';
import type { Db, Tx } from '../db/store';
import { changeEntries, undoEntryChange, type EntryChange } from '../diary/entry-commands';
import { entryOfRow } from '../diary/entry-rows';
import { loadCurrentFoods } from '../foods/current-foods';
import { foodColumns, foodOfColumns } from '../foods/food-copy';
import { eatenIn, lacks } from './eaten';

/** The entries of one product or recipe that lack a figure, or one entry that has neither behind it. */
export interface Gap {
  readonly source: FoodRef | null;
  readonly latest: Entry;
  readonly entries: number;
  /** The product or recipe has the figure by now. */
  readonly canFillIn: boolean;
}

const RECIPE_ID = sql<string | null>`coalesce(recipeId, (SELECT recipeId FROM batch WHERE id = batchId))`;

/** The foods with the most such entries first, and then single entries from the newest. */
export async function loadGaps(
  db: Db,
  figure: Figure,
  range: DayRange,
  limit: number,
): Promise<{ gaps: Gap[]; entries: number }> {
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const { rows } = await sql<EntryRow & { dishId: string | null; entries: number; allEntries: number }>`
    SELECT entry.*, dishId, entries, allEntries FROM (
      SELECT rowid AS latest, ${RECIPE_ID} AS dishId, max(day), count(*) AS entries, sum(count(*)) OVER () AS allEntries
      FROM entry WHERE ${eatenIn(range)} AND ${lacks(figure)}
      GROUP BY coalesce(productId, dishId, id) ORDER BY entries DESC, max(day) DESC LIMIT ${limit}
    ) JOIN entry ON entry.rowid = latest ORDER BY entries DESC, day DESC`.execute(db);
  const found = rows.map((row) => {
    const latest = entryOfRow(row);
    const dish: FoodRef | null = row.dishId === null ? null : { kind: 'recipe', id: row.dishId };
    return { latest, entries: row.entries, source: latest.source?.kind === 'product' ? latest.source : dish };
  });
  const current = await loadCurrentFoods(
    db,
    found.map(({ source }) => source),
  );
  const gaps = found.map((gap) => ({
    ...gap,
    canFillIn: filledEntry(gap.latest, current(gap.source), figure) !== null,
  }));
  return { gaps, entries: rows[0]?.allEntries ?? 0 };
}

function filledEntry(entry: Entry, current: Food | undefined, figure: Figure): Entry | null {
  const food = entry.food && current && filledIn(entry.food, current, figure);
  if (!food) return null;
  const filled = recomputed(entry, food);
  return figure === 'cost'
    ? { ...filled, nutrients: entry.nutrients }
    : { ...filled, costMinor: entry.costMinor };
}

interface BatchFood {
  readonly id: string;
  readonly food: Food;
}

export interface FillingIn {
  readonly entries: EntryChange;
  readonly batchesBefore: readonly BatchFood[];
}

async function setBatchFood({ db }: Tx, { id, food }: BatchFood): Promise<void> {
  await db.updateTable('batch').set(foodColumns(food)).where('id', '=', id).execute();
}

/** Gives a food's figure to all of its entries that lack it. A batch gets it too, so its portions still agree with it. */
export async function fillIn(tx: Tx, source: FoodRef, figure: Figure): Promise<FillingIn> {
  const current = (await loadCurrentFoods(tx.db, [source]))(source);
  const rows = await tx.db
    .selectFrom('entry')
    .selectAll()
    .where(source.kind === 'product' ? sql.ref('productId') : RECIPE_ID, '=', source.id)
    .where(lacks(figure))
    .execute();
  const after = rows.flatMap((row) => filledEntry(entryOfRow(row), current, figure) ?? []);
  const filledIds = new Set(after.map(({ id }) => id));
  const before = rows.filter(({ id }) => filledIds.has(id)).map(entryOfRow);
  const batchesBefore: BatchFood[] = [];
  const batches = await tx.db
    .selectFrom('batch')
    .select(['id', 'food', 'priceMinor'])
    .where('recipeId', '=', source.id)
    .execute();
  for (const { id, food, priceMinor } of batches) {
    const copy = foodOfColumns(food, priceMinor);
    const filled = current && filledIn(copy, current, figure);
    if (!filled) continue;
    batchesBefore.push({ id, food: copy });
    await setBatchFood(tx, { id, food: filled });
  }
  return { entries: await changeEntries(tx, { before, after }), batchesBefore };
}

export async function undoFillingIn(tx: Tx, { entries, batchesBefore }: FillingIn): Promise<void> {
  for (const batch of batchesBefore) await setBatchFood(tx, batch);
  await undoEntryChange(tx, entries);
}
