import { MEALS, type Meal } from '../diary/meal';
import type { DayProblem } from './day-problem';
import type { DishOption } from './plan-problem';
import { scoreOf } from './problem';
import type { Pause } from './day-search';

type Menu = readonly DishOption[];
type Day = DayProblem<DishOption>;

/** Every set of meals that two days could trade, the whole day first. */
const TRADES = MEALS.reduce<Meal[][]>((sets, meal) => [...sets.map((set) => [...set, meal]), ...sets], [[]]);

function sharedFoods(menu: Menu, next: Menu = []): number {
  const foods = menu.flatMap(({ dish }) => dish.mainFoods);
  return next.flatMap(({ dish }) => dish.mainFoods).filter((foodKey) => foods.includes(foodKey)).length;
}

function withMealsOf(menu: Menu, other: Menu, meals: readonly Meal[]): Menu {
  const isTraded = ({ meal }: DishOption): boolean => meals.includes(meal);
  return [...menu.filter((option) => !isTraded(option)), ...other.filter(isTraded)];
}

function fillsSlots({ slots }: Day, menu: Menu): boolean {
  const filled = slots.filter(({ key }) => menu.some(({ adds }) => adds.has(key)));
  return filled.length === menu.length && slots.every((slot) => slot.optional || filled.includes(slot));
}

/**
 * The cheapest week tends to serve a day and then serve it again. So days trade meals, wherever that makes
 * neighbouring days less alike and costs no money and no goal.
 */
export async function spreadRepeats(
  days: readonly Day[],
  menus: readonly Menu[],
  pause: Pause,
): Promise<readonly Menu[]> {
  let plan = menus;
  for (const [a, dayA] of [...days.entries(), ...days.entries()]) {
    await pause();
    for (const [b, dayB] of days.entries()) {
      // Squares, so that two days much alike count for more than several that share a food.
      const likeness = (week: readonly Menu[]): number =>
        [...new Set([a - 1, a, b - 1, b])].reduce(
          (sum, day) => sum + sharedFoods(week[day] ?? [], week[day + 1]) ** 2,
          0,
        );
      const score = (week: readonly Menu[]): number =>
        scoreOf(week[a] ?? [], dayA.bounds) + scoreOf(week[b] ?? [], dayB.bounds);
      for (const meals of a < b ? TRADES : []) {
        const [menuA = [], menuB = []] = [plan[a], plan[b]];
        const [newA, newB] = [withMealsOf(menuA, menuB, meals), withMealsOf(menuB, menuA, meals)];
        if (!fillsSlots(dayA, newA) || !fillsSlots(dayB, newB)) continue;
        const traded = plan.map((menu, day) => (day === a ? newA : day === b ? newB : menu));
        if (likeness(traded) < likeness(plan) && score(traded) <= score(plan) + 1e-9) plan = traded;
      }
    }
  }
  return plan;
}
