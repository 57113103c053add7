import { describe, expect, it } from 'vitest';
import { quantityOf } from '@/domain/amounts/quantity';
import { rankByValue } from '@/domain/trends/best-value';
import { ALL_TIME, stepFor } from '@/domain/trends/period';
import { importCsv } from '@test/support/csv';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook, logDish, portions } from '@test/support/recipes';
import { testClock, testStore } from '@test/support/test-store';
import { loadDayEntries } from '../diary/entry-queries';
import { loadLeftovers, loadOwnFoods } from '../foods/own-foods';
import { recordTypedPrice } from '../prices/price-commands';
import { endBatch } from '../recipes/batch-commands';
import { setBudget } from '../settings/targets';
import { saveTrip } from '../shopping/trip-commands';
import { throwAway } from '../stock/stock-commands';
import { loadInflation } from './inflation';
import { fillIn, loadGaps, undoFillingIn } from './missing-figures';
import { loadPaidAndEaten, loadWorthAtHome } from './paid-and-eaten';
import { loadShares } from './spending';
import { loadTrend } from './trend-queries';

const today = '2027-01-06';
const costs = (store, span) =>
  store.read((db) => loadTrend(db, 'cost', { span, day: today }, { today, firstWeekday: 0 }));
const setPrice = (store, { id }, priceMinor, pack = grams(500)) =>
  store.write((tx) => recordTypedPrice(tx, id, { priceMinor, pack }));

describe('a chart', () => {
  it('has a gap for a day with no price, and a bar for a free one', async () => {
    const { store } = await testStore();
    await logProduct(store, await addProduct(store, { priceMinor: null }), grams(100), { day: '2027-01-04' });
    await logProduct(store, await addProduct(store, { priceMinor: 0 }), grams(100), { day: '2027-01-05' });
    await logProduct(store, await addProduct(store), grams(100));
    const trend = await costs(store, 'week');
    expect(trend.bars.map(({ value }) => value)).toEqual([null, null, 0, 80, null, null, null]);
    expect(trend).toMatchObject({ total: 80, days: 2, average: 40, lacking: 1, before: null });
  });

  it('holds a month against its own budget where there is one', async () => {
    const { store } = await testStore();
    await logProduct(store, await addProduct(store), grams(100));
    await store.write((tx) => setBudget(tx, 'day', 1000));
    expect((await costs(store, 'year')).bars[0].target).toBe(1000);
    await store.write((tx) => setBudget(tx, 'month', 30_000));
    expect((await costs(store, 'year')).bars[0].target).toBe(30_000);
  });

  it('takes longer steps as the diary grows', () => {
    const firstDays = ['2026-12-01', '2026-08-01', '2022-01-01', '1990-01-01'];
    expect(firstDays.map((from) => stepFor({ from, to: today }))).toEqual(['day', 'week', 'month', 'year']);
  });
});

it('counts a renamed recipe and its batches as one food', async () => {
  const { store } = await testStore();
  const parts = [[await addProduct(store), grams(750)]];
  const bake = await addRecipe(store, parts);
  await logDish(store, bake);
  await logDish(store, await cook(store, bake));
  await addRecipe(store, parts, { id: bake.id, name: 'Pasta bake' });
  expect(await store.read((db) => loadShares(db, 'food', ALL_TIME))).toEqual([
    { name: 'Pasta bake', costMinor: 200, entries: 2, unpriced: 0 },
  ]);
});

it('never ranks a food with no price, or with part of one, as good value', async () => {
  const { store } = await testStore();
  const [pasta, gift] = [await addProduct(store), await addProduct(store, { priceMinor: null })];
  await addRecipe(store, [
    [pasta, grams(10)],
    [gift, grams(900)],
  ]);
  expect(rankByValue(await store.read(loadOwnFoods), 'protein')).toMatchObject({
    ranked: [{ costMinor: 167 }],
    leftOut: { length: 2 },
  });
});

it('sees a shrunken pack as inflation, and leaves out what had no price then', async () => {
  const { store, clock } = await testStore({ clock: testClock('2026-09-01') });
  const pasta = await addProduct(store);
  clock.set(today);
  await setPrice(store, pasta, 400, grams(400));
  for (const product of [pasta, await addProduct(store)]) await logProduct(store, product, grams(200));
  expect(
    await Promise.all([3, 12].map((months) => store.read((db) => loadInflation(db, today, months)))),
  ).toMatchObject([
    {
      months: 3,
      earlierMinor: 160,
      nowMinor: 200,
      change: 0.25,
      leftOut: { length: 1 },
      rises: [{ productId: pasta.id }],
    },
    { months: 12, change: null, leftOut: { length: 2 } },
  ]);
});

