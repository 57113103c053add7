import { sql } from 'kysely';
import type { DayKey } from '@/domain/days/day';
import type { Db } from '../db/store';

/** Days in a row with an eaten entry, ending today, or yesterday while today is still empty. */
export async function loadStreak(db: Db, today: DayKey): Promise<number> {
  // Walks back one index seek a day, so it takes no longer with more entries.
  const { rows } = await sql<{ streak: number }>`
    WITH RECURSIVE run(day) AS (
      SELECT ${today}
      UNION ALL
      SELECT date(day, '-1 day') FROM run
      WHERE EXISTS (SELECT 1 FROM entry WHERE entry.day = date(run.day, '-1 day') AND planned = 0)
    )
    SELECT count(*) - 1 + EXISTS (SELECT 1 FROM entry WHERE day = ${today} AND planned = 0) AS streak FROM run`.execute(
    db,
  );
  return rows[0]?.streak ?? 0;
}

export async function loadBestStreak(db: Db, today: DayKey): Promise<number> {
  // The days of one run all have the same distance between their date and their rank.
  const { rows } = await sql<{ best: number | null }>`
    SELECT max(days) AS best FROM (
      SELECT count(*) AS days FROM (
        SELECT julianday(day) - row_number() OVER (ORDER BY day) AS run
        FROM (SELECT DISTINCT day FROM entry WHERE planned = 0 AND day <= ${today})
      ) GROUP BY run
    )`.execute(db);
  return rows[0]?.best ?? 0;
}
