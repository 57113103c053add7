import { milli } from '../amounts/quantity';
import { helpingOf } from '../diary/entry';
import { MEALS, type Meal, type Slot } from '../diary/meal';
import { servedQuantity, withoutCrumbs, type Batch } from '../recipes/batch';
import { dishOf, type Dish, type DishPart } from './dish';
import { middleOf, type Habits } from './habits';
import { lackOf, MAIN_MEALS, type Demands, type Repertoire } from './repertoire';
import { asPart, slotKey, type BatchRecipes, type Sitting } from './sittings';

interface Kitchen {
  /** Oldest first. */
  readonly batches: readonly Batch[];
  readonly batchRecipes: BatchRecipes;
  readonly habits: Habits;
  readonly repertoire: Repertoire;
  readonly demands: Demands;
  readonly logged: readonly Sitting[];
  /** Proposed dishes that are settled. Unlike logged ones, they have not been taken from their batch yet. */
  readonly kept: readonly Sitting[];
}

/** Less than this share of a usual helping is not a meal. */
const LEAST_HELPING = 0.5;

/** A helping of the batch as it is usually served at this meal: alone, or with each of its usual sides. */
function dishesOfBatch(batch: Batch, leftMilli: number, meal: Meal, kitchen: Kitchen): Dish[] {
  const { habits, repertoire, demands, batchRecipes } = kitchen;
  const source = { kind: 'batch', id: batch.id } as const;
  const portion = helpingOf(batch.food, batch.food.serving, source);
  if (!portion || lackOf(portion, demands.needsEnergy)) return [];
  const { foodKey } = asPart(portion, batchRecipes);
  const isIt = (part: DishPart): boolean => part.foodKey === foodKey;
  const had = habits.sittings.filter(({ parts }) => parts.some(isIt));
  const hadAt = MEALS.filter((each) => had.some((sitting) => sitting.meal === each));
  // Last night's dinner makes a lunch, even for someone who has not logged it that way.
  const isMainCourse = hadAt.length === 0 || hadAt.some((each) => MAIN_MEALS.includes(each));
  if (
    demands.excludedFoods.has(foodKey) ||
    !(hadAt.includes(meal) || (isMainCourse && MAIN_MEALS.includes(meal)))
  )
    return [];

  const usualQuantity = middleOf(
    had.flatMap(({ parts }) => parts.filter(isIt)),
    (p) => p.amountMilli ?? 0,
  )?.quantity;
  const usual = (usualQuantity && helpingOf(batch.food, usualQuantity, source)) ?? portion;
  const usualMilli = usual.amountMilli ?? 0;
  if (leftMilli < LEAST_HELPING * usualMilli) return [];
  const helping =
    withoutCrumbs(usualMilli - leftMilli) === 0
      ? usual
      : helpingOf(batch.food, servedQuantity(batch.food, milli(leftMilli)), source);
  if (!helping) return [];
  const part = { ...helping, foodKey };

  const withIt = (meals: readonly Meal[]): Dish[] =>
    meals.flatMap((each) => repertoire.dishes[each].filter(({ parts }) => parts.some(isIt)));
  const served = hadAt.includes(meal) ? withIt([meal]) : withIt(MAIN_MEALS);
  if (served.length === 0) return [dishOf([part])];
  return served.map(({ parts }) => dishOf([part, ...parts.filter((side) => !isIt(side))]));
}

/**
 * Leftovers go first: the oldest batch takes the earliest slots that suit it, one helping a day.
 * Gives the dishes to choose from in each slot so taken.
 */
export function placeLeftovers(slots: readonly Slot[], kitchen: Kitchen): Map<string, Dish[]> {
  const { kept, logged } = kitchen;
  const placed = new Map<string, Dish[]>();
  for (const batch of kitchen.batches) {
    const isOfBatch = ({ source }: DishPart): boolean => source?.id === batch.id;
    const amountIn = (parts: readonly DishPart[]): number =>
      parts.filter(isOfBatch).reduce((sum, { amountMilli }) => sum + (amountMilli ?? 0), 0);
    let leftMilli = batch.leftMilli - amountIn(kept.flatMap(({ parts }) => parts));
    const daysServed = new Set(
      [...kept, ...logged].filter(({ parts }) => parts.some(isOfBatch)).map(({ day }) => day),
    );
    for (const slot of slots) {
      if (placed.has(slotKey(slot)) || daysServed.has(slot.day)) continue;
      const dishes = dishesOfBatch(batch, leftMilli, slot.meal, kitchen);
      if (!dishes[0]) continue;
      placed.set(slotKey(slot), dishes);
      daysServed.add(slot.day);
      leftMilli -= amountIn(dishes[0].parts);
    }
  }
  return placed;
}
