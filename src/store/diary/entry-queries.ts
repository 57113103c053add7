import type { DayKey, DayRange } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { idList } from '../db/columns';
import type { Db } from '../db/store';
import { entryOfRow } from './entry-rows';

/** Eaten and planned entries, by day and then in the order they were made. */
export async function loadEntries(db: Db, { from, to }: DayRange): Promise<Entry[]> {
  const rows = await db
    .selectFrom('entry')
    .selectAll()
    .where('day', '>=', from)
    .where('day', '<=', to)
    .orderBy('day')
    .orderBy('id')
    .execute();
  return rows.map(entryOfRow);
}

export function loadDayEntries(db: Db, day: DayKey): Promise<Entry[]> {
  return loadEntries(db, { from: day, to: day });
}

/** The day comes back too, for a reader that keeps showing one day until the next is there. */
export async function loadDay(db: Db, day: DayKey): Promise<{ day: DayKey; entries: Entry[] }> {
  return { day, entries: await loadDayEntries(db, day) };
}

export async function loadEntriesById(db: Db, ids: readonly string[]): Promise<Entry[]> {
  const rows = await db
    .selectFrom('entry')
    .selectAll()
    .where('id', 'in', idList(ids))
    .orderBy('id')
    .execute();
  return rows.map(entryOfRow);
}

export async function loadFirstEntryDay(db: Db): Promise<DayKey | null> {
  const first = await db.selectFrom('entry').select('day').orderBy('day').limit(1).executeTakeFirst();
  return first?.day ?? null;
}
