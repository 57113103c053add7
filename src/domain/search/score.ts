import { FIT, fitOf, type Term } from './query';

export interface Match {
  /** Higher is better. */
  readonly score: number;
  /** It rests on a typo, or on part of a longer word. */
  readonly isGuess: boolean;
}

export type Matcher = (words: readonly string[]) => Match | null;

/** Scores names, given as their words. It remembers each word's fit, since names share most words. */
export function matcherFor(terms: readonly Term[]): Matcher {
  const known = terms.map((term) => ({ term, fits: new Map<string, number>() }));
  const required = terms.filter((term) => !term.isOptional).length;

  return (words) => {
    let total = 0;
    let worst = 1;
    let covered = 0;
    let leads = false;
    for (const { term, fits } of known) {
      let best = 0;
      let bestAt = -1;
      for (let at = 0; at < words.length; at++) {
        const word = words[at] ?? '';
        let fit = fits.get(word);
        if (fit === undefined) fits.set(word, (fit = fitOf(term, word)));
        // "icecream" is "ice cream".
        if (fit < FIT.synonym && term.word.startsWith(word) && term.forms.has(word + words[at + 1])) {
          fit = FIT.synonym;
        }
        if (fit > best) [best, bestAt] = [fit, at];
      }
      if (term.isOptional) {
        if (best >= FIT.prefix) covered += 1.1;
        continue;
      }
      if (best === 0) return null;
      total += best;
      worst = Math.min(worst, best);
      covered++;
      leads ||= bestAt === 0;
    }
    // How well the words fit counts most, then how little else the name says, then whether it starts with one.
    const score = total / required + (0.3 * covered) / Math.max(words.length, required) + (leads ? 0.04 : 0);
    return { score, isGuess: worst < FIT.prefix };
  };
}

/** The matching items, best first and in their given order where equal. Guesses come after all others. */
export function ranked<Item>(items: readonly Item[], matchOf: (item: Item) => Match | null): Item[] {
  const found: { item: Item; match: Match; at: number }[] = [];
  items.forEach((item, at) => {
    const match = matchOf(item);
    if (match) found.push({ item, match, at });
  });
  found.sort(
    (a, b) =>
      Number(a.match.isGuess) - Number(b.match.isGuess) || b.match.score - a.match.score || a.at - b.at,
  );
  return found.map(({ item }) => item);
}
