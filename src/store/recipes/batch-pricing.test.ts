import { expect, test } from 'vitest';
import { addProduct, grams } from '@test/support/foods';
import { addRecipe, cook, logDish, portions } from '@test/support/recipes';
import { testStore } from '@test/support/test-store';
import { loadEntriesById } from '../diary/entry-queries';
import { recordTypedPrice } from '../prices/price-commands';
import { loadBatchPricing, priceBatch, undoPriceBatch } from './batch-pricing';

/** Six portions of one pack each of beef, beans and tomatoes, cooked when only the beef may have a price. */
async function cookedChili(beefMinor) {
  const { store } = await testStore();
  const [beef, beans, tomatoes] = [
    await addProduct(store, { name: 'Beef', pack: grams(500), priceMinor: beefMinor }),
    await addProduct(store, { name: 'Beans', pack: grams(500), priceMinor: null }),
    await addProduct(store, { name: 'Tomatoes', pack: grams(500), priceMinor: null }),
  ];
  const parts = [beef, beans, tomatoes].map((product) => [product, grams(500)]);
  const chili = await addRecipe(store, parts);
  const batch = await cook(store, chili);
  return {
    store,
    batch,
    beef,
    beans,
    tomatoes,
    serve: (count) => addRecipe(store, parts, { id: chili.id, portions: count }),
    price: ({ id }, priceMinor) =>
      store.write((tx) => recordTypedPrice(tx, id, { priceMinor, pack: grams(500) })),
    offer: () => store.read((db) => loadBatchPricing(db, batch.id)),
    reread: async ({ id }) => (await store.read((db) => loadEntriesById(db, [id])))[0],
  };
}

test('a batch cooked before its prices were known takes them on request, with its portions', async () => {
  const { store, batch, beans, tomatoes, price, offer, reread } = await cookedChili(360);
  const eaten = await logDish(store, batch, portions(2));
  expect(await offer()).toBeNull();

  await price(beans, 150);
  await price(tomatoes, 90);
  expect((await reread(eaten)).costMinor).toBe(120);
  const pricing = await offer();
  const priced = await store.write((tx) => priceBatch(tx, pricing));
  expect(await reread(eaten)).toMatchObject({ costMinor: 200, food: { priceIsPartial: false } });
  expect((await logDish(store, batch)).costMinor).toBe(100);

  await price(beans, 999);
  expect(await offer()).toBeNull();

  await store.write((tx) => undoPriceBatch(tx, priced));
  expect(await reread(eaten)).toEqual(eaten);
  expect((await logDish(store, batch)).costMinor).toBe(60);
});

test('an unpriced batch takes a part price, over the portions it was cooked in', async () => {
  const { store, batch, beef, serve, price, offer } = await cookedChili(null);
  expect(await offer()).toBeNull();
  await price(beef, 360);
  await serve(3);
  const pricing = await offer();
  await store.write((tx) => priceBatch(tx, pricing));
  expect(await logDish(store, batch)).toMatchObject({ costMinor: 60, food: { priceIsPartial: true } });
  expect(await offer()).toBeNull();
});
