import { DETAILS, FILLERS, NEVER_TYPOS, standInsFor, synonymsOf } from './food-words';
import { isOneSlipApart } from './typos';
import { otherNumbersOf, wordsOf } from './words';

// No name is longer, so more could only slow the search down.
const MAX_QUERY_LENGTH = 120;
const MAX_TERMS = 12;

/** How well a word fits a term, from 0 to 1. Anything below `inside` supposes a typo. */
export const FIT = {
  same: 1,
  number: 0.98,
  synonym: 0.85,
  standIn: 0.65,
  prefix: 0.6,
  inside: 0.5,
  slip: 0.45,
  slipInPrefix: 0.25,
};

/** One typed word. */
export interface Term {
  readonly word: string;
  /** The whole words that mean the same, with how well each fits. */
  readonly forms: ReadonlyMap<string, number>;
  readonly role: 'required' | 'detail' | 'filler';
  readonly mayBeMistyped: boolean;
}

function termOf(word: string, role: Term['role'], joined: readonly string[], minTypoLength: number): Term {
  const numbers = otherNumbersOf(word);
  const synonyms = [...[word, ...numbers].flatMap(synonymsOf), ...joined].flatMap((other) => [
    other,
    ...otherNumbersOf(other),
  ]);
  const forms = new Map([
    ...standInsFor(word).map((form) => [form, FIT.standIn] as const),
    ...synonyms.map((form) => [form, FIT.synonym] as const),
    ...numbers.map((form) => [form, FIT.number] as const),
    [word, FIT.same],
  ]);
  const mayBeMistyped =
    word.length >= minTypoLength &&
    role === 'required' &&
    !/\d/.test(word) &&
    ![word, ...numbers].some((form) => NEVER_TYPOS.has(form));
  return { word, forms, role, mayBeMistyped };
}

function roleOf(word: string): Term['role'] {
  return FILLERS.has(word) ? 'filler' : DETAILS.has(word) ? 'detail' : 'required';
}

/** Words shorter than `minTypoLength` are taken as typed, since they have too many neighbours. */
export function termsOf(query: string, minTypoLength: number): Term[] {
  const words = [...new Set(wordsOf(query.slice(0, MAX_QUERY_LENGTH)))].slice(0, MAX_TERMS);
  const noneRequired = words.every((word) => roleOf(word) !== 'required');
  // "almond milk" is also sold as "Almondmilk". Short words would join into others: "ra" and "men".
  const joins = words.map((word, at) => {
    const next = words[at + 1] ?? '';
    return word.length >= 3 && next.length >= 3 ? [word + next] : [];
  });
  return words.map((word, at) => {
    const joined = [...(joins[at - 1] ?? []), ...(joins[at] ?? [])];
    return termOf(word, noneRequired ? 'required' : roleOf(word), joined, minTypoLength);
  });
}

export function fitOf({ word: typed, forms, mayBeMistyped }: Term, word: string): number {
  const asForm = forms.get(word);
  if (asForm !== undefined) return asForm;
  if (word.startsWith(typed)) return FIT.prefix + (0.1 * typed.length) / word.length;
  // German joins its words, and Chinese and Japanese have no spaces at all.
  if (typed > '\u3040' ? word.includes(typed) : typed.length >= 4 && word.endsWith(typed)) return FIT.inside;
  if (!mayBeMistyped) return 0;
  for (const [form, fit] of forms) {
    // People seldom get the first letter wrong.
    if (fit >= FIT.number && isOneSlipApart(form, word))
      return FIT.slip * fit - (word[0] === typed[0] ? 0 : 0.1);
  }
  return typed.length >= 6 && isOneSlipApart(typed, word.slice(0, typed.length)) ? FIT.slipInPrefix : 0;
}
