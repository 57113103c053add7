import { sql, type RawBuilder } from 'kysely';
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
  // It seeks from one logged day to the one before, so it takes no longer with more entries in a day.
  const before = (day: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(SELECT day FROM entry WHERE day < ${day} AND planned = 0 ORDER BY day DESC LIMIT 1)`;
  // The days of one run all have the same sum of their date and their rank.
  const { rows } = await sql<{ best: number | null }>`
    WITH RECURSIVE logged(day, rank) AS (
      SELECT ${before(sql`date(${today}, '+1 day')`)}, 0
      UNION ALL
      SELECT ${before(sql`logged.day`)}, rank + 1 FROM logged WHERE day IS NOT NULL
    )
    SELECT max(days) AS best FROM (SELECT count(day) AS days FROM logged GROUP BY julianday(day) + rank)`.execute(
    db,
  );
  return rows[0]?.best ?? 0;
}
