import { getCalendars, getLocales } from 'expo-localization';
import { currencyOf } from '@/domain/money/currency';
import type { Currency } from '@/domain/money/money';
import type { DeviceLocale } from './device-locale';

export function deviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ languageTag, languageCode, regionCode }] = locales;
  // Both systems count Sunday as 1.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;
  return {
    // On iOS the region is a setting of its own, and it is the region that decides how numbers look.
    tag: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    languages: locales.flatMap((locale) => locale.languageCode ?? []),
    region: regionCode,
    firstWeekday,
  };
}

export function deviceCurrency(): Currency {
  return currencyOf(getLocales()[0].currencyCode ?? 'USD', deviceLocale().tag);
}

/** A phone has no setting for the language of a whole screen, so its screen reader keeps the device's. */
export function declareLanguage(_language: string): void {}
