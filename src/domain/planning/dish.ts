import type { Helping } from '../diary/entry';
import { totalsOf, type Totals } from '../diary/totals';

/** A helping of one of the person's own foods. */
export interface DishPart extends Helping {
  /** Which food it is. A batch has the key of its recipe, since it is the same thing to eat. */
  readonly foodKey: string;
}

/** Foods that are eaten together at one meal, in given amounts and at today's prices. */
export interface Dish {
  /** The same for the same foods, whatever their amounts. */
  readonly key: string;
  /** The name of the saved meal that it is. */
  readonly name: string | null;
  readonly parts: readonly DishPart[];
  readonly totals: Totals;
  /** The foods that make it what it is. Only these count as repeats. */
  readonly mainFoods: readonly string[];
}

const MAIN_SHARE = 0.2;

/** The parts that give a fifth of the energy or more, and in any case the largest. */
export function mainParts<Part extends Helping>(parts: readonly Part[]): Part[] {
  const hasEnergy = parts.every(({ nutrients }) => nutrients.kcal !== null);
  const weights = parts.map((part) => (hasEnergy ? part.nutrients.kcal : part.costMinor) ?? 0);
  const least = Math.min(Math.max(...weights), MAIN_SHARE * weights.reduce((sum, weight) => sum + weight, 0));
  return parts.filter((_, index) => (weights[index] ?? 0) >= least);
}

export function foodsKey(parts: readonly DishPart[]): string {
  return [...new Set(parts.map(({ foodKey }) => foodKey))].sort().join(' ');
}

export function mainFoodsOf(parts: readonly DishPart[]): string[] {
  return [...new Set(mainParts(parts).map(({ foodKey }) => foodKey))];
}

export function dishOf(parts: readonly DishPart[], name: string | null = null): Dish {
  return { key: foodsKey(parts), name, parts, totals: totalsOf(parts), mainFoods: mainFoodsOf(parts) };
}
