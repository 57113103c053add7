import { beforeAll, describe, expect, it } from 'vitest';
import { rankByValue } from '@/domain/trends/best-value';
import { ALL_TIME } from '@/domain/trends/period';
import { seedDiary } from '@test/support/seeded-diary';
import { testClock, testStore } from '@test/support/test-store';
import { loadOwnFoods } from '../foods/own-foods';
import { loadInflation } from './inflation';
import { loadGaps } from './missing-figures';
import { loadShares } from './spending';
import { loadTrend } from './trend-queries';

// The expected figures are worked out from what the seeder wrote, in plain loops and with dates written out,
// so that they share no code with the queries.

const today = '2027-03-30';
const calendar = { today, firstWeekday: 1 };

// The period, its days, the days it is compared with, and its number of bars.
const PERIODS = [
  ['week', today, '2027-03-29', '2027-04-04', ['2027-03-22', '2027-03-23'], 7],
  ['week', '2025-01-01', '2024-12-30', '2025-01-05', ['2024-12-23', '2024-12-29'], 7],
  ['month', today, '2027-03-01', '2027-03-31', ['2027-02-01', '2027-02-28'], 31],
  ['month', '2024-02-10', '2024-02-01', '2024-02-29', ['2024-01-01', '2024-01-31'], 29],
  ['month', '2022-04-01', '2022-04-01', '2022-04-30', ['2022-03-01', '2022-03-31'], 30],
  ['month', '2022-10-31', '2022-10-01', '2022-10-31', ['2022-09-01', '2022-09-30'], 31],
  ['year', today, '2027-01-01', '2027-12-31', ['2026-01-01', '2026-03-30'], 12],
  ['year', '2023-06-15', '2023-01-01', '2023-12-31', ['2022-01-01', '2022-12-31'], 12],
  ['all', today, '2022-03-31', today, null, 61],
];

const add = (values) => values.reduce((total, value) => total + (value ?? 0), 0);
const near = (value) => (value === null ? null : expect.closeTo(value, 4));
const valueOf = (entry, figure) => (figure === 'cost' ? entry.costMinor : entry.nutrients[figure]);
const lacks = (entry, figure) =>
  valueOf(entry, figure) === null ||
  Boolean(entry.food?.[figure === 'cost' ? 'priceIsPartial' : 'nutrientsArePartial']);
const unitCost = ({ priceMinor, pack }) => priceMinor / Number(pack.count);

