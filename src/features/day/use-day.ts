import { useEffect } from 'react';
import { usePreferences } from '@/components/format/use-format';
import { useRead, useReadAhead } from '@/components/store/use-read';
import type { TargetHistory } from '@/domain/budget/targets';
import { addDays, type DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { Habits } from '@/domain/suggestions/suggestions';
import type { Db } from '@/store/db/store';
import { loadDayEntries } from '@/store/diary/entry-queries';
import { loadHabits } from '@/store/diary/habits';
import { loadStreak } from '@/store/diary/streaks';
import { loadTargets } from '@/store/settings/targets';

export interface DayView {
  /** The day that these entries are of. For a moment after a step, that is still the day before it. */
  readonly day: DayKey;
  readonly entries: readonly Entry[];
  readonly targets: TargetHistory;
  readonly streak: number;
  readonly habits: Habits | undefined;
}

const READ_AHEAD_DELAY_MS = 120;

async function loadDay(db: Db, day: DayKey): Promise<Pick<DayView, 'day' | 'entries'>> {
  return { day, entries: await loadDayEntries(db, day) };
}

export function useDay(day: DayKey, today: DayKey): DayView | undefined {
  const { areGuessed } = usePreferences();
  const loaded = useRead(loadDay, day);
  const targets = useRead(loadTargets);
  const streak = useRead(loadStreak, today);
  const habits = useRead(loadHabits, day, today);
  const readAhead = useReadAhead();

  // With the days on either side at hand, a step paints in one render.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const near of [addDays(day, -1), addDays(day, 1)]) {
        readAhead(loadDay, near);
        readAhead(loadHabits, near, today);
      }
    }, READ_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [day, today, loaded, readAhead]);

  if (areGuessed || !loaded || !targets || streak === undefined) return undefined;
  return { ...loaded, targets, streak, habits: habits?.day === loaded.day ? habits : undefined };
}
