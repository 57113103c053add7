import countryToCurrency from 'country-to-currency';
import { currencyOf } from '@/domain/money/currency';
import type { Currency } from '@/domain/money/money';
import type { DeviceLocale } from './device-locale';

type LocaleWithWeeks = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Chromium on Linux can report "en-US@posix", which Intl refuses. */
function validTag(tag: string): string {
  return tag.replace(/@.*/, '');
}

export function deviceLocale(): DeviceLocale {
  const tag = validTag(navigator.language);
  const locale: LocaleWithWeeks = new Intl.Locale(tag).maximize();
  return {
    tag,
    languages: navigator.languages.map((language) => new Intl.Locale(validTag(language)).language),
    region: locale.region ?? null,
    // Intl counts Sunday as 7.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}

/** A browser knows no currency, so it follows from the region. */
export function deviceCurrency(): Currency {
  const { tag, region } = deviceLocale();
  const currencies: Record<string, string | undefined> = countryToCurrency;
  return currencyOf(currencies[region ?? ''] ?? 'USD', tag);
}

/** Screen readers choose their voice by this, and the browser whether to offer a translation. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
