import type { FoodChoice, FoodRef } from './food';

/** A product, a recipe or a batch with something left, as lists show it. */
export interface OwnFood extends FoodChoice<FoodRef> {
  readonly brand: string | null;
  readonly photoFile: string | null;
  readonly isRegular: boolean;
  /** When it was last logged, as an ISO instant. */
  readonly lastUsedAt: string | null;
  /** For a product: what tells that a built-in food is this one. */
  readonly builtInId?: string | null;
  readonly barcode?: string | null;
  /** For a batch: how many of its servings are neither eaten, planned nor thrown away. */
  readonly servingsLeft?: number;
}
