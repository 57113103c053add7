import type { Meal } from '../diary/meal';
import { totalsOf, type Totals } from '../diary/totals';
import { groupBy, perMeal, type Sitting } from './sittings';

interface MealHabit {
  /** A usual meal is always proposed. Another is added only where the goals call for it. */
  readonly isUsual: boolean;
  readonly timesAWeek: number;
  /** Its usual size, where the diary tells. */
  readonly kcal: number | null;
  readonly protein: number | null;
}

/** What the diary tells about how this person eats. */
export interface Habits {
  /** The meals that were learned from. */
  readonly sittings: readonly Sitting[];
  readonly meals: Readonly<Record<Meal, MealHabit>>;
  /** The energy of a usual day, where the diary tells. */
  readonly dayKcal: number | null;
  /** The limits on repeats: one more than this person's habit, for each of `repeatKeysOf`. */
  timesAWeek(key: string): number;
  timesADay(foodKey: string): number;
}

const WEEK = 7;
const DAYS_TO_JUDGE = 3;
const USUAL_SHARE = 0.6;
const LEAST_TIMES_A_WEEK = 2;

/** What a meal repeats: the kind of dish that its main foods make, and then each of them. */
export function repeatKeysOf(mainFoods: readonly string[]): [string, ...string[]] {
  return [`dish ${[...mainFoods].sort().join(' ')}`, ...mainFoods];
}

/** The lower of two middles, so that it is always a value that occurred. */
export function middleOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): Item | undefined {
  return [...items].sort((a, b) => valueOf(a) - valueOf(b))[Math.floor((items.length - 1) / 2)];
}

/** Null unless most of the totals are complete. */
function usualAmount(totals: readonly Totals[], nutrient: 'kcal' | 'protein'): number | null {
  const known = totals
    .filter(({ unknown }) => unknown[nutrient] === 0)
    .map(({ nutrients }) => nutrients[nutrient]);
  return 2 * known.length < totals.length ? null : (middleOf(known, (amount) => amount) ?? null);
}

export function habitsOf(diary: readonly Sitting[]): Habits {
  const eaten = diary.filter(({ planned }) => !planned);
  // Until a week has been logged, meals that were planned by hand are the best evidence there is.
  const sittings = new Set(eaten.map(({ day }) => day)).size < WEEK ? diary : eaten;
  const days = [...groupBy(sittings, ({ day }) => day).values()];
  const canJudge = days.length >= DAYS_TO_JUDGE;
  const weeklyLimit = (times: number): number =>
    Math.max(LEAST_TIMES_A_WEEK, Math.round((WEEK * times) / Math.max(WEEK, days.length)) + 1);

  const mealHabit = (meal: Meal): MealHabit => {
    const totals = sittings.filter((sitting) => sitting.meal === meal).map(({ parts }) => totalsOf(parts));
    return {
      isUsual: canJudge ? totals.length >= USUAL_SHARE * days.length : meal !== 'snack',
      timesAWeek: canJudge ? Math.round((WEEK * totals.length) / days.length) + 1 : WEEK,
      kcal: usualAmount(totals, 'kcal'),
      protein: usualAmount(totals, 'protein'),
    };
  };

  const servings = groupBy(
    sittings.flatMap(({ day, mainFoods }) => repeatKeysOf(mainFoods).map((key) => ({ key, day }))),
    ({ key }) => key,
  );
  const dayTotals = days.map((day) => totalsOf(day.flatMap(({ parts }) => parts)));
  return {
    sittings,
    meals: perMeal(mealHabit),
    dayKcal: canJudge ? usualAmount(dayTotals, 'kcal') : null,
    timesAWeek: (key) => weeklyLimit(servings.get(key)?.length ?? 0),
    timesADay(foodKey) {
      const byDay = [...groupBy(servings.get(foodKey) ?? [], ({ day }) => day).values()];
      // Twice in a day is allowed where it happened on a quarter of the days that had the food at all.
      return byDay.map(({ length }) => length).sort((a, b) => b - a)[Math.floor(byDay.length / 4)] ?? 1;
    },
  };
}
