import type { Db, Tx } from '../db/store';
import { foodColumns } from '../foods/food-copy';
import { loadRecipes } from './recipe-queries';

type Kind = 'product' | 'recipe';

async function recipesUsing(db: Db, id: string, kind: Kind): Promise<string[]> {
  const rows = await db
    .selectFrom('ingredient')
    .select('recipeId')
    .distinct()
    .where(kind === 'product' ? 'productId' : 'subRecipeId', '=', id)
    .execute();
  return rows.map(({ recipeId }) => recipeId);
}

/** How many recipes list this product, or this recipe, as an ingredient. */
export async function countRecipesUsing(db: Db, id: string, kind: Kind = 'product'): Promise<number> {
  return (await recipesUsing(db, id, kind)).length;
}

/**
 * Brings recipes' copies of a food up to date. Run it before the food is deleted or edited: recipes fall back
 * on their copy once it is gone, or can no longer be measured as they ask.
 */
export async function keepRecipeCopies({ db }: Tx, id: string, kind: Kind = 'product'): Promise<void> {
  for (const recipe of await loadRecipes(db, await recipesUsing(db, id, kind))) {
    for (const [position, { source, food }] of recipe.ingredients.entries()) {
      if (source?.id !== id) continue;
      await db
        .updateTable('ingredient')
        .set(foodColumns(food))
        .where('recipeId', '=', recipe.id)
        .where('position', '=', position)
        .execute();
    }
  }
}
