import { amountOf } from '../food/amount';
import type { Food, FoodRef } from '../food/food';
import { potOf } from './pot';
import { sourceIds, type Ingredient, type Recipe, type StoredRecipe } from './recipe';

/** The ingredient as its source is now. It keeps its copy where that is gone, or is measured differently. */
function currentIngredient(ingredient: Ingredient, current: Food | undefined): Ingredient {
  const fits = current !== undefined && amountOf(current, ingredient.quantity) !== null;
  return { ...ingredient, food: fits ? current : ingredient.food, isCopy: !fits };
}

/** Recipes at the products' prices. Each is worked out once, however many others it is part of. */
export function priceRecipes(stored: readonly StoredRecipe[], products: ReadonlyMap<string, Food>): Recipe[] {
  const waiting = new Map(stored.map((recipe) => [recipe.id, recipe]));
  const priced = new Map<string, Recipe>();

  function foodOf({ kind, id }: FoodRef): Food | undefined {
    if (kind === 'product') return products.get(id);
    const part = waiting.get(id);
    return (part ? price(part) : priced.get(id))?.food;
  }

  function price(recipe: StoredRecipe): Recipe {
    // No longer waiting and not yet priced, so a cycle in a damaged backup ends at an ingredient's copy.
    waiting.delete(recipe.id);
    const ingredients = recipe.ingredients.map((ingredient) =>
      currentIngredient(ingredient, ingredient.source ? foodOf(ingredient.source) : undefined),
    );
    const result = { ...recipe, ingredients, food: potOf(recipe.name, recipe.makes, ingredients) };
    priced.set(recipe.id, result);
    return result;
  }

  return stored.map((recipe) => priced.get(recipe.id) ?? price(recipe));
}

/** This recipe and every recipe that contains it, at any depth. None of them can be its ingredient. */
export function recipesContaining(id: string, recipes: readonly StoredRecipe[]): Set<string> {
  const found = new Set([id]);
  for (const part of found) {
    for (const recipe of recipes)
      if (sourceIds(recipe.ingredients, 'recipe').includes(part)) found.add(recipe.id);
  }
  return found;
}
