import type { Helping } from '../diary/entry';
import { refKey } from '../food/food';

const HALF_LIFE_DAYS = 21;
const SAME_WEEKDAY_WEIGHT = 10;

/**
 * How likely a food is on a day, from how many days away it was eaten at that meal. Recent days count for more,
 * and the same weekday for so much more that Sunday's pancakes beat the weekday porridge on a Sunday.
 */
export function likelihood(daysAway: readonly number[]): number {
  const sum = (distances: readonly number[]): number =>
    distances.reduce((total, days) => total + 0.5 ** (Math.abs(days) / HALF_LIFE_DAYS), 0);
  return sum(daysAway) + SAME_WEEKDAY_WEIGHT * sum(daysAway.filter((days) => days % 7 === 0));
}

/** Tells whether two helpings are of the same thing. A quick add is known by its name. */
export function sameThingKey({ source, name }: Pick<Helping, 'source' | 'name'>): string {
  return source ? refKey(source) : name;
}
