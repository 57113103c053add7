import type { Currency } from '../money/money';
import type { Figure } from './numerals';

const SIGN =
  /^(?:[A-Z]{3}|[A-Z]{0,2}[$£¤¥฿\u20a0-\u20cf]|[Kk]r\.?|Fr\.?|Rs\.?|zł|Kč|Ft|lei|Rp|RM|R|円|元|원)$/;

/** The currency sign or code beside a figure: empty with none, and null where other text stands there. */
export function signOf({ before, after }: Figure, currency: Currency): string | null {
  const sign = before + after;
  return sign === '' || SIGN.test(sign) || sign === currency.symbol ? sign : null;
}

/** "$" fits any dollar, so it is not foreign to a diary in "CA$". */
export function isForeign(sign: string, { code, symbol }: Currency): boolean {
  if (sign === '' || sign.toUpperCase() === code || symbol.includes(sign)) return false;
  return sign !== code.slice(0, 2) + symbol;
}
