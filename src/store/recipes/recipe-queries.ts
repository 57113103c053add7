import { sql } from 'kysely';
import type { FoodRef } from '@/domain/food/food';
import type { Product } from '@/domain/food/product';
import {
  sourceIds,
  type Ingredient,
  type Recipe,
  type RecipeYield,
  type StoredRecipe,
} from '@/domain/recipes/recipe';
import { priceRecipes } from '@/domain/recipes/recipe-book';
import type { IngredientRow } from '../db/schema/recipes';
import type { Db } from '../db/store';
import { foodOfColumns } from '../foods/food-copy';
import { loadProducts } from '../products/product-queries';

function sourceOfRow({ productId, subRecipeId }: IngredientRow): FoodRef | null {
  if (productId !== null) return { kind: 'product', id: productId };
  return subRecipeId === null ? null : { kind: 'recipe', id: subRecipeId };
}

function ingredientOfRow(row: IngredientRow): Ingredient {
  return {
    source: sourceOfRow(row),
    food: foodOfColumns(row.food, row.priceMinor),
    quantity: { count: row.count, measure: row.measure },
    isCopy: true,
  };
}

/** These recipes with all the recipes that they are made of, or every recipe. */
export async function loadStoredRecipes(db: Db, ids?: readonly string[]): Promise<StoredRecipe[]> {
  const wanted = sql<string>`(
    WITH RECURSIVE wanted(id) AS (
      SELECT value FROM json_each(${JSON.stringify(ids ?? [])})
      UNION SELECT subRecipeId FROM ingredient JOIN wanted ON recipeId = wanted.id
    ) SELECT id FROM wanted)`;
  const [recipeRows, ingredientRows] = await Promise.all([
    db
      .selectFrom('recipe')
      .selectAll()
      .select(
        sql<string | null>`(SELECT max(loggedAt) FROM entry WHERE recipeId = recipe.id)`.as('lastUsedAt'),
      )
      .$if(ids !== undefined, (query) => query.where('id', 'in', wanted))
      .execute(),
    db
      .selectFrom('ingredient')
      .selectAll()
      .$if(ids !== undefined, (query) => query.where('recipeId', 'in', wanted))
      .orderBy('recipeId')
      .orderBy('position')
      .execute(),
  ]);
  const ingredients = new Map(recipeRows.map(({ id }): [string, Ingredient[]] => [id, []]));
  for (const row of ingredientRows) ingredients.get(row.recipeId)?.push(ingredientOfRow(row));
  return recipeRows.map(({ portions, weightCount, weightMeasure, ...recipe }) => ({
    ...recipe,
    // The table's CHECK holds one of the two to be there.
    makes: {
      portions,
      weight: weightCount && weightMeasure && { count: weightCount, measure: weightMeasure },
    } as RecipeYield,
    ingredients: ingredients.get(recipe.id) ?? [],
  }));
}

export function ingredientProductIds(stored: readonly StoredRecipe[]): string[] {
  return [...new Set(stored.flatMap(({ ingredients }) => sourceIds(ingredients, 'product')))];
}

export function recipesAtPrices(stored: readonly StoredRecipe[], products: readonly Product[]): Recipe[] {
  return priceRecipes(stored, new Map(products.map(({ id, food }) => [id, food])));
}

/** These recipes, or all of them, at today's prices. */
export async function loadRecipes(db: Db, ids?: readonly string[]): Promise<Recipe[]> {
  if (ids?.length === 0) return [];
  const stored = await loadStoredRecipes(db, ids);
  const recipes = recipesAtPrices(stored, await loadProducts(db, ingredientProductIds(stored)));
  return ids ? recipes.filter(({ id }) => ids.includes(id)) : recipes;
}

export async function loadRecipe(db: Db, id: string): Promise<Recipe | null> {
  const [recipe] = await loadRecipes(db, [id]);
  return recipe ?? null;
}
