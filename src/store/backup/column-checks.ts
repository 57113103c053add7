import { countRatio, type Count } from '@/domain/amounts/count';
import { isStandard, type Measure } from '@/domain/amounts/measures';
import { parseDay } from '@/domain/days/day';
import type { Food, IngredientUse, NamedPortion } from '@/domain/food/food';
import { perNutrient } from '@/domain/nutrition/nutrients';
import type { Column } from '../db/catalog';
import {
  either,
  isInstant,
  isJsonOf,
  isListOf,
  isOneOf,
  isPositiveWhole,
  isShaped,
  isText,
  isTextThat,
  isWhole,
  matches,
  nullable,
  optional,
  type Check,
} from './value-checks';

// These refuse what would break a screen. They are looser than the forms, since a backup that the app made
// must always restore.

const DECIMAL = /^\d{1,15}(\.\d{1,15})?$/;
const isPositiveCount = isTextThat(
  (text) => (DECIMAL.test(text) || !/^[\d.]*$/.test(text)) && countRatio(text as Count).top > 0n,
);
const isCount = either(matches(DECIMAL), isPositiveCount);
const isFigure: Check = (value) => typeof value === 'number' && value >= 0 && value < 1e18;

const isStandardMeasure = isTextThat((text) => isStandard(text as Measure) && !(text in Object.prototype));
const isServingMeasure = either(isStandardMeasure, matches(/^named:/));
const isSize = isShaped({ count: isPositiveCount, measure: isStandardMeasure });
const isPortions = isListOf(isShaped<NamedPortion>({ name: isText, size: isSize }));
const isIngredients = isListOf(isShaped<IngredientUse>({ productId: isText, amountMilli: isWhole }));

const isFood = isShaped<Omit<Food, 'priceMinor'>>({
  name: isText,
  unit: isOneOf('g', 'ml', 'pc'),
  pack: nullable(isSize),
  serving: isShaped({ count: isPositiveCount, measure: isServingMeasure }),
  nutrients: isShaped(perNutrient(() => nullable(isFigure))),
  portions: optional(isPortions),
  pieceGramsMilli: optional(isPositiveWhole),
  potGramsMilli: optional(isPositiveWhole),
  densityMilli: optional(isPositiveWhole),
  yieldMilli: optional(isPositiveWhole),
  priceDivisor: optional(isPositiveWhole),
  priceIsPartial: optional(isOneOf(true, false)),
  nutrientsArePartial: optional(isOneOf(true, false)),
  ingredients: optional(isIngredients),
});

/** Anything that is not a plain file name could reach outside the folder of photos. */
export const isPhotoName = matches(/^[\w-]{1,100}\.\w{1,5}$/);

/** For text columns, by "table.column". The first that matches holds. */
const TEXT_CHECKS: readonly (readonly [RegExp, Check])[] = [
  [/(\.day|Day)$/, isTextThat((text) => parseDay(text) !== null)],
  [/At$/, isInstant],
  [/^recipe\.portions$|Count$/, isPositiveCount],
  [/\.count$/, isCount],
  [/\.packMeasure$|^stockCorrection\.measure$/, isStandardMeasure],
  [/\.servingMeasure$/, isServingMeasure],
  [/^(purchase|listItem)\.measure$/, either(isStandardMeasure, isOneOf('package'))],
  [/(\.measure|Measure)$/, either(isServingMeasure, isOneOf('serving', 'package'))],
  [/\.food$/, isJsonOf(isFood)],
  [/\.portions$/, isJsonOf(isPortions)],
  [/\.photoFile$/, isPhotoName],
  [/\.barcode$/, matches(/^\d{14}$/)],
  [/\.labelBasis$/, isOneOf('per100', 'serving')],
  [/\.labelEnergy$/, isOneOf('kcal', 'kJ')],
  [/\.currencyCode$/, matches(/^[A-Z]{3}$/)],
  [/\.language$/, matches(/^[a-z]{2,3}(-[A-Z]{2})?$/)],
];

/** What each value of a column must be, nulls aside. Null for free text. */
export function checkOf(table: string, { name, type }: Column): Check | null {
  if (type === 'INTEGER') return isWhole;
  if (type === 'REAL') return isFigure;
  return TEXT_CHECKS.find(([pattern]) => pattern.test(`${table}.${name}`))?.[1] ?? null;
}
