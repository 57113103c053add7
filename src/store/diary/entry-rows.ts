import type { Entry, Helping } from '@/domain/diary/entry';
import type { FoodRef } from '@/domain/food/food';
import { perNutrient } from '@/domain/nutrition/nutrients';
import { flag } from '../db/columns';
import type { EntryRow, HelpingColumns } from '../db/schema/diary';
import { foodColumns, foodOfColumns } from '../foods/food-copy';

type SourceColumns = Pick<HelpingColumns, 'productId' | 'recipeId' | 'batchId'>;

function sourceOfColumns({ productId, recipeId, batchId }: SourceColumns): FoodRef | null {
  if (productId !== null) return { kind: 'product', id: productId };
  if (batchId !== null) return { kind: 'batch', id: batchId };
  return recipeId === null ? null : { kind: 'recipe', id: recipeId };
}

export function helpingColumns({ source, food, quantity, ...helping }: Helping): HelpingColumns {
  const idIf = (kind: FoodRef['kind']): string | null => (source?.kind === kind ? source.id : null);
  return {
    name: helping.name,
    productId: idIf('product'),
    recipeId: idIf('recipe'),
    batchId: idIf('batch'),
    count: quantity?.count ?? null,
    measure: quantity?.measure ?? null,
    amountMilli: helping.amountMilli,
    costMinor: helping.costMinor,
    ...helping.nutrients,
    costIsPartial: flag(food?.priceIsPartial),
    nutrientsArePartial: flag(food?.nutrientsArePartial),
    eatingOut: flag(helping.eatingOut),
    ...(food ? foodColumns(food) : { food: null, priceMinor: null }),
  };
}

export function helpingOfColumns(row: HelpingColumns): Helping {
  return {
    name: row.name,
    source: sourceOfColumns(row),
    food: row.food === null ? null : foodOfColumns(row.food, row.priceMinor),
    quantity: row.count && row.measure && { count: row.count, measure: row.measure },
    amountMilli: row.amountMilli,
    costMinor: row.costMinor,
    nutrients: perNutrient((nutrient) => row[nutrient]),
    eatingOut: row.eatingOut === 1,
  };
}

export function entryRow(entry: Entry): EntryRow {
  const { id, day, meal, planned, loggedAt } = entry;
  return { id, day, meal, planned: flag(planned), loggedAt, ...helpingColumns(entry) };
}

export function entryOfRow(row: EntryRow): Entry {
  const { id, day, meal, planned, loggedAt } = row;
  return { id, day, meal, planned: planned === 1, loggedAt, ...helpingOfColumns(row) };
}
