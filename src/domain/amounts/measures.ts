import { decimalRatio, type Ratio } from '../numbers/ratio';

/** What a food is measured in, and what its nutrients refer to. */
export type Unit = 'g' | 'ml' | 'pc';

// Each size is the measure's exact definition. A measure carries its region, so travel changes no amount.
const SIZES = {
  g: ['g', '1'],
  kg: ['g', '1000'],
  oz: ['g', '28.349523125'],
  lb: ['g', '453.59237'],
  ml: ['ml', '1'],
  l: ['ml', '1000'],
  flOzUs: ['ml', '29.5735295625'],
  cupUs: ['ml', '236.5882365'],
  tbspUs: ['ml', '14.78676478125'],
  tspUs: ['ml', '4.92892159375'],
  flOzUk: ['ml', '28.4130625'],
  cupMetric: ['ml', '250'],
  tbspMetric: ['ml', '15'],
  tspMetric: ['ml', '5'],
  pc: ['pc', '1'],
  /** What the pot of a recipe is counted in. */
  portion: ['pc', '1'],
} as const satisfies Record<string, readonly [Unit, string]>;

/** A measure whose size is the same for every food. */
export type StandardMeasure = keyof typeof SIZES;

/** A portion that one food defines, such as "named:slice". */
export type NamedMeasure = `named:${string}`;

export type Measure = StandardMeasure | NamedMeasure | 'serving' | 'package';

export function isStandard(measure: Measure): measure is StandardMeasure {
  return measure in SIZES;
}

export function isNamed(measure: Measure): measure is NamedMeasure {
  return measure.startsWith('named:');
}

export function namedMeasure(name: string): NamedMeasure {
  return `named:${name}`;
}

export function portionName(measure: NamedMeasure): string {
  return measure.slice('named:'.length);
}

export function unitOf(measure: StandardMeasure): Unit {
  return SIZES[measure][0];
}

/** The size in the measure's own unit: grams, millilitres or pieces. */
export function standardSize(measure: StandardMeasure): Ratio {
  return decimalRatio(SIZES[measure][1]);
}

export type MeasureSystem = 'us' | 'metric';

export function measureSystemOf(region: string | null): MeasureSystem {
  return region !== null && ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR'].includes(region) ? 'us' : 'metric';
}

/** The standard measures on offer in a region, the likeliest first. */
export const REGIONAL_MEASURES: Record<MeasureSystem, readonly StandardMeasure[]> = {
  us: ['g', 'oz', 'lb', 'kg', 'ml', 'flOzUs', 'cupUs', 'tbspUs', 'tspUs', 'l', 'pc'],
  metric: ['g', 'kg', 'oz', 'lb', 'ml', 'l', 'tbspMetric', 'tspMetric', 'cupMetric', 'flOzUk', 'pc'],
};
