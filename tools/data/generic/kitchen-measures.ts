import { standardSize, type MeasureSystem, type StandardMeasure } from '@/domain/amounts/measures';
import { milli, type Milli } from '@/domain/amounts/quantity';
import { approximate } from '@/domain/numbers/ratio';

const KITCHEN_MEASURES = new Map<string, Record<MeasureSystem, StandardMeasure>>([
  ['cup', { us: 'cupUs', metric: 'cupMetric' }],
  ['tbsp', { us: 'tbspUs', metric: 'tbspMetric' }],
  ['tsp', { us: 'tspUs', metric: 'tspMetric' }],
  ['floz', { us: 'flOzUs', metric: 'flOzUk' }],
]);

export function kitchenMeasure(word: string, system: MeasureSystem): StandardMeasure | undefined {
  return KITCHEN_MEASURES.get(word)?.[system];
}

export const milliOf = (value: number): Milli => milli(Math.round(value * 1000));

/** Grams per millilitre, from the weight of one of SR28's cups or spoons, which are US ones. */
export function densityOf(word: string, gramsEach: number): Milli | undefined {
  const measure = kitchenMeasure(word, 'us');
  return measure && milliOf(gramsEach / approximate(standardSize(measure)));
}
