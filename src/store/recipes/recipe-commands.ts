import type { IngredientChoice, RecipeDetails } from '@/domain/recipes/draft';
import { recipesContaining } from '@/domain/recipes/recipe-book';
import { newId } from '../db/columns';
import type { Tx } from '../db/store';
import { loadCurrentFoods } from '../foods/current-foods';
import { foodColumns } from '../foods/food-copy';
import { adoptFood } from '../products/product-commands';
import { keepRecipeCopies } from './ingredient-copies';
import { loadStoredRecipes } from './recipe-queries';

async function refuseCycle({ db }: Tx, id: string, { name, ingredients }: RecipeDetails): Promise<void> {
  const partIds = ingredients.flatMap(({ origin }) => (origin?.kind === 'recipe' ? [origin.id] : []));
  const containing = recipesContaining(id, await loadStoredRecipes(db, partIds));
  if (partIds.some((partId) => containing.has(partId))) throw new RangeError(`${name} would contain itself.`);
}

async function replaceIngredients(
  tx: Tx,
  recipeId: string,
  choices: readonly IngredientChoice[],
): Promise<void> {
  await tx.db.deleteFrom('ingredient').where('recipeId', '=', recipeId).execute();
  for (const [position, { origin, food, quantity }] of choices.entries()) {
    const ref = origin && (await adoptFood(tx, { origin, food }));
    // It may have been deleted while the form was open.
    const source = (await loadCurrentFoods(tx.db, [ref]))(ref) ? ref : null;
    await tx.db
      .insertInto('ingredient')
      .values({
        recipeId,
        position,
        productId: source?.kind === 'product' ? source.id : null,
        subRecipeId: source?.kind === 'recipe' ? source.id : null,
        ...quantity,
        ...foodColumns(food),
      })
      .execute();
  }
}

/** Makes a recipe, or replaces the one with this id. Entries and batches keep their own copies. */
export async function saveRecipe(tx: Tx, details: RecipeDetails, id: string = newId()): Promise<string> {
  const { name, makes, photoFile, notes } = details;
  await refuseCycle(tx, id, details);
  await keepRecipeCopies(tx, id, 'recipe');
  const columns = {
    name,
    portions: makes.portions,
    weightCount: makes.weight?.count ?? null,
    weightMeasure: makes.weight?.measure ?? null,
    photoFile,
    notes,
  };
  await tx.db
    .insertInto('recipe')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await replaceIngredients(tx, id, details.ingredients);
  return id;
}

/** Its entries, its batches and the recipes that it is part of all keep a copy. */
export async function deleteRecipe(tx: Tx, id: string): Promise<void> {
  await keepRecipeCopies(tx, id, 'recipe');
  await tx.db.deleteFrom('recipe').where('id', '=', id).execute();
}
