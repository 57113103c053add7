import { measureOfWord } from '../amounts/measure-words';
import { isNamed, namedMeasure, portionName, type Measure, type MeasureSystem } from '../amounts/measures';
import { plainWords } from './words';

// An export says which cup it means, so that it reads the same in every region.
const REGIONAL_WORDS: Partial<Record<Measure, string>> = {
  flOzUs: 'US fl oz',
  cupUs: 'US cup',
  tbspUs: 'US tbsp',
  tspUs: 'US tsp',
  flOzUk: 'UK fl oz',
  cupMetric: 'metric cup',
  tbspMetric: 'metric tbsp',
  tspMetric: 'metric tsp',
};

const REGIONAL_MEASURE_OF = new Map(
  Object.entries(REGIONAL_WORDS).map(([measure, word = '']) => [plainWords(word), measure as Measure]),
);

/** Any word that is no known measure, such as "slice", is a portion of that food. */
export function readUnit(word: string, system: MeasureSystem): Measure {
  const bracketed = /^\[(.*)\]$/.exec(word)?.[1];
  if (bracketed !== undefined) return namedMeasure(bracketed);
  const words = plainWords(word);
  return REGIONAL_MEASURE_OF.get(words) ?? measureOfWord(words, system) ?? namedMeasure(word);
}

/** A food's own portion goes in brackets where it would be taken for a measure: its "[cup]" has its own size. */
export function unitWord(measure: Measure): string {
  if (!isNamed(measure)) return REGIONAL_WORDS[measure] ?? measure;
  const name = portionName(measure);
  return readUnit(name, 'us') === measure ? name : `[${name}]`;
}
