import { measureOfWord } from '../amounts/measure-words';
import {
  isNamed,
  namedMeasure,
  portionName,
  type Measure,
  type MeasureSystem,
  type NamedMeasure,
} from '../amounts/measures';
import { plainWords } from './words';

// An export says which cup it means, so that it reads the same in every region.
const WORDS: Record<Exclude<Measure, NamedMeasure>, string> = {
  g: 'g',
  kg: 'kg',
  oz: 'oz',
  lb: 'lb',
  ml: 'ml',
  l: 'l',
  pc: 'pc',
  serving: 'serving',
  package: 'package',
  portion: 'recipe portion',
  flOzUs: 'US fl oz',
  cupUs: 'US cup',
  tbspUs: 'US tbsp',
  tspUs: 'US tsp',
  flOzUk: 'UK fl oz',
  cupMetric: 'metric cup',
  tbspMetric: 'metric tbsp',
  tspMetric: 'metric tsp',
};

const MEASURE_OF = new Map(
  Object.entries(WORDS).map(([measure, word]) => [plainWords(word), measure as Measure]),
);

/** Any word that is no known measure, such as "slice", is a portion of that food. */
export function readUnit(word: string, system: MeasureSystem): Measure {
  const bracketed = /^\[(.*)\]$/.exec(word)?.[1];
  if (bracketed !== undefined) return namedMeasure(bracketed);
  const words = plainWords(word);
  return MEASURE_OF.get(words) ?? measureOfWord(words, system) ?? namedMeasure(word);
}

/** A food's own portion goes in brackets where it would be taken for a measure: its "[cup]" has its own size. */
export function unitWord(measure: Measure): string {
  if (!isNamed(measure)) return WORDS[measure];
  const name = portionName(measure);
  return readUnit(name, 'us') === measure ? name : `[${name}]`;
}
