import { useEffect } from 'react';
import { useOwnFoodsAhead } from '@/components/food-picker/use-own-foods';
import { usePreferences } from '@/components/format/use-format';
import { unhurried, useRead, useReadAhead } from '@/components/store/use-read';
import type { TargetHistory } from '@/domain/budget/targets';
import { addDays, type DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { Habits } from '@/domain/suggestions/suggestions';
import { loadDay } from '@/store/diary/entry-queries';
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

const readHabits = unhurried(loadHabits);

export function useDay(day: DayKey, today: DayKey): DayView | undefined {
  const { areGuessed } = usePreferences();
  const loaded = useRead(loadDay, day);
  const targets = useRead(loadTargets);
  const streak = useRead(loadStreak, today);
  const habits = useRead(readHabits, day, today);
  const readAhead = useReadAhead();
  const readFoodsAhead = useOwnFoodsAhead();

  // With the days on either side at hand, a step paints in one render, and so does Add Entry with its foods.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const near of [addDays(day, -1), addDays(day, 1)]) {
        readAhead(loadDay, near);
        readAhead(readHabits, near, today);
      }
      readFoodsAhead();
    }, READ_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [day, today, loaded, readAhead, readFoodsAhead]);

  if (areGuessed || !loaded || !targets || streak === undefined) return undefined;
  return { ...loaded, targets, streak, habits: habits?.day === loaded.day ? habits : undefined };
}
