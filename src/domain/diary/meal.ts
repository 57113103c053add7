import type { DayKey } from '../days/day';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export type Meal = (typeof MEALS)[number];

/** Where in the diary something goes. */
export interface Slot {
  readonly day: DayKey;
  readonly meal: Meal;
}

export function isMeal(text: unknown): text is Meal {
  return MEALS.some((meal) => meal === text);
}

/** The meal that someone is most likely logging at this local time. */
export function mealAt(instant: Date): Meal {
  const hour = instant.getHours() + instant.getMinutes() / 60;
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}
