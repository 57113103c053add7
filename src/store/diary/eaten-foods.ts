import { sql } from 'kysely';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { entryOfRow } from './entry-rows';

export interface EatenFood {
  readonly name: string;
  readonly times: number;
  readonly lastDay: DayKey;
  readonly lastCostMinor: Minor | null;
}

/** Every name in the diary, the last eaten first. Names outlive their products, so they are what is searched. */
export async function loadEatenFoods(db: Db): Promise<EatenFood[]> {
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  const { rows } = await sql<EatenFood>`
    SELECT name, count(*) AS times, max(day) AS lastDay, costMinor AS lastCostMinor
    FROM entry WHERE planned = 0 AND name != '' GROUP BY name ORDER BY lastDay DESC`.execute(db);
  return rows;
}

/** The latest first. */
export async function loadTimesEaten(db: Db, name: string, limit: number): Promise<Entry[]> {
  const rows = await db
    .selectFrom('entry')
    .selectAll()
    .where('name', '=', name)
    .where('planned', '=', 0)
    .orderBy('day', 'desc')
    .limit(limit)
    .execute();
  return rows.map(entryOfRow);
}
