import type { DB, Scalar } from '@op-engineering/op-sqlite';
import type { Sql, SqlResult, SqlValue } from '@/store/ports';

/** op-sqlite wants a plain path, where expo-file-system gives a percent-encoded URI. */
export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function withByteArrays(rows: Record<string, Scalar>[]): SqlResult['rows'] {
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
    }
  }
  return rows as Record<string, SqlValue>[];
}

/** op-sqlite runs a connection's statements in order, on a thread of that connection's own. */
export function opSql(database: DB): Sql {
  let lastSent: Promise<unknown> = Promise.resolve();
  return {
    async execute(statement, parameters = []) {
      const sent = database.execute(statement, parameters as Scalar[]);
      lastSent = sent;
      const { rows, rowsAffected } = await sent;
      return { rows: withByteArrays(rows), changes: rowsAffected };
    },
    async close() {
      // Closing interrupts the statement that is running.
      await Promise.allSettled([lastSent]);
      database.close();
    },
  };
}
