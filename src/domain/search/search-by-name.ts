import { foldText } from '../text/fold';
import { termsOf } from './query';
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

/** Does the slow part ahead, so that the first keystroke is as quick as the others. */
export function prepareSearch<Item>(items: readonly Item[], textOf: (item: Item) => string): void {
  for (const item of items) rememberedWordsOf(textOf(item));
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
