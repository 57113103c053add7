import { useMemo, useState } from 'react';
import { parseFoodQuery, type FoodQuery } from '@/domain/diary/food-query';
import type { OwnFood } from '@/domain/food/own-food';
import type { ProductName } from '@/domain/products/catalogue';
import { adoptedAmong, bestMatches, matcherAmong, namesOwnFood } from '@/domain/search/own-matches';
import type { Db } from '@/store/db/store';
import type { SavedMeal } from '@/store/diary/saved-meals';
import { loadOwnFoods, ownFoodOf } from '@/store/foods/own-foods';
import { loadProductNames } from '@/store/products/product-names';
import { loadProducts } from '@/store/products/product-queries';
import { useAfterPaint } from '@/ui/after-paint';
import type { Preferences } from '../format/preferences';
import { usePreferences } from '../format/use-format';
import { findBuiltIn, useBuiltInSearch, type BuiltInRows } from '../reference/use-built-in-search';
import { useServices } from '../store/services';
import { unhurried, useRead } from '../store/use-read';
import { orderKeeper, savedRows, searchRows, type PickerRow } from './picker-rows';
import { useOwnFoods } from './use-own-foods';

/** Longer than any name with its amount. */
const LONGEST_SEARCH = 120;
const NO_NAMES: readonly ProductName[] = [];
const NO_FOODS: readonly OwnFood[] = [];
const NO_BUILT_IN: BuiltInRows = { generic: [], branded: [] };

export interface FirstRow {
  readonly query: FoodQuery;
  readonly row: PickerRow | undefined;
}

export interface FoodSearch {
  readonly query: FoodQuery;
  readonly rows: readonly PickerRow[];
  /** Until then, a better first row may still be on its way. */
  readonly isSettled: boolean;
  readonly isLoadingLists: boolean;
  /** What this text's first row will be once it has settled. It finishes even where the picker has gone by then. */
  findFirst(): Promise<FirstRow>;
  showMore(): void;
}

function queryOf(
  text: string,
  { format, measureSystem }: Preferences,
  named: readonly (OwnFood | ProductName)[],
): FoodQuery {
  const words = text.trim().slice(0, LONGEST_SEARCH);
  const parsed = parseFoodQuery(words, format.marks, measureSystem);
  return parsed.amount && namesOwnFood(words, named) ? { words, amount: null } : parsed;
}

/** The products that the rows can hold: those that match, and those that a built-in match has become. */
function idsToRead(
  matches: readonly ProductName[],
  { generic, branded }: BuiltInRows,
  productOf: ReturnType<typeof adoptedAmong<ProductName>>,
): string[] {
  const adopted = [...generic, ...branded].flatMap((choice) => productOf(choice) ?? []);
  return [...new Set([...matches, ...adopted].map(({ id }) => id))].sort();
}

async function loadFound(db: Db, ids: readonly string[]): Promise<{ key: string; products: OwnFood[] }> {
  return { key: ids.join(), products: (await loadProducts(db, ids)).map(ownFoodOf) };
}

const readNames = unhurried(loadProductNames);
const readFound = unhurried(loadFound);

/** The picker's rows. It searches the names of all products, and reads only those that match. */
export function useFoodSearch(
  text: string,
  meals: readonly SavedMeal[],
  filter: (food: OwnFood) => boolean,
): FoodSearch {
  const { store } = useServices();
  const preferences = usePreferences();
  const [loaded, showMore] = useOwnFoods();
  const listed = loaded ?? NO_FOODS;
  const loadedNames = useRead(useAfterPaint(loaded !== undefined) ? readNames : null);
  const names = loadedNames ?? NO_NAMES;
  const matchesOf = useMemo(() => matcherAmong(names), [names]);

  const query = useMemo(
    () => queryOf(text, preferences, [...listed, ...names]),
    [text, preferences, listed, names],
  );
  const { generic, branded, loading, genericLoading } = useBuiltInSearch(query.words);
  const matches = useMemo(() => matchesOf(query), [matchesOf, query]);
  const productOf = useMemo(() => adoptedAmong(names), [names]);
  const ids = idsToRead(matches, { generic, branded }, productOf);
  const found = useRead(loadedNames ? readFound : null, ids);

  const [inOrder] = useState(orderKeeper);
  const offered = (foods: readonly OwnFood[]): OwnFood[] =>
    inOrder([...new Map(foods.map((food) => [food.origin.id, food])).values()].filter(filter));
  const rows =
    query.words === ''
      ? savedRows(offered(listed), meals)
      : searchRows(query, offered([...listed, ...(found?.products ?? [])]), meals, { generic, branded });

  async function findFirst(): Promise<FirstRow> {
    const [dishes, allNames] = await store.read((db) =>
      Promise.all([loadOwnFoods(db, 0), loadProductNames(db)]),
    );
    const asked = queryOf(text, preferences, [...dishes, ...allNames]);
    async function firstWith(builtIn: BuiltInRows): Promise<PickerRow | undefined> {
      const wanted = idsToRead(bestMatches(allNames, asked), builtIn, adoptedAmong(allNames));
      const { products } = await store.read((db) => loadFound(db, wanted));
      return searchRows(asked, offered([...dishes, ...products]), meals, builtIn)[0];
    }
    // The user's own foods come first, and so need not wait for the built-in lists.
    const audience = { language: preferences.language, system: preferences.measureSystem };
    const row = (await firstWith(NO_BUILT_IN)) ?? (await firstWith(await findBuiltIn(audience, asked.words)));
    return { query: asked, row };
  }

  return {
    query,
    rows,
    isSettled: found?.key === ids.join() && !genericLoading && (rows.length > 0 || !loading),
    isLoadingLists: loading,
    findFirst,
    showMore,
  };
}