it('reads the prices of imported foods from their entries', async () => {
  const { store } = await testStore();
  const rows = [
    '2026-09-20,lunch,Rice,100,g,0.20',
    '2026-10-01,lunch,Rice,0.3,kg,0.60',
    '2026-11-15,lunch,Rice,300,g,0.69',
    '2027-01-02,lunch,rice,200,g,0.50',
    '2027-01-03,lunch,Rice,100,g,',
    '2027-01-03,lunch,Tea,1,cup,0.10',
  ];
  await importCsv(store, ['date,meal,name,quantity,unit,cost', ...rows].join('\n'));
  // 600 g were eaten in the last 90 days, at 2.00 a kg then and 2.50 now.
  expect(await store.read((db) => loadInflation(db, today, 3))).toMatchObject({
    earlierMinor: 120,
    nowMinor: 150,
    compared: 1,
    leftOut: [{ now: { name: 'Tea' } }],
  });
});

it('accounts for all that was paid: eaten, thrown away or at home, cooked or not', async () => {
  const { store, clock } = await testStore();
  const pasta = await addProduct(store);
  const money = (to) => store.read((db) => loadPaidAndEaten(db, { from: '2027-01-01', to }));
  expect(await money(today)).toBeNull();
  const purchase = {
    productId: pasta.id,
    name: 'Pasta',
    quantity: quantityOf(5, 'package'),
    pack: grams(500),
    priceMinor: 400,
    isOffer: false,
  };
  await store.write((tx) =>
    saveTrip(tx, { day: today, shop: null, receiptMinor: null, purchases: [purchase] }),
  );
  const batch = await cook(store, await addRecipe(store, [[pasta, grams(750)]]));
  await logDish(store, batch, portions(2));
  clock.set('2027-01-09');
  await store.write((tx) => endBatch(tx, batch.id, 'thrownAway'));
  await store.write((tx) => throwAway(tx, pasta.id, grams(250)));
  const figures = async (to) => {
    const { paid, eaten, thrownAway } = await money(to);
    return [paid, eaten, thrownAway, await store.read((db) => loadWorthAtHome(db, to))].map(
      ({ totalMinor }) => totalMinor,
    );
  };
  expect(await figures('2027-01-08')).toEqual([2000, 200, 0, 1400 + 400]);
  expect(await figures('2027-01-09')).toEqual([2000, 200, 400 + 200, 1200]);
});

describe('filling in', () => {
  it('prices the entries and batches that lacked a price, and can be undone', async () => {
    const { store } = await testStore();
    const [pasta, sauce] = [
      await addProduct(store),
      await addProduct(store, { name: 'Sauce', priceMinor: null }),
    ];
    const bake = await addRecipe(store, [
      [pasta, grams(750)],
      [sauce, grams(500)],
    ]);
    await logDish(store, bake);
    await logDish(store, await cook(store, bake));
    await logProduct(store, sauce, grams(100));
    const gaps = async () => (await store.read((db) => loadGaps(db, 'cost', ALL_TIME, 9))).gaps;
    const entryCosts = async () =>
      (await store.read((db) => loadDayEntries(db, today))).map(({ costMinor }) => costMinor);
    expect(await gaps()).toMatchObject([
      { entries: 2, canFillIn: false },
      { entries: 1, canFillIn: false },
    ]);

    await setPrice(store, sauce, 300);
    const [dish, product] = await gaps();
    expect([dish.canFillIn, product.canFillIn]).toEqual([true, true]);
    await store.write((tx) => fillIn(tx, product.source, 'cost'));
    const filling = await store.write((tx) => fillIn(tx, dish.source, 'cost'));
    expect([await entryCosts(), await gaps()]).toEqual([[150, 150, 60], []]);
    expect((await store.read(loadLeftovers))[0].food.priceIsPartial).toBe(false);

    await store.write((tx) => undoFillingIn(tx, filling));
    expect(await entryCosts()).toEqual([100, 100, 60]);
    expect((await store.read(loadLeftovers))[0].food.priceIsPartial).toBe(true);
  });

  it('adds a missing nutrient and changes nothing that was known', async () => {
    const { store } = await testStore();
    const soup = await addProduct(store, { nutrients: { kcal: 50, protein: null, carbs: 5, fat: 1 } });
    await logProduct(store, soup, grams(200));
    await setPrice(store, soup, 900);
    await store.write(({ db }) => db.updateTable('product').set({ kcal: 70, protein: 4 }).execute());
    const { entries } = await store.write((tx) => fillIn(tx, { kind: 'product', id: soup.id }, 'protein'));
    expect(entries.after).toMatchObject([{ costMinor: 160, nutrients: { kcal: 100, protein: 8 } }]);
  });
});
