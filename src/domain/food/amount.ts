import { countRatio } from '../amounts/count';
import {
  isNamed,
  namedMeasure,
  portionName,
  REGIONAL_MEASURES,
  standardSize,
  unitOf,
  type Measure,
  type MeasureSystem,
  type Unit,
} from '../amounts/measures';
import { milliRatio, type Quantity } from '../amounts/quantity';
import { over, ratio, times, type Ratio } from '../numbers/ratio';
import type { Food } from './food';

/** The parts of a food that say how large its measures are. */
export type Measurable = Pick<
  Food,
  | 'unit'
  | 'pack'
  | 'serving'
  | 'portions'
  | 'pieceGramsMilli'
  | 'potGramsMilli'
  | 'densityMilli'
  | 'yieldMilli'
>;

function gramsPer(food: Measurable, unit: Unit): Ratio | null {
  if (unit === 'g') return ratio(1);
  if (unit === 'pc' && food.potGramsMilli !== undefined && food.pack) {
    return over(milliRatio(food.potGramsMilli), countRatio(food.pack.count));
  }
  const grams = unit === 'ml' ? food.densityMilli : food.pieceGramsMilli;
  return grams === undefined ? null : milliRatio(grams);
}

/** How much there is to eat in one package, in the food's unit. */
export function packageAmount(food: Measurable): Ratio | null {
  const asSold = food.pack && amountOf(food, food.pack);
  // Four chicken breasts are still four once they are cooked.
  if (!asSold || food.yieldMilli === undefined || food.pack?.measure === 'pc') return asSold;
  return times(asSold, milliRatio(food.yieldMilli));
}

function sizeOf(food: Measurable, measure: Measure): Ratio | null {
  if (measure === 'serving') return amountOf(food, food.serving);
  if (measure === 'package') return packageAmount(food);
  if (isNamed(measure)) {
    const portion = food.portions?.find(({ name }) => name === portionName(measure));
    return portion ? amountOf(food, portion.size) : null;
  }
  if (unitOf(measure) === food.unit) return standardSize(measure);
  const from = gramsPer(food, unitOf(measure));
  const to = gramsPer(food, food.unit);
  return from && to && over(times(standardSize(measure), from), to);
}

/** The exact amount in the food's unit, or null where the food does not say how to convert. */
export function amountOf(food: Measurable, { count, measure }: Quantity): Ratio | null {
  const size = sizeOf(food, measure);
  return size && times(countRatio(count), size);
}

/** Every measure that works for this food, the likeliest first. */
export function measuresOf(food: Measurable, system: MeasureSystem): Measure[] {
  const named = (food.portions ?? []).map(({ name }) => namedMeasure(name));
  const measures = new Set<Measure>([
    food.serving.measure,
    ...named,
    food.unit,
    'serving',
    'package',
    ...REGIONAL_MEASURES[system],
  ]);
  if (food.serving.measure === 'portion') {
    measures.delete('pc');
    measures.delete('serving');
  }
  return [...measures].filter((measure) => sizeOf(food, measure) !== null);
}
