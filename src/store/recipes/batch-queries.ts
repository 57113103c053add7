import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { milli } from '@/domain/amounts/quantity';
import type { DayKey, DayRange } from '@/domain/days/day';
import type { IngredientUse } from '@/domain/food/food';
import type { Minor } from '@/domain/money/money';
import { costOfPart, CRUMBS_MILLI, withoutCrumbs, type Batch } from '@/domain/recipes/batch';
import type { BatchRow } from '../db/schema/recipes';
import type { Db } from '../db/store';
import { foodOfColumns } from '../foods/food-copy';

const amountLogged = (planned: 0 | 1): RawBuilder<number> =>
  sql`(SELECT total(amountMilli) FROM entry WHERE batchId = batch.id AND planned = ${sql.lit(planned)})`;

async function loadBatchesWhere(
  db: Db,
  condition: RawBuilder<SqlBool>,
): Promise<(Batch & Pick<BatchRow, 'endedDay' | 'endedAt'>)[]> {
  const rows = await db
    .selectFrom('batch')
    .leftJoin('recipe', 'recipe.id', 'batch.recipeId')
    .select(['batch.id', 'recipeId', 'food', 'priceMinor', 'amountMilli', 'photoFile'])
    .select(['cookedDay', 'cookedAt', 'endedDay', 'endedAt'])
    .select([amountLogged(0).as('eatenMilli'), amountLogged(1).as('plannedMilli')])
    .where(condition)
    .orderBy('batch.id')
    .execute();
  return rows.map(({ food, priceMinor, amountMilli, eatenMilli, plannedMilli, ...batch }) => ({
    ...batch,
    food: foodOfColumns(food, priceMinor),
    leftMilli: withoutCrumbs(amountMilli - eatenMilli - plannedMilli),
    plannedMilli: milli(plannedMilli),
  }));
}

export async function loadBatches(db: Db, ids: readonly string[]): Promise<Batch[]> {
  return ids.length === 0 ? [] : loadBatchesWhere(db, sql`batch.id IN (${sql.join(ids)})`);
}

/** Batches that are not eaten up, finished or thrown away, oldest first. All of one may be planned already. */
export function loadOpenBatches(db: Db): Promise<Batch[]> {
  return loadBatchesWhere(
    db,
    sql`ending IS NULL AND batch.amountMilli - ${amountLogged(0)} > ${CRUMBS_MILLI}`,
  );
}

/** What cooking one batch took from the food at home. A product in it may have been deleted since. */
export interface Cooking {
  readonly day: DayKey;
  /** An ISO instant. */
  readonly at: string;
  readonly ingredients: readonly IngredientUse[];
}

/** Oldest first, from a day on or from the start. */
export async function loadCookings(db: Db, from?: DayKey): Promise<Cooking[]> {
  const rows = await db
    .selectFrom('batch')
    .select(['cookedDay as day', 'cookedAt as at', 'taken'])
    .where('cookedDay', '>=', from ?? ('' as DayKey))
    .orderBy('id')
    .execute();
  return rows.map(({ taken, ...when }) => ({ ...when, ingredients: JSON.parse(taken) as IngredientUse[] }));
}

export interface ThrownAwayBatch {
  readonly name: string;
  readonly day: DayKey;
  /** What the part that was never logged cost. Null with no price. */
  readonly costMinor: Minor | null;
  readonly costIsPartial: boolean;
}

export async function loadThrownAwayBatches(db: Db, { from, to }: DayRange): Promise<ThrownAwayBatch[]> {
  const batches = await loadBatchesWhere(
    db,
    sql`ending = 'thrownAway' AND endedDay BETWEEN ${from} AND ${to}`,
  );
  return batches.map(({ food, endedDay, cookedDay, leftMilli }) => ({
    name: food.name,
    day: endedDay ?? cookedDay,
    costMinor: costOfPart(food, leftMilli),
    costIsPartial: food.priceIsPartial === true,
  }));
}
