import type { Kysely } from 'kysely';
import { localDayOf, type DayKey } from '@/domain/days/day';
import type { Clock, Sql } from '../ports';
import { kyselyOn } from './kysely';
import type { Tables } from './schema/tables';

export type Db = Kysely<Tables>;

/** What a command works with. Commands call one another with it, and so share one transaction. */
export interface Tx {
  readonly db: Db;
  /** An ISO instant. */
  readonly now: string;
  readonly today: DayKey;
}

export interface Store {
  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs one user action in one transaction, and then tells the subscribers. */
  write<Result>(command: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** For work that cannot be in a transaction, such as VACUUM or removing files. Nothing else runs meanwhile. */
  alone<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  subscribe(onChange: () => void): () => void;
}

export function createStore(sql: Sql, clock: Clock): Store {
  const db = kyselyOn<Tables>(sql);
  const subscribers = new Set<() => void>();
  // There is one connection, so a read during a transaction would see rows that may yet be rolled back.
  // Reads therefore wait for the writes before them, and a write waits for everything before it.
  let writesDone: Promise<unknown> = Promise.resolve();
  let allDone: Promise<unknown> = writesDone;
  const ignore = (): void => {};

  function exclusively<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = allDone.then(job);
    allDone = writesDone = result.then(ignore, ignore);
    return result;
  }

  return {
    read(query) {
      const result = writesDone.then(() => query(db));
      allDone = Promise.allSettled([allDone, result]).then(ignore);
      return result;
    },
    async write(command) {
      const result = await exclusively(() => {
        const instant = clock.now();
        return db
          .transaction()
          .execute((trx) => command({ db: trx, now: instant.toISOString(), today: localDayOf(instant) }));
      });
      subscribers.forEach((onChange) => onChange());
      return result;
    },
    alone: (job) => exclusively(() => job(sql)),
    subscribe(onChange) {
      subscribers.add(onChange);
      return () => subscribers.delete(onChange);
    },
  };
}
