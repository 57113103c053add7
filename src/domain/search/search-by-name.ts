import { foldText } from '../text/fold';
import { fitOf, termsOf } from './query';
import { matcherFor, ranked } from './score';
import { wordsOf } from './words';

const MIN_TYPO_LENGTH = 4;

// Folding is the slow part, and the same names come back with every keystroke.
const MAX_REMEMBERED = 30_000;
const remembered = new Map<string, string[]>();

function rememberedWordsOf(text: string): string[] {
  let words = remembered.get(text);
  if (!words) {
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    remembered.set(text, (words = wordsOf(text)));
  }
  return words;
}

/**
 * For thousands of items: gives a search that goes through their different words, and keeps the items that
 * `searchByName` could find, in their order.
 */
export function shortlister<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (query: string) => readonly Item[] {
  const placesOfWord = new Map<string, number[]>();
  items.forEach((item, place) => {
    for (const word of rememberedWordsOf(textOf(item))) {
      const places = placesOfWord.get(word);
      if (places) places.push(place);
      else placesOfWord.set(word, [place]);
    }
  });
  return (query) => {
    const term = termsOf(query, MIN_TYPO_LENGTH).find(({ role }) => role === 'required');
    if (term === undefined) return items;
    const found = new Set<number>();
    placesOfWord.forEach((places, word) => {
      // A term may also be two words of a name, as "icecream" is.
      if (fitOf(term, word) > 0 || term.word.startsWith(word)) places.forEach((place) => found.add(place));
    });
    return items.filter((_, place) => found.has(place));
  };
}

/**
 * The items whose text has every word of the query, best first and in their given order where equal.
 * Case, accents, word order, plurals, unfinished words and one typo a word make no difference.
 * A blank query gives every item.
 */
export function searchByName<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  query: string,
): Item[] {
  const terms = termsOf(query, MIN_TYPO_LENGTH);
  if (terms.length === 0) {
    // Nothing but symbols or emoji, which a name may have too.
    const symbols = foldText(query.trim());
    return items.filter((item) => symbols === '' || textOf(item).includes(symbols));
  }
  const matchOf = matcherFor(terms);
  return ranked(items, (item) => matchOf(rememberedWordsOf(textOf(item)))).map(({ item }) => item);
}
