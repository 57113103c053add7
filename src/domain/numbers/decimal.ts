import { accept, refuse, type Parsed } from './parsed';

/** The marks with which a locale, or a file, writes numbers. */
export interface NumberMarks {
  readonly decimal: '.' | ',';
  readonly group: string;
}

export type NumberProblem = 'required' | 'notANumber' | 'tooPrecise' | 'tooLarge' | 'zero';

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:_\d{3})+)(?:[.,](\d*))?$/;

/** Keyboards have no narrow space or curly apostrophe, so their plain twins group too. */
function markGroups(text: string, group: string): string {
  if (/\s/.test(group)) return text.replace(/\s/g, '_');
  if (/['’]/.test(group)) return text.replace(/['’]/g, '_');
  return text.split(group).join('_');
}

/**
 * The one reader of typed numbers. It gives plain decimal text ("1234.5"), so nothing is lost to floats.
 * A comma and a dot are both decimal marks, except where the locale's own mark groups thousands.
 */
export function parseDecimal(
  typed: string,
  marks: NumberMarks,
  maxDecimals: number,
): Parsed<string, NumberProblem> {
  const text = typed.trim();
  if (text === '') return refuse('required');
  if (text.includes('_') || !/\d/.test(text)) return refuse('notANumber');
  const match = GROUPED.exec(markGroups(text, marks.group)) ?? PLAIN.exec(text);
  if (!match) return refuse('notANumber');
  const [, digits = '', decimals = ''] = match;
  const whole = digits.replace(/_/g, '').replace(/^0+/, '') || '0';
  if (/[1-9]/.test(decimals.slice(maxDecimals))) return refuse('tooPrecise');
  const fraction = decimals.slice(0, maxDecimals).replace(/0+$/, '');
  return accept(fraction ? `${whole}.${fraction}` : whole);
}

const NUMBER_DECIMALS = 3;

/** A typed figure from 0 to `max`, such as a nutrient or a goal. */
export function parseNumber(typed: string, marks: NumberMarks, max: number): Parsed<number, NumberProblem> {
  const decimal = parseDecimal(typed, marks, NUMBER_DECIMALS);
  if (!decimal.ok) return decimal;
  const value = Number(decimal.value);
  return value > max ? refuse('tooLarge') : accept(value);
}

/** Blank means unknown, or none. */
export function orBlank<Value>(parsed: Parsed<Value, NumberProblem>): Parsed<Value | null, NumberProblem> {
  return !parsed.ok && parsed.problem === 'required' ? accept(null) : parsed;
}

export function aboveZero<Value extends number>(
  parsed: Parsed<Value, NumberProblem>,
): Parsed<Value, NumberProblem> {
  return parsed.ok && parsed.value === 0 ? refuse('zero') : parsed;
}

/** Fields hold no grouping marks, so their text reads back unchanged. */
export function numberField(value: number | null, marks: NumberMarks): string {
  return value === null ? '' : String(Number(value.toFixed(NUMBER_DECIMALS))).replace('.', marks.decimal);
}

export function marksOfLocale(locale: string): NumberMarks {
  // Hermes has no formatToParts on iOS, so the marks are read off a sample.
  const sample = new Intl.NumberFormat(locale, { numberingSystem: 'latn' }).format(1234567.8);
  const [, group = ',', decimal] = /4(\D?)567(\D)8/.exec(sample) ?? [];
  return { decimal: decimal === ',' ? ',' : '.', group: group || ' ' };
}
