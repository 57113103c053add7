import { BUDGET_PERIODS, budgetOn, goalsOn, type BudgetPeriod } from '../budget/targets';
import { daysOf, isWithin, type DayKey, type DayRange } from '../days/day';
import { MEALS, type Meal } from '../diary/meal';
import { totalsOf } from '../diary/totals';
import type { Minor } from '../money/money';
import { periodOf } from '../periods/period';
import type { Dish } from './dish';
import { habitsOf, type Habits } from './habits';
import { placeLeftovers } from './leftovers';
import { repertoireOf, withoutFoods, type Repertoire } from './repertoire';
import type { PlanInput, Wishes } from './request';
import { linkedByName, sittingsOf, slotKey, type Sitting } from './sittings';

interface Intake {
  readonly kcal: number;
  readonly protein: number;
}

export interface SlotOutline {
  readonly meal: Meal;
  /** What the solver chooses from. Empty where the slot is settled, or where nothing suits it. */
  readonly dishes: readonly Dish[];
  readonly isLeftover: boolean;
}

export interface DayOutline {
  readonly day: DayKey;
  /** The goal, or else the energy of this person's usual day. */
  readonly kcalAim: number | null;
  readonly proteinGoal: number | null;
  /** The slots with nothing in the diary. */
  readonly empty: readonly SlotOutline[];
  /** Room for usual meals that stay open or whose figures are not known, so that the others do not swell. */
  readonly reserved: Intake;
}

/** A budget that the plan falls under. */
export interface Purse {
  readonly period: BudgetPeriod;
  readonly range: DayRange;
  readonly budgetMinor: Minor;
}

/** What is settled and what is open, before anything is chosen. */
export interface Outline {
  readonly habits: Habits;
  readonly repertoire: Repertoire;
  readonly logged: readonly Sitting[];
  readonly kept: readonly Sitting[];
  readonly days: readonly DayOutline[];
  readonly purses: readonly Purse[];
}

/** Stands in for a meal's usual size until the diary tells it. */
const SHARE_OF_DAY: Record<Meal, number> = { breakfast: 0.25, lunch: 0.3, dinner: 0.35, snack: 0.1 };

function pursesOf({ range, targets, firstWeekday }: PlanInput): Purse[] {
  const purses = new Map<string, Purse>();
  for (const period of BUDGET_PERIODS) {
    for (const day of daysOf(range)) {
      const budgetMinor = budgetOn(targets, day, period);
      const covered = periodOf(period, day, firstWeekday);
      if (budgetMinor !== null) purses.set(period + covered.from, { period, range: covered, budgetMinor });
    }
  }
  return [...purses.values()];
}

export function costWithin(sittings: readonly Sitting[], range: DayRange): Minor {
  return totalsOf(sittings.flatMap(({ day, parts }) => (isWithin(day, range) ? parts : []))).costMinor;
}

export function outlineOf(input: PlanInput, wishes: Wishes): Outline {
  const { range, targets, batches, batchRecipes } = input;
  const logged = sittingsOf(linkedByName(input.entries, input.foods), batchRecipes);
  const loggedAt = new Map(logged.map((sitting) => [slotKey(sitting), sitting]));
  const habits = habitsOf(logged);
  const kcalAimOn = (day: DayKey): number | null => goalsOn(targets, day).kcal ?? habits.dayKcal;
  const demands = { excludedFoods: wishes.excludedFoods, needsEnergy: kcalAimOn(range.to) !== null };
  const known = repertoireOf(input, habits, demands);

  const empty = daysOf(range)
    .flatMap((day) => MEALS.map((meal) => ({ day, meal })))
    .filter((slot) => !loggedAt.has(slotKey(slot)));
  const kept = empty.flatMap((slot) => {
    const dish = wishes.kept.get(slotKey(slot));
    return dish ? [{ ...slot, parts: dish.parts, mainFoods: dish.mainFoods, planned: true }] : [];
  });
  const open = empty.filter((slot) => !wishes.kept.has(slotKey(slot)));
  const leftovers = placeLeftovers(open, {
    kept,
    logged,
    batches,
    batchRecipes,
    habits,
    repertoire: known,
    demands,
  });
  // Nobody cooks a pot again while they are still eating the last one.
  const served = [...kept, ...[...leftovers.values()].flat()].flatMap(({ parts }) => parts);
  const repertoire = withoutFoods(
    known,
    served.flatMap(({ source, foodKey }) => (source?.kind === 'batch' ? [foodKey] : [])),
  );

  function dayOutline(day: DayKey): DayOutline {
    const aims = { kcal: kcalAimOn(day), protein: goalsOn(targets, day).protein };
    const slots = empty
      .filter((slot) => slot.day === day)
      .map((slot) => ({
        meal: slot.meal,
        dishes: wishes.kept.has(slotKey(slot))
          ? []
          : (leftovers.get(slotKey(slot)) ?? repertoire.dishes[slot.meal]),
        isLeftover: leftovers.has(slotKey(slot)),
      }));
    const roomFor = (meal: Meal, nutrient: keyof Intake): number => {
      const usual = habits.meals[meal][nutrient] ?? SHARE_OF_DAY[meal] * (aims[nutrient] ?? 0);
      const sitting = loggedAt.get(slotKey({ day, meal }));
      if (sitting) {
        const { unknown, nutrients } = totalsOf(sitting.parts);
        return unknown[nutrient] > 0 ? Math.max(0, usual - nutrients[nutrient]) : 0;
      }
      const isFilled =
        wishes.kept.get(slotKey({ day, meal })) ||
        slots.some((slot) => slot.meal === meal && slot.dishes.length > 0);
      return !isFilled && habits.meals[meal].isUsual ? usual : 0;
    };
    const room = (nutrient: keyof Intake): number =>
      MEALS.reduce((sum, meal) => sum + roomFor(meal, nutrient), 0);
    return {
      day,
      kcalAim: aims.kcal,
      proteinGoal: aims.protein,
      empty: slots,
      reserved: { kcal: room('kcal'), protein: room('protein') },
    };
  }

  return {
    habits,
    repertoire,
    logged,
    kept,
    days: daysOf(range).map(dayOutline),
    purses: pursesOf(input),
  };
}
