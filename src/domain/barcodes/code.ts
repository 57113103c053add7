import { accept, refuse, type Parsed } from '../numbers/parsed';
import { expandUpcE, hasRightCheckDigit, padToGtin, readingsOf, type Gtin } from './gtin';

/** A barcode as it was scanned or typed. */
export interface Code {
  /** The digits to show. They read back as the first reading. */
  readonly digits: string;
  /** What the digits can mean, the likeliest first. */
  readonly readings: readonly [Gtin, ...Gtin[]];
}

export type CodeProblem = 'required' | 'notABarcode';

/** Packs print their digits in groups, so spaces and hyphens are let through. */
export function parseCode(typed: string): Parsed<Code, CodeProblem> {
  const digits = typed.replace(/[\s-]/g, '');
  if (typed.trim() === '') return refuse('required');
  return /^\d{8,14}$/.test(digits) ? accept({ digits, readings: readingsOf(digits) }) : refuse('notABarcode');
}

/** The shortest usual spelling that can mean nothing else. */
export function codeOf(gtin: Gtin): Code {
  const spellings = [8, 12, 13].map((length) => gtin.slice(-length));
  return { digits: spellings.find((digits) => readingsOf(digits)[0] === gtin) ?? gtin, readings: [gtin] };
}

export function looksMistyped({ readings }: Code): boolean {
  return !readings.some(hasRightCheckDigit);
}

/** What a camera reports for one frame. */
export interface Sighting {
  readonly data: string;
  readonly type: string;
}

/**
 * Null for a misread. Phones pass UPC-E through as eight digits, many of which are a valid EAN-8 too,
 * so the symbology decides. The browser's decoder has expanded it already.
 */
export function gtinOfSighting({ data, type }: Sighting): Gtin | null {
  if (type === 'upc_e' && data.length === 8) return expandUpcE(data);
  return /^(\d{8}|\d{12,13})$/.test(data) && hasRightCheckDigit(data) ? padToGtin(data) : null;
}

/**
 * The digits that stay the same from one weighed tray to the next: the prefix 02 or 20–29 and the five
 * of the item. The rest is the price or the weight. Null for any other code.
 */
export function weighedItemOf(gtin: Gtin): string | null {
  return /^0(?:02|2\d)\d{5}/.exec(gtin)?.[0] ?? null;
}
