import type { Slot } from '../diary/meal';
import type { Dish } from './dish';
import type { Proposal, ProposedDay } from './proposal';
import type { Wishes } from './request';
import { slotKey } from './sittings';

/** New wishes, and the days that are worked out again for them. The other days stay as they were shown. */
export interface Revision {
  readonly wishes: Wishes;
  reopens(day: ProposedDay): boolean;
}

export function steadied({ wishes, reopens }: Revision, shown: Proposal): Wishes {
  const steady = shown.days.flatMap((day) => (reopens(day) ? [] : day.meals));
  return {
    ...wishes,
    kept: new Map([...steady.map((meal) => [slotKey(meal), meal.dish] as const), ...wishes.kept]),
  };
}

export function keepDish(wishes: Wishes, slot: Slot, dish: Dish | null): Revision {
  return { wishes: { ...wishes, kept: new Map(wishes.kept).set(slotKey(slot), dish) }, reopens: () => false };
}

/** The rest of that day makes up for the change, as far as it is not kept. With no dish, the slot stays empty. */
export function swapDish(wishes: Wishes, slot: Slot, dish: Dish | null): Revision {
  return { ...keepDish(wishes, slot, dish), reopens: ({ day }) => day === slot.day };
}

export function releaseDish(wishes: Wishes, slot: Slot): Revision {
  const kept = new Map([...wishes.kept].filter(([key]) => key !== slotKey(slot)));
  return { wishes: { ...wishes, kept }, reopens: () => false };
}

export function excludeFood(wishes: Wishes, foodKey: string): Revision {
  const holdsIt = (dish: Dish | null): boolean =>
    dish?.parts.some((part) => part.foodKey === foodKey) ?? false;
  return {
    wishes: {
      ...wishes,
      kept: new Map([...wishes.kept].filter(([, dish]) => !holdsIt(dish))),
      excludedFoods: new Set([...wishes.excludedFoods, foodKey]),
    },
    reopens: ({ meals }) => meals.some(({ dish }) => holdsIt(dish)),
  };
}

export function allowFood(wishes: Wishes, foodKey: string): Revision {
  const excludedFoods = new Set([...wishes.excludedFoods].filter((key) => key !== foodKey));
  return { wishes: { ...wishes, excludedFoods }, reopens: () => true };
}

export function prioritise(wishes: Wishes, priority: Wishes['priority']): Revision {
  return { wishes: { ...wishes, priority }, reopens: () => true };
}
