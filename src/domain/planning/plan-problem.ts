import { isWithin, type DayKey, type DayRange } from '../days/day';
import type { Meal } from '../diary/meal';
import { totalsOf } from '../diary/totals';
import type { DayProblem, OpenSlot, WeekProblem } from './day-problem';
import type { Dish } from './dish';
import { costWithin, type DayOutline, type Outline, type Purse, type SlotOutline } from './outline';
import type { Bound, Option } from './problem';
import { repeatLimitsOf, repeatTotalsOf, type Allowances } from './repeat-limits';
import type { Wishes } from './request';
import { groupBy, perMeal } from './sittings';
import { otherSizes } from './sizes';

export interface DishOption extends Option {
  readonly meal: Meal;
  readonly dish: Dish;
}

type NamedBound = [total: string, bound: Bound];

export const KCAL_TOLERANCE = 0.05;

/**
 * Every bound can be missed, so there is always a plan to show. These prices set the order in which they
 * give way. Money is counted in average dishes, so that they hold in any currency.
 */
const PENALTIES = {
  goals: { perRepeat: 1000, perKcal: 1, perProteinGram: 20, overBudget: 3 },
  budget: { perRepeat: 20_000, overBudget: 5000, perKcal: 0.05, perProteinGram: 1 },
};

type Penalties = (typeof PENALTIES)[Wishes['priority']];

/** Makes the usual amount win where another size would do just as well. */
const RESIZING_COST = 0.01;

/** A day's own totals have the same name on every day. */
function purseTotal({ period, range }: Purse): string {
  return period === 'day' ? 'day budget' : `${period} budget ${range.from}`;
}

function repeatBounds(allowances: Allowances, penalties: Penalties): NamedBound[] {
  return allowances.map(([total, times]) => [
    total,
    { max: Math.max(0, times), penalty: penalties.perRepeat },
  ]);
}

function goalBounds(
  { day, kcalAim, proteinGoal, reserved }: DayOutline,
  { logged, kept }: Outline,
  penalties: Penalties,
): NamedBound[] {
  const had = totalsOf([...logged, ...kept].flatMap((sitting) => (sitting.day === day ? sitting.parts : [])));
  const toGo = (nutrient: 'kcal' | 'protein', amount: number): number =>
    Math.max(0, amount - had.nutrients[nutrient] - reserved[nutrient]);
  const bounds: NamedBound[] = [];
  if (kcalAim !== null) {
    const [min, max] = [-1, 1].map((side) => toGo('kcal', kcalAim * (1 + side * KCAL_TOLERANCE)));
    bounds.push(['kcal', { min, max, penalty: penalties.perKcal }]);
  }
  if (proteinGoal !== null)
    bounds.push(['protein', { min: toGo('protein', proteinGoal), penalty: penalties.perProteinGram }]);
  return bounds;
}

/** States an outline as a diet problem: its options are whole dishes, each in up to three sizes. */
export function planProblem(
  outline: Outline,
  range: DayRange,
  priority: Wishes['priority'],
): WeekProblem<DishOption> {
  const { habits, days, purses, logged, kept } = outline;
  const penalties = PENALTIES[priority];
  const limits = repeatLimitsOf(outline, range);
  const dishes = [...new Set(days.flatMap(({ empty }) => empty.flatMap((slot) => slot.dishes)))];
  const averageMinor = totalsOf(dishes.flatMap(({ parts }) => parts)).costMinor / dishes.length || 1;
  const amountsHad = perMeal((meal) =>
    groupBy(
      habits.sittings.flatMap((sitting) => (sitting.meal === meal ? sitting.parts : [])),
      ({ foodKey }) => foodKey,
    ),
  );

  function optionsOf(
    usual: Dish,
    meal: Meal,
    slotTotal: string,
    purseTotals: readonly string[],
  ): DishOption[] {
    const counted = [slotTotal, ...repeatTotalsOf(usual, meal)];
    return [usual, ...otherSizes(usual, (foodKey) => amountsHad[meal].get(foodKey) ?? [])].map((dish) => {
      const { costMinor, nutrients } = dish.totals;
      const adds = new Map<string, number>().set('kcal', nutrients.kcal).set('protein', nutrients.protein);
      for (const total of counted) adds.set(total, 1);
      for (const total of purseTotals) adds.set(total, costMinor / averageMinor);
      // A smaller helping is a way to meet a goal or a budget. It is not chosen merely to save.
      const cost = Math.max(costMinor, usual.totals.costMinor) / averageMinor;
      return { meal, dish, adds, cost: dish === usual ? cost : cost + RESIZING_COST };
    });
  }

  const openSlots = new Map<string, OpenSlot<DishOption>>();
  function openSlot({ meal, dishes: choices, isLeftover }: SlotOutline, day: DayKey): OpenSlot<DishOption> {
    const purseTotals = purses.filter((purse) => isWithin(day, purse.range)).map(purseTotal);
    const leftover = isLeftover ? choices[0]?.parts[0] : undefined;
    const key = ['slot', meal, leftover?.source?.id, leftover?.amountMilli, ...purseTotals].join(' ');
    const slot = openSlots.get(key) ?? {
      key,
      optional: !isLeftover && !habits.meals[meal].isUsual,
      options: choices.flatMap((dish) => optionsOf(dish, meal, key, purseTotals)),
    };
    openSlots.set(key, slot);
    return slot;
  }

  function purseBound(purse: Purse): NamedBound {
    const leftMinor = Math.max(0, purse.budgetMinor - costWithin([...logged, ...kept], purse.range));
    return [purseTotal(purse), { max: leftMinor / averageMinor, penalty: penalties.overBudget }];
  }

  const dayProblem = (outlined: DayOutline): DayProblem<DishOption> => ({
    slots: outlined.empty
      .filter((slot) => slot.dishes.length > 0)
      .map((slot) => openSlot(slot, outlined.day)),
    bounds: new Map([
      ...goalBounds(outlined, outline, penalties),
      ...purses
        .filter((purse) => purse.period === 'day' && purse.range.from === outlined.day)
        .map(purseBound),
      ...repeatBounds(limits.onDay(outlined.day), penalties),
    ]),
  });

  return {
    days: days.map(dayProblem),
    shared: new Map([
      ...purses.filter(({ period }) => period !== 'day').map(purseBound),
      ...repeatBounds(limits.inWeek, penalties),
    ]),
  };
}
