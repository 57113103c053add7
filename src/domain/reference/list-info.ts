import type { DayKey } from '../days/day';

export type BarcodeSource = 'openFoodFacts' | 'usda' | 'own';

export interface SourceInfo {
  readonly source: BarcodeSource;
  readonly products: number;
  /** The day of its newest record, where the file dates them. */
  readonly newestDay: DayKey | null;
  readonly files: readonly string[];
}

export interface BarcodeListInfo {
  readonly builtDay: DayKey;
  /** Empty where the app was built with no barcode list. */
  readonly sources: readonly SourceInfo[];
}

export interface GenericListInfo {
  readonly foods: number;
  readonly everydayFoods: number;
}
