import type { Currency } from './money';

// ISO 4217 minor units. They are listed here because Intl gives what is usually shown, which changes
// between system versions, and stored amounts depend on this figure.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';

/** The currency with the symbol that this locale writes for it. */
export function currencyOf(code: string, locale: string): Currency {
  const decimals = NO_DECIMALS.includes(code) ? 0 : THREE_DECIMALS.includes(code) ? 3 : 2;
  const zero = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: code,
    numberingSystem: 'latn',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(0);
  return { code, decimals, symbol: zero.replace(/[0\u200e\u200f]/g, '').trim() };
}
