import type { Sql } from '../ports';

/** A transaction on a bare connection, for work that is done before there is a store, or beside it. */
export async function inTransaction(sql: Sql, job: () => Promise<void>): Promise<void> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    await job();
    await sql.execute('COMMIT');
  } catch (error) {
    // After some errors SQLite has rolled back already, and its complaint would hide the cause.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}
