import { localDayOf } from '@/domain/days/day';
import { FIRST_SCHEMA } from '@/store/db/schema/tables';
import { createStore } from '@/store/db/store';
import { ensureSettings } from '@/store/settings/settings';
import { openNodeSql } from '../../tools/sqlite/node-sql';

export const USD = { code: 'USD', decimals: 2, symbol: '$' };

/** A clock that stands at noon, local time, on the day it was set to. */
export function testClock(day = '2027-01-06') {
  let instant = new Date(`${day}T12:00`);
  return {
    now: () => instant,
    today: () => localDayOf(instant),
    /** Takes a day, or a local date and time. */
    set(to) {
      instant = new Date(to.includes('T') ? to : `${to}T12:00`);
    },
  };
}

/** An empty diary on real SQLite. */
export async function testStore({ clock = testClock(), currency = USD, sql = openNodeSql() } = {}) {
  await sql.execute('PRAGMA foreign_keys = ON');
  for (const statement of FIRST_SCHEMA) await sql.execute(statement);
  const store = createStore(sql, clock);
  await store.write((tx) => ensureSettings(tx, currency));
  return { store, clock, sql };
}
