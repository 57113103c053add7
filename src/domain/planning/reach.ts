import { addDays, DAYS_AHEAD, type DayKey, type DayRange } from '../days/day';

/** The days of a range that can be planned: today and the 30 after it. Null where there are none. */
export function plannablePart({ from, to }: DayRange, today: DayKey): DayRange | null {
  const last = addDays(today, DAYS_AHEAD);
  const part = { from: from < today ? today : from, to: to > last ? last : to };
  return part.from <= part.to ? part : null;
}

export function shiftedByWeeks({ from, to }: DayRange, weeks: number): DayRange {
  return { from: addDays(from, 7 * weeks), to: addDays(to, 7 * weeks) };
}
