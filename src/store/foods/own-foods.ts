import type { OwnFood } from '@/domain/food/own-food';
import { productChoice } from '@/domain/food/product';
import { servingsIn } from '@/domain/recipes/batch';
import type { Db } from '../db/store';
import { loadProducts } from '../products/product-queries';
import { loadOpenBatches } from '../recipes/batch-queries';
import { loadStoredRecipes, recipesAtPrices } from '../recipes/recipe-queries';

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

/** Everything that this person can log, at today's prices. */
export async function loadOwnFoods(db: Db): Promise<OwnFood[]> {
  const [leftovers, products, recipes] = await Promise.all([
    loadLeftovers(db),
    loadProducts(db),
    loadStoredRecipes(db),
  ]);
  return [
    ...leftovers,
    ...products.map((product) => {
      const { brand, photoFile, isRegular, lastUsedAt, builtInId, barcode } = product;
      return { ...productChoice(product), brand, photoFile, isRegular, lastUsedAt, builtInId, barcode };
    }),
    ...recipesAtPrices(recipes, products).map(({ id, food, photoFile, lastUsedAt }): OwnFood => ({
      origin: { kind: 'recipe', id },
      food,
      brand: null,
      photoFile,
      isRegular: false,
      lastUsedAt,
    })),
  ];
}
