import type { DayRange } from '@/domain/days/day';
import type { Helping } from '@/domain/diary/entry';
import type { Slot } from '@/domain/diary/meal';
import { shiftedByWeeks } from '@/domain/planning/reach';
import { repeatedEntries } from '@/domain/planning/repeat-week';
import { newId } from '../db/columns';
import type { Tx } from '../db/store';
import { changeEntries, type EntryChange } from '../diary/entry-commands';
import { loadEntries } from '../diary/entry-queries';
import { atCurrentPrices } from '../foods/current-foods';
import { loadBatchRecipes } from './plan-input';

/** Puts helpings into the diary at today's prices. They are planned, not eaten, even where they are for today. */
export async function planHelpings(tx: Tx, helpings: readonly (Helping & Slot)[]): Promise<EntryChange> {
  const priced = await atCurrentPrices(tx.db, helpings);
  const after = priced.map((helping) => ({ ...helping, id: newId(), planned: true, loggedAt: tx.now }));
  return changeEntries(tx, { before: [], after });
}

/** Copies a week's meals into the empty slots of a later week. */
export async function repeatWeek(tx: Tx, week: DayRange, weeksLater: number): Promise<EntryChange> {
  const entries = [
    ...(await loadEntries(tx.db, week)),
    ...(await loadEntries(tx.db, shiftedByWeeks(week, weeksLater))),
  ];
  const batchRecipes = await loadBatchRecipes(tx.db);
  const copies = repeatedEntries(entries, week, weeksLater, tx.today).map((copy) => {
    if (copy.source?.kind !== 'batch') return copy;
    // That pot will be gone by then. Its recipe takes its place, and so gets onto the shopping list.
    const id = batchRecipes.get(copy.source.id);
    return { ...copy, source: id === undefined ? null : { kind: 'recipe' as const, id } };
  });
  return planHelpings(tx, copies);
}
