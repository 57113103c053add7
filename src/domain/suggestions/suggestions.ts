import { countOf, countRatio } from '../amounts/count';
import { localDayOf, type DayKey } from '../days/day';
import { helpingOf, type Entry, type Helping } from '../diary/entry';
import type { Meal } from '../diary/meal';
import type { OwnFood } from '../food/own-food';
import { approximate } from '../numbers/ratio';
import { sameThingKey } from './usuals';

/** What suggestions for a day are made from, all at today's prices. */
export interface Habits {
  readonly day: DayKey;
  readonly dayBefore: readonly Entry[];
  /** The last entry of each food that is usual at a meal, the likeliest first. */
  readonly usuals: readonly Entry[];
  readonly leftovers: readonly OwnFood[];
}

export type Suggestion = { readonly key: string; readonly helpings: readonly Helping[] } & (
  | { readonly kind: 'repeat' }
  | { readonly kind: 'usual'; readonly helping: Helping }
  | { readonly kind: 'leftover'; readonly batch: OwnFood }
);

const MOST_USUALS = 3;

/** One serving of a batch, or the rest where less is left. */
function servingOfLeftover({ food, origin, servingsLeft = 1 }: OwnFood): Helping | null {
  const { serving } = food;
  const rest = { ...serving, count: countOf(servingsLeft * approximate(countRatio(serving.count))) };
  return helpingOf(food, servingsLeft < 1 ? rest : serving, origin);
}

/** The chips of one meal, given what it holds already. */
export function suggestionsFor(
  meal: Meal,
  logged: readonly Entry[],
  { day, dayBefore, usuals, leftovers }: Habits,
): Suggestion[] {
  const suggestions: Suggestion[] = [];
  const usualHere = usuals.filter((usual) => usual.meal === meal);

  const repeated = dayBefore.filter((entry) => entry.meal === meal);
  const isFinished = ({ source }: Helping): boolean =>
    source?.kind === 'batch' && !leftovers.some(({ origin }) => origin.id === source.id);
  if (logged.length === 0 && repeated.length > 0 && !repeated.some(isFinished))
    suggestions.push({ kind: 'repeat', key: 'repeat', helpings: repeated });

  for (const batch of leftovers) {
    const suits =
      meal === 'lunch' || meal === 'dinner' || usualHere.some(({ name }) => name === batch.food.name);
    const isCooked = batch.lastUsedAt === null || localDayOf(new Date(batch.lastUsedAt)) <= day;
    const helping = servingOfLeftover(batch);
    if (suits && isCooked && helping)
      suggestions.push({ kind: 'leftover', key: sameThingKey(helping), helpings: [helping], batch });
  }

  const taken = new Set(logged.map(sameThingKey));
  // A batch is offered while some is left, and meanwhile its recipe is not.
  const isCovered = ({ source, name }: Helping): boolean =>
    source?.kind === 'batch' || leftovers.some(({ food }) => food.name === name);
  const fresh = usualHere.filter((usual) => !taken.has(sameThingKey(usual)) && !isCovered(usual));
  for (const helping of fresh.slice(0, MOST_USUALS))
    suggestions.push({ kind: 'usual', key: sameThingKey(helping), helpings: [helping], helping });
  return suggestions;
}
