import type { Count } from '@/domain/amounts/count';
import type { Measure } from '@/domain/amounts/measures';
import type { Milli } from '@/domain/amounts/quantity';
import type { Slot } from '@/domain/diary/meal';
import type { Minor } from '@/domain/money/money';
import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { Flag } from '../columns';

export interface HelpingColumns extends Nutrients {
  name: string;
  productId: string | null;
  recipeId: string | null;
  batchId: string | null;
  count: Count | null;
  measure: Measure | null;
  amountMilli: Milli | null;
  costMinor: Minor | null;
  costIsPartial: Flag;
  nutrientsArePartial: Flag;
  eatingOut: Flag;
  /** With `food`, the copy that the figures were computed from. */
  priceMinor: Minor | null;
  food: string | null;
}

export interface EntryRow extends HelpingColumns, Slot {
  id: string;
  planned: Flag;
  loggedAt: string;
}

export interface DiaryTables {
  entry: EntryRow;
  savedMeal: { id: string; name: string };
  savedMealItem: HelpingColumns & { id: string; savedMealId: string };
}

const HELPING_COLUMNS = `
    name TEXT NOT NULL,
    productId TEXT REFERENCES product ON DELETE SET NULL,
    recipeId TEXT REFERENCES recipe ON DELETE SET NULL,
    batchId TEXT REFERENCES batch ON DELETE SET NULL,
    count TEXT,
    measure TEXT,
    amountMilli INTEGER,
    costMinor INTEGER CHECK (costMinor >= 0),
    kcal REAL,
    protein REAL,
    carbs REAL,
    fat REAL,
    costIsPartial INTEGER NOT NULL,
    nutrientsArePartial INTEGER NOT NULL,
    eatingOut INTEGER NOT NULL,
    priceMinor INTEGER,
    food TEXT`;

export const DIARY_SCHEMA = [
  `CREATE TABLE entry (
    id TEXT PRIMARY KEY,
    day TEXT NOT NULL,
    meal TEXT NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack')),
    planned INTEGER NOT NULL CHECK (planned IN (0, 1)),
    loggedAt TEXT NOT NULL,${HELPING_COLUMNS}
  ) STRICT`,
  // It holds all that totals and trends add up, so they never read the much larger rows.
  `CREATE INDEX entryByDay ON entry (
    day, planned, meal, eatingOut, costMinor, costIsPartial, kcal, protein, carbs, fat, nutrientsArePartial
  )`,
  `CREATE INDEX entryByName ON entry (name, day, planned, costMinor)`,
  // It holds all that stock needs, in the order that stock is used.
  `CREATE INDEX entryByProduct ON entry (
    productId, day, loggedAt, id, planned, eatingOut, amountMilli, food ->> 'unit', food ->> 'yieldMilli'
  ) WHERE productId IS NOT NULL`,
  `CREATE INDEX entryByRecipe ON entry (recipeId, loggedAt) WHERE recipeId IS NOT NULL`,
  `CREATE INDEX entryByBatch ON entry (batchId, planned, amountMilli) WHERE batchId IS NOT NULL`,
  `CREATE TABLE savedMeal (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT`,
  `CREATE TABLE savedMealItem (
    id TEXT PRIMARY KEY,
    savedMealId TEXT NOT NULL REFERENCES savedMeal ON DELETE CASCADE,${HELPING_COLUMNS}
  ) STRICT`,
];
