import type { DayKey } from '../days/day';
import { minor, type Minor } from '../money/money';
import { NUTRIENTS, perNutrient, type PerNutrient } from '../nutrition/nutrients';
import type { Entry, Helping } from './entry';

/** A sum that remembers what it could not count. */
export interface Totals {
  readonly entries: number;
  readonly costMinor: Minor;
  /** Entries with a cost. With none, a day has no budget status. */
  readonly priced: number;
  /** Entries with no price, or with an ingredient that has none. */
  readonly unpriced: number;
  readonly nutrients: PerNutrient<number>;
  /** Entries that lack each nutrient, in whole or in part. */
  readonly unknown: PerNutrient<number>;
}

export function lacksPrice({ costMinor, food }: Helping): boolean {
  return costMinor === null || food?.priceIsPartial === true;
}

export function lacksNutrient({ nutrients, food }: Helping): boolean {
  return NUTRIENTS.some((nutrient) => nutrients[nutrient] === null) || food?.nutrientsArePartial === true;
}

export function totalsOf(helpings: readonly Helping[]): Totals {
  const sum = (valueOf: (helping: Helping) => number | null): number =>
    helpings.reduce((total, helping) => total + (valueOf(helping) ?? 0), 0);
  const count = (test: (helping: Helping) => boolean): number => helpings.filter(test).length;
  return {
    entries: helpings.length,
    costMinor: minor(sum(({ costMinor }) => costMinor)),
    priced: count(({ costMinor }) => costMinor !== null),
    unpriced: count(lacksPrice),
    nutrients: perNutrient((nutrient) => sum(({ nutrients }) => nutrients[nutrient])),
    unknown: perNutrient((nutrient) =>
      count(({ nutrients, food }) => nutrients[nutrient] === null || food?.nutrientsArePartial === true),
    ),
  };
}

/** A day ahead adds up its plan. Once its day has come, a planned entry counts only when it is marked as eaten. */
export function countedOn(entries: readonly Entry[], today: DayKey): Entry[] {
  return entries.filter(({ planned, day }) => !planned || day > today);
}
