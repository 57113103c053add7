import { foodToRecompute, recomputed, type Helping } from '@/domain/diary/entry';
import type { Food, FoodRef } from '@/domain/food/food';
import type { Db } from '../db/store';
import { loadProducts } from '../products/product-queries';
import { loadBatches } from '../recipes/batch-queries';
import { loadRecipes } from '../recipes/recipe-queries';

/** Looks a reference up. Undefined where its food is gone. */
export type CurrentFoods = (ref: FoodRef | null) => Food | undefined;

/** The user's foods as they are now, at today's prices. A batch keeps the cost it was cooked at. */
export async function loadCurrentFoods(db: Db, refs: readonly (FoodRef | null)[]): Promise<CurrentFoods> {
  const idsOf = (kind: FoodRef['kind']): string[] => [
    ...new Set(refs.flatMap((ref) => (ref?.kind === kind ? [ref.id] : []))),
  ];
  const byId = (owners: readonly { id: string; food: Food }[]): Map<string, Food> =>
    new Map(owners.map(({ id, food }) => [id, food]));
  const [product, recipe, batch] = await Promise.all([
    loadProducts(db, idsOf('product')).then(byId),
    loadRecipes(db, idsOf('recipe')).then(byId),
    loadBatches(db, idsOf('batch')).then(byId),
  ]);
  return (ref) => (ref ? { product, recipe, batch }[ref.kind].get(ref.id) : undefined);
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
