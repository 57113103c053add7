import { addDays, type DayKey, type DayRange } from '@/domain/days/day';
import { loadDayTotals } from '../diary/day-totals';
import type { Db } from '../db/store';
import { loadStreak } from '../diary/streaks';

/** The days that make up the current streak. Null with none. */
export async function loadStreakDays(db: Db, today: DayKey): Promise<(DayRange & { days: number }) | null> {
  const [days, loggedToday] = await Promise.all([
    loadStreak(db, today),
    loadDayTotals(db, { from: today, to: today }),
  ]);
  const to = loggedToday.length > 0 ? today : addDays(today, -1);
  return days === 0 ? null : { from: addDays(to, 1 - days), to, days };
}
