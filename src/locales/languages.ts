import { en } from './en';
import { withMillions, type Strings } from './plurals';

/** Each is named in itself, and loaded when it is first used. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => en },
  de: { name: 'Deutsch', load: async () => (await import('./de')).de },
  es: { name: 'Español', load: async () => withMillions((await import('./es')).es) },
  fr: { name: 'Français', load: async () => withMillions((await import('./fr')).fr) },
} as const satisfies Record<string, { name: string; load: () => Promise<Strings> }>;

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string | null): code is Language {
  return code !== null && Object.hasOwn(LANGUAGES, code);
}
