import type { Brand } from '../numbers/brand';

/** A barcode as 14 digits. Every spelling of one code has the same GTIN. */
export type Gtin = Brand<string, 'Gtin'>;

export function padToGtin(digits: string): Gtin {
  return digits.padStart(14, '0') as Gtin;
}

export function hasRightCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let fromEnd = 0; fromEnd < digits.length; fromEnd++) {
    sum += Number(digits[digits.length - 1 - fromEnd]) * (fromEnd % 2 === 1 ? 3 : 1);
  }
  return sum % 10 === 0;
}

/** The UPC-A that eight digits stand for as UPC-E, or null where they cannot be one. */
export function expandUpcE(digits: string): Gtin | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const kind = Number(digits[6]);
  // The seventh digit says where the run of zeros was cut out.
  const body =
    kind <= 2
      ? `${digits.slice(0, 3)}${kind}0000${digits.slice(3, 6)}`
      : kind <= 4
        ? `${digits.slice(0, kind + 1)}00000${digits.slice(kind + 1, 6)}`
        : `${digits.slice(0, 6)}0000${kind}`;
  const upcA = body + digits.slice(7);
  return hasRightCheckDigit(upcA) ? padToGtin(upcA) : null;
}

/** What digits of unknown symbology can mean, the likeliest first. Eight digits may be UPC-E or EAN-8. */
export function readingsOf(digits: string): [Gtin, ...Gtin[]] {
  const plain = padToGtin(digits);
  const expanded = expandUpcE(digits);
  if (expanded === null) return [plain];
  return hasRightCheckDigit(digits) ? [expanded, plain] : [expanded];
}
