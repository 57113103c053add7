import { expect, test } from 'vitest';
import { listBuilder, offText, testCode } from '@test/support/list-builder';
import { listsIn } from '@test/support/reference-files';
import { searchBranded } from './branded-search';

async function searchIn(products) {
  const { file, folder, build } = listBuilder();
  const rows = products.map(([name, brands = '', scans = 0], at) => ({
    code: testCode(at),
    product_name: name,
    brands,
    unique_scans_n: scans,
    'energy-kcal_100g': 100,
  }));
  await build([file('off.tsv', offText(rows))]);
  const open = listsIn(folder);
  return (query) => searchBranded(open, query);
}

const many = (count, make) => Array.from({ length: count }, (_, at) => make(at));

test('products are found by name and brand, however they are typed', async () => {
  const search = await searchIn([
    ['Crème brûlée', 'Maison Test'],
    ['Almondmilk'],
    ['Strawberry jam (30% fruit)'],
    ...many(3, (at) => [`Chocolate bar ${at}`]),
  ]);
  for (const [query, name] of [
    ['BRULEE creme', 'Crème brûlée'],
    ['maison creme', 'Crème brûlée'],
    ['brul', 'Crème brûlée'],
    ['almond milk', 'Almondmilk'],
    ['organic strawberries (30%', 'Strawberry jam (30% fruit)'],
    ['chocolaet bars', 'Chocolate bar 0'],
  ]) {
    expect((await search(query))[0]?.food.name, query).toBe(name);
  }
  for (const query of ['', 'c', 'jam NOT fruit', 'jam OR bar', '"*']) expect(await search(query)).toEqual([]);
});

test('the most scanned product is found among many, and rows that look alike come once', async () => {
  const search = await searchIn([
    ...many(400, (at) => [`Cola ${at}`]),
    ['Cola drink', 'Famous', 500],
    ['COLA DRINK', 'Famous', 400],
  ]);
  const found = await search('cola');
  expect(found).toHaveLength(25);
  expect(found[0]).toMatchObject({
    origin: { kind: 'builtIn', barcode: `0${testCode(400)}`, brand: 'Famous' },
    food: { name: 'Cola drink', priceMinor: null, serving: { count: '100', measure: 'g' } },
  });
  expect(found[1].food.name).toBe('Cola 0');
});
