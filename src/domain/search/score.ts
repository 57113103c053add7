import { FIT, fitOf, type Term } from './query';

export interface Match {
  /** Higher is better. */
  readonly score: number;
  readonly supposesTypo: boolean;
}

type Matcher = (words: readonly string[]) => Match | null;

// How well the words fit counts most, up to 1. These are added to it.
const FOR_SAYING_LITTLE_ELSE = 0.3;
const FOR_EACH_DETAIL = 0.25;
const FOR_THE_TYPED_ORDER = 0.07;
const FOR_STARTING_WITH_A_TERM = 0.04;

/** Scores names, given as their words. It remembers each word's fit, since names share most words. */
export function matcherFor(terms: readonly Term[]): Matcher {
  const known = terms.map((term) => ({ term, fits: new Map<string, number>() }));
  const required = terms.filter((term) => term.role === 'required').length;

  return (words) => {
    let score = 0;
    let covered = 0;
    let supposesTypo = false;
    let leads = false;
    let inOrder = true;
    let lastAt = -1;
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
          covered++;
        }
        if (fit > best) [best, bestAt] = [fit, at];
      }
      if (term.role === 'required') {
        if (best === 0) return null;
        score += best / required;
        supposesTypo ||= best < FIT.inside;
      } else if (best < FIT.prefix) continue;
      if (term.role === 'detail') score += FOR_EACH_DETAIL;
      covered++;
      leads ||= bestAt === 0;
      inOrder &&= bestAt >= lastAt;
      lastAt = bestAt;
    }
    score += FOR_SAYING_LITTLE_ELSE * Math.min(1, covered / words.length);
    if (inOrder) score += FOR_THE_TYPED_ORDER;
    if (leads) score += FOR_STARTING_WITH_A_TERM;
    return { score, supposesTypo };
  };
}

export interface Found<Item> extends Match {
  readonly item: Item;
}

/** Sorts what was typed rightly before what supposes a typo, and then by score. */
function bestFirst(a: Match, b: Match): number {
  return Number(a.supposesTypo) - Number(b.supposesTypo) || b.score - a.score;
}

/** The matching items, best first and in their given order where equal. */
export function ranked<Item>(items: readonly Item[], matchOf: (item: Item) => Match | null): Found<Item>[] {
  const found: (Found<Item> & { at: number })[] = [];
  items.forEach((item, at) => {
    const match = matchOf(item);
    if (match) found.push({ item, at, score: match.score, supposesTypo: match.supposesTypo });
  });
  return found.sort((a, b) => bestFirst(a, b) || a.at - b.at);
}

/** Moves a match up or down for what is known about the item besides its name. */
export function nudged(match: Match | null, by: number): Match | null {
  return match && { score: match.score + by, supposesTypo: match.supposesTypo };
}
