import { minor, type Minor } from '../money/money';
import { perNutrient, type PerNutrient } from '../nutrition/nutrients';
import type { Helping } from './entry';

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
