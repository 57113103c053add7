import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EATERS, NEXT_WEEK, ownFood, PANTRY, planInput, plateEntries } from '@test/support/eaters';
import { addDays, daysOf } from '../days/day';
import { MEALS } from '../diary/meal';
import { totalsOf } from '../diary/totals';
import { fillPlan } from './fill-plan';
import { NO_WISHES } from './request';
import { excludeFood, keepDish, steadied, swapDish } from './revisions';
import { slotKey } from './sittings';

const TURN_OF_MONTH = { from: '2027-01-31', to: '2027-02-05' };
const SUNDAY = NEXT_WEEK.from;
const ONE_DAY = { from: SUNDAY, to: SUNDAY };
const { student, lifter, vegetarian } = EATERS;

const propose = (input, wishes = {}) => fillPlan(input, { ...NO_WISHES, ...wishes }, async () => {});
const plate = (dish) =>
  dish?.parts.map(({ name, quantity }) => `${name} ${quantity.count}`).join(', ') ?? null;
const mealsOf = ({ days }) => days.flatMap(({ meals }) => meals);
const platesAt = (proposal, meal) =>
  mealsOf(proposal).flatMap((slot) => (slot.meal === meal ? [plate(slot.dish)] : []));
const foodsIn = ({ helpings }) => new Set(helpings.map(({ name }) => name));
const withFood = (name, changes) =>
  PANTRY.map((choice) =>
    choice.food.name === name ? { ...choice, food: { ...choice.food, ...changes } } : choice,
  );

describe.each(Object.entries(EATERS))('the week of the %s', (_, eater) => {
  const input = planInput(eater);
  const proposed = propose(input);

  test('meets the goals and the budget on every day', async () => {
    const { days, overspends } = await proposed;
    expect(days).toHaveLength(7);
    for (const { meals } of days) {
      const { nutrients, costMinor, unpriced } = totalsOf(meals.flatMap(({ dish }) => dish?.parts ?? []));
      expect(Math.abs(nutrients.kcal / eater.goals.kcal - 1)).toBeLessThanOrEqual(0.05);
      expect(nutrients.protein).toBeGreaterThanOrEqual(eater.goals.protein);
      expect(costMinor).toBeLessThanOrEqual(eater.budget);
      expect(unpriced).toBe(0);
    }
    expect(overspends).toEqual([]);
  });

  test('is made of meals that they eat at that time of day, in about those amounts', async () => {
    for (const { meal, dish } of mealsOf(await proposed)) {
      // Leftovers of a dinner may be a lunch, and a recipe that was never logged has no history.
      if (!dish || dish.parts.some(({ source }) => source.kind === 'batch') || plate(dish) === 'Lentil dal 1')
        continue;
      const plates = eater[meal].flatMap(([, text]) =>
        [0, 1].map((roll) => plateEntries(text, {}, PANTRY, () => roll)),
      );
      const known = plates
        .map((entries) => entries.filter(({ name }) => name !== 'Coffee'))
        .find(
          (entries) => entries.map(({ name }) => name).join() === dish.parts.map(({ name }) => name).join(),
        );
      expect(known, plate(dish)).toBeDefined();
      for (const [index, { amountMilli }] of dish.parts.entries()) {
        expect(amountMilli / known[index].amountMilli, plate(dish)).toBeGreaterThanOrEqual(0.66);
        expect(amountMilli / known[index].amountMilli, plate(dish)).toBeLessThanOrEqual(1.5);
      }
    }
  });

  test('has at least three dinners, and no day twice running', async () => {
    const { days } = await proposed;
    const dinners = mealsOf({ days }).filter(({ meal }) => meal === 'dinner');
    expect(new Set(dinners.map(({ dish }) => dish.key)).size).toBeGreaterThanOrEqual(3);
    const menus = days.map(({ meals }) => meals.map(({ dish }) => dish?.key).join());
    expect(menus.filter((menu, index) => menu === menus[index + 1])).toEqual([]);
  });

  test('is the same each time', async () => {
    expect((await propose(input)).helpings).toEqual((await proposed).helpings);
  });
});

