import { sql, type RawBuilder } from 'kysely';
import type { DayKey, DayRange } from '@/domain/days/day';
import type { Totals } from '@/domain/diary/totals';
import type { Minor } from '@/domain/money/money';
import { NUTRIENTS, perNutrient, type Nutrient } from '@/domain/nutrition/nutrients';
import type { Db } from '../db/store';

export interface DayTotals extends Totals {
  readonly day: DayKey;
}

type TotalsRow = Pick<DayTotals, 'day' | 'entries' | 'costMinor' | 'priced' | 'unpriced'> &
  Record<Nutrient | `${Nutrient}Unknown`, number>;

const NUTRIENT_SUMS = sql.raw(
  NUTRIENTS.map(
    (name) => `total(${name}) AS ${name}, sum(${name} IS NULL OR nutrientsArePartial) AS ${name}Unknown`,
  ).join(', '),
);

async function totalsByDay(
  db: Db,
  days: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
): Promise<DayTotals[]> {
  const { rows } = await sql<TotalsRow>`
    SELECT day, count(*) AS entries, coalesce(sum(costMinor), 0) AS costMinor, count(costMinor) AS priced,
      sum(costMinor IS NULL OR costIsPartial) AS unpriced, ${NUTRIENT_SUMS}
    FROM entry WHERE ${days} AND planned = 0 GROUP BY day ORDER BY ${order}`.execute(db);
  return rows.map((row) => ({
    day: row.day,
    entries: row.entries,
    costMinor: row.costMinor as Minor,
    priced: row.priced,
    unpriced: row.unpriced,
    nutrients: perNutrient((nutrient) => row[nutrient]),
    unknown: perNutrient((nutrient) => row[`${nutrient}Unknown`]),
  }));
}

/** What was eaten on each day that has an eaten entry, oldest first. */
export function loadDayTotals(db: Db, { from, to }: DayRange): Promise<DayTotals[]> {
  return totalsByDay(db, sql`day BETWEEN ${from} AND ${to}`, sql`day`);
}

/** The same for the latest days, newest first. */
export function loadLatestDayTotals(db: Db, limit: number): Promise<DayTotals[]> {
  return totalsByDay(db, sql`TRUE`, sql`day DESC LIMIT ${limit}`);
}
