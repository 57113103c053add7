import { countOf } from '@/domain/amounts/count';
import { quantityOf } from '@/domain/amounts/quantity';
import { logFood } from '@/store/diary/entry-commands';
import { loadCurrentFoods } from '@/store/foods/current-foods';
import { cookBatch } from '@/store/recipes/batch-commands';
import { saveRecipe } from '@/store/recipes/recipe-commands';
import { loadRecipe } from '@/store/recipes/recipe-queries';

export const portions = (value) => quantityOf(value, 'portion');

/** `parts` are pairs of a product or a recipe and its quantity. With `id`, it replaces that recipe. */
export async function addRecipe(
  store,
  parts,
  { id, name = 'Chili', portions: count = 6, weight = null } = {},
) {
  const details = {
    name,
    makes: { portions: count && countOf(count), weight },
    photoFile: null,
    notes: '',
    ingredients: parts.map(([part, quantity]) => ({
      origin: { kind: part.makes ? 'recipe' : 'product', id: part.id },
      food: part.food,
      quantity,
    })),
  };
  const saved = await store.write((tx) => saveRecipe(tx, details, id));
  return store.read((db) => loadRecipe(db, saved));
}

/** Gives the new batch's reference. */
export async function cook(store, recipe) {
  return { kind: 'batch', id: await store.write((tx) => cookBatch(tx, recipe.id)) };
}

/** Logs from a batch's reference or from a recipe, and gives the new entry. */
export async function logDish(
  store,
  { kind = 'recipe', id },
  quantity = portions(1),
  { day, meal = 'dinner' } = {},
) {
  const origin = { kind, id };
  const { after } = await store.write(async (tx) => {
    const food = (await loadCurrentFoods(tx.db, [origin]))(origin);
    return logFood(tx, { day: day ?? tx.today, meal }, { origin, food }, quantity);
  });
  return after[0];
}
