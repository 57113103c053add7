import { sql } from 'kysely';
import type { DayKey, DayRange } from '@/domain/days/day';
import { rangeBefore, rangeOf, type Calendar, type Period } from '@/domain/trends/period';
import { trendOf, type DayReading, type Figure, type Trend } from '@/domain/trends/trend';
import type { Db } from '../db/store';
import { loadTargets } from '../settings/targets';
import { columnOf, eatenIn, lacks } from './eaten';

async function loadReadings(db: Db, figure: Figure, range: DayRange): Promise<DayReading[]> {
  // One JSON text crosses from SQLite several times faster than five years of rows.
  const { rows } = await sql<{ days: string }>`
    SELECT json_group_array(json_array(day, value, entries, lacking)) AS days FROM (
      SELECT day, sum(${columnOf(figure)}) AS value, count(*) AS entries, sum(${lacks(figure)}) AS lacking
      FROM entry WHERE ${eatenIn(range)} GROUP BY day ORDER BY day
    )`.execute(db);
  const days = JSON.parse(rows[0]?.days ?? '[]') as [DayKey, number | null, number, number][];
  return days.map(([day, value, entries, lacking]) => ({ day, value, entries, lacking }));
}

export async function loadTrend(db: Db, figure: Figure, period: Period, calendar: Calendar): Promise<Trend> {
  const range = rangeOf(period, calendar.firstWeekday);
  const { from } = rangeBefore(period, calendar) ?? range;
  const [readings, targets] = await Promise.all([
    loadReadings(db, figure, { from, to: range.to }),
    loadTargets(db),
  ]);
  return trendOf({ figure, targets, period, calendar }, readings);
}
