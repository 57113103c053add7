import type { TFunction } from 'i18next';
import { measureSystemOf, type MeasureSystem } from '@/domain/amounts/measures';
import { i18n, languageFor, switchLanguage } from '@/locales/i18n';
import type { Language } from '@/locales/languages';
import { declareLanguage, deviceCurrency, deviceLocale } from '@/platform/locale';
import type { Settings } from '@/store/settings/settings';
import { createFormatter, type Formatter } from './formatter';

/** What the settings and the device together say about how to show things. */
export interface Preferences {
  readonly settings: Settings;
  /** True for the moment before the diary's own settings are read. Nothing stored may be shown with these. */
  readonly areGuessed: boolean;
  readonly format: Formatter;
  /** For parts that are drawn by the dozen, where `useTranslation` would cost more than the drawing. */
  readonly t: TFunction;
  readonly language: Language;
  /** The device's BCP 47 tag. */
  readonly locale: string;
  readonly measureSystem: MeasureSystem;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
}

/** Loads and switches to the language too. With no settings yet, it goes by the device. */
export async function applyPreferences(stored: Settings | undefined): Promise<Preferences> {
  const settings = stored ?? { currency: deviceCurrency(), energyUnit: 'kcal', language: null };
  const { tag, languages, region, firstWeekday } = deviceLocale();
  const language = languageFor(settings.language, languages);
  await switchLanguage(language);
  declareLanguage(language);
  const dateLocale = settings.language === null ? tag : [language, region].filter(Boolean).join('-');
  const { currency, energyUnit } = settings;
  const t = i18n.getFixedT(language);
  const format = createFormatter({
    locale: tag,
    dateLocale,
    currency,
    energyUnit,
    t,
  });
  // A count in a sentence is written like every other number: by the device's locale, whatever the language.
  i18n.services.formatter?.add('number', (value: number) => format.number(value, 3));
  return {
    settings,
    areGuessed: stored === undefined,
    format,
    t,
    language,
    locale: tag,
    measureSystem: measureSystemOf(region),
    firstWeekday,
  };
}
