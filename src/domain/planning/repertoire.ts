import { helpingOf, type Helping } from '../diary/entry';
import { MEALS, type Meal } from '../diary/meal';
import { lacksPrice } from '../diary/totals';
import { refKey, type FoodChoice, type FoodRef } from '../food/food';
import { dishOf, foodsKey, mainParts, type Dish, type DishPart } from './dish';
import { middleOf, type Habits } from './habits';
import { asPart, groupBy, perMeal, type BatchRecipes } from './sittings';

export interface Larder {
  /** Products and recipes, at today's prices. */
  readonly foods: readonly FoodChoice<FoodRef>[];
  readonly savedMeals: readonly { readonly name: string; readonly helpings: readonly Helping[] }[];
  readonly batchRecipes: BatchRecipes;
}

/** A food that keeps meals out of the plan until it has this figure. */
export interface Gap {
  readonly source: FoodRef;
  readonly name: string;
  readonly lacks: 'price' | 'energy';
}

export interface Repertoire {
  /** The dishes that could be proposed for each meal, in their usual amounts. */
  readonly dishes: Readonly<Record<Meal, readonly Dish[]>>;
  /** The food that is in most meals comes first. */
  readonly gaps: readonly Gap[];
}

export interface Demands {
  readonly excludedFoods: ReadonlySet<string>;
  readonly needsEnergy: boolean;
}

export const MAIN_MEALS: readonly Meal[] = ['lunch', 'dinner'];

/** Black coffee or a spice. A meal is the same meal without it. */
const TRIFLE_KCAL = 20;
/** Less than this share of the usual size was a meal that was logged only in part. */
const WHOLE_MEAL_SHARE = 0.6;
/** A recipe that was never logged is taken for a main course from this energy a portion. */
const MAIN_COURSE_KCAL = 300;

interface Serving {
  readonly parts: readonly DishPart[];
  readonly savedAs: string | null;
}

export function lackOf(helping: Helping, needsEnergy: boolean): Gap['lacks'] | null {
  if (lacksPrice(helping)) return 'price';
  const lacksEnergy = helping.nutrients.kcal === null || helping.food?.nutrientsArePartial;
  return needsEnergy && lacksEnergy ? 'energy' : null;
}

/** A saved meal belongs where its main foods are eaten. With no history, its size decides. */
function mealsOfSaved(parts: readonly DishPart[], { sittings }: Habits): readonly Meal[] {
  const mains = mainParts(parts);
  const hasFood = (meal: Meal, { foodKey }: DishPart): boolean =>
    sittings.some(
      (sitting) => sitting.meal === meal && sitting.parts.some((part) => part.foodKey === foodKey),
    );
  const known = MEALS.map((meal) => mains.filter((part) => hasFood(meal, part)).length);
  const most = Math.max(...known);
  if (most > 0) return MEALS.filter((_, index) => known[index] === most);
  const { nutrients, unknown } = dishOf(parts).totals;
  return unknown.kcal === 0 && nutrients.kcal < MAIN_COURSE_KCAL ? ['snack'] : MAIN_MEALS;
}

/** Every time that something was served at each meal, with saved meals and untried recipes counted once. */
function servingsOf({ foods, savedMeals, batchRecipes }: Larder, habits: Habits): Record<Meal, Serving[]> {
  const servings = perMeal((): Serving[] => []);
  const serve = (meals: readonly Meal[], parts: readonly DishPart[], savedAs: string | null = null): void =>
    meals.forEach((meal) => servings[meal].push({ parts, savedAs }));

  for (const { meal, parts } of habits.sittings) serve([meal], parts);
  for (const { name, helpings } of savedMeals) {
    const parts = helpings.map((helping) => asPart(helping, batchRecipes));
    const key = foodsKey(parts);
    const eatenAt = new Set(habits.sittings.flatMap((s) => (foodsKey(s.parts) === key ? [s.meal] : [])));
    serve(eatenAt.size > 0 ? [...eatenAt] : mealsOfSaved(parts, habits), parts, name);
  }
  const served = new Set(
    Object.values(servings)
      .flat()
      .flatMap(({ parts }) => parts.map((p) => p.foodKey)),
  );
  const untried = foods.flatMap(({ origin, food }) => {
    const portion = origin.kind === 'recipe' && food.unit === 'pc' && helpingOf(food, food.serving, origin);
    return portion && !served.has(refKey(origin)) && (portion.nutrients.kcal ?? 0) >= MAIN_COURSE_KCAL
      ? [portion]
      : [];
  });
  // A lone recipe could end up as both lunch and dinner of every day.
  for (const portion of untried)
    serve(untried.length > 1 ? MAIN_MEALS : ['dinner'], [asPart(portion, batchRecipes)]);
  return servings;
}

