import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csvSample, importCsv, readCsv } from '@test/support/csv';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { testStore } from '@test/support/test-store';
import { loadEntries } from '../diary/entry-queries';
import { loadProducts } from '../products/product-queries';
import { loadImports, undoImport } from './import-commands';
import { loadShopPrices } from './shop-prices';

const entriesOf = (store) => store.read((db) => loadEntries(db, { from: '2000-01-01', to: '2099-01-01' }));
const diary = (...rows) => `date,meal,name,cost\n${rows.map((row) => `2026-12-${row}\n`).join('')}`;
const PRODUCTS = csvSample('products.csv');

async function pricesOf(store) {
  const names = new Map((await store.read(loadProducts)).map(({ id, food }) => [id, food.name]));
  return (await store.read(loadShopPrices))
    .map((price) => `${names.get(price.productId)} ${price.priceMinor} ${price.shop}`)
    .sort();
}

test('the same file again adds nothing, also once a spreadsheet has saved it', async () => {
  const { store } = await testStore();
  expect(await importCsv(store, csvSample('diary.csv'))).toMatchObject({ entries: 4 });
  expect(await importCsv(store, csvSample('diary.csv'))).toBeNull();
  expect(await importCsv(store, csvSample('diary-excel-de.csv'))).toBeNull();
  expect((await entriesOf(store)).map(({ name }) => name)).toEqual([
    'Rolled oats',
    'Soup, lentil',
    'Döner kebab',
    'Banana',
  ]);
});

test('rows are compared by their values and by how often they occur', async () => {
  const { store } = await testStore();
  const tea = '13,snack,Tea,1';
  expect((await importCsv(store, diary(tea, tea))).entries).toBe(2);
  expect((await importCsv(store, diary(tea, tea, tea, '14,snack,Tea,1'))).entries).toBe(2);
  expect(
    (await importCsv(store, diary(tea, '13,lunch,Tea,1', '13,snack,Tea,2', '13,snack,Tea,'))).entries,
  ).toBe(3);
});

test('choosing otherwise in the preview does not add the same rows twice', async () => {
  const { store } = await testStore();
  const file = diary('13,Late,Tea,1', '13,lunch,Soup,2 €', '13,Late,Cake,3 €');
  await importCsv(store, file, { meals: new Map([['late', 'dinner']]), foreignCosts: 'leaveOut' });
  expect(await importCsv(store, file)).toBeNull();
});

test('two imports of one file at once add it once', async () => {
  const { store } = await testStore();
  await Promise.all([1, 2].map(() => importCsv(store, csvSample('diary.csv'))));
  expect(await entriesOf(store)).toHaveLength(4);
});

test.each([0.5, 1])('an import cancelled at %d of its work leaves nothing', async (share) => {
  const { store } = await testStore();
  const onProgress = async (done) => {
    if (done >= share) throw new Error('cancelled');
  };
  await expect(
    importCsv(store, diary(...Array(1500).fill('13,snack,Tea,1')), {}, onProgress),
  ).rejects.toThrow('cancelled');
  await expect(importCsv(store, PRODUCTS, {}, onProgress)).rejects.toThrow('cancelled');
  expect([await entriesOf(store), await store.read(loadProducts), await store.read(loadImports)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('undo takes out one import and nothing that came before or after it', async () => {
  const { store } = await testStore();
  const pasta = await addProduct(store);
  await logProduct(store, pasta, grams(100));
  const first = await importCsv(store, csvSample('diary.csv'));
  await logProduct(store, pasta, grams(200));
  const second = await importCsv(store, diary('13,snack,Tea,1'));
  await store.write((tx) => undoImport(tx, first));
  expect((await entriesOf(store)).map(({ name }) => name)).toEqual(['Tea', 'Pasta', 'Pasta']);
  expect(await store.read(loadImports)).toEqual([second]);
});

test('a known product keeps its details and gains only new prices, until that is undone', async () => {
  const { store } = await testStore();
  const oats = await addProduct(store, { name: 'My oats' }, { barcode: '00042100005264' });
  const record = await importCsv(store, `${PRODUCTS}EGGS,,,12,pc,3.20,Valley Foods,72,6.3,0.4,4.8\n`);
  expect(record).toMatchObject({ products: 2, prices: 4 });
  expect(await pricesOf(store)).toEqual([
    'Eggs 299 Corner Market',
    'Eggs 320 Valley Foods',
    'My oats 349 Valley Foods',
    'My oats 400 null',
    'Whole milk 219 Valley Foods',
  ]);
  expect(await importCsv(store, PRODUCTS)).toBeNull();
  await store.write((tx) => undoImport(tx, record));
  expect(await store.read(loadProducts)).toEqual([oats]);
});

test('undo keeps an imported product that is in use, with its price', async () => {
  const { store } = await testStore();
  const record = await importCsv(store, PRODUCTS);
  const oats = (await store.read(loadProducts)).find(({ barcode }) => barcode);
  await logProduct(store, oats, grams(60));
  expect(await store.write((tx) => undoImport(tx, record))).toBe(1);
  expect(await pricesOf(store)).toEqual(['Rolled oats 349 Valley Foods']);
});

test('products that share a name stay apart where the file shows that they differ', async () => {
  const { store } = await testStore();
  const file = 'name,size,price,kcal,barcode\nMilk,1 l,1,64,\nMilk,1 l,2,35,\nMilk,1 l,3,35,96385074\n';
  expect(await importCsv(store, file)).toMatchObject({ products: 3, prices: 3 });
  expect(await importCsv(store, file)).toBeNull();
});

test('a sample damaged anywhere is refused with a cause, or else imported exactly once', async () => {
  const { store } = await testStore();
  const samples = fc.constantFrom(
    ...['diary.csv', 'cronometer.csv', 'loseit.csv', 'products.csv'].map(csvSample),
  );
  const scrap = fc.oneof(
    fc.constantFrom('"', ',', '\n', '.', '/0', '-', 'E+9', '½', '9'.repeat(30), '\0'),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(samples, fc.nat(500), fc.nat(4), scrap, async (text, at, cut, inserted) => {
      const file = text.slice(0, at % text.length) + inserted + text.slice((at % text.length) + cut);
      if ((await readCsv(file)).refused) return;
      const record = await importCsv(store, file);
      expect(await importCsv(store, file)).toBeNull();
      if (record) await store.write((tx) => undoImport(tx, record));
      expect([await entriesOf(store), await store.read(loadProducts)]).toEqual([[], []]);
    }),
  );
});