describe('habits', () => {
  const rice = { dinner: [[1, 'Rice 100, Eggs 3']] };

  test('someone who skips breakfast gets none', async () => {
    expect(new Set(platesAt(await propose(planInput(vegetarian)), 'breakfast'))).toEqual(new Set([null]));
  });

  test('a food keeps the company that it nearly always has, though it would be cheaper alone', async () => {
    const eater = {
      breakfast: [
        [6, 'Oats 60, Milk 200, Blueberries 80'],
        [1, 'Oats 60, Milk 200'],
      ],
    };
    const proposal = await propose(planInput(eater));
    expect(new Set(platesAt(proposal, 'breakfast'))).toEqual(new Set(['Oats 60, Milk 200, Blueberries 80']));
  });

  test('a dinner that was logged only in part is not a cheap dinner', async () => {
    const more = plateEntries('Bread 1', { day: '2026-11-20', meal: 'dinner' });
    expect(foodsIn(await propose(planInput(rice, { more })))).toEqual(new Set(['Rice', 'Eggs']));
  });

  test('a tin stays whole while what is weighed out is resized', async () => {
    const eater = { goals: { kcal: 590 }, dinner: [[1, 'Pasta 100, Tuna 120']] };
    expect(platesAt(await propose(planInput(eater, { range: ONE_DAY })), 'dinner')).toEqual([
      'Pasta 125, Tuna 120',
    ]);
  });

  test('the cheapest dinner comes once more often than usual, and no more', async () => {
    const dinners = ['Rice 165', 'Pizza 1', 'Salmon 300', 'Beef 350', 'Chicken 500', 'Tofu 400', 'Feta 200'];
    const more = Array.from({ length: 28 }, (_, index) =>
      plateEntries(dinners[index % 7], { day: addDays('2026-12-01', index), meal: 'dinner' }),
    ).flat();
    const eater = { goals: { protein: 1 } };
    const isRice = (text) => text.startsWith('Rice');
    expect(
      platesAt(await propose(planInput(eater, { days: 0, more })), 'dinner').filter(isRice),
    ).toHaveLength(2);

    const around = [-1, 2].flatMap((days) =>
      plateEntries('Rice 165', { day: addDays(SUNDAY, days), meal: 'dinner' }),
    );
    const day = await propose(planInput(eater, { days: 0, more: [...more, ...around], range: ONE_DAY }));
    expect(platesAt(day, 'dinner').filter(isRice)).toEqual([]);
  });

  test('imported entries count where a food has their name', async () => {
    const input = planInput(rice, { range: ONE_DAY });
    const entries = input.entries.map((entry) => ({
      ...entry,
      name: entry.name.toUpperCase(),
      source: null,
      food: null,
    }));
    expect(platesAt(await propose({ ...input, entries }), 'dinner')).toEqual(['Rice 100, Eggs 3']);
  });
});

describe('leftovers', () => {
  const fromBatch = ({ helpings }) =>
    helpings
      .filter(({ source }) => source.kind === 'batch')
      .map(({ day, meal, name, quantity }) => `${day} ${meal} ${name} ${quantity.count}`);

  test('come first, one helping of a batch a day, with their usual side', async () => {
    const proposal = await propose(planInput(student));
    expect(fromBatch(proposal)).toEqual([
      '2027-01-10 lunch Chili 1',
      '2027-01-11 lunch Chili 1',
      '2027-01-12 lunch Chili 1',
    ]);
    expect(platesAt(proposal, 'lunch')[0]).toMatch(/^Chili 1, Rice/);
    expect(proposal.helpings.filter(({ name }) => name === 'Chili')).toHaveLength(3);
  });

  test('are never planned beyond what is left', async () => {
    const proposal = await propose(planInput({ ...student, batches: { Chili: 1.5 } }));
    expect(fromBatch(proposal)).toEqual(['2027-01-10 lunch Chili 1', '2027-01-11 lunch Chili 0.5']);
  });

  test('that are kept on a later day are not planned twice', async () => {
    const input = planInput({ ...student, batches: { Chili: 1 } });
    const { dish } = mealsOf(await propose(input)).find(({ meal }) => meal === 'lunch');
    const { wishes } = keepDish(NO_WISHES, { day: '2027-01-13', meal: 'dinner' }, dish);
    expect(fromBatch(await propose(input, wishes))).toEqual(['2027-01-13 dinner Chili 1']);
  });
});

