import { describe, expect, test } from 'vitest';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook, logDish, portions } from '@test/support/recipes';
import { testStore } from '@test/support/test-store';
import { weekBudget } from '@/domain/periods/week-budget';
import { fillPlan } from '@/domain/planning/fill-plan';
import { NO_WISHES } from '@/domain/planning/request';
import { mealsLeftIn, spreadBatch } from '@/domain/planning/spread-batch';
import { loadDayTotals } from '../diary/day-totals';
import { undoEntryChange } from '../diary/entry-commands';
import { loadEntries } from '../diary/entry-queries';
import { loadStreak } from '../diary/streaks';
import { recordTypedPrice } from '../prices/price-commands';
import { loadOpenBatches } from '../recipes/batch-queries';
import { loadTargets, setBudget } from '../settings/targets';
import { loadSpending } from './period-spending';
import { planHelpings, repeatWeek } from './plan-commands';
import { loadPlanInput } from './plan-input';
import { servePlannedFrom } from './serve-planned';
import { loadRepeatOffers } from './week';

const TODAY = '2027-01-06';
const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const AHEAD = { from: TODAY, to: '2027-12-31' };

async function kitchen() {
  const { store, clock } = await testStore();
  const pasta = await addProduct(store);
  const chili = await addRecipe(store, [[pasta, grams(600)]], { portions: 3 });
  const diary = async (range = AHEAD) =>
    (await store.read((db) => loadEntries(db, range))).map(
      ({ day, meal, source, costMinor, planned }) =>
        `${day} ${meal} ${source?.kind} ${costMinor} ${planned ? 'planned' : 'eaten'}`,
    );
  const reprice = (priceMinor) =>
    store.write((tx) => recordTypedPrice(tx, pasta.id, { priceMinor, pack: grams(500) }));
  return { store, clock, pasta, chili, diary, reprice };
}

test("an accepted proposal is planned at today's price, even for today, and Undo takes it back", async () => {
  const { store, pasta, diary, reprice } = await kitchen();
  // Habits are found however long ago the diary was last kept.
  await logProduct(store, pasta, grams(100), { day: '2025-03-01', meal: 'breakfast' });
  await reprice(500);
  const input = await store.read((db) => loadPlanInput(db, { from: TODAY, to: TODAY }, TODAY, 1));
  const { helpings } = await fillPlan(input, NO_WISHES, async () => {});

  const change = await store.write((tx) => planHelpings(tx, helpings));

  expect(await diary()).toEqual([
    `${TODAY} breakfast product 100 planned`,
    `${TODAY} dinner recipe 200 planned`,
  ]);
  expect(await store.read((db) => loadDayTotals(db, AHEAD))).toEqual([]);
  expect(await store.read((db) => loadStreak(db, TODAY))).toBe(0);
  await store.write((tx) => undoEntryChange(tx, change));
  expect(await diary()).toEqual([]);
});

describe('repeating a week', () => {
  test("fills empty slots from today on, at today's price, and a batch becomes its recipe", async () => {
    const { store, pasta, chili, diary, reprice } = await kitchen();
    for (const day of ['2026-12-28', '2026-12-30', '2026-12-31'])
      await logProduct(store, pasta, grams(100), { day });
    await logDish(store, await cook(store, chili), portions(1), { day: '2027-01-01' });
    await logProduct(store, pasta, grams(50), { day: '2027-01-07' });
    await reprice(500);

    await store.write((tx) => repeatWeek(tx, { from: '2026-12-28', to: '2027-01-03' }, 1));

    expect(await diary(WEEK)).toEqual([
      '2027-01-06 lunch product 100 planned',
      '2027-01-07 lunch product 40 planned',
      '2027-01-08 dinner recipe 200 planned',
    ]);
  });

  test('reaches 30 days ahead and no further', async () => {
    const { store, pasta, diary } = await kitchen();
    for (const day of ['2027-01-08', '2027-01-09']) await logProduct(store, pasta, grams(100), { day });
    const offers = await store.read((db) => loadRepeatOffers(db, WEEK, TODAY));
    expect(offers.map(({ target, meals }) => [target.to, meals])).toEqual([
      ['2027-01-17', 2],
      ['2027-01-24', 2],
      ['2027-01-31', 2],
      ['2027-02-05', 1],
    ]);
    await store.write((tx) => repeatWeek(tx, WEEK, 4));
    expect(await diary({ ...AHEAD, from: '2027-01-10' })).toEqual(['2027-02-05 lunch product 80 planned']);
  });
});

