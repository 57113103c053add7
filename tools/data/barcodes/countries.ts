import { wordsOf } from '@/domain/search/words';

// Where Open Food Facts' tag is not the country's usual English name.
const TAGS: Record<string, string> = { CZ: 'czech-republic', TR: 'turkey', HK: 'hong-kong' };
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const slug = (name: string): string => wordsOf(name.replace('&', 'and')).join('-');

/** Open Food Facts' tag for a country's two-letter code, its English name, or that tag itself. */
export function countryTag(typed: string): string {
  if (typed.startsWith('en:')) return typed;
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const wanted = slug(typed === 'usa' || typed === 'USA' ? 'us' : typed);
  for (const code of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    const name = names.of(code);
    const tag = name && (TAGS[code] ?? slug(name));
    if (name && [code.toLowerCase(), slug(name), tag].includes(wanted)) return `en:${tag}`;
  }
  throw new Error(`"${typed}" is not a country. Give a code or an English name, such as us or germany.`);
}
