import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { solve } from 'yalps';
import { EATERS, largeInput, planInput } from '@test/support/eaters';
import { hasPlanScoring, weekScore } from '@test/support/exact-plan';
import { modelOf, relax } from './linear-model';
import { outlineOf } from './outline';
import { planProblem } from './plan-problem';
import { NO_WISHES } from './request';
import { searchWeek } from './week-search';

const noPause = async () => {};

describe('against brute force', () => {
  const dish = fc.record({
    cost: fc.integer({ min: 0, max: 400 }),
    kcal: fc.integer({ min: 300, max: 900 }),
    protein: fc.integer({ min: 5, max: 50 }),
    food: fc.constantFrom('rice', 'eggs', 'beans', 'oats', 'fish', 'bread'),
  });
  const meals = (count, dishes) =>
    fc.array(
      fc.record({ optional: fc.boolean(), dishes: fc.array(dish, { minLength: 1, maxLength: dishes }) }),
      {
        minLength: count,
        maxLength: count,
      },
    );

  function smallWeek(days, slotsOfDay, kcal, protein) {
    const slots = slotsOfDay.map(({ optional, dishes }, slot) => ({
      key: `slot ${slot}`,
      optional,
      options: dishes.map(({ cost, food, ...nutrients }) => ({
        cost: cost / 100,
        adds: new Map([[`slot ${slot}`, 1], [food, 1], ...Object.entries(nutrients)]),
      })),
    }));
    const bounds = new Map([
      ['kcal', { min: 0.95 * kcal, max: 1.05 * kcal, penalty: 1 }],
      ['protein', { min: protein, penalty: 20 }],
    ]);
    const foods = slotsOfDay.flatMap(({ dishes }) => dishes.map(({ food }) => food));
    return {
      days: Array.from({ length: days }, () => ({ slots, bounds })),
      shared: new Map(foods.map((food) => [food, { max: 2, penalty: 1000 }])),
    };
  }

  const combinations = (lists) =>
    lists.reduce((all, list) => all.flatMap((some) => list.map((item) => [...some, item])), [[]]);

  async function scores(week) {
    const menus = combinations(
      week.days[0].slots.map(({ optional, options }) => (optional ? [null, ...options] : options)),
    );
    const plans = combinations(week.days.map(() => menus.map((menu) => menu.filter(Boolean))));
    const plan = await searchWeek(week, noPause);
    for (const menu of plan) {
      for (const { options, optional } of week.days[0].slots) {
        expect(optional ? [0, 1] : [1]).toContain(menu.filter((option) => options.includes(option)).length);
      }
    }
    return { found: weekScore(week, plan), best: Math.min(...plans.map((each) => weekScore(week, each))) };
  }

  test('a day is the best there is, whether or not its goals can be met', () =>
    fc.assert(
      fc.asyncProperty(
        meals(4, 4),
        fc.integer({ min: 1500, max: 2600 }),
        fc.integer({ min: 40, max: 130 }),
        async (...day) => {
          const { found, best } = await scores(smallWeek(1, ...day));
          expect(found).toBeCloseTo(best, 4);
        },
      ),
      { numRuns: 200 },
    ));

  test('so are three days that share their limits', () =>
    fc.assert(
      fc.asyncProperty(
        meals(2, 3),
        fc.integer({ min: 900, max: 1400 }),
        fc.integer({ min: 20, max: 60 }),
        async (...day) => {
          const { found, best } = await scores(smallWeek(3, ...day));
          expect(found).toBeCloseTo(best, 4);
        },
      ),
      { numRuns: 60 },
    ));
});

describe('against HiGHS', () => {
  const day = { from: '2027-01-10', to: '2027-01-10' };
  test.each([
    ['a day of 200 foods', largeInput(2, day)],
    ['another day of 200 foods', largeInput(3, day)],
    ['a week of 200 foods', largeInput(4)],
    ['a week with leftovers and a budget', planInput(EATERS.student)],
  ])('the plan is within two per cent for %s', async (_, input) => {
    const week = planProblem(outlineOf(input, NO_WISHES), input.range, 'goals');
    const plan = await searchWeek(week, noPause);
    const score = weekScore(week, plan);
    // With no bound missed the score is the cost, so no penalty hides a difference.
    expect(score).toBeCloseTo(plan.flat().reduce((sum, { cost }) => sum + cost, 0));
    expect(await hasPlanScoring(week, score / 1.02)).toBe(false);
  });

  test('HiGHS does find a plan where there is one', async () => {
    const week = planProblem(outlineOf(largeInput(2, day), NO_WISHES), day, 'goals');
    expect(await hasPlanScoring(week, weekScore(week, await searchWeek(week, noPause)) * 1.001)).toBe(true);
  });
});

test.skipIf(!process.env.FOOD_DATA_DIR)("without whole portions, the model gives Stigler's optimum", () => {
  const read = (name) => readFileSync(join(process.env.FOOD_DATA_DIR, 'prices', name), 'utf8');
  const foods = Papa.parse(read('stigler-foods.csv'), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: true,
  }).data;
  const optimum = JSON.parse(read('stigler-optimum.json'));
  const minimums = Object.entries(optimum.daily_minimum);
  const problem = {
    options: foods.map((food) => ({
      cost: 1,
      adds: new Map(minimums.map(([key]) => [key, food[`${key}_per_dollar`]])),
    })),
    bounds: new Map(minimums.map(([key, min]) => [key, { min }])),
  };

  const { result, variables } = solve(modelOf(problem, false));

  expect(foods).toHaveLength(77);
  expect((365 * result).toFixed(2)).toBe('39.66');
  expect(Object.fromEntries(variables.map(([index, dollars]) => [foods[index].food, dollars]))).toEqual(
    Object.fromEntries(
      Object.entries(optimum.dollars_per_day).map(([food, dollars]) => [food, expect.closeTo(dollars, 7)]),
    ),
  );
  expect(relax(problem).floor).toBeCloseTo(optimum.optimum_dollars_per_day, 7);
});
