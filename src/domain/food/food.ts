import type { NamedMeasure, StandardMeasure, Unit } from '../amounts/measures';
import type { Milli, Quantity } from '../amounts/quantity';
import type { Gtin } from '../barcodes/gtin';
import type { Minor } from '../money/money';
import type { Nutrients } from '../nutrition/nutrients';

export interface NamedPortion {
  readonly name: string;
  readonly size: Quantity<StandardMeasure>;
}

/** How much of a product, in its own unit, goes into one whole pot of a recipe. */
export interface IngredientUse {
  readonly productId: string;
  readonly amountMilli: Milli;
}

/**
 * All that is needed to work out the cost and nutrients of any amount. Products, recipes, batches and
 * built-in foods each give one, and an entry keeps a copy. A recipe's package is its whole pot.
 */
export interface Food {
  readonly name: string;
  readonly unit: Unit;
  readonly pack: Quantity<StandardMeasure> | null;
  /** The price of one package. Null is unknown, and 0 is free. */
  readonly priceMinor: Minor | null;
  readonly serving: Quantity<StandardMeasure | NamedMeasure>;
  /** Per 100 g, per 100 ml, or per piece. */
  readonly nutrients: Nutrients;
  readonly portions?: readonly NamedPortion[];
  readonly pieceGramsMilli?: Milli;
  /** The cooked weight of a whole pot that is counted in portions. */
  readonly potGramsMilli?: Milli;
  /** Grams per millilitre. */
  readonly densityMilli?: Milli;
  /** What one unit as sold becomes as eaten: 2800 for rice that is bought dry and logged cooked. */
  readonly yieldMilli?: Milli;
  /** The price is `priceMinor / priceDivisor`. It lets a pot's cost stay unrounded until a portion is logged. */
  readonly priceDivisor?: number;
  /** Some ingredient has no price. */
  readonly priceIsPartial?: boolean;
  /** Some ingredient lacks a nutrient. */
  readonly nutrientsArePartial?: boolean;
  /** What eating this takes from the food at home. A batch took its ingredients when it was cooked. */
  readonly ingredients?: readonly IngredientUse[];
}

/** Points at one of the user's own foods. */
export interface FoodRef {
  readonly kind: 'product' | 'recipe' | 'batch';
  readonly id: string;
}

/** A food of the built-in list. It becomes a product when it is first used. */
export interface BuiltInRef {
  readonly kind: 'builtIn';
  readonly id: string;
  readonly brand?: string;
  readonly barcode?: Gtin;
  readonly energyIsEstimate?: boolean;
}

/** A food that a list offers, with where it comes from. */
export interface FoodChoice<Origin extends FoodRef | BuiltInRef = FoodRef | BuiltInRef> {
  readonly origin: Origin;
  readonly food: Food;
}

export function refKey({ kind, id }: FoodRef | BuiltInRef): string {
  return `${kind}:${id}`;
}

/** The amount of a unit that a food's nutrients refer to. */
export function nutrientBasis(unit: Unit): number {
  return unit === 'pc' ? 1 : 100;
}
