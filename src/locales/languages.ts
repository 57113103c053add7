import { en } from './en';

/** Each is named in itself, and loaded when it is first used. */
export const LANGUAGES = {
  en: { name: 'English', load: async () => en },
} as const satisfies Record<string, { name: string; load: () => Promise<object> }>;

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string | null): code is Language {
  return code !== null && Object.hasOwn(LANGUAGES, code);
}
