import { expect, test } from 'vitest';
import { importCsv } from '@test/support/csv';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { testStore } from '@test/support/test-store';
import { priceEntriesOf } from '../shopping/first-prices';
import { loadImports } from './import-commands';
import { loadNewlyPriced } from './newly-priced';

test('an imported first price offers to price the product’s entries', async () => {
  const { store } = await testStore();
  for (const name of ['Pasta', 'Rice'])
    await logProduct(store, await addProduct(store, { name, priceMinor: null }), grams(150));
  await importCsv(store, 'name,package size,unit,price\nPasta,500,g,4.00');
  const [record] = await store.read(loadImports);

  const { productIds, entries } = await store.read((db) => loadNewlyPriced(db, record));
  expect(entries).toBe(1);
  const { after } = await store.write((tx) => priceEntriesOf(tx, productIds));
  expect(after).toMatchObject([{ name: 'Pasta', costMinor: 120 }]);
  expect((await store.read((db) => loadNewlyPriced(db, record))).entries).toBe(0);
});
