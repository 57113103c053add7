import { readdirSync, statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { listBuilder, offText, testCode, usdaText } from '@test/support/list-builder';
import { listPath } from '../files';
import { countryTag } from './countries';

const product = (number, fields = {}) => ({
  code: testCode(number),
  product_name: `Food ${number}`,
  ...fields,
});
const usdaFood = (number, fields = {}) => ({
  gtinUpc: testCode(number),
  description: `US ${number}`,
  ...fields,
});

test('an export is read by its header, and every row is kept or counted with its reason', async () => {
  const { file, build, find } = listBuilder();
  const text = offText([
    product(1, {
      'energy-kj_100g': 176,
      brands: 'ACME, Acme Holdings',
      quantity: '1 L',
      serving_size: '250 ml',
    }),
    product(2, { 'energy-kcal_100g': 256, energy_100g: 1161, 'carbohydrates-total_100g': 53.85 }),
    product(3, { product_name: '"Quoted\r name', energy_100g: 1000, last_modified_t: 1767225600 }),
    product(3),
    product(4, { product_name: 'Tab\tin the name' }),
    product(5, { fat_100g: 300 }),
    product(6, { code: '2406024003177' }),
  ]);
  const report = await build([file('off.csv.gz', gzipSync(`\ufeff${text}`))]);

  expect(await find(testCode(1))).toEqual({
    barcode: `0${testCode(1)}`,
    name: 'Food 1',
    brand: 'Acme',
    unit: 'ml',
    servingSize: 250,
    packageSize: { count: '1', measure: 'l' },
    kcalPer100: 42.1,
    proteinPer100: null,
    carbsPer100: null,
    fatPer100: null,
    energyIsEstimate: false,
  });
  expect(await find(testCode(2))).toMatchObject({ kcalPer100: 256, carbsPer100: 53.85 });
  expect(await find(testCode(3))).toMatchObject({ name: '"Quoted name', kcalPer100: 239 });
  expect([await find(testCode(5)), await find('12 OR 1=1')]).toEqual([null, null]);
  expect(report.rowsRead).toBe(7);
  expect(Object.fromEntries(report.dropped)).toEqual({
    duplicate: 1,
    'unreadable row': 1,
    'impossible nutrients': 1,
    'in-store code': 1,
    'over the size limit': 0,
  });
  expect(report.info.sources).toEqual([
    { source: 'openFoodFacts', products: 3, newestDay: '2026-01-01', files: ['off.csv.gz'] },
  ]);
});

test('a short code is found by both readings, but never hides a product that has the long one', async () => {
  const { file, build, find } = listBuilder();
  const [short, long] = ['01234565', '012345000065'];
  const rows = [
    { code: short, product_name: 'Short' },
    { code: '04252614', product_name: 'UPC-E only' },
  ];
  await build([file('off.tsv', offText(rows))]);
  for (const code of [short, `000000${short}`, long]) expect((await find(code)).name).toBe('Short');
  for (const code of ['04252614', '042100005264']) expect((await find(code)).name).toBe('UPC-E only');

  await build([file('off.tsv', offText([{ code: long, product_name: 'Long' }, ...rows]))]);
  expect([(await find(long)).name, (await find(`000000${short}`)).name]).toEqual(['Long', 'Short']);
});

test('USDA wins a duplicate with its newest record, whichever file comes first', async () => {
  const { file, build, find } = listBuilder();
  const off = file('off.tsv', offText([product(1, { last_modified_t: 1767225600 })]));
  const usda = file(
    'usda.json',
    usdaText([
      usdaFood(1, { description: 'OLDER', publicationDate: '9/30/2021' }),
      usdaFood(1, { description: 'NEWEST', publicationDate: '10/1/2021', brandOwner: 'Acme Inc.' }),
      usdaFood(1, { description: 'OLDEST', publicationDate: '12/31/2020' }),
    ]),
  );
  for (const sources of [
    [off, usda],
    [usda, off],
  ]) {
    await build(sources);
    expect(await find(testCode(1))).toMatchObject({ name: 'Newest', brand: 'Acme Inc.', kcalPer100: 100 });
  }
});

test.each([
  ['an array', (rows) => JSON.stringify(rows, null, 2)],
  ['a row a line', (rows) => `${rows.map((row) => JSON.stringify(row)).join('\n')}\n`],
])('JSON rows are read as %s', async (_, write) => {
  const { file, build, find } = listBuilder();
  const row = {
    name: 'Test cereal',
    servingSize: 40,
    kcalPer100: 375,
    proteinPer100: 10,
    carbsPer100: 67.5,
    fatPer100: 7.5,
  };
  const drink = { barcode: testCode(2), name: 'Test drink', unit: 'ml', packageSize: 1500 };
  await build([file('rows.json', write([{ barcode: testCode(1), ...row }, drink]))]);
  expect(await find(testCode(1))).toMatchObject({ ...row, unit: 'g', energyIsEstimate: false });
  expect(await find(testCode(2))).toMatchObject({
    unit: 'ml',
    packageSize: { count: '1500', measure: 'ml' },
  });
});

test('over the size limit, the most scanned products stay and USDA keeps its third', async () => {
  const { file, folder, build, find } = listBuilder();
  const numbers = Array.from({ length: 3000 }, (_, at) => at + 1);
  const off = file('off.tsv', offText(numbers.map((number) => product(number, { unique_scans_n: number }))));
  const usda = file('usda.json', usdaText(numbers.map((number) => usdaFood(5000 + number))));
  const { info, dropped } = await build([off, usda], { maxBytes: 100_000 });

  const [fromOff, fromUsda] = info.sources.map(({ products }) => products);
  expect(statSync(listPath(folder, 'barcodes')).size).toBeLessThanOrEqual(100_000);
  expect(fromUsda).toBeGreaterThan(300);
  expect(fromUsda).toBe(Math.floor((fromOff + fromUsda) / 3));
  expect(dropped.get('over the size limit')).toBe(6000 - fromOff - fromUsda);
  expect(await find(testCode(3001 - fromOff))).not.toBeNull();
  expect(await find(testCode(3000 - fromOff))).toBeNull();
});

test('a country keeps what is sold there, and USDA only with the US', async () => {
  const { file, build } = listBuilder();
  const sources = [
    file(
      'off.tsv',
      offText([
        product(1, { countries_tags: 'en:france,en:germany' }),
        product(2),
        product(3, { countries_tags: 'en:united-states' }),
      ]),
    ),
    file('usda.json', usdaText([usdaFood(4)])),
  ];
  const kept = async (...countries) =>
    (await build(sources, { countries: countries.map(countryTag) })).info.sources.map(
      ({ products }) => products,
    );
  expect([await kept('de'), await kept('US'), await kept('France', 'united-states')]).toEqual([
    [1],
    [1, 1],
    [2, 1],
  ]);
  expect(['uk', 'gb', 'cz', 'New Zealand'].map(countryTag)).toEqual([
    'en:united-kingdom',
    'en:united-kingdom',
    'en:czech-republic',
    'en:new-zealand',
  ]);
  expect(() => countryTag('narnia')).toThrow('is not a country');
});

test.each([
  ['cut.tsv.gz', gzipSync(offText([product(2), product(3)])).subarray(0, -12), 'unexpected end of file'],
  ['cut.tsv', offText([product(2, { brands: 'A' }), product(3)]).slice(0, -6), 'in the middle of a row'],
  ['cut-usda.json', usdaText([usdaFood(2), usdaFood(3)]).slice(0, -20), 'before the end of its list'],
  ['cut-rows.json', `[{"barcode":"${testCode(2)}","name":"A"},`, 'Could not read cut-rows.json'],
  ['page.zip', '<html>Not found</html>', 'Could not read page.zip'],
  ['notes.txt', 'Hello', 'is not an Open Food Facts export'],
  ['empty.tsv', offText([]), 'No product was found'],
])('%s is refused, and the last list stays', async (name, content, message) => {
  const { root, file, build, find } = listBuilder();
  await build([file('good.tsv', offText([product(1)]))]);
  await expect(build([file(name, content)])).rejects.toThrow(message);
  expect((await find(testCode(1))).name).toBe('Food 1');
  expect(readdirSync(root).sort()).toEqual([name, 'good.tsv', 'reference'].sort());
});

describe.skipIf(!process.env.FOOD_DATA_DIR)("the publishers' samples", () => {
  test('are read from their folder, which also holds a file of another kind', async () => {
    const { build, find, said } = listBuilder();
    const { rowsRead, info, dropped } = await build([`${process.env.FOOD_DATA_DIR}/formats`]);
    expect([rowsRead, dropped.get('unreadable row')]).toEqual([1001, undefined]);
    expect(info.sources[0].products).toBeGreaterThan(950);
    expect(said.join('\n')).toContain('Skipped: fdc-branded-food-resaved.csv.gz');
    expect(await find('868802000105')).toMatchObject({
      name: 'Cheese',
      servingSize: 28,
      kcalPer100: 286,
      fatPer100: 25,
    });
    expect(await find('0000236598784')).toMatchObject({
      servingSize: 39,
      kcalPer100: 256,
      energyIsEstimate: false,
    });
  });
});
