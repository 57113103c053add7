import type { Quantity } from '@/domain/amounts/quantity';
import { quantityFor, type FoodQuery } from '@/domain/diary/food-query';
import { refKey, type FoodChoice } from '@/domain/food/food';
import type { OwnFood } from '@/domain/food/own-food';
import { adoptedAmong, bestMatches } from '@/domain/search/own-matches';
import { searchByName } from '@/domain/search/search-by-name';
import type { SavedMeal } from '@/store/diary/saved-meals';
import type { BuiltInRows } from '../reference/use-built-in-search';

type Heading = 'regulars' | 'leftovers' | 'meals' | 'recent' | 'yours' | 'generic' | 'branded';

export interface FoodItem {
  readonly kind: 'food';
  readonly choice: FoodChoice | OwnFood;
  /** The amount that the search asks for. */
  readonly typed: Quantity | null;
}

export type PickerRow = { readonly key: string; readonly heading?: Heading } & (
  FoodItem | { readonly kind: 'meal'; readonly meal: SavedMeal }
);

const under = (heading: Heading, [first, ...rest]: PickerRow[]): PickerRow[] =>
  first ? [{ ...first, heading }, ...rest] : [];

const mealRow = (meal: SavedMeal): PickerRow => ({ kind: 'meal', key: meal.id, meal });

function foodRow(choice: FoodChoice, amount: FoodQuery['amount'] = null): PickerRow {
  return {
    kind: 'food',
    key: refKey(choice.origin),
    choice,
    typed: amount && quantityFor(choice.food, amount),
  };
}

/**
 * Gives a sort: regulars first, then the last used, then the newest. Ids sort by age.
 * A food keeps the rank that it first had, so that logging a row does not move the rows under the finger.
 */
export function orderKeeper(): (foods: readonly OwnFood[]) => OwnFood[] {
  const ranks = new Map<string, string>();
  function rankOf({ isRegular, lastUsedAt, origin }: OwnFood): string {
    const rank = ranks.get(origin.id) ?? `${lastUsedAt ?? ''} ${origin.id}`;
    ranks.set(origin.id, rank);
    return `${Number(isRegular)} ${rank}`;
  }
  return (foods) =>
    foods
      .map((food) => ({ food, rank: rankOf(food) }))
      .sort((a, b) => (a.rank < b.rank ? 1 : -1))
      .map(({ food }) => food);
}

const isLeftover = ({ origin }: OwnFood): boolean => origin.kind === 'batch';

export function savedRows(foods: readonly OwnFood[], meals: readonly SavedMeal[]): PickerRow[] {
  const rows = (test: (food: OwnFood) => boolean): PickerRow[] =>
    foods.filter(test).map((food) => foodRow(food));
  return [
    ...under(
      'regulars',
      rows(({ isRegular }) => isRegular),
    ),
    ...under('leftovers', rows(isLeftover)),
    ...under('meals', meals.map(mealRow)),
    ...under(
      'recent',
      rows((food) => !food.isRegular && !isLeftover(food)),
    ),
  ];
}

const CLOSE_MATCHES = 3;

export function searchRows(
  query: FoodQuery,
  foods: readonly OwnFood[],
  meals: readonly SavedMeal[],
  builtIn: BuiltInRows,
): PickerRow[] {
  const { words, amount } = query;
  const own = bestMatches([...foods.filter(isLeftover), ...foods.filter((food) => !isLeftover(food))], query);
  const ownMeals = amount ? [] : searchByName(meals, ({ name }) => name, words);
  const productOf = adoptedAmong(foods);
  const yours = new Set([
    ...own,
    ...builtIn.generic.slice(0, CLOSE_MATCHES).flatMap((choice) => productOf(choice) ?? []),
  ]);
  const fresh = (choices: BuiltInRows['generic']): PickerRow[] => {
    const foodsFound = new Set(choices.map((choice) => productOf(choice) ?? choice));
    yours.forEach((food) => foodsFound.delete(food));
    return [...foodsFound].map((choice) => foodRow(choice, amount));
  };
  return [
    ...under('yours', [...[...yours].map((food) => foodRow(food, amount)), ...ownMeals.map(mealRow)]),
    ...under('generic', fresh(builtIn.generic)),
    ...under('branded', fresh(builtIn.branded)),
  ];
}
