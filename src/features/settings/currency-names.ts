import countryToCurrency from 'country-to-currency';
import { foldText } from '@/domain/text/fold';

export interface NamedCurrency {
  readonly code: string;
  readonly name: string;
}

/** Hermes has no Intl.DisplayNames, so the name is read off an amount that spells it out. */
export function currencyName(code: string, language: string): string {
  const one = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const name = one.replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The currency of every country by name, after those in `first`. */
export function allCurrencies(first: readonly string[], language: string): NamedCurrency[] {
  const named = (code: string): NamedCurrency => ({ code, name: currencyName(code, language) });
  const others = [...new Set<string>(Object.values(countryToCurrency))].filter(
    (code) => !first.includes(code),
  );
  const byName = new Intl.Collator(language).compare;
  return [...first.map(named), ...others.map(named).sort((a, b) => byName(a.name, b.name))];
}

/** Every word typed is in the name or the code. A code typed in full comes first. */
export function searchCurrencies(currencies: readonly NamedCurrency[], typed: string): NamedCurrency[] {
  const words = foldText(typed).split(/\s+/);
  const isTyped = ({ code }: NamedCurrency): number => Number(code === typed.trim().toUpperCase());
  return currencies
    .filter(({ code, name }) => words.every((word) => foldText(`${code} ${name}`).includes(word)))
    .sort((a, b) => isTyped(b) - isTyped(a));
}
