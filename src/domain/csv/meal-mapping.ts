import { mealAt, type Meal } from '../diary/meal';
import { readTime } from './dates';
import type { EntryRules } from './entry-row';
import { guessMeal, mealOfWord } from './meal-words';
import { readText } from './text-cells';
import { plainWords, remembering } from './words';

export type MealChoice = Meal | 'byTime';

/** A meal name that the diary does not have, and where its rows go. */
export interface UnknownMeal {
  /** The same for every spelling of the name. */
  readonly key: string;
  /** Empty for rows that name no meal. */
  readonly name: string;
  readonly choice: MealChoice;
  readonly rows: number;
  readonly hasTimes: boolean;
}

type Tally = { -readonly [Key in keyof UnknownMeal]: UnknownMeal[Key] };

/** Puts rows into meals, and afterwards lists the names that needed a choice, the most frequent first. */
export function mealMapping(chosen: ReadonlyMap<string, MealChoice>): {
  mealOf: EntryRules['mealOf'];
  unknownMeals(): UnknownMeal[];
} {
  const tallies = new Map<string, Tally>();
  const lookUp = remembering((name): Meal | Tally => {
    const key = plainWords(name);
    const known = mealOfWord(name) ?? tallies.get(key);
    if (known) return known;
    const choice = chosen.get(key) ?? guessMeal(name) ?? 'byTime';
    const tally: Tally = { key, name: readText(name), choice, rows: 0, hasTimes: false };
    tallies.set(key, tally);
    return tally;
  });

  return {
    mealOf({ cells }) {
      const found = lookUp(cells.meal ?? '');
      if (typeof found === 'string') return { meal: found, isChosen: false };
      const time = readTime(cells.time ?? cells.date ?? '');
      found.rows++;
      found.hasTimes ||= time !== null;
      const byTime = time ? mealAt(time) : 'snack';
      return { meal: found.choice === 'byTime' ? byTime : found.choice, isChosen: true };
    },
    unknownMeals: () =>
      [...tallies.values()]
        .map((tally): UnknownMeal =>
          tally.choice === 'byTime' && !tally.hasTimes ? { ...tally, choice: 'snack' } : tally,
        )
        .sort((a, b) => b.rows - a.rows),
  };
}