describe('what is not known', () => {
  test.each([
    ['no price', 'Pasta', { priceMinor: null }, 'price'],
    ['a part of its price', 'Chili', { priceMinor: 1, priceIsPartial: true }, 'price'],
    ['no energy', 'Pasta', { nutrients: { kcal: null, protein: 13, carbs: null, fat: null } }, 'energy'],
    ['a part of its nutrients', 'Chili', { nutrientsArePartial: true }, 'energy'],
  ])('a food with %s is left out with its meals, and named', async (_, name, changes, lacks) => {
    const proposal = await propose(planInput(student, { foods: withFood(name, changes) }));
    expect(foodsIn(proposal)).not.toContain(name);
    if (name === 'Pasta') expect(foodsIn(proposal)).not.toContain('Pesto');
    expect(proposal.gaps).toMatchObject([{ name, lacks }]);
  });

  test('a price of 0 is free', async () => {
    const proposal = await propose(
      planInput(lifter, { foods: withFood('Salmon', { priceMinor: 0 }), range: ONE_DAY }),
    );
    expect(foodsIn(proposal)).toContain('Salmon');
  });

  test('a dinner out with no figures is taken for a usual dinner, so the other meals do not swell', async () => {
    const more = plateEntries('out', { day: SUNDAY, meal: 'dinner' });
    const { days, helpings } = await propose(planInput(lifter, { range: ONE_DAY, more }));
    expect(days[0].meals.map(({ meal }) => meal)).toEqual(['breakfast', 'lunch', 'snack']);
    expect(days[0].reservedKcal).toBeGreaterThan(700);
    expect(totalsOf(helpings).nutrients.kcal + days[0].reservedKcal).toBeLessThanOrEqual(2900 * 1.05);
  });

  test('with no goal, it aims at the usual day', async () => {
    const { days, usualKcal } = await propose(planInput({ ...lifter, goals: {} }));
    expect(usualKcal).toBeGreaterThan(2600);
    for (const { totals } of days)
      expect(Math.abs(totals.nutrients.kcal / usualKcal - 1)).toBeLessThanOrEqual(0.05);
  });

  test('someone who only tracks cost gets their cheapest usual meal', async () => {
    const foods = [
      ownFood('product', 'Soup', ['pc', 1, 150, null, null]),
      ownFood('product', 'Pie', ['pc', 1, 400, null, null]),
    ];
    const proposal = await propose(
      planInput(
        {
          lunch: [
            [1, 'Soup 1'],
            [1, 'Pie 1'],
          ],
        },
        { foods, range: ONE_DAY },
      ),
    );
    expect(proposal).toMatchObject({
      usualKcal: null,
      gaps: [],
      helpings: [{ name: 'Soup', costMinor: 150 }],
    });
  });
});

describe('little history', () => {
  test('priced products alone make no meals, and it says which meals it needs', async () => {
    const { helpings, scarceMeals } = await propose(planInput({ goals: student.goals }, { days: 0 }));
    expect(helpings).toEqual([]);
    expect(scarceMeals).toEqual(['breakfast', 'lunch', 'dinner'].map((meal) => ({ meal, dishes: 0 })));
  });

  test('a lone recipe is not both lunch and dinner, nor cooked again beside its leftovers', async () => {
    const eater = { recipes: ['Chili'] };
    const served = async (someone) =>
      (await propose(planInput(someone, { days: 0, range: ONE_DAY }))).helpings.map(({ meal, source }) => [
        meal,
        source.kind,
      ]);
    expect(await served(eater)).toEqual([['dinner', 'recipe']]);
    expect(await served({ ...eater, batches: { Chili: 3 } })).toEqual([['lunch', 'batch']]);
  });

  test('recipes, saved meals and a meal planned by hand are enough to start', async () => {
    const eater = { goals: { kcal: 1500 }, recipes: ['Chili', 'Chicken curry', 'Minestrone'] };
    const more = plateEntries('Oats 80, Milk 300', { day: '2027-01-07', meal: 'breakfast' });
    const savedMeals = [{ name: 'Pesto night', helpings: plateEntries('Pasta 100, Pesto 40', {}) }];
    const proposal = await propose({ ...planInput(eater, { days: 0, more }), savedMeals });
    expect(foodsIn(proposal)).toEqual(new Set(['Oats', 'Milk', 'Chili', 'Chicken curry', 'Pasta', 'Pesto']));
    expect(mealsOf(proposal).map(({ dish }) => dish?.name)).toContain('Pesto night');
    for (const { meals } of proposal.days) expect(meals[1].dish.key).not.toBe(meals[2].dish.key);
  });
});

describe('goals and budget', () => {
  // Rice is 0.28 for 540 kcal and 10.5 g of protein. The pizza is 3.49 for 850 kcal and 36 g.
  const eater = {
    goals: { kcal: 850, protein: 30 },
    budget: 300,
    dinner: [
      [1, 'Rice 150'],
      [1, 'Pizza 1'],
    ],
  };
  const input = planInput(eater, { range: ONE_DAY });

  test('where both cannot be met, it meets the goals and says by how much the budget is passed', async () => {
    expect(await propose(input)).toMatchObject({
      overspends: [{ period: 'day', overMinor: 49 }],
      days: [{ kcalOff: 0, proteinShort: 0 }],
    });
  });

  test('or keeps to the budget and says by how much the goals are missed', async () => {
    const proposal = await propose(input, { priority: 'budget' });
    expect(platesAt(proposal, 'dinner')).toEqual(['Rice 190']);
    expect(proposal).toMatchObject({
      overspends: [],
      days: [{ kcalOff: 684 - 850, proteinShort: expect.closeTo(30 - 13.3) }],
    });
  });

  test('a weekly budget counts what the week holds already', async () => {
    const more = plateEntries('out', { day: '2027-01-15', meal: 'lunch' });
    const { overspends } = await propose(
      planInput({ ...eater, budget: 1400, period: 'week' }, { range: ONE_DAY, more }),
    );
    expect(overspends).toMatchObject([{ period: 'week', overMinor: 1150 + 349 - 1400 }]);
  });

  test('a tight weekly budget is kept over a whole week', async () => {
    const week = planInput({ ...lifter, budget: 6200, period: 'week' });
    expect((await propose(week)).overspends).toHaveLength(1);
    const { helpings, days } = await propose(week, { priority: 'budget' });
    expect(totalsOf(helpings).costMinor).toBeLessThanOrEqual(6200);
    expect(days.some(({ kcalOff, proteinShort }) => kcalOff < 0 || proteinShort > 0)).toBe(true);
  });
});

