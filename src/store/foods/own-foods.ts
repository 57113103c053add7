import type { OwnFood } from '@/domain/food/own-food';
import { productChoice, type Product } from '@/domain/food/product';
import { servingsIn } from '@/domain/recipes/batch';
import type { Db } from '../db/store';
import { loadLikeliestProductIds } from '../products/product-names';
import { loadProducts } from '../products/product-queries';
import { loadOpenBatches } from '../recipes/batch-queries';
import { ingredientProductIds, loadStoredRecipes, recipesAtPrices } from '../recipes/recipe-queries';

/** Batches with something left, oldest first. */
export async function loadLeftovers(db: Db): Promise<OwnFood[]> {
  const batches = await loadOpenBatches(db);
  return batches
    .filter(({ leftMilli }) => leftMilli > 0)
    .map(({ id, food, photoFile, cookedAt, leftMilli }) => ({
      origin: { kind: 'batch', id },
      food,
      brand: null,
      photoFile,
      isRegular: false,
      lastUsedAt: cookedAt,
      servingsLeft: servingsIn(food, leftMilli),
    }));
}

export function ownFoodOf(product: Product): OwnFood {
  const { brand, photoFile, isRegular, lastUsedAt, builtInId, barcode } = product;
  return { ...productChoice(product), brand, photoFile, isRegular, lastUsedAt, builtInId, barcode };
}

/** Everything that this person can log, at today's prices. With `mostProducts`, only the likeliest of the products. */
export async function loadOwnFoods(db: Db, mostProducts?: number): Promise<OwnFood[]> {
  const [leftovers, recipes, likeliest] = await Promise.all([
    loadLeftovers(db),
    loadStoredRecipes(db),
    mostProducts === undefined ? undefined : loadLikeliestProductIds(db, mostProducts),
  ]);
  const priced = await loadProducts(db, likeliest && [...likeliest, ...ingredientProductIds(recipes)]);
  const wanted = likeliest && new Set(likeliest);
  const products = wanted ? priced.filter(({ id }) => wanted.has(id)) : priced;
  return [
    ...leftovers,
    ...products.map(ownFoodOf),
    ...recipesAtPrices(recipes, priced).map(({ id, food, photoFile, lastUsedAt }): OwnFood => ({
      origin: { kind: 'recipe', id },
      food,
      brand: null,
      photoFile,
      isRegular: false,
      lastUsedAt,
    })),
  ];
}
