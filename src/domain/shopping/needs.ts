import { milli, type Milli } from '../amounts/quantity';
import type { Helping } from '../diary/entry';
import type { Product } from '../food/product';
import { beforeCooking } from '../stock/as-sold';
import { ingredientsOf } from '../stock/uses';

/** What the plan takes of one product. */
export interface Need {
  /** As sold, in the product's unit. */
  readonly plannedMilli: Milli;
  /** The recipes that it goes into. */
  readonly dishes: readonly string[];
}

export interface PlannedUse {
  readonly productId: string;
  /** As eaten. */
  readonly amountMilli: Milli;
  readonly dish: string | null;
}

/** Recipes are expanded. Leftovers are cooked already, and a meal out is not shopped for. */
export function plannedUses(helping: Helping): PlannedUse[] {
  const { source, amountMilli, eatingOut, name } = helping;
  if (source?.kind !== 'product') return ingredientsOf(helping).map((use) => ({ ...use, dish: name }));
  return eatingOut || amountMilli === null ? [] : [{ productId: source.id, amountMilli, dish: null }];
}

export function needOf({ food }: Product, uses: readonly PlannedUse[]): Need {
  const eaten = milli(uses.reduce((sum, { amountMilli }) => sum + amountMilli, 0));
  return {
    plannedMilli: beforeCooking(eaten, food.yieldMilli),
    dishes: [...new Set(uses.flatMap(({ dish }) => dish ?? []))],
  };
}