describe('spreading a batch', () => {
  const dinners = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'].map((day) => ({
    day,
    meal: 'dinner',
  }));

  test("plans a portion a day at the batch's cost, until it runs out", async () => {
    const { store, chili, diary, reprice } = await kitchen();
    await logDish(store, await cook(store, chili), portions(0.5), { day: '2027-01-05' });
    await reprice(900);
    const [batch] = await store.read(loadOpenBatches);
    expect(mealsLeftIn(batch)).toBe(3);

    await store.write((tx) => planHelpings(tx, spreadBatch(batch, dinners)));

    expect(await diary()).toEqual([
      '2027-01-06 dinner batch 160 planned',
      '2027-01-07 dinner batch 160 planned',
      '2027-01-08 dinner batch 80 planned',
    ]);
    expect(await store.read(loadOpenBatches)).toMatchObject([{ leftMilli: 0, plannedMilli: 2500 }]);
  });

  test('shares out a pot that was only weighed', async () => {
    const { store, pasta } = await kitchen();
    await cook(store, await addRecipe(store, [[pasta, grams(500)]], { portions: null, weight: grams(1000) }));
    const [batch] = await store.read(loadOpenBatches);
    expect(spreadBatch(batch, dinners.slice(1)).map(({ quantity }) => quantity)).toEqual(
      Array(3).fill(grams(333)),
    );
  });
});

test('planned meals of a recipe become portions of its batch while the pot lasts', async () => {
  const { store, chili, diary, reprice } = await kitchen();
  for (const day of ['2027-01-09', '2027-01-08', '2027-01-07'])
    await logDish(store, chili, portions(1.5), { day });
  await reprice(500);
  const batch = await cook(store, chili);
  await store.write((tx) => servePlannedFrom(tx, batch.id));
  expect(await diary()).toEqual([
    '2027-01-07 dinner batch 300 planned',
    '2027-01-08 dinner batch 300 planned',
    '2027-01-09 dinner recipe 240 planned',
  ]);
});

test("a week's spend is what was eaten in it, and says what has no price", async () => {
  const { store, pasta } = await kitchen();
  for (const day of ['2027-01-03', '2027-01-04', TODAY, '2027-01-07'])
    await logProduct(store, pasta, grams(100), { day });
  await logProduct(store, await addProduct(store, { priceMinor: null }), grams(100));
  expect(await store.read((db) => loadSpending(db, WEEK))).toEqual({
    range: WEEK,
    costMinor: 160,
    unpriced: 1,
  });
});

test('a week is held against its own budget, or else its seven daily ones, and past weeks keep theirs', async () => {
  const { store, clock } = await kitchen();
  const nextWeek = { from: '2027-01-11', to: '2027-01-17' };
  const budgets = async () => {
    const targets = await store.read(loadTargets);
    return [weekBudget(targets, WEEK), weekBudget(targets, nextWeek)];
  };
  await store.write((tx) => setBudget(tx, 'day', 1000));
  expect(await budgets()).toEqual([null, 7000]);
  await store.write((tx) => setBudget(tx, 'week', 6000));
  clock.set('2027-01-13');
  await store.write((tx) => setBudget(tx, 'week', 5000));
  expect(await budgets()).toEqual([6000, 5000]);
});
