import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { isLanguage, LANGUAGES, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Strings end up in text views, never in markup.
  interpolation: { escapeValue: false },
});

/** The chosen language, or else the first of the device's that the app has. */
export function languageFor(chosen: string | null, deviceLanguages: readonly string[]): Language {
  return [chosen, ...deviceLanguages].find(isLanguage) ?? 'en';
}

export async function switchLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', await LANGUAGES[language].load());
  }
  if (i18n.language !== language) await i18n.changeLanguage(language);
}
