import type { Brand } from '../numbers/brand';
import { parseDecimal, type NumberMarks, type NumberProblem } from '../numbers/decimal';
import { accept, refuse, type Parsed } from '../numbers/parsed';
import { decimalRatio, ratio, roundHalfUp, times, type Ratio } from '../numbers/ratio';

/** Money in the currency's smallest unit: cents, yen, fils. */
export type Minor = Brand<number, 'Minor'>;

export interface Currency {
  /** ISO 4217. */
  readonly code: string;
  readonly decimals: number;
  readonly symbol: string;
}

export function minor(wholeNumber: number): Minor {
  return wholeNumber as Minor;
}

export function roundToMinor(exact: Ratio): Minor {
  return minor(roundHalfUp(exact));
}

/** Currencies in which a basket of groceries can pass 99,999. */
const LARGE_PRICES = new Set(
  'AMD ARS BIF CDF CLP COP CRC GNF HUF IDR IQD IRR KHR KRW KZT LAK LBP MGA MMK MNT MWK NGN PYG RWF SLL SOS SSP SYP TZS UGX UZS VES VND XAF XOF'.split(
    ' ',
  ),
);

export function maxPrice({ code, decimals }: Currency): Minor {
  const wholeDigits = LARGE_PRICES.has(code) ? 8 : 5;
  return minor(10 ** (wholeDigits + decimals) - 1);
}

const SIGNS = /^(?:[A-Z]{0,2}\$|[¢£¤¥฿\u20a0-\u20cf])|(?:\$|[¢£¤¥฿\u20a0-\u20cf])$/;

function withoutSymbol(typed: string, { symbol, code }: Currency): string {
  const text = typed.trim();
  for (const sign of [code, symbol].filter(Boolean)) {
    if (text.slice(0, sign.length).toLowerCase() === sign.toLowerCase()) return text.slice(sign.length);
    if (text.slice(-sign.length).toLowerCase() === sign.toLowerCase()) return text.slice(0, -sign.length);
  }
  return text.replace(SIGNS, '');
}

export function parseMoney(
  typed: string,
  marks: NumberMarks,
  currency: Currency,
): Parsed<Minor, NumberProblem> {
  const decimal = parseDecimal(withoutSymbol(typed, currency), marks, currency.decimals);
  if (!decimal.ok) return decimal;
  const amount = roundToMinor(times(decimalRatio(decimal.value), ratio(10 ** currency.decimals)));
  return amount > maxPrice(currency) ? refuse('tooLarge') : accept(amount);
}

/** The text for a field or a file: every decimal, no symbol and no grouping. */
export function moneyField(amount: Minor | null, marks: NumberMarks, { decimals }: Currency): string {
  if (amount === null) return '';
  const digits = String(amount).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : digits.slice(0, -decimals) + marks.decimal + digits.slice(-decimals);
}