describe('revising', () => {
  const input = planInput(lifter);
  const first = propose(input);
  const plates = ({ days }) => days.map(({ meals }) => meals.map(({ dish }) => plate(dish)));

  test('a swap changes that day alone, and spares what is kept', async () => {
    const shown = await first;
    const [breakfast, , dinner] = shown.days[2].meals;
    const salmon = shown.alternatives.dinner.find(({ key }) => key.includes('Salmon'));
    const { wishes } = keepDish(NO_WISHES, breakfast, breakfast.dish);
    const revised = await propose(input, steadied(swapDish(wishes, dinner, salmon), shown));

    expect(revised.days[2].meals).toMatchObject([{ dish: breakfast.dish }, {}, { dish: salmon }, {}]);
    expect(plates(revised).filter((_, day) => day !== 2)).toEqual(
      plates(shown).filter((_, day) => day !== 2),
    );
  });

  test('excluding a main food takes its meals out, even kept ones', async () => {
    const shown = await first;
    const withOats = mealsOf(shown).find(({ dish }) => dish.key.includes('Oats'));
    const revision = excludeFood(keepDish(NO_WISHES, withOats, withOats.dish).wishes, 'product:Oats');
    const breakfasts = platesAt(await propose(input, steadied(revision, shown)), 'breakfast');
    expect(breakfasts.join()).not.toMatch(/Oats|Whey/);
    expect(breakfasts).not.toContain(null);
  });

  test('excluding a side leaves the meal', async () => {
    const proposal = await propose(input, { excludedFoods: new Set(['product:Banana']) });
    expect(foodsIn(proposal)).not.toContain('Banana');
    expect(foodsIn(proposal)).toContain('Oats');
  });
});

test('it pauses between solves, and a pause can stop it', async () => {
  let pauses = 0;
  const pause = async () => {
    if (++pauses === 20) throw new Error('Stopped');
  };
  await expect(fillPlan(planInput(student), NO_WISHES, pause)).rejects.toThrow('Stopped');
});

test('whatever the diary and the targets, only empty slots are filled, with no more leftovers than there are', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        eater: fc.constantFrom(student, lifter, vegetarian),
        days: fc.integer({ min: 0, max: 20 }),
        goals: fc.record(
          { kcal: fc.integer({ min: 1, max: 9000 }), protein: fc.integer({ min: 1, max: 400 }) },
          { requiredKeys: [] },
        ),
        budget: fc.integer({ min: 0, max: 9000 }),
        period: fc.constantFrom('day', 'week', 'month'),
        priority: fc.constantFrom('goals', 'budget'),
        filled: fc.array(
          fc.record({ day: fc.constantFrom(...daysOf(TURN_OF_MONTH)), meal: fc.constantFrom(...MEALS) }),
          { maxLength: 12 },
        ),
      }),
      async ({ eater, days, priority, filled, ...targets }) => {
        const more = filled.flatMap((slot, index) => plateEntries(index % 2 ? 'out' : 'Pizza 1', slot));
        const input = planInput({ ...eater, ...targets }, { days, more, range: TURN_OF_MONTH });
        const proposal = await propose(input, { priority });

        expect(
          mealsOf(proposal).filter(({ dish, isUsual, canBeFilled }) => isUsual && canBeFilled && !dish),
        ).toEqual([]);
        expect(proposal.helpings.filter((helping) => filled.map(slotKey).includes(slotKey(helping)))).toEqual(
          [],
        );
        expect(totalsOf(proposal.helpings)).toMatchObject({ unpriced: 0 });
        for (const { id, leftMilli } of input.batches) {
          const taken = proposal.helpings.filter(({ source }) => source.id === id);
          expect(taken.reduce((sum, { amountMilli }) => sum + amountMilli, 0)).toBeLessThanOrEqual(leftMilli);
        }
      },
    ),
    { numRuns: 25 },
  ));
