import type { Count } from '@/domain/amounts/count';
import type { Measure } from '@/domain/amounts/measures';
import type { Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import type { BatchEnding } from '@/domain/recipes/batch';
import type { WeightMeasure } from '@/domain/recipes/recipe';

export interface RecipeRow {
  id: string;
  name: string;
  portions: Count | null;
  weightCount: Count | null;
  weightMeasure: WeightMeasure | null;
  photoFile: string | null;
  notes: string;
}

export interface IngredientRow {
  recipeId: string;
  position: number;
  productId: string | null;
  subRecipeId: string | null;
  count: Count;
  measure: Measure;
  /** With `food`, the copy that stands in once the product or recipe is gone. */
  priceMinor: Minor | null;
  food: string;
}

export interface BatchRow {
  id: string;
  recipeId: string | null;
  /** With `food`, the pot at the prices of the day it was cooked. */
  priceMinor: Minor | null;
  food: string;
  /** The whole pot, in the food's unit. */
  amountMilli: Milli;
  cookedDay: DayKey;
  cookedAt: string;
  /** Null for a batch that is still there, or that was simply eaten up. */
  ending: BatchEnding | null;
  endedDay: DayKey | null;
  endedAt: string | null;
}

export interface RecipeTables {
  recipe: RecipeRow;
  ingredient: IngredientRow;
  batch: BatchRow;
}

export const RECIPE_SCHEMA = [
  `CREATE TABLE recipe (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    portions TEXT,
    weightCount TEXT,
    weightMeasure TEXT CHECK (weightMeasure IN ('g', 'kg', 'oz', 'lb')),
    photoFile TEXT,
    notes TEXT NOT NULL,
    CHECK (portions IS NOT NULL OR (weightCount IS NOT NULL AND weightMeasure IS NOT NULL))
  ) STRICT`,
  `CREATE TABLE ingredient (
    recipeId TEXT NOT NULL REFERENCES recipe ON DELETE CASCADE,
    position INTEGER NOT NULL,
    productId TEXT REFERENCES product ON DELETE SET NULL,
    subRecipeId TEXT REFERENCES recipe ON DELETE SET NULL,
    count TEXT NOT NULL,
    measure TEXT NOT NULL,
    priceMinor INTEGER CHECK (priceMinor >= 0),
    food TEXT NOT NULL,
    PRIMARY KEY (recipeId, position)
  ) STRICT`,
  `CREATE INDEX ingredientByProduct ON ingredient (productId) WHERE productId IS NOT NULL`,
  `CREATE TABLE batch (
    id TEXT PRIMARY KEY,
    recipeId TEXT REFERENCES recipe ON DELETE SET NULL,
    priceMinor INTEGER CHECK (priceMinor >= 0),
    food TEXT NOT NULL,
    amountMilli INTEGER NOT NULL CHECK (amountMilli > 0),
    cookedDay TEXT NOT NULL,
    cookedAt TEXT NOT NULL,
    ending TEXT CHECK (ending IN ('finished', 'thrownAway')),
    endedDay TEXT,
    endedAt TEXT
  ) STRICT`,
  `CREATE INDEX batchByEnding ON batch (ending, id, amountMilli)`,
];
