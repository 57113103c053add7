import { useEffect, useMemo } from 'react';
import { parseFoodQuery, type FoodQuery } from '@/domain/diary/food-query';
import type { OwnFood } from '@/domain/food/own-food';
import { nameAndBrand, type ProductName } from '@/domain/products/catalogue';
import { adoptedAmong, bestMatches, namesOwnFood } from '@/domain/search/own-matches';
import { prepareSearch } from '@/domain/search/search-by-name';
import type { Db } from '@/store/db/store';
import { ownFoodOf } from '@/store/foods/own-foods';
import { loadProductNames } from '@/store/products/product-names';
import { loadProducts } from '@/store/products/product-queries';
import { useAfterPaint } from '@/ui/after-paint';
import { usePreferences } from '../format/use-format';
import { useBuiltInSearch, type BuiltInMatches } from '../reference/use-built-in-search';
import { unhurried, useRead } from '../store/use-read';

/** Longer than any name with its amount. */
const LONGEST_SEARCH = 120;

interface FoundProducts {
  readonly query: FoodQuery;
  readonly ids: readonly string[];
  readonly products: readonly OwnFood[];
}

export interface FoodSearch {
  readonly query: FoodQuery;
  readonly builtIn: BuiltInMatches;
  /** The products that a search can show. For a moment after a keystroke, that is the search before it. */
  readonly found: FoundProducts | undefined;
  readonly isCurrent: boolean;
}

const NO_NAMES: readonly ProductName[] = [];

const readNames = unhurried(loadProductNames);

const readFound = unhurried(
  async (db: Db, query: FoodQuery, ids: readonly string[]): Promise<FoundProducts> => ({
    query,
    ids,
    products: (await loadProducts(db, ids)).map(ownFoodOf),
  }),
);

/** Searches the names of all products, and reads only those that match. The names wait for `listed` to show. */
export function useFoodSearch(text: string, listed: readonly OwnFood[] | undefined): FoodSearch {
  const { format, measureSystem } = usePreferences();
  const loadedNames = useRead(useAfterPaint(listed !== undefined) ? readNames : null);
  const names = loadedNames ?? NO_NAMES;
  useEffect(() => prepareSearch(names, nameAndBrand), [names]);

  const query = useMemo(() => {
    const words = text.trim().slice(0, LONGEST_SEARCH);
    const parsed = parseFoodQuery(words, format.marks, measureSystem);
    const isName = parsed.amount && namesOwnFood(words, [...(listed ?? []), ...names]);
    return isName ? { words, amount: null } : parsed;
  }, [text, format, measureSystem, listed, names]);
  const builtIn = useBuiltInSearch(query.words);

  const matches = useMemo(() => (query.words === '' ? [] : bestMatches(names, query)), [names, query]);
  const productOf = useMemo(() => adoptedAmong(names), [names]);
  const adopted = [...builtIn.generic, ...builtIn.branded].flatMap((choice) => productOf(choice) ?? []);
  const ids = [...new Set([...matches, ...adopted].map(({ id }) => id))].sort();
  const found = useRead(loadedNames ? readFound : null, query, ids);
  const isCurrent = JSON.stringify([found?.query, found?.ids]) === JSON.stringify([query, ids]);
  return { query, builtIn, found, isCurrent };
}
