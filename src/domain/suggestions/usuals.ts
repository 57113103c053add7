import { daysBetween, weekdayOf, type DayKey } from '../days/day';
import type { Helping } from '../diary/entry';
import { refKey } from '../food/food';

const HALF_LIFE_DAYS = 21;
const SAME_WEEKDAY_WEIGHT = 10;

/**
 * How likely a food is on `day`, from the days it was eaten at that meal. Recent days count for more,
 * and the same weekday for so much more that Sunday's pancakes beat the weekday porridge on a Sunday.
 */
export function likelihood(daysEaten: readonly DayKey[], day: DayKey): number {
  const weekday = weekdayOf(day);
  const sum = (days: readonly DayKey[]): number =>
    days.reduce((total, eaten) => total + 0.5 ** (Math.abs(daysBetween(eaten, day)) / HALF_LIFE_DAYS), 0);
  const onWeekday = daysEaten.filter((eaten) => weekdayOf(eaten) === weekday);
  return sum(daysEaten) + SAME_WEEKDAY_WEIGHT * sum(onWeekday);
}

/** Tells whether two helpings are of the same thing. A quick add is known by its name. */
export function sameThingKey({ source, name }: Pick<Helping, 'source' | 'name'>): string {
  return source ? refKey(source) : name;
}
