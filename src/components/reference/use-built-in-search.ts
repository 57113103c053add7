import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { BuiltInRef, FoodChoice } from '@/domain/food/food';
import type { EverydayFood } from '@/domain/reference/everyday-food';
import { openList } from '@/platform/reference';
import { searchBranded } from '@/store/reference/branded-search';
import { loadEverydayFoods, type Audience } from '@/store/reference/everyday-foods';
import { searchGeneric } from '@/store/reference/generic-search';
import { usePreferences } from '../format/use-format';

type Rows = readonly FoodChoice<BuiltInRef>[];

export interface BuiltInRows {
  readonly generic: Rows;
  readonly branded: Rows;
}

export interface BuiltInMatches extends BuiltInRows {
  /** Some rows are still those of an earlier text. */
  readonly loading: boolean;
  /** The generic rows are. They never wait for the list of products. */
  readonly genericLoading: boolean;
}

const NO_ROWS: Rows = [];

let everyday: { key: string; foods: Promise<EverydayFood[]> } | undefined;

function everydayFoodsFor(audience: Audience): Promise<EverydayFood[]> {
  const key = `${audience.language} ${audience.system}`;
  if (everyday?.key !== key) {
    everyday = { key, foods: loadEverydayFoods(openList, audience) };
    everyday.foods.catch(() => (everyday = undefined));
  }
  return everyday.foods;
}

async function searchAllGeneric(audience: Audience, query: string): Promise<Rows> {
  return searchGeneric(openList, await everydayFoodsFor(audience), query);
}

const searchAllBranded = (query: string): Promise<Rows> => searchBranded(openList, query);

/** The first of the two lists that has a match, for one search that is not followed as it is typed. */
export async function findBuiltIn(audience: Audience, query: string): Promise<BuiltInRows> {
  const generic = await searchAllGeneric(audience, query).catch(() => NO_ROWS);
  return {
    generic,
    branded: generic.length > 0 ? NO_ROWS : await searchAllBranded(query).catch(() => NO_ROWS),
  };
}

/** One search runs at a time, and texts that were typed over meanwhile are skipped. A failure finds nothing. */
function useLatestRows(search: (query: string) => Promise<Rows>, query: string): [Rows, boolean] {
  const [answer, setAnswer] = useState({ query: '', rows: NO_ROWS });
  const queue = useRef<Promise<void>>(Promise.resolve());
  useEffect(() => {
    let isLatest = true;
    queue.current = queue.current.then(async () => {
      if (!isLatest) return;
      const rows = await search(query).catch(() => NO_ROWS);
      if (isLatest) setAnswer((last) => (query === '' && last.query === '' ? last : { query, rows }));
    });
    return () => {
      isLatest = false;
    };
  }, [search, query]);
  return query === '' ? [NO_ROWS, false] : [answer.rows, answer.query !== query];
}

/** The built-in foods that match. Generic foods do not wait for the far larger list of products. */
export function useBuiltInSearch(text: string): BuiltInMatches {
  const { language, measureSystem: system } = usePreferences();
  // It runs for a blank text too, which has the everyday foods ready before the first letter.
  const searchInLanguage = useCallback(
    (query: string) => searchAllGeneric({ language, system }, query),
    [language, system],
  );
  const [generic, genericLoading] = useLatestRows(searchInLanguage, text.trim());
  const [products, brandedLoading] = useLatestRows(searchAllBranded, text.trim());
  // Shown any sooner, products would be pushed from under the finger by the generic foods above them.
  const branded = genericLoading && generic.length === 0 ? NO_ROWS : products;
  const loading = genericLoading || brandedLoading;
  return useMemo(
    () => ({ generic, branded, loading, genericLoading }),
    [generic, branded, loading, genericLoading],
  );
}
