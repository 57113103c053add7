import { countField } from '../amounts/count';
import type { StandardMeasure, Unit } from '../amounts/measures';
import type { Milli } from '../amounts/quantity';
import { codeOf } from '../barcodes/code';
import type { Food } from '../food/food';
import type { ProductDetails } from '../food/product';
import { moneyField, type Currency } from '../money/money';
import { numberField, type NumberMarks } from '../numbers/decimal';
import { perNutrient, type EnergyUnit, type PerNutrient } from '../nutrition/nutrients';

/** How the numbers of a form, or of a file, are written. */
export interface DraftFormat {
  readonly marks: NumberMarks;
  readonly currency: Currency;
}

export interface PortionDraft {
  readonly name: string;
  readonly count: string;
  readonly measure: StandardMeasure;
}

/**
 * A product as text, in a form or in a row of a file. The nutrients are what the label says:
 * per `labelBasis`, with `kcal` in `labelEnergy`.
 */
export interface ProductDraft
  extends PerNutrient<string>, Omit<ProductDetails, 'food' | 'brand' | 'barcode'> {
  readonly name: string;
  readonly brand: string;
  readonly barcode: string;
  readonly unit: Unit;
  readonly packCount: string;
  readonly packMeasure: StandardMeasure;
  /** A food that came with no package can do without one until it has a price. */
  readonly packIsOptional: boolean;
  readonly price: string;
  readonly servingCount: string;
  readonly servingMeasure: Food['serving']['measure'];
  readonly pieceGrams: string;
  readonly density: string;
  readonly cookedYield: string;
  readonly portions: readonly PortionDraft[];
  /** The exact figures behind the nutrient fields, until one is typed in. Saving keeps them, so nothing drifts. */
  readonly untouched: Pick<Food, 'unit' | 'nutrients'> | null;
}

export function blankDraft(labelEnergy: EnergyUnit, measure: Unit = 'g'): ProductDraft {
  return {
    name: '',
    brand: '',
    barcode: '',
    photoFile: null,
    unit: measure,
    packCount: '',
    packMeasure: measure,
    packIsOptional: false,
    price: '',
    servingCount: '',
    servingMeasure: measure,
    ...perNutrient(() => ''),
    untouched: null,
    labelBasis: 'per100',
    labelEnergy,
    energyIsEstimate: false,
    pieceGrams: '',
    density: '',
    cookedYield: '',
    portions: [],
    soldLoose: false,
    isRegular: false,
    source: 'manual',
    builtInId: null,
  };
}

/** Every field but the nutrients, whose text `withLabelText` works out. */
export function draftFields(product: ProductDetails, { marks, currency }: DraftFormat): ProductDraft {
  const { food, brand, barcode, ...details } = product;
  const factor = (value: Milli | undefined): string => (value ? numberField(value / 1000, marks) : '');
  return {
    ...blankDraft(details.labelEnergy, food.unit),
    ...details,
    name: food.name,
    brand: brand ?? '',
    barcode: barcode ? codeOf(barcode).digits : '',
    ...(food.pack && { packCount: countField(food.pack.count, marks), packMeasure: food.pack.measure }),
    packIsOptional: food.pack === null,
    price: moneyField(food.priceMinor, marks, currency),
    servingCount: countField(food.serving.count, marks),
    servingMeasure: food.serving.measure,
    untouched: { unit: food.unit, nutrients: food.nutrients },
    pieceGrams: factor(food.pieceGramsMilli),
    density: factor(food.densityMilli),
    cookedYield: factor(food.yieldMilli),
    portions: (food.portions ?? []).map(({ name, size }) => ({
      name,
      count: countField(size.count, marks),
      measure: size.measure,
    })),
  };
}
