import { expect, test } from 'vitest';
import { addDays, weekdayOf } from '@/domain/days/day';
import { suggestionsFor } from '@/domain/suggestions/suggestions';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook, logDish } from '@test/support/recipes';
import { testStore } from '@test/support/test-store';
import { recordTypedPrice } from '../prices/price-commands';
import { deleteProduct } from '../products/delete-product';
import { loadDayEntries } from './entry-queries';
import { loadHabits } from './habits';

const TODAY = '2027-01-06';
const SUNDAY = '2027-01-10';

async function chips(store, meal, day = TODAY) {
  const habits = await store.read((db) => loadHabits(db, day, TODAY));
  const logged = (await store.read((db) => loadDayEntries(db, day))).filter((entry) => entry.meal === meal);
  return suggestionsFor(meal, logged, habits).map(
    ({ kind, helpings }) =>
      `${kind} ${helpings.map(({ name, quantity, costMinor }) => `${name} ${quantity.count} ${costMinor}`)}`,
  );
}

test('suggestions follow the meal and the weekday, with the last amount at today’s price', async () => {
  const { store } = await testStore();
  const [oats, pancakes] = [
    await addProduct(store, { name: 'Oats' }),
    await addProduct(store, { name: 'Pancakes' }),
  ];
  for (let back = 21; back >= 1; back--) {
    const day = addDays(TODAY, -back);
    await logProduct(store, weekdayOf(day) === 0 ? pancakes : oats, grams(back === 1 ? 50 : 100), {
      day,
      meal: 'breakfast',
    });
  }
  await store.write((tx) => recordTypedPrice(tx, oats.id, { priceMinor: 800, pack: grams(500) }));

  expect(await chips(store, 'breakfast')).toEqual([
    'repeat Oats 50 80',
    'usual Oats 50 80',
    'usual Pancakes 100 80',
  ]);
  expect(await chips(store, 'breakfast', SUNDAY)).toEqual(['usual Pancakes 100 80', 'usual Oats 50 80']);
  expect(await chips(store, 'dinner')).toEqual([]);

  await logProduct(store, oats, grams(50), { meal: 'breakfast' });
  expect(await chips(store, 'breakfast')).toEqual(['usual Pancakes 100 80']);
  await store.write((tx) => deleteProduct(tx, pancakes.id));
  expect(await chips(store, 'breakfast')).toEqual([]);
});

test('a batch is suggested until it is finished, and not for days before it was cooked', async () => {
  const { store } = await testStore();
  const batch = await cook(
    store,
    await addRecipe(store, [[await addProduct(store), grams(500)]], { name: 'Chili', portions: 2 }),
  );
  await logDish(store, batch, { count: '1.5', measure: 'portion' }, { meal: 'lunch' });
  expect(await chips(store, 'dinner')).toEqual(['leftover Chili 0.5 100']);
  expect(await chips(store, 'dinner', addDays(TODAY, -1))).toEqual([]);
  await logDish(store, batch, { count: '0.5', measure: 'portion' }, { meal: 'dinner' });
  expect(await chips(store, 'dinner')).toEqual([]);
  expect(await chips(store, 'dinner', addDays(TODAY, 1))).toEqual([]);
});
