import { useMemo } from 'react';
import { browsableDays, parseDay, isWithin, type DayKey, type DayRange } from '@/domain/days/day';
import { loadFirstEntryDay } from '@/store/diary/entry-queries';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';

export function useBrowsableDays(): DayRange {
  const today = useToday();
  const first = useRead(loadFirstEntryDay) ?? null;
  return useMemo(() => browsableDays(today, first), [today, first]);
}

/** The day that a link names, or null where there is no such day or it is out of reach. */
export function useLinkedDay(text: string | undefined): DayKey | null {
  const today = useToday();
  const first = useRead(loadFirstEntryDay);
  const day = parseDay(text ?? '');
  // Until the first entry's day is known, an old day has the benefit of the doubt.
  return day !== null && isWithin(day, browsableDays(today, first === undefined ? day : first)) ? day : null;
}
