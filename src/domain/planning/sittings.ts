import type { Entry, Helping } from '../diary/entry';
import type { Meal, Slot } from '../diary/meal';
import { refKey, type FoodChoice, type FoodRef } from '../food/food';
import { foldText } from '../text/fold';
import { mainFoodsOf, type DishPart } from './dish';

/** All that the diary holds for one meal of one day. */
export interface Sitting extends Slot {
  readonly parts: readonly DishPart[];
  readonly mainFoods: readonly string[];
  readonly planned: boolean;
}

/** The recipe of each batch, by their ids. */
export type BatchRecipes = ReadonlyMap<string, string>;

export function slotKey({ day, meal }: Slot): string {
  return `${day} ${meal}`;
}

export function perMeal<Value>(valueOf: (meal: Meal) => Value): Record<Meal, Value> {
  return {
    breakfast: valueOf('breakfast'),
    lunch: valueOf('lunch'),
    dinner: valueOf('dinner'),
    snack: valueOf('snack'),
  };
}

export function mealCount(helpings: readonly Slot[]): number {
  return new Set(helpings.map(slotKey)).size;
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

export function asPart(helping: Helping, batchRecipes: BatchRecipes): DishPart {
  const { source, name } = helping;
  const recipeId = source?.kind === 'batch' ? batchRecipes.get(source.id) : undefined;
  const ref = recipeId === undefined ? source : { kind: 'recipe' as const, id: recipeId };
  return { ...helping, foodKey: ref ? refKey(ref) : `typed:${name}` };
}

/** An imported entry has no food behind it. Where one of the person's own has its name, it is taken for that. */
export function linkedByName(
  entries: readonly Entry[],
  foods: readonly FoodChoice<FoodRef>[],
): readonly Entry[] {
  if (entries.every(({ source, quantity }) => source || !quantity)) return entries;
  const named = new Map(
    foods.flatMap(({ origin, food }) => (origin.kind === 'batch' ? [] : [[foldText(food.name), origin]])),
  );
  return entries.map((entry) =>
    entry.source || !entry.quantity ? entry : { ...entry, source: named.get(foldText(entry.name)) ?? null },
  );
}

export function sittingsOf(entries: readonly Entry[], batchRecipes: BatchRecipes): Sitting[] {
  return [...groupBy(entries, slotKey).values()].map((group) => {
    const [{ day, meal }] = group;
    const parts = group.map((entry) => asPart(entry, batchRecipes));
    return {
      day,
      meal,
      parts,
      mainFoods: mainFoodsOf(parts),
      planned: group.every(({ planned }) => planned),
    };
  });
}
