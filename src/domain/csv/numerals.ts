import { parseDecimal, type NumberMarks } from '../numbers/decimal';

export type DecimalMark = NumberMarks['decimal'];

/** The marks of the plain decimal text that `readNumeral` gives. */
export const PLAIN_MARKS: NumberMarks = { decimal: '.', group: ' ' };

/** A cell split around its number: "$3.49", "0,21 €", "2.00 slice". */
export interface Figure {
  readonly before: string;
  readonly numeral: string;
  readonly after: string;
}

const FIGURE = /^(\D*?)\s?([.,]?\d(?:[\d.,]|[\s'’]\d{3}(?![\d/]))*(?:E[+-]?\d{1,2})?)(.*)$/i;
const MAX_FIGURE_LENGTH = 300;

export function figureOf(cell: string): Figure | null {
  if (cell.length > MAX_FIGURE_LENGTH) return null;
  // Only digits and signs are narrowed, since NFKC would turn "1½" into "11⁄2".
  const narrow = cell.replace(/[\uff00-\uffef]/g, (wide) => wide.normalize('NFKC'));
  const [, before = '', numeral, after = ''] = FIGURE.exec(narrow) ?? [];
  return numeral === undefined ? null : { before, numeral, after: after.trim() };
}

/** "1.234" and "1,234" may each be a thousand and more, or one and a bit. */
export function isAmbiguous(numeral: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(numeral);
}

export function otherMark(mark: string): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** The decimal mark that a numeral shows by itself, if it shows one. */
export function decimalMarkOf(numeral: string): DecimalMark | null {
  const marks = numeral.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (last === undefined || isAmbiguous(numeral)) return null;
  return marks.length > 1 && marks[0] === last ? otherMark(last) : (last as DecimalMark);
}

const MAX_DECIMALS = 30;

/** Plain decimal text, or null. `fileMark` settles only what the numeral itself leaves open. */
export function readNumeral(numeral: string, fileMark: DecimalMark): string | null {
  if (/e/i.test(numeral)) {
    const value = Number(numeral.replace(',', '.'));
    return value < 1e15 ? value.toFixed(10) : null;
  }
  const decimal = decimalMarkOf(numeral) ?? fileMark;
  const parsed = parseDecimal(
    numeral.replace(/[\s'’]/g, ''),
    { decimal, group: otherMark(decimal) },
    MAX_DECIMALS,
  );
  return parsed.ok ? parsed.value : null;
}
