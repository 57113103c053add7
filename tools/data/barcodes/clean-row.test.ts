import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { unitOf } from '@/domain/amounts/measures';
import { parseName } from '@/domain/text/name';
import { lookupResultOf } from '@/store/reference/product-rows';
import { readableName } from '../readable-text';
import { cleanRow } from './clean-row';
import { amountOfSize, sizesIn } from './sizes';

function clean({ kcal = null, protein = null, carbs = null, fat = null, ...changes }) {
  const product = cleanRow({
    source: 'openFoodFacts',
    code: '4006381333931',
    name: 'Test food',
    brand: '',
    packageText: '',
    servingText: '',
    nutrients: { kcal, protein, carbs, fat },
    alcoholPercent: null,
    scans: 0,
    day: null,
    countries: null,
    ...changes,
  });
  return typeof product === 'string' ? product : lookupResultOf(product);
}

test.each([
  ['042100005264', '00042100005264'],
  ['0042100005264', '00042100005264'],
  ['42100005264', '00042100005264'],
  ['0 42100-00526 4', '00042100005264'],
  ['20004361', '00000020004361'],
])('%s is keyed as %s', (code, barcode) => {
  expect(clean({ code })).toMatchObject({ barcode });
});

test.each([
  [{ code: '2406024003177' }, 'in-store code'],
  [{ code: '0208059036739' }, 'in-store code'],
  [{ code: '400000000008' }, 'in-store code'],
  [{ code: '4006381333932' }, 'wrong check digit'],
  [{ code: '1234' }, 'not a barcode'],
  [{ code: '4.00638E+12' }, 'not a barcode'],
  [{ code: '00000000' }, 'not a barcode'],
  [{ name: ' 123 - ' }, 'no name'],
  [{ fat: 101 }, 'impossible nutrients'],
  [{ protein: -1 }, 'impossible nutrients'],
  [{ carbs: NaN }, 'impossible nutrients'],
  [{ protein: 40, carbs: 40, fat: 40 }, 'impossible nutrients'],
  [{ kcal: 1850 }, 'impossible nutrients'],
])('%o is dropped: %s', (row, reason) => {
  expect(clean(row)).toBe(reason);
});

test.each([
  ['stated', { kcal: 375, protein: 10, carbs: 67.5, fat: 7.5 }, 375, false],
  ['stated as 0', { kcal: 0, protein: 0, carbs: 0, fat: 0 }, 0, false],
  ['rounded past pure fat', { kcal: 929, fat: 100 }, 900, false],
  ['estimated', { protein: 10, carbs: 60, fat: 10 }, 370, true],
  ['estimated with alcohol', { protein: 0.5, carbs: 3, fat: 0, alcoholPercent: 5 }, 42, true],
  ['estimated from alcohol alone', { protein: 0, carbs: 0, fat: 0, alcoholPercent: 40 }, 221, true],
  ['estimated where 0 cannot be', { kcal: 0, protein: 25, carbs: 0, fat: 30 }, 370, true],
  ['unknown for all zeros', { protein: 0, carbs: 0, fat: 0 }, null, false],
  ['unknown with a macronutrient missing', { protein: 10, carbs: 60 }, null, false],
  ['estimated for a syrup by volume', { protein: 0, carbs: 120, fat: 0, servingText: '20 ml' }, 480, true],
])('energy is %s', (_, row, kcalPer100, energyIsEstimate) => {
  expect(clean(row)).toMatchObject({ kcalPer100, energyIsEstimate });
});

test.each([
  ['Ben &amp; Jerry&#39;s', "Ben & Jerry's"],
  ['Sauce &amp;quot;maison&amp;quot;', 'Sauce "maison"'],
  ['Salt&not much', 'Salt&not much'],
  ["KELLOGG'S BBQ CHIPS WITH SALT 500G", "Kellogg's BBQ Chips with Salt 500g"],
  ["CRÈME FRAÎCHE D'ISIGNY 20cl", "Crème Fraîche D'Isigny 20cl"],
  ["MCVITIE'S", "McVitie's"],
  [' oat\u0000\r drink, ', 'Oat drink'],
  ['M&M', 'M&M'],
])('%s reads as %s', (raw, name) => {
  expect(readableName(raw)).toBe(name);
});

test('a long name is cut at a word, to what the form accepts', () => {
  const name = readableName('Crunchy 🥜 granola '.repeat(8));
  expect(name).toMatch(/ (?:Crunchy|🥜|granola)…$/u);
  expect(parseName(name).ok).toBe(true);
});

test.each([
  ['500 g', '', '500 g', undefined],
  ['2,5 kg', '20 g', '2.5 kg', 20],
  ['1.000 g', '1.125 g', '1000 g', 1.13],
  ['1 000 ml', '', '1000 ml', undefined],
  ['6 x 33 cl', '33cl', '1980 ml', 330],
  ['4 pots de 125 g', '', '500 g', undefined],
  ['125g x 4', '', '500 g', undefined],
  ['500 g (2 x 250 g)', '', '500 g', undefined],
  ['32 oz/2 lbs/907 g', '0.25 cup (40 g)', '907 g', 40],
  ['16 ONZ', '28.0 GRM', '16 oz', 28],
  ['1 lb 4 oz', '1 1/2 oz', '20 oz', 42.52],
  ['1/2 GAL', '240 MLT', '64 flOzUs', 240],
  ['12 oz', '355 ml', '12 flOzUs', 355],
  ['1.42 L', '14 g', undefined, 14],
  ['12 EA', '30', undefined, 30],
  ['10 g', '100 g', undefined, 100],
  ['2 large', '500 MG', undefined, undefined],
])('package "%s" and serving "%s" give %s and %s', (packageText, servingText, pack, serving) => {
  const { packageSize, servingSize } = clean({ packageText, servingText });
  expect([packageSize && `${packageSize.count} ${packageSize.measure}`, servingSize]).toEqual([
    pack,
    serving,
  ]);
});

test('a US package of exactly one serving is doubted in Open Food Facts alone', () => {
  const row = { packageText: '28 g', servingText: '28.000000000000004g', countries: ['en:united-states'] };
  expect(clean(row).packageSize).toBeUndefined();
  expect(clean({ ...row, source: 'usda' }).packageSize).toEqual({ count: '28', measure: 'g' });
});

describe.skipIf(!process.env.FOOD_DATA_DIR)("USDA's real package texts", () => {
  test('are read, and the sizes within one text agree', () => {
    const csv = gunzipSync(
      readFileSync(`${process.env.FOOD_DATA_DIR}/formats/fdc-branded-food-resaved.csv.gz`),
    );
    const texts = Papa.parse(csv.toString(), { header: true })
      .data.map((row) => row.package_weight)
      .filter(Boolean);
    const read = texts.map((text) => sizesIn(text, 'package')).filter((sizes) => sizes.length > 0);
    const agreeing = read.filter(([first, ...others]) =>
      others
        .filter(({ measure }) => unitOf(measure) === unitOf(first.measure))
        .every((other) => Math.abs(amountOfSize(other) / amountOfSize(first) - 1) < 0.06),
    );
    expect(read.length / texts.length).toBeGreaterThan(0.99);
    expect(agreeing.length / read.length).toBeGreaterThan(0.98);
  });
});
