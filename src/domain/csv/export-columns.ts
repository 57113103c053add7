import { countRatio } from '../amounts/count';
import { isNamed, portionName } from '../amounts/measures';
import { roundToMilli, type Milli, type Quantity } from '../amounts/quantity';
import { codeOf } from '../barcodes/code';
import { budgetOn, type TargetHistory } from '../budget/targets';
import type { DayKey } from '../days/day';
import type { Entry } from '../diary/entry';
import type { Totals } from '../diary/totals';
import { nutrientBasis, type Food } from '../food/food';
import type { Product } from '../food/product';
import type { Currency } from '../money/money';
import { approximate, times } from '../numbers/ratio';
import { NUTRIENTS } from '../nutrition/nutrients';
import { headingOf, type Field } from './columns';
import type { SheetColumn } from './sheet';
import { unitWord } from './unit-words';

type CellOf<Item> = SheetColumn<Item>[1];

/** Columns under the headings that an import knows. */
function importable<Item>(cells: Partial<Record<Field, CellOf<Item>>>): SheetColumn<Item>[] {
  return Object.entries(cells).map(([field, cellOf]) => [headingOf(field as Field), cellOf]);
}

function ofMilli(value: Milli | undefined): number | undefined {
  return value && value / 1000;
}

/** As a decimal, since a spreadsheet takes "1/2" for a date. */
function countCell(quantity: Quantity | null): number | undefined {
  return ofMilli(quantity ? roundToMilli(countRatio(quantity.count)) : undefined);
}

export function entryColumns({ code }: Currency): SheetColumn<Entry>[] {
  return importable<Entry>({
    date: ({ day }) => ({ day }),
    meal: ({ meal }) => meal,
    name: ({ name }) => name,
    quantity: ({ quantity }) => countCell(quantity),
    unit: ({ quantity }) => quantity && unitWord(quantity.measure),
    cost: ({ costMinor }) => ({ money: costMinor }),
    currency: () => code,
    ...Object.fromEntries(
      NUTRIENTS.map((nutrient) => [nutrient, ({ nutrients }: Entry) => nutrients[nutrient]]),
    ),
    planned: ({ planned }) => planned,
    eatingOut: ({ eatingOut }) => eatingOut,
  });
}

/** Named portions are not exported, so a serving of "2 slices" is given as their weight. */
function servingOf({ serving, portions }: Food): { count: number | undefined; unit: string } {
  const { measure } = serving;
  const size = isNamed(measure) && portions?.find(({ name }) => name === portionName(measure))?.size;
  if (!size) return { count: countCell(serving), unit: unitWord(measure) };
  return {
    count: approximate(times(countRatio(serving.count), countRatio(size.count))),
    unit: unitWord(size.measure),
  };
}

export type ProductAtShop = Product & { readonly shop: string | null };

export function productColumns({ code }: Currency): SheetColumn<ProductAtShop>[] {
  return importable<ProductAtShop>({
    name: ({ food }) => food.name,
    brand: ({ brand }) => brand,
    barcode: ({ barcode }) => barcode && codeOf(barcode).digits,
    packCount: ({ food }) => countCell(food.pack),
    unit: ({ food }) => unitWord(food.pack?.measure ?? food.unit),
    price: ({ food }) => ({ money: food.priceMinor }),
    currency: () => code,
    shop: ({ shop }) => shop,
    servingCount: ({ food }) => servingOf(food).count,
    servingUnit: ({ food }) => servingOf(food).unit,
    nutrientsPer: ({ food }) => `${nutrientBasis(food.unit)} ${food.unit}`,
    ...Object.fromEntries(
      NUTRIENTS.map((nutrient) => [nutrient, ({ food }: Product) => food.nutrients[nutrient]]),
    ),
    pieceGrams: ({ food }) => ofMilli(food.pieceGramsMilli),
    density: ({ food }) => ofMilli(food.densityMilli),
    cookedYield: ({ food }) => ofMilli(food.yieldMilli),
    soldLoose: ({ soldLoose }) => soldLoose,
    isRegular: ({ isRegular }) => isRegular,
  });
}

type Day = Totals & { readonly day: DayKey };

/** A figure that no entry of the day has is blank, so that a chart shows a gap and not 0. */
export function dayColumns({ code }: Currency, targets: TargetHistory): SheetColumn<Day>[] {
  return [
    ['date', ({ day }) => ({ day })],
    ['cost', ({ costMinor, priced }) => ({ money: priced > 0 ? costMinor : null })],
    ['budget', ({ day }) => ({ money: budgetOn(targets, day) })],
    ['currency', () => code],
    ...NUTRIENTS.map((nutrient): SheetColumn<Day> => [
      nutrient,
      ({ nutrients, unknown, entries }) => nutrients[nutrient] || (unknown[nutrient] < entries ? 0 : null),
    ]),
    ['entries', ({ entries }) => entries],
    ['without price', ({ unpriced }) => unpriced],
    ...NUTRIENTS.map((nutrient): SheetColumn<Day> => [
      `without ${nutrient}`,
      ({ unknown }) => unknown[nutrient],
    ]),
  ];
}
