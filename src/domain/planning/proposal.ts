import { isWithin, type DayKey } from '../days/day';
import type { Helping } from '../diary/entry';
import { MEALS, type Meal, type Slot } from '../diary/meal';
import { totalsOf, type Totals } from '../diary/totals';
import { minor, type Minor } from '../money/money';
import type { Dish } from './dish';
import { costWithin, type DayOutline, type Outline, type Purse } from './outline';
import { KCAL_TOLERANCE, type DishOption } from './plan-problem';
import type { Gap } from './repertoire';
import { slotKey, type Sitting } from './sittings';

/** A slot that is empty in the diary. */
export interface ProposedMeal extends Slot {
  /** Null where it stays empty. */
  readonly dish: Dish | null;
  readonly isUsual: boolean;
  readonly canBeFilled: boolean;
}

export interface ProposedDay {
  readonly day: DayKey;
  readonly meals: readonly ProposedMeal[];
  /** What the diary holds for the day already. */
  readonly logged: readonly Sitting[];
  /** Of both together. */
  readonly totals: Totals;
  /** Energy that was left for meals which stay open or whose figures are not known. */
  readonly reservedKcal: number;
  /** How far the energy is from its aim, where that is more than the tolerance. Below 0 is too little. */
  readonly kcalOff: number;
  readonly proteinShort: number;
}

interface Overspend extends Purse {
  readonly overMinor: Minor;
}

export interface Proposal {
  readonly days: readonly ProposedDay[];
  /** The proposed helpings alone, ready to be planned. */
  readonly helpings: readonly (Helping & Slot)[];
  readonly overspends: readonly Overspend[];
  /** The dishes that each meal can be swapped for. */
  readonly alternatives: Outline['repertoire']['dishes'];
  /** Usual meals with a slot to fill, and with no dish or too few to vary them. */
  readonly scarceMeals: readonly { readonly meal: Meal; readonly dishes: number }[];
  readonly gaps: readonly Gap[];
  /** With no goal, the energy of this person's usual day stands in for one. */
  readonly usualKcal: number | null;
}

/** A miss that would be shown as 0 is none. */
const LEAST_MISS = { kcal: 0.5, protein: 0.05 };
/** Below one dish for this many slots, a meal repeats more than most people would like. */
const SLOTS_A_DISH = 3;

function missesOf(
  { kcalAim, proteinGoal, reserved }: DayOutline,
  { nutrients }: Totals,
): Pick<ProposedDay, 'kcalOff' | 'proteinShort'> {
  const off = kcalAim === null ? 0 : nutrients.kcal + reserved.kcal - kcalAim;
  const short = (proteinGoal ?? 0) - nutrients.protein - reserved.protein;
  return {
    kcalOff: Math.abs(off) - KCAL_TOLERANCE * (kcalAim ?? 0) >= LEAST_MISS.kcal ? off : 0,
    proteinShort: short >= LEAST_MISS.protein ? short : 0,
  };
}

/** Puts the chosen dishes beside the kept ones, and says what the result misses and by how much. */
export function proposalOf(
  outline: Outline,
  chosen: readonly (readonly DishOption[])[],
  kept: ReadonlyMap<string, Dish | null>,
): Proposal {
  const { habits, repertoire } = outline;
  const days = outline.days.map((outlined, index): ProposedDay => {
    const { day } = outlined;
    const meals = outlined.empty.map(({ meal }) => ({
      day,
      meal,
      dish:
        kept.get(slotKey({ day, meal })) ??
        chosen[index]?.find((option) => option.meal === meal)?.dish ??
        null,
      isUsual: habits.meals[meal].isUsual,
      canBeFilled: repertoire.dishes[meal].length > 0,
    }));
    const logged = outline.logged.filter((sitting) => sitting.day === day);
    const totals = totalsOf([
      ...logged.flatMap(({ parts }) => parts),
      ...meals.flatMap(({ dish }) => dish?.parts ?? []),
    ]);
    return {
      day,
      meals,
      logged,
      totals,
      reservedKcal: outlined.reserved.kcal,
      ...missesOf(outlined, totals),
    };
  });

  const meals = days.flatMap((day) => day.meals);
  const helpings = meals.flatMap(({ day, meal, dish }) =>
    (dish?.parts ?? []).map((part) => ({ ...part, day, meal })),
  );
  const overspends = outline.purses.flatMap((purse) => {
    const proposed = totalsOf(helpings.filter(({ day }) => isWithin(day, purse.range))).costMinor;
    const overMinor = minor(costWithin(outline.logged, purse.range) + proposed - purse.budgetMinor);
    return overMinor > 0 ? [{ ...purse, overMinor }] : [];
  });
  const scarceMeals = MEALS.map((meal) => ({ meal, dishes: repertoire.dishes[meal].length })).filter(
    ({ meal, dishes }) => {
      const slots = meals.filter((slot) => slot.meal === meal && slot.isUsual).length;
      // Many people like the same breakfast or snack every day.
      return meal === 'lunch' || meal === 'dinner'
        ? dishes * SLOTS_A_DISH < slots
        : dishes === 0 && slots > 0;
    },
  );
  return {
    days,
    helpings,
    overspends,
    alternatives: repertoire.dishes,
    scarceMeals,
    gaps: repertoire.gaps,
    usualKcal: habits.dayKcal,
  };
}
