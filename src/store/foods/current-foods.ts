import { foodToRecompute, recomputed, type Helping } from '@/domain/diary/entry';
import { refKey, type Food, type FoodRef } from '@/domain/food/food';
import type { Db } from '../db/store';
import { loadProducts } from '../products/product-queries';

/** Looks a reference up. Undefined where its food is gone. */
export type CurrentFoods = (ref: FoodRef | null) => Food | undefined;

/** The user's foods as they are now, at today's prices. A batch keeps the cost it was cooked at. */
export async function loadCurrentFoods(db: Db, refs: readonly (FoodRef | null)[]): Promise<CurrentFoods> {
  const idsOf = (kind: FoodRef['kind']): string[] => [
    ...new Set(refs.flatMap((ref) => (ref?.kind === kind ? [ref.id] : []))),
  ];
  const products = await loadProducts(db, idsOf('product'));
  const foods = new Map(products.map(({ id, food }) => [refKey({ kind: 'product', id }), food]));
  return (ref) => (ref ? foods.get(refKey(ref)) : undefined);
}

/** The same helpings at today's prices. One whose food is gone keeps its own copy, and loses its link. */
export async function atCurrentPrices<Kind extends Helping>(
  db: Db,
  helpings: readonly Kind[],
): Promise<Kind[]> {
  const current = await loadCurrentFoods(
    db,
    helpings.map(({ source }) => source),
  );
  return helpings.map((helping) => {
    const food = current(helping.source);
    return food ? recomputed(helping, foodToRecompute(helping, food)) : { ...helping, source: null };
  });
}
