import { isNamed, namedMeasure, portionName } from '../amounts/measures';
import type { Food } from '../food/food';
import type { Term } from '../search/query';
import { matcherFor, nudged, ranked, type Found, type Match } from '../search/score';
import { wordsOf } from '../search/words';

export interface FoodNames {
  readonly name: string;
  readonly otherNames: readonly string[];
}

/** An everyday food in one language, ready to be searched. */
export interface EverydayFood {
  readonly sr28Id: string;
  readonly isStaple: boolean;
  readonly food: Food;
  /** The words of each name that it answers to, the name that is shown first. */
  readonly names: readonly (readonly string[])[];
  readonly allWords: readonly string[];
}

/** English names stay searchable in every language, and "Rice, white, dry" answers to plain "rice" too. */
export function searchableNames(
  ...languages: readonly FoodNames[]
): Pick<EverydayFood, 'names' | 'allWords'> {
  const texts = new Set(
    languages.flatMap(({ name, otherNames }) => [name, name.split(',')[0] ?? name, ...otherNames]),
  );
  const names = [...texts].map(wordsOf);
  return { names, allWords: names.flat() };
}

export function translatedFood(food: Food, name: string, portionNames: ReadonlyMap<string, string>): Food {
  const local = (english: string): string => portionNames.get(english) ?? english;
  const { count, measure } = food.serving;
  return {
    ...food,
    name,
    serving: { count, measure: isNamed(measure) ? namedMeasure(local(portionName(measure))) : measure },
    ...(food.portions && { portions: food.portions.map(({ name, size }) => ({ name: local(name), size })) }),
  };
}

const FOR_A_STAPLE = 0.06;
// "cooked spaghetti" has one word of the name and one of another name.
const FOR_MIXING_NAMES = -0.05;
// Of two equal matches, the one whose shown name has the words is the less surprising.
const FOR_THE_SHOWN_NAME = 0.03;

/** The list's own order settles ties, so it has the likelier food first. */
export function matchEverydayFoods(
  foods: readonly EverydayFood[],
  terms: readonly Term[],
): Found<EverydayFood>[] {
  const matchOf = matcherFor(terms);
  return ranked(foods, ({ names, allWords, isStaple }) => {
    let best: Match | null = nudged(matchOf(allWords), FOR_MIXING_NAMES);
    if (best === null) return null;
    for (const words of names) {
      const match = matchOf(words);
      if (match && match.score > best.score && (best.supposesTypo || !match.supposesTypo)) best = match;
    }
    const isShown = matchOf(names[0] ?? [])?.supposesTypo === best.supposesTypo;
    return nudged(best, (isStaple ? FOR_A_STAPLE : 0) + (isShown ? FOR_THE_SHOWN_NAME : 0));
  });
}
