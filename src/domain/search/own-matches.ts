import type { FoodQuery } from '../diary/food-query';
import type { BuiltInRef, FoodChoice } from '../food/food';
import type { OwnFood } from '../food/own-food';
import { nameAndBrand, type ProductName } from '../products/catalogue';
import { foldText } from '../text/fold';
import { searchByName, shortlister } from './search-by-name';

/** One of the user's foods, or only its name. */
type Named = Pick<ProductName, 'food' | 'brand'> & Pick<OwnFood, 'builtInId' | 'barcode'>;

const MOST_MATCHES = 30;

function withPortions(named: Named): string {
  return [nameAndBrand(named), ...(named.food.portions ?? []).map(({ name }) => name)].join(' ');
}

export function bestMatches<Item extends Named>(
  foods: readonly Item[],
  { words, amount }: FoodQuery,
): Item[] {
  // With an amount, a word may be one of the food's own portions: "2 wedges cheese".
  return searchByName(foods, amount ? withPortions : nameAndBrand, words).slice(0, MOST_MATCHES);
}

/** `bestMatches` for a list that is searched again and again. */
export function matcherAmong<Item extends Named>(foods: readonly Item[]): (query: FoodQuery) => Item[] {
  const shortlistFor = shortlister(foods, withPortions);
  return (query) => (query.words === '' ? [] : bestMatches(shortlistFor(query.words), query));
}

/** "7 Up" and "Omega 3" are names, not amounts, for someone who has foods of those names. */
export function namesOwnFood(text: string, foods: readonly Named[]): boolean {
  const start = ` ${foldText(text.trim())}`;
  return foods.some(({ food }) => /\d/.test(food.name) && ` ${foldText(food.name)}`.includes(start));
}

/** A built-in food that has become a product is that product, whichever name it was found by. */
export function adoptedAmong<Item extends Named>(
  foods: readonly Item[],
): (choice: FoodChoice<BuiltInRef>) => Item | undefined {
  const adopted = new Map<unknown, Item>();
  for (const food of foods) {
    if (food.builtInId) adopted.set(food.builtInId, food);
    if (food.barcode) adopted.set(food.barcode, food);
  }
  return ({ origin }) => adopted.get(origin.id) ?? adopted.get(origin.barcode);
}
