export interface Strings {
  readonly [key: string]: string | Strings;
}

/**
 * French and Spanish have a plural form "many" for whole millions, and without it i18next would answer in
 * English. No count in a diary is worth a wording of its own for that, so it reads as the usual plural.
 */
export function withMillions(strings: Strings): Strings {
  return Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]): [string, string | Strings][] => {
      if (typeof value !== 'string') return [[key, withMillions(value)]];
      const keys = key.endsWith('_other') ? [key, key.replace(/_other$/, '_many')] : [key];
      return keys.map((form) => [form, value]);
    }),
  );
}
