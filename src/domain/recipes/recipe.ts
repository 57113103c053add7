import type { Count } from '../amounts/count';
import type { Quantity } from '../amounts/quantity';
import type { Food, FoodRef } from '../food/food';

export const WEIGHT_MEASURES = ['g', 'kg', 'oz', 'lb'] as const;

export type WeightMeasure = (typeof WEIGHT_MEASURES)[number];

/** What one pot makes: portions, a cooked weight, or both. */
export type RecipeYield =
  | { readonly portions: Count; readonly weight: Quantity<WeightMeasure> | null }
  | { readonly portions: null; readonly weight: Quantity<WeightMeasure> };

export interface Ingredient {
  /** A product or another recipe. Null once that has been deleted. */
  readonly source: FoodRef | null;
  readonly food: Food;
  readonly quantity: Quantity;
  /** `food` is the recipe's own copy, since the source is gone or can no longer be measured this way. */
  readonly isCopy: boolean;
}

/** A recipe as it is stored, with each ingredient's copy. */
export interface StoredRecipe {
  readonly id: string;
  readonly name: string;
  readonly makes: RecipeYield;
  readonly photoFile: string | null;
  readonly notes: string;
  readonly ingredients: readonly Ingredient[];
  /** When it was last logged without a batch, as an ISO instant. */
  readonly lastUsedAt: string | null;
}

/** A recipe at today's prices. */
export interface Recipe extends StoredRecipe {
  /** Its package is the whole pot. */
  readonly food: Food;
}

export function sourceIds(ingredients: readonly Ingredient[], kind: FoodRef['kind']): string[] {
  return ingredients.flatMap(({ source }) => (source?.kind === kind ? [source.id] : []));
}
