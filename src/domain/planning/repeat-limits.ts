import { addDays, daysBetween, isWithin, type DayKey, type DayRange } from '../days/day';
import { MEALS, type Meal } from '../diary/meal';
import type { Dish } from './dish';
import { repeatKeysOf } from './habits';
import type { Outline } from './outline';
import { groupBy, type Sitting } from './sittings';

/** How many more times each thing may be served, by the name of its total. */
export type Allowances = [total: string, times: number][];

interface RepeatLimits {
  readonly inWeek: Allowances;
  onDay(day: DayKey): Allowances;
}

const WEEK = 7;

/** The totals that one serving of a dish counts toward. */
export function repeatTotalsOf(dish: Dish, meal: Meal): string[] {
  return [
    `week ${meal}`,
    ...repeatKeysOf(dish.mainFoods).map((key) => `week ${key}`),
    ...dish.mainFoods.map((key) => `day ${key}`),
  ];
}

/** Repeats are counted over seven days, so that filling one day at a time does not give the same day again. */
function weekAround({ from, to }: DayRange): DayRange {
  const missing = WEEK - 1 - daysBetween(from, to);
  return { from: addDays(from, -Math.ceil(missing / 2)), to: addDays(to, Math.floor(missing / 2)) };
}

function timesServed(sittings: readonly Sitting[]): (key: string) => number {
  const servings = groupBy(
    sittings.flatMap(({ mainFoods }) => repeatKeysOf(mainFoods)),
    (key) => key,
  );
  return (key) => servings.get(key)?.length ?? 0;
}

export function repeatLimitsOf(
  { habits, repertoire, days, logged, kept }: Outline,
  range: DayRange,
): RepeatLimits {
  const week = weekAround(range);
  const settled = [...logged, ...kept].filter(({ day }) => isWithin(day, week));
  const served = timesServed(settled);
  const slots = days.flatMap(({ empty }) => empty);
  const dishes = [...new Set(slots.flatMap((slot) => slot.dishes))];
  const keysOf = (dish: Dish): string[] => repeatKeysOf(dish.mainFoods);

  // Dishes of the same main foods are one kind. Where a meal has few kinds, each must take its share of the week.
  const usualMeals = MEALS.filter((meal) => habits.meals[meal].isUsual);
  const kinds = groupBy(
    usualMeals.flatMap((meal) => repertoire.dishes[meal].map((dish) => ({ meal, keys: keysOf(dish) }))),
    ({ keys }) => keys[0],
  );
  const shares = new Map<string, number>();
  for (const kind of kinds.values()) {
    const meals = new Set(kind.map(({ meal }) => meal));
    const rivals = [...kinds.values()].filter((other) => other.some(({ meal }) => meals.has(meal)));
    for (const key of kind[0].keys)
      shares.set(key, (shares.get(key) ?? 0) + (WEEK * meals.size) / rivals.length);
  }

  function timesLeft(key: string): number {
    const leftovers = slots.filter(
      (slot) => slot.isLeftover && slot.dishes.some((dish) => keysOf(dish).includes(key)),
    );
    const limit = Math.max(habits.timesAWeek(key), Math.ceil(shares.get(key) ?? 0));
    // Leftovers are eaten up whatever the limit.
    return Math.max(leftovers.length, limit - served(key));
  }

  const mainFoods = [...new Set(dishes.flatMap((dish) => dish.mainFoods))].map((key) => ({
    key,
    times: habits.timesADay(key),
  }));
  return {
    inWeek: [
      ...[...new Set(dishes.flatMap(keysOf))].map((key): Allowances[number] => [
        `week ${key}`,
        timesLeft(key),
      ]),
      ...MEALS.filter((meal) => !usualMeals.includes(meal)).map((meal): Allowances[number] => [
        `week ${meal}`,
        habits.meals[meal].timesAWeek - settled.filter((sitting) => sitting.meal === meal).length,
      ]),
    ],
    onDay(day) {
      const servedThatDay = timesServed(settled.filter((sitting) => sitting.day === day));
      return mainFoods.map(({ key, times }) => [`day ${key}`, times - servedThatDay(key)]);
    },
  };
}
