import { addDays, DAYS_AHEAD, daysBetween, type DayKey, type DayRange } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { plannablePart, shiftedByWeeks } from '@/domain/planning/reach';
import { repeatedEntries } from '@/domain/planning/repeat-week';
import { mealCount } from '@/domain/planning/sittings';
import type { Db } from '../db/store';
import { loadEntries } from '../diary/entry-queries';

export interface Week {
  readonly range: DayRange;
  readonly entries: readonly Entry[];
}

/** Gives the range back with its entries, so that a screen never shows one week's meals under another's dates. */
export async function loadWeek(db: Db, range: DayRange): Promise<Week> {
  return { range, entries: await loadEntries(db, range) };
}

export interface RepeatOffer {
  readonly source: DayRange;
  readonly weeksLater: number;
  /** The days that can still be planned. */
  readonly target: DayRange;
  readonly meals: number;
}

/** The week before into this one, and this one into each later week, wherever that would add a meal. */
export async function loadRepeatOffers(db: Db, week: DayRange, today: DayKey): Promise<RepeatOffer[]> {
  const before = shiftedByWeeks(week, -1);
  const ahead = { from: today, to: addDays(today, DAYS_AHEAD) };
  const entries = (
    await Promise.all([loadEntries(db, { from: before.from, to: week.to }), loadEntries(db, ahead)])
  ).flat();
  const weeksInReach = Math.floor(daysBetween(week.from, ahead.to) / 7);
  const onward = Array.from({ length: weeksInReach }, (_, index) => ({
    source: week,
    weeksLater: index + 1,
  }));
  return [{ source: before, weeksLater: 1 }, ...onward].flatMap(({ source, weeksLater }) => {
    const target = plannablePart(shiftedByWeeks(source, weeksLater), today);
    const meals = mealCount(repeatedEntries(entries, source, weeksLater, today));
    return target && meals > 0 ? [{ source, weeksLater, target, meals }] : [];
  });
}
