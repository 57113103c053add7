import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countOf } from '@/domain/amounts/count';
import { REGIONAL_MEASURES } from '@/domain/amounts/measures';
import { quantityOf } from '@/domain/amounts/quantity';
import { addDays } from '@/domain/days/day';
import { freeHelping } from '@/domain/diary/entry';
import { MEALS } from '@/domain/diary/meal';
import { marksOfLocale } from '@/domain/numbers/decimal';
import { perNutrient, UNKNOWN_NUTRIENTS } from '@/domain/nutrition/nutrients';
import { csvSample, importCsv, readCsv, unwatched } from '@test/support/csv';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { seedDiary } from '@test/support/seeded-diary';
import { testStore, USD } from '@test/support/test-store';
import { newId } from '../db/columns';
import { changeEntries, logHelpings } from '../diary/entry-commands';
import { loadEntries } from '../diary/entry-queries';
import { setBudget } from '../settings/targets';
import { exportCsv } from './export-files';

const exported = (store, kind, locale = 'en-US') =>
  store.read((db) => exportCsv(db, kind, marksOfLocale(locale), unwatched));
const linesOf = (bytes) => Buffer.from(bytes).toString().trimEnd().split('\r\n');

const awkward = fc.constantFrom(
  '=1+1',
  '@home',
  "'=x",
  "''-",
  '+',
  '-5',
  '007',
  '1/2',
  'a;=b',
  'a,"b"',
  'Total',
  'n/a',
  'cup',
  'g',
  '[x]',
  'serving',
  "'tis",
  '',
);
// A text field gives one trimmed line of composed characters.
const text = fc.oneof(
  awkward,
  fc.string({ unit: 'grapheme', maxLength: 12 }).map((typed) => typed.normalize('NFC').trim()),
);
const thousandths = (min, max) => fc.integer({ min, max: max * 1000 }).map((value) => value / 1000);
const anyEntry = fc
  .record({
    day: fc.integer({ min: -4000, max: 30 }).map((days) => addDays('2027-01-06', days)),
    meal: fc.constantFrom(...MEALS),
    name: text,
    quantity: fc.option(
      fc.record({
        count: thousandths(1, 10_000).map(countOf),
        measure: fc.oneof(
          fc.constantFrom(
            ...REGIONAL_MEASURES.us,
            ...REGIONAL_MEASURES.metric,
            'serving',
            'portion',
            'package',
          ),
          text.map((name) => `named:${name}`),
        ),
      }),
    ),
    costMinor: fc.option(fc.oneof(fc.nat(99_999), fc.nat())),
    nutrients: fc.record(perNutrient(() => fc.option(fc.oneof(thousandths(0, 999), fc.nat(5000))))),
    planned: fc.boolean(),
    eatingOut: fc.boolean(),
  })
  .map((entry) => ({ ...entry, planned: entry.planned || entry.day > '2027-01-06' }));

test("export then import keeps every entry's values, in any locale and currency", async () => {
  const currencies = fc.constantFrom(
    USD,
    { code: 'JPY', decimals: 0, symbol: '¥' },
    { code: 'KWD', decimals: 3, symbol: 'KD' },
  );
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
  const valuesOf = async (store) =>
    (await store.read((db) => loadEntries(db, { from: '2000-01-01', to: '2099-01-01' }))).map(
      ({ id, loggedAt, ...values }) => values,
    );
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyEntry, { minLength: 1 }),
      currencies,
      locales,
      async (entries, currency, locale) => {
        const [{ store: source }, { store: target }] = [
          await testStore({ currency }),
          await testStore({ currency }),
        ];
        await source.write((tx) =>
          changeEntries(tx, {
            before: [],
            after: entries.map((entry) => ({ ...freeHelping(entry), id: newId(), loggedAt: tx.now })),
          }),
        );
        const file = await exported(source, 'entries', locale);
        expect(await readCsv(file, {}, { currency })).toMatchObject({ problems: [], needsAnswer: false });
        await importCsv(target, file);
        expect(await valuesOf(target)).toEqual(await valuesOf(source));
        expect(await importCsv(source, file)).toBeNull();
      },
    ),
  );
});

test('a lived-in diary gains nothing from its own exports, and an empty one gets the same files', async () => {
  const [{ store }, { store: empty }] = [await testStore(), await testStore()];
  await seedDiary(store, { days: 60, products: 30 });
  const bread = await addProduct(
    store,
    { name: 'Bread', portions: [{ name: 'slice', size: grams(32) }], serving: quantityOf(2, 'named:slice') },
    { barcode: '00000096385074', isRegular: true },
  );
  await addProduct(store, { name: 'Egg', unit: 'pc', serving: quantityOf(1, 'pc'), pieceGramsMilli: 50_000 });
  await addProduct(store, { name: 'Apple', pack: null, priceMinor: null });
  await logProduct(store, bread, { count: '1/3', measure: 'package' });
  for (const kind of ['entries', 'products']) {
    const file = await exported(store, kind, 'de-DE');
    expect((await readCsv(file)).problems).toEqual([]);
    expect(await importCsv(store, file)).toBeNull();
    await importCsv(empty, file);
    expect(linesOf(await exported(empty, kind, 'de-DE'))).toEqual(linesOf(file));
  }
});

test('a file is written as the spreadsheets of the locale read it, and names stay text', async () => {
  const { store } = await testStore();
  const helping = (name) => ({
    ...freeHelping({ name, costMinor: 120, nutrients: { ...UNKNOWN_NUTRIENTS, fat: 1.25 } }),
    day: '2027-01-07',
    meal: 'lunch',
  });
  await store.write((tx) => logHelpings(tx, ['=1+1', '@home', 'a;=b'].map(helping)));
  expect(linesOf(await exported(store, 'entries'))).toEqual([
    '\ufeffdate,meal,name,quantity,unit,cost,currency,kcal,protein,carbs,fat,planned,eating out',
    "2027-01-07,lunch,'=1+1,,,1.20,USD,,,,1.25,yes,no",
    "2027-01-07,lunch,'@home,,,1.20,USD,,,,1.25,yes,no",
    '2027-01-07,lunch,"a;=b",,,1.20,USD,,,,1.25,yes,no',
  ]);
  expect(linesOf(await exported(store, 'entries', 'de-DE'))[1]).toBe(
    `2027-01-07;lunch;'=1+1;;;"1,20";USD;;;;"1,25";yes;no`,
  );
});

test("daily totals have each day's own budget, say what they lack, and are not imported", async () => {
  const { store, clock } = await testStore();
  await importCsv(store, csvSample('diary.csv'));
  await importCsv(store, 'date,name\n2026-12-15,Tea');
  clock.set('2026-12-14');
  await store.write((tx) => setBudget(tx, 'day', 1000));
  const file = await exported(store, 'days');
  expect(linesOf(file).slice(1)).toEqual([
    '2026-12-13,2.41,,USD,530,25,81,10.2,2,0,0,0,0,0',
    '2026-12-14,9.50,10.00,USD,977,42.3,105,43.4,2,1,0,0,0,0',
    '2026-12-15,,10.00,USD,,,,,1,1,1,1,1,1',
  ]);
  expect(await readCsv(file)).toEqual({ refused: 'dailyTotals' });
});
