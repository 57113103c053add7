import { parseCount } from '../amounts/count';
import type { Measure } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import type { DayKey } from '../days/day';
import { freeHelping, type Helping } from '../diary/entry';
import type { Meal, Slot } from '../diary/meal';
import { maxPrice } from '../money/money';
import { NUTRIENTS, perNutrient } from '../nutrition/nutrients';
import { MAX_NAME_LENGTH, parseName } from '../text/name';
import type { FileKind } from './header';
import { PLAIN_MARKS } from './numerals';
import type { RowReader } from './row-reader';
import type { Row } from './table';

export interface ImportedEntry extends Helping, Slot {
  readonly planned: boolean;
  /** These two were chosen in the preview, so an earlier import of the same row may have chosen otherwise. */
  readonly mealIsChosen: boolean;
  readonly costIsChosen: boolean;
}

export interface EntryRules {
  readonly kind: FileKind;
  readonly today: DayKey;
  readonly lastDay: DayKey;
  dayOf(cell: string): DayKey | null;
  measureOf(word: string): Measure;
  mealOf(row: Row): { meal: Meal; isChosen: boolean };
}

const MAX_NUTRIENT = 100_000;
const MAX_EXPORTED_FIGURE = 1e12;

function readName(reader: RowReader, kind: FileKind, mayBeBlank: boolean): string {
  // MyFitnessPal exports each meal's totals, and no foods.
  const text = kind === 'myFitnessPal' ? `${reader.text('meal')} (MyFitnessPal)`.trim() : reader.text('name');
  const name = parseName(text);
  if (name.ok) return name.value;
  if (name.problem === 'required') return mayBeBlank ? '' : (reader.refuse('name', 'required') ?? '');
  reader.adjustments.push('nameShortened');
  return `${Array.from(text)
    .slice(0, MAX_NAME_LENGTH - 1)
    .join('')}…`;
}

function readQuantity(reader: RowReader, { measureOf }: EntryRules): Quantity | null {
  const amount = reader.amount('quantity', 'unit');
  if (amount === null) return null;
  const count = parseCount(amount.count, PLAIN_MARKS);
  if (count.ok) return { count: count.value, measure: measureOf(amount.unit) };
  return count.problem === 'zero' ? null : reader.refuse('quantity', count.problem);
}

/** Null for a row with a problem, and for one that is no food: exercise, or a deleted row. */
export function readEntry(reader: RowReader, rules: EntryRules): ImportedEntry | null {
  const { cells } = reader.row;
  if (/^exercise\b/i.test(cells.meal ?? '') || reader.flag('deleted')) return null;
  const day = rules.dayOf(cells.date ?? '') ?? reader.refuse('date', cells.date ? 'notADate' : 'required');
  if (day !== null && day > rules.lastDay) reader.refuse('date', 'tooFarAhead');

  // The app's own export must come back whole: a quick add with no name, or many packages at the price limit.
  const isExported = cells.planned !== undefined && cells.eatingOut !== undefined;
  const helping = freeHelping({
    name: readName(reader, rules.kind, isExported),
    quantity: readQuantity(reader, rules),
    costMinor: reader.cost(),
    nutrients: perNutrient((nutrient) => reader.nutrient(nutrient)),
    eatingOut: reader.flag('eatingOut'),
  });
  const exceeds = (value: number | null, max: number): boolean =>
    (value ?? 0) > (isExported ? MAX_EXPORTED_FIGURE : max);
  if (exceeds(helping.costMinor, maxPrice(reader.format.currency))) reader.refuse('cost', 'tooLarge');
  for (const nutrient of NUTRIENTS) {
    if (exceeds(helping.nutrients[nutrient], MAX_NUTRIENT))
      reader.refuse(cells[nutrient] ? nutrient : 'kJ', 'tooLarge');
  }
  const planned = reader.flag('planned');
  if (day === null || reader.problem) return null;

  const { meal, isChosen } = rules.mealOf(reader.row);
  return {
    ...helping,
    day,
    meal,
    planned: planned || day > rules.today,
    mealIsChosen: isChosen,
    costIsChosen: reader.foreignSign !== null,
  };
}
