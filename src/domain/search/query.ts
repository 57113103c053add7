import { FILLERS, NEVER_TYPOS, synonymsOf } from './food-words';
import { isOneSlipApart, MIN_TYPO_LENGTH } from './typos';
import { otherNumbersOf, wordsOf } from './words';

// No name is longer, so more could only slow the search down.
const MAX_QUERY_LENGTH = 120;
const MAX_TERMS = 12;

/** How well a word fits a term, from 0 to 1. Anything below `prefix` is a guess. */
export const FIT = {
  same: 1,
  number: 0.98,
  synonym: 0.92,
  prefix: 0.6,
  slip: 0.5,
  inside: 0.4,
  slipInPrefix: 0.3,
};

/** One typed word. */
export interface Term {
  readonly word: string;
  /** The whole words that mean the same, with how well each fits. */
  readonly forms: ReadonlyMap<string, number>;
  readonly isOptional: boolean;
  readonly mayBeMistyped: boolean;
}

function termOf(word: string, isOptional: boolean): Term {
  const numbers = otherNumbersOf(word);
  const synonyms = [word, ...numbers]
    .flatMap(synonymsOf)
    .flatMap((other) => [other, ...otherNumbersOf(other)]);
  const forms = new Map([
    ...synonyms.map((form) => [form, FIT.synonym] as const),
    ...numbers.map((form) => [form, FIT.number] as const),
    [word, FIT.same],
  ]);
  const mayBeMistyped =
    word.length >= MIN_TYPO_LENGTH &&
    !isOptional &&
    !/\d/.test(word) &&
    ![word, ...numbers].some((form) => NEVER_TYPOS.has(form));
  return { word, forms, isOptional, mayBeMistyped };
}

export function termsOf(query: string): Term[] {
  const words = [...new Set(wordsOf(query.slice(0, MAX_QUERY_LENGTH)))].slice(0, MAX_TERMS);
  const onlyFillers = words.every((word) => FILLERS.has(word));
  return words.map((word) => termOf(word, !onlyFillers && FILLERS.has(word)));
}

export function fitOf({ word: typed, forms, mayBeMistyped }: Term, word: string): number {
  const asForm = forms.get(word);
  if (asForm !== undefined) return asForm;
  if (word.startsWith(typed)) return FIT.prefix + (0.2 * typed.length) / word.length;
  if (mayBeMistyped && (isOneSlipApart(typed, word) || isOneSlipApart(`${typed}s`, word))) return FIT.slip;
  // German joins its words, and Chinese and Japanese have no spaces at all.
  if ((typed.length >= 4 || typed > '\u3040') && word.includes(typed)) return FIT.inside;
  if (mayBeMistyped && typed.length >= 6 && isOneSlipApart(typed, word.slice(0, typed.length))) {
    return FIT.slipInPrefix;
  }
  return 0;
}
