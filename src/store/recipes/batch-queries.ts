import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { milli, type Milli } from '@/domain/amounts/quantity';
import type { DayKey, DayRange } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import { costOfPart, CRUMBS_MILLI, withoutCrumbs, type Batch } from '@/domain/recipes/batch';
import { foodLacks } from '@/domain/trends/filling-in';
import type { BatchRow } from '../db/schema/recipes';
import type { Db } from '../db/store';
import { foodOfColumns } from '../foods/food-copy';

const amountLogged = (planned: 0 | 1): RawBuilder<number> =>
  sql`(SELECT total(amountMilli) FROM entry WHERE batchId = batch.id AND planned = ${sql.lit(planned)})`;

async function loadBatchesWhere(db: Db, condition: RawBuilder<SqlBool>): Promise<Batch[]> {
  const rows = await db
    .selectFrom('batch')
    .leftJoin('recipe', 'recipe.id', 'batch.recipeId')
    .select(['batch.id', 'recipeId', 'food', 'priceMinor', 'amountMilli', 'photoFile'])
    .select(['cookedDay', 'cookedAt'])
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

/** The part of a batch that was not eaten. */
export interface BatchRemains {
  readonly costMinor: Minor | null;
  /** In whole or in part. */
  readonly lacksPrice: boolean;
}

async function loadRemains(
  db: Db,
  batches: RawBuilder<SqlBool>,
  used: RawBuilder<SqlBool>,
): Promise<BatchRemains[]> {
  const { rows } = await sql<Pick<BatchRow, 'food' | 'priceMinor'> & { remainsMilli: Milli }>`
    SELECT food, priceMinor,
      amountMilli - (SELECT total(amountMilli) FROM entry WHERE batchId = batch.id AND ${used}) AS remainsMilli
    FROM batch WHERE ${batches} AND remainsMilli > ${CRUMBS_MILLI}`.execute(db);
  return rows.map((row) => {
    const food = foodOfColumns(row.food, row.priceMinor);
    return { costMinor: costOfPart(food, row.remainsMilli), lacksPrice: foodLacks(food, 'cost') };
  });
}

/** What was never logged of each batch that was thrown away in the range. */
export function loadThrownAwayBatches(db: Db, { from, to }: DayRange): Promise<BatchRemains[]> {
  return loadRemains(db, sql`ending = 'thrownAway' AND endedDay BETWEEN ${from} AND ${to}`, sql`TRUE`);
}

/** What was there of each batch at the end of a day. */
export function loadBatchesAtHome(db: Db, day: DayKey): Promise<BatchRemains[]> {
  return loadRemains(
    db,
    sql`cookedDay <= ${day} AND (endedDay IS NULL OR endedDay > ${day})`,
    sql`planned = 0 AND day <= ${day}`,
  );
}
