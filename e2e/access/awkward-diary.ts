import { addDays } from '@/domain/days/day';
import { saveMeal } from '@/store/diary/saved-meals';
import { addProductToList, addTextToList } from '@/store/shopping/list-commands';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook } from '@test/support/recipes';
import { seedDiary } from '@test/support/seeded-diary';
import { buy } from '@test/support/shopping';

/** As long as a name may be, with nowhere to break it. */
const longName = (start) => start.padEnd(80, 'abcdefghij');

const HIGHEST_PRICE = 9_999_999;

/** A believable diary, and on top of it the longest names and the highest price in every list. */
export async function awkwardDiary(store) {
  await seedDiary(store, { days: 100, entries: 500, products: 30 });
  const dear = await addProduct(
    store,
    { name: longName('Aaa'), priceMinor: HIGHEST_PRICE },
    { isRegular: true },
  );
  const unpriced = await addProduct(store, { name: 'Basil', priceMinor: null });
  const eaten = await logProduct(store, dear, grams(5000), { meal: 'breakfast' });
  await logProduct(store, unpriced, grams(10));
  await logProduct(store, dear, grams(5000), { day: addDays(eaten.day, 1) });
  const recipe = await addRecipe(
    store,
    [
      [dear, grams(500)],
      [unpriced, grams(30)],
    ],
    { name: longName('Stew') },
  );
  await cook(store, recipe);
  const tripId = await buy(store, dear, { shop: longName('Shop') });
  await store.write(async (tx) => {
    await saveMeal(tx, longName('Meal'), [eaten]);
    await addProductToList(tx, dear.id, 9);
    await addTextToList(tx, longName('Note'));
  });
  return { productId: dear.id, unpricedId: unpriced.id, recipeId: recipe.id, tripId };
}