describe('over five seeded years', () => {
  let store, diary;
  beforeAll(async () => {
    ({ store } = await testStore({ clock: testClock(today) }));
    diary = await seedDiary(store, { seed: Number(process.env.SEED ?? 1) });
  }, 60_000);

  const eaten = (from, to) =>
    diary.entries.filter(({ day, planned }) => !planned && from <= day && day <= to);

  function expected(figure, entries) {
    const days = [
      ...new Set(entries.filter((entry) => valueOf(entry, figure) !== null).map(({ day }) => day)),
    ];
    const total = add(entries.map((entry) => valueOf(entry, figure)));
    return { entries, days, total, average: days.length ? total / days.length : null };
  }

  function targetOn(figure, day) {
    const change = (figure === 'cost' ? diary.budgets : diary.goals)
      .filter(({ fromDay }) => fromDay <= day)
      .pop();
    return change?.[figure === 'cost' ? 'amountMinor' : figure] ?? null;
  }

  it('has all that the figures must cope with', () => {
    expect(diary.entries).toHaveLength(18_260);
    expect(new Set(diary.entries.map(({ day }) => day)).size).toBeLessThan(1750);
    expect(diary.entries.filter(({ planned, day }) => planned && day < today).length).toBeGreaterThan(10);
    expect(diary.entries.filter(({ costMinor }) => costMinor === null).length).toBeGreaterThan(10);
    expect(diary.budgets.length).toBeGreaterThan(4);
  });

  it.each(PERIODS)('charts every figure for the %s of %s', async (span, day, from, to, before, barCount) => {
    const inPeriod = eaten(from, to);
    const inBars = new Map();
    for (const figure of ['cost', 'kcal', 'protein', 'carbs', 'fat']) {
      const trend = await store.read((db) => loadTrend(db, figure, { span, day }, calendar));
      const { entries, days, total, average } = expected(figure, inPeriod);
      const earlier = before && expected(figure, eaten(...before));
      expect(trend).toMatchObject({
        range: { from, to },
        total: near(total),
        average: near(average),
        days: days.length,
        entries: entries.length,
        lacking: entries.filter((entry) => lacks(entry, figure)).length,
        before: earlier?.days.length
          ? {
              range: { from: before[0], to: before[1] },
              total: near(earlier.total),
              average: near(earlier.average),
            }
          : null,
      });
      expect(trend.bars).toHaveLength(barCount);
      expect(add(trend.bars.map((bar) => bar.entries))).toBe(entries.length);
      for (const { range, value, target } of trend.bars) {
        if (!inBars.has(range.from))
          inBars.set(
            range.from,
            inPeriod.filter(({ day }) => range.from <= day && day <= range.to),
          );
        const bar = expected(figure, inBars.get(range.from));
        const targets = (range.from === range.to ? [range.from] : bar.days).map((each) =>
          targetOn(figure, each),
        );
        const perBar = (sum, count) => near(count === 0 ? null : figure === 'cost' ? sum : sum / count);
        expect(value).toEqual(perBar(bar.total, bar.days.length));
        expect(target).toEqual(targets.includes(null) ? null : perBar(add(targets), targets.length));
      }
    }
  });

  it.each(PERIODS)('says where the money went in the %s of %s', async (_span, _day, from, to) => {
    const entries = eaten(from, to);
    const share = (test) => ({
      costMinor: add(entries.filter(test).map(({ costMinor }) => costMinor)),
      entries: entries.filter(test).length,
      unpriced: entries.filter((entry) => test(entry) && lacks(entry, 'cost')).length,
    });
    const shares = (split) => store.read((db) => loadShares(db, split, { from, to }));
    expect(await shares('meal')).toEqual(
      ['breakfast', 'lunch', 'dinner', 'snack'].map((meal) => ({
        meal,
        ...share((entry) => entry.meal === meal),
      })),
    );
    expect(await shares('place')).toEqual(
      [false, true].map((eatingOut) => ({ eatingOut, ...share((entry) => entry.eatingOut === eatingOut) })),
    );
    const costs = new Map();
    for (const { name, costMinor } of entries) costs.set(name, (costs.get(name) ?? 0) + costMinor);
    const dearest = [...costs].sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1)).slice(0, 10);
    expect((await shares('food')).slice(0, 10)).toEqual(
      dearest.map(([name]) => ({ name, ...share((entry) => entry.name === name) })),
    );
  });

  it.each([
    ['protein', 25],
    ['kcal', 500],
  ])('ranks foods by the cost of %s', async (nutrient, wanted) => {
    const inUnit = (food) => food.nutrients[nutrient] / (food.unit === 'pc' ? 1 : 100);
    const priced = diary.products.map(({ food }) => food).filter(({ priceMinor }) => priceMinor !== null);
    const dishes = diary.recipes.map(({ name, ingredients }) => {
      const inPot = (perUnit) =>
        add(
          ingredients.map(
            ({ origin, quantity }) =>
              quantity.count * perUnit(diary.products.find(({ id }) => id === origin.id).food),
          ),
        );
      return [name, (wanted * inPot(unitCost)) / inPot(inUnit)];
    });
    const costs = new Map([
      ...priced.filter(inUnit).map((food) => [food.name, (wanted * unitCost(food)) / inUnit(food)]),
      ...dishes,
    ]);

    const { ranked, leftOut } = rankByValue(await store.read(loadOwnFoods), nutrient);
    expect(ranked.map(({ food }) => costs.get(food.name))).toEqual(
      [...costs.values()].sort((a, b) => a - b).map(near),
    );
    expect(ranked.map(({ costMinor }) => costMinor)).toEqual(
      ranked.map(({ food }) => Math.round(costs.get(food.name) + 1e-9)),
    );
    expect(leftOut).toHaveLength(500 - priced.filter(({ nutrients }) => nutrients[nutrient] !== null).length);
  });

  it('prices the last 90 days of food as it was three and twelve months ago', async () => {
    const amounts = new Map();
    const count = (id, amount) => amounts.set(id, (amounts.get(id) ?? 0) + amount);
    const countPot = ({ ingredients }, pots) =>
      ingredients.forEach(({ origin, quantity }) => count(origin.id, quantity.count * pots));
    for (const { source, quantity } of eaten('2026-12-31', today)) {
      if (source?.kind === 'product') count(source.id, Number(quantity.count));
      const recipe = diary.recipes.find(({ id }) => id === source?.id);
      if (recipe) countPot(recipe, 1 / recipe.portions);
    }
    for (const { day, recipe } of diary.cookings) if (day >= '2026-12-31') countPot(recipe, 1);
    const basket = diary.products.filter(({ id, prices }) => amounts.has(id) && prices.length > 0);
    const costOn = ({ id, prices }, on) =>
      amounts.get(id) * unitCost(prices.filter(({ day }) => day <= on).pop());

    for (const [months, then] of [
      [3, '2026-12-30'],
      [12, '2026-03-30'],
    ]) {
      const inflation = await store.read((db) => loadInflation(db, today, months));
      const [now, earlier] = [today, then].map((day) => add(basket.map((product) => costOn(product, day))));
      const rises = basket
        .map((product) => costOn(product, today) / costOn(product, then) - 1)
        .filter((rise) => rise >= 0.005);
      expect(inflation).toMatchObject({
        nowMinor: Math.round(now),
        earlierMinor: Math.round(earlier),
        change: near(now / earlier - 1),
        compared: basket.length,
        leftOut: { length: amounts.size - basket.length },
      });
      expect(inflation.rises.map(({ change }) => change)).toEqual(rises.sort((a, b) => b - a).map(near));
    }
  });

  it.each(['cost', 'kcal', 'protein'])('lists every entry that lacks its %s', async (figure) => {
    const lacking = eaten('2022', '2028').filter((entry) => lacks(entry, figure));
    const { gaps, entries } = await store.read((db) => loadGaps(db, figure, ALL_TIME, 1000));
    expect([entries, add(gaps.map((gap) => gap.entries))]).toEqual([lacking.length, lacking.length]);
    expect(gaps).toHaveLength(new Set(lacking.map(({ source, id }) => source?.id ?? id)).size);
    expect(await store.read((db) => loadGaps(db, figure, ALL_TIME, 2))).toMatchObject({
      entries,
      gaps: { length: 2 },
    });
  });
});
