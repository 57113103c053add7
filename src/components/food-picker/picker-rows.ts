import type { Quantity } from '@/domain/amounts/quantity';
import { quantityFor, type FoodQuery } from '@/domain/diary/food-query';
import { refKey, type BuiltInRef, type FoodChoice } from '@/domain/food/food';
import type { OwnFood } from '@/domain/food/own-food';
import { searchByName } from '@/domain/search/search-by-name';
import { foldText } from '@/domain/text/fold';
import type { SavedMeal } from '@/store/diary/saved-meals';
import type { BuiltInMatches } from '../reference/use-built-in-search';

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

/** Regulars first, then the last used, then the newest. Ids sort by age. */
export function byLikelihood(foods: readonly OwnFood[]): OwnFood[] {
  const rank = ({ isRegular, lastUsedAt, origin }: OwnFood): string =>
    `${Number(isRegular)} ${lastUsedAt ?? ''} ${origin.id}`;
  return foods
    .map((food) => ({ food, rank: rank(food) }))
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

/** "7 Up" and "Omega 3" are names, not amounts, for someone who has foods of those names. */
export function namesOwnFood(text: string, foods: readonly OwnFood[]): boolean {
  const start = ` ${foldText(text.trim())}`;
  return foods.some(({ food }) => /\d/.test(food.name) && ` ${foldText(food.name)}`.includes(start));
}

const MOST_OWN_MATCHES = 30;
const CLOSE_MATCHES = 3;

export function searchRows(
  { words, amount }: FoodQuery,
  foods: readonly OwnFood[],
  meals: readonly SavedMeal[],
  builtIn: Pick<BuiltInMatches, 'generic' | 'branded'>,
): PickerRow[] {
  // With an amount, a word may be one of the food's own portions: "2 wedges cheese".
  const textOf = ({ food, brand }: OwnFood): string =>
    [food.name, brand, ...((amount && food.portions) || []).map(({ name }) => name)].join(' ');
  const own = searchByName(
    [...foods.filter(isLeftover), ...foods.filter((food) => !isLeftover(food))],
    textOf,
    words,
  ).slice(0, MOST_OWN_MATCHES);
  const ownMeals = amount ? [] : searchByName(meals, ({ name }) => name, words);
  // A built-in food that has become a product is that product, whichever name it was found by.
  const adopted = new Map<unknown, OwnFood>();
  for (const food of foods) {
    if (food.builtInId) adopted.set(food.builtInId, food);
    if (food.barcode) adopted.set(food.barcode, food);
  }
  const productOf = ({ origin }: FoodChoice<BuiltInRef>): OwnFood | undefined =>
    adopted.get(origin.id) ?? adopted.get(origin.barcode);
  const yours = new Set([
    ...own,
    ...builtIn.generic.slice(0, CLOSE_MATCHES).flatMap((choice) => productOf(choice) ?? []),
  ]);
  const fresh = (choices: BuiltInMatches['generic']): PickerRow[] => {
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
