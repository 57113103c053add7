import { standardSize, unitOf, type StandardMeasure } from '@/domain/amounts/measures';
import { approximate } from '@/domain/numbers/ratio';
import { foldText } from '@/domain/text/fold';

export interface Size {
  readonly count: number;
  readonly measure: StandardMeasure;
}

// The labels' own words, and the trade codes of USDA's files (ONZ, OZA, LBR, GRM, MLT).
const UNITS: readonly (readonly [string, StandardMeasure, number])[] = [
  ['fl\\.? ?oz|fluid ounces?|oza', 'flOzUs', 1],
  ['gal|gallons?|gll', 'flOzUs', 128],
  ['qt|quarts?', 'flOzUs', 32],
  ['pt|pints?', 'flOzUs', 16],
  ['oz|onz|ounces?', 'oz', 1],
  ['lbs?|lbr|pounds?', 'lb', 1],
  ['kgs?|kgm|kilos?|kilogram(?:me)?s?|кг', 'kg', 1],
  ['g|grs?|grm|gms?|gram(?:m|me|o)?s?|г', 'g', 1],
  ['ml|mlt|millilit(?:er|re)s?|мл', 'ml', 1],
  ['cl', 'ml', 10],
  ['dl', 'ml', 100],
  ['l|ltr?|lit(?:er|re|ro)s?|л', 'l', 1],
];

const NUMBER = String.raw`(?:\d+ )?\d{1,2}/\d{1,2}|[1-9] \d00|\d*[.,]?\d+`;
const SIZE = new RegExp(
  String.raw`(?:(?<before>\d+) ?(?:[a-z]+ )?(?:[x×*]|de |of |a ) ?)?` +
    `(?<number>${NUMBER}) ?(?:${UNITS.map(([words], at) => `(?<unit${at}>${words})`).join('|')})(?![a-wyzа-я])` +
    String.raw`(?: ?[x×*] ?(?<after>\d+)(?![\d.,]* ?(?:g|ml|oz)))?`,
  'g',
);
const MAX_TEXT_LENGTH = 120;
const METRIC: readonly StandardMeasure[] = ['g', 'kg', 'ml', 'l'];

function valueOf(text: string, mayBeGrouped: boolean): number {
  const fraction = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(text);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  const isGrouped = mayBeGrouped && /^[1-9][., ]\d{3}$/.test(text);
  return Number(isGrouped ? text.replace(/\D/, '') : text.replace(',', '.'));
}

/** In grams or millilitres. */
export function amountOfSize({ count, measure }: Size): number {
  return count * approximate(standardSize(measure));
}

/** The sizes that a text such as "32 oz/2 lbs/907 g" or "6 x 33 cl" states, the most exact first. */
export function sizesIn(text: string, of: 'package' | 'serving'): Size[] {
  const sizes: Size[] = [];
  for (const { groups = {} } of foldText(text.slice(0, MAX_TEXT_LENGTH)).matchAll(SIZE)) {
    const [, measure = 'g', factor = 1] = UNITS.find((_, at) => groups[`unit${at}`] !== undefined) ?? [];
    // No package holds 1.000 g, but a serving can be 1.125 g.
    const mayBeGrouped = of === 'package' && factor === 1 && (measure === 'g' || measure === 'ml');
    const count =
      valueOf(groups.number ?? '', mayBeGrouped) * factor * Number(groups.before ?? groups.after ?? 1);
    const previous = sizes.at(-1);
    if (previous?.measure === 'lb' && measure === 'oz' && count < 16 && Number.isInteger(previous.count)) {
      // "1 lb 4 oz" is one weight.
      sizes.splice(-1, 1, { count: previous.count * 16 + count, measure });
    } else if (count > 0 && Number.isFinite(count)) sizes.push({ count, measure });
  }
  return [true, false].flatMap((isMetric) =>
    sizes.filter(({ measure }) => METRIC.includes(measure) === isMetric),
  );
}

/** The first of the sizes that is a weight, or a volume. On a drink, plain ounces are fluid ones. */
export function sizeIn(sizes: readonly Size[], unit: 'g' | 'ml'): Size | undefined {
  const exact = sizes.find(({ measure }) => unitOf(measure) === unit);
  if (exact || unit === 'g' || sizes.some(({ measure }) => measure !== 'oz')) return exact;
  return sizes[0] && { count: sizes[0].count, measure: 'flOzUs' };
}