/** Porridge that nearly always has a banana is not proposed without it just because that is cheaper. */
function lacksUsualCompany(dish: Dish, times: ReadonlyMap<Dish, number>): boolean {
  const holdsAll = (other: Dish): boolean =>
    other.key !== dish.key && dish.parts.every(({ foodKey }) => other.key.includes(foodKey));
  let withMore = 0;
  times.forEach((count, other) => (withMore += holdsAll(other) ? count : 0));
  return withMore > 2 * (times.get(dish) ?? 0);
}

export function repertoireOf(larder: Larder, habits: Habits, demands: Demands): Repertoire {
  const current = new Map(larder.foods.map((choice) => [refKey(choice.origin), choice]));
  const gaps: Gap[] = [];

  const repriced = new Map<string, DishPart | null>();
  function atTodaysPrice({ foodKey, quantity, food }: DishPart): DishPart | null {
    const key = `${foodKey} ${food?.unit} ${quantity?.count} ${quantity?.measure}`;
    if (!repriced.has(key)) {
      const own = current.get(foodKey);
      const helping = own && quantity && helpingOf(own.food, quantity, own.origin);
      repriced.set(key, helping ? { ...helping, foodKey } : null);
    }
    return repriced.get(key) ?? null;
  }

  /** Null where it cannot be made at home, or where its cost or energy is not known. */
  function plannable({ parts, savedAs }: Serving): Serving[] {
    const mains = mainParts(parts);
    const kept: DishPart[] = [];
    let isWhole = true;
    for (const logged of parts) {
      if (demands.excludedFoods.has(logged.foodKey)) {
        if (mains.includes(logged)) return [];
        continue;
      }
      const part = logged.eatingOut ? null : atTodaysPrice(logged);
      const lacks = part && lackOf(part, demands.needsEnergy);
      if (part && !lacks) kept.push(part);
      else if (((part ?? logged).nutrients.kcal ?? Infinity) > TRIFLE_KCAL) {
        isWhole = false;
        if (part?.source && lacks) gaps.push({ source: part.source, name: part.name, lacks });
      }
    }
    return isWhole && kept.length > 0 ? [{ parts: kept, savedAs }] : [];
  }

  function dishesFor(meal: Meal, servings: readonly Serving[]): Dish[] {
    const times = new Map<Dish, number>();
    for (const same of groupBy(servings.flatMap(plannable), ({ parts }) => foodsKey(parts)).values()) {
      const saved = same.find(({ savedAs }) => savedAs !== null);
      const energy = ({ parts }: Serving): number =>
        parts.reduce((sum, p) => sum + (p.nutrients.kcal ?? 0), 0);
      const usual = saved ?? middleOf(same, energy) ?? same[0];
      times.set(dishOf(usual.parts, usual.savedAs), same.length);
    }
    const leastKcal = meal === 'snack' ? 0 : WHOLE_MEAL_SHARE * (habits.meals[meal].kcal ?? 0);
    const isWholeMeal = (dish: Dish): boolean =>
      dish.totals.unknown.kcal > 0 || dish.totals.nutrients.kcal >= leastKcal || (times.get(dish) ?? 0) > 2;
    return [...times.keys()].filter(
      (dish) => dish.name !== null || (isWholeMeal(dish) && !lacksUsualCompany(dish, times)),
    );
  }

  const servings = servingsOf(larder, habits);
  const dishes = perMeal((meal) => dishesFor(meal, servings[meal]));
  const byFood = [...groupBy(gaps, ({ source }) => refKey(source)).values()];
  return { dishes, gaps: byFood.sort((a, b) => b.length - a.length).map(([gap]) => gap) };
}

export function withoutFoods({ dishes, gaps }: Repertoire, foodKeys: readonly string[]): Repertoire {
  const isFree = ({ parts }: Dish): boolean => !parts.some(({ foodKey }) => foodKeys.includes(foodKey));
  return { dishes: perMeal((meal) => dishes[meal].filter(isFree)), gaps };
}
