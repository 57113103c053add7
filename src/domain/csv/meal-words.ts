import type { Meal } from '../diary/meal';
import { bySpelling, plainWords } from './words';

const MEAL_OF = bySpelling<Meal>({
  breakfast: 'breakfast,fruhstuck,petit dejeuner,desayuno',
  lunch: 'lunch,mittagessen,dejeuner,almuerzo,comida',
  dinner: 'dinner,abendessen,diner,cena',
  snack: 'snack,snacks,en cas,collation,collations,tentempie,tentempies',
});

// In this order, so that "Morning snack" is a snack.
const HINTS: readonly (readonly [Meal, RegExp])[] = [
  ['snack', /snack|dessert|\blate\b|night|afternoon|workout|zwischen|gouter|merienda/],
  ['breakfast', /breakfast|morning|morgen|matin|manana|meal 1$/],
  ['lunch', /lunch|brunch|noon|midday|mittag|midi|meal 2$/],
  ['dinner', /dinner|supper|evening|abend|soir|souper|meal 3$/],
];

/** The meal that a name plainly is. */
export function mealOfWord(word: string): Meal | null {
  return MEAL_OF.get(plainWords(word)) ?? null;
}

/** The meal that someone's own name for one suggests. */
export function guessMeal(word: string): Meal | null {
  const words = plainWords(word);
  return HINTS.find(([, hint]) => hint.test(words))?.[0] ?? null;
}
