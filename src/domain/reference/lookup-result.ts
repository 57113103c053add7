import type { StandardMeasure } from '../amounts/measures';
import { quantityOf, type Quantity } from '../amounts/quantity';
import type { Gtin } from '../barcodes/gtin';
import type { BuiltInRef, FoodChoice } from '../food/food';

/** A packaged product of the built-in list. Nutrients are per 100 g or 100 ml, and null where unknown. */
export interface LookupResult {
  readonly barcode: Gtin;
  readonly name: string;
  readonly brand?: string;
  /** Absent where the source does not say. */
  readonly unit?: 'g' | 'ml';
  /** In grams or millilitres. */
  readonly servingSize?: number;
  /** As the label gives it, such as 12 oz. */
  readonly packageSize?: Quantity<StandardMeasure>;
  readonly kcalPer100: number | null;
  readonly proteinPer100: number | null;
  readonly carbsPer100: number | null;
  readonly fatPer100: number | null;
  readonly energyIsEstimate: boolean;
}

/** The product as a food that can be logged at once. It has no price, and serves 100 where no serving is known. */
export function choiceOfLookup(result: LookupResult): FoodChoice<BuiltInRef> {
  const { barcode, name, brand, unit = 'g', servingSize = 100, packageSize, energyIsEstimate } = result;
  return {
    origin: { kind: 'builtIn', id: `gtin:${barcode}`, barcode, energyIsEstimate, ...(brand && { brand }) },
    food: {
      name,
      unit,
      pack: packageSize ?? null,
      priceMinor: null,
      serving: quantityOf(servingSize, unit),
      nutrients: {
        kcal: result.kcalPer100,
        protein: result.proteinPer100,
        carbs: result.carbsPer100,
        fat: result.fatPer100,
      },
    },
  };
}
