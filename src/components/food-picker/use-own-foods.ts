import { useState } from 'react';
import type { OwnFood } from '@/domain/food/own-food';
import { loadSavedMeals } from '@/store/diary/saved-meals';
import { loadOwnFoods } from '@/store/foods/own-foods';
import { unhurried, useRead, useReadAhead } from '../store/use-read';

/** More than fill a screen. */
const FIRST_PRODUCTS = 30;

const readOwnFoods = unhurried(loadOwnFoods);

/** Leftovers, recipes and the likeliest products, and the way to get more products. */
export function useOwnFoods(): [foods: readonly OwnFood[] | undefined, showMore: () => void] {
  const [mostProducts, setMostProducts] = useState(FIRST_PRODUCTS);
  const foods = useRead(readOwnFoods, mostProducts);
  const hasMore = foods?.filter(({ origin }) => origin.kind === 'product').length === mostProducts;
  return [foods, () => hasMore && setMostProducts(mostProducts * 3)];
}

/** Gives the way to have the picker's first rows ready before it opens. */
export function useOwnFoodsAhead(): () => void {
  const readAhead = useReadAhead();
  return () => {
    readAhead(readOwnFoods, FIRST_PRODUCTS);
    readAhead(loadSavedMeals);
  };
}
