import { foldText } from '../text/fold';

// Spaces, ASCII symbols and the common typographic ones. Hermes is slow with Unicode property classes.
const SEPARATORS = /[^a-z0-9\u00e0-\u1fff\u3040-\ufdff]+/;

/** The folded words of a name or a query. "Kellogg's" is one word, and symbols are no part of any. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/['’´`](?=s\b)/g, '')
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

const ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/(..[^s])[sx]$/, '$1'],
  [/(..(?:[sxzoln]|[cs]h))es$/, '$1'],
  [/(..)ies?$/, '$1y'],
  [/(...o)e$/, '$1'],
  [/(.(?:l|[eo]a))ves$/, '$1f'],
  [/(...(?:e|el))n$/, '$1'],
  [/^(ge...+(?:t|en))e[nrs]?$/, '$1'],
  [/(..[^s])$/, '$1s'],
  [/(.(?:[sxzo]|[cs]h))$/, '$1es'],
  [/(.[^aeiou])y$/, '$1ies'],
  [/(.(?:l|[eo]a))f$/, '$1ves'],
];

/** What a word may look like in the other number, in the app's languages. Some forms are not words. */
export function otherNumbersOf(word: string): string[] {
  return ENDINGS.filter(([ending]) => ending.test(word)).map(([ending, other]) =>
    word.replace(ending, other),
  );
}
