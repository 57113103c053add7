import type { Gtin } from '../barcodes/gtin';
import type { EnergyUnit } from '../nutrition/nutrients';
import type { Food, FoodChoice, FoodRef } from './food';

/** What a person says about a product. */
export interface ProductDetails {
  readonly food: Food;
  readonly brand: string | null;
  readonly barcode: Gtin | null;
  readonly photoFile: string | null;
  /** Priced by the kg or lb, and bought in any amount. */
  readonly soldLoose: boolean;
  readonly isRegular: boolean;
  /** How the label was typed, so that the form shows it the same way again. */
  readonly labelBasis: 'per100' | 'serving';
  readonly labelEnergy: EnergyUnit;
  readonly energyIsEstimate: boolean;
  readonly source: 'manual' | 'lookup';
  readonly builtInId: string | null;
}

export interface Product extends ProductDetails {
  readonly id: string;
  readonly lastUsedAt: string | null;
}

export function productDetails(food: Food, details: Partial<ProductDetails> = {}): ProductDetails {
  return {
    food,
    brand: null,
    barcode: null,
    photoFile: null,
    soldLoose: false,
    isRegular: false,
    labelBasis: 'per100',
    labelEnergy: 'kcal',
    energyIsEstimate: false,
    source: 'manual',
    builtInId: null,
    ...details,
  };
}

export function productChoice({ id, food }: Product): FoodChoice<FoodRef> {
  return { origin: { kind: 'product', id }, food };
}
