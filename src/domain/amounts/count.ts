import type { Brand } from '../numbers/brand';
import { parseDecimal, type NumberMarks, type NumberProblem } from '../numbers/decimal';
import { accept, refuse, type Parsed } from '../numbers/parsed';
import { decimalRatio, exceeds, plus, ratio, type Ratio } from '../numbers/ratio';

/** How many of a measure, as it was typed but free of any locale: "60", "0.186", "1 1/2", "½". */
export type Count = Brand<string, 'Count'>;

export const MAX_COUNT = 10_000;

/** A computed count, to the nearest thousandth. */
export function countOf(value: number): Count {
  return String(Number(value.toFixed(3))) as Count;
}

function fractionRatio(text: string): Ratio | null {
  const spelled = text.replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2').normalize('NFKC');
  const match = /^(?:(\d{1,6}) )?(\d{1,4}) ?[/⁄] ?([1-9]\d{0,2})$/.exec(spelled);
  if (!match) return null;
  const [, whole = '0', top = '', bottom = ''] = match;
  return plus(ratio(Number(whole)), ratio(Number(top), Number(bottom)));
}

export function countRatio(count: Count): Ratio {
  return /^[\d.]+$/.test(count) ? decimalRatio(count) : (fractionRatio(count) ?? ratio(0));
}

export function parseCount(
  typed: string,
  marks: NumberMarks,
  max: number = MAX_COUNT,
): Parsed<Count, NumberProblem> {
  const text = typed.trim().replace(/\s+/g, ' ');
  const parsed = fractionRatio(text) ? accept(text) : parseDecimal(text, marks, 3);
  if (!parsed.ok) return parsed;
  const count = parsed.value as Count;
  const value = countRatio(count);
  if (value.top === 0n) return refuse('zero');
  return exceeds(value, ratio(max)) ? refuse('tooLarge') : accept(count);
}

export function countField(count: Count, marks: NumberMarks): string {
  return count.replace('.', marks.decimal);
}
