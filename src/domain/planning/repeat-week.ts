import { addDays, isWithin, type DayKey, type DayRange } from '../days/day';
import type { Entry } from '../diary/entry';
import { plannablePart, shiftedByWeeks } from './reach';
import { slotKey } from './sittings';

/** The entries of a week, set some weeks later. A slot that is filled there, or cannot be planned, gets none. */
export function repeatedEntries(
  entries: readonly Entry[],
  week: DayRange,
  weeksLater: number,
  today: DayKey,
): Entry[] {
  const target = plannablePart(shiftedByWeeks(week, weeksLater), today);
  if (target === null) return [];
  const filled = new Set(entries.map(slotKey));
  return entries
    .map((entry) => ({ ...entry, day: addDays(entry.day, 7 * weeksLater) }))
    .filter((copy) => isWithin(copy.day, target) && !filled.has(slotKey(copy)));
}
