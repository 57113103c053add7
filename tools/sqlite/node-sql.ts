import Database from 'better-sqlite3';
import type { Sql, SqlResult, SqlValue } from '@/store/ports';

/** better-sqlite3 would bind every number as a REAL. The app's drivers bind a whole one as an INTEGER. */
function bindable(value: SqlValue): SqlValue | bigint {
  return Number.isSafeInteger(value) ? BigInt(value as number) : value;
}

/** SQLite for tests and tools. */
export function openNodeSql(path: string = ':memory:', options?: Database.Options): Sql {
  const database = new Database(path, options);
  return {
    async execute(statement, parameters = []) {
      const prepared = database.prepare(statement);
      const values = parameters.map(bindable);
      if (!prepared.reader) return { rows: [], changes: prepared.run(values).changes };
      const rows = prepared.all(values) as SqlResult['rows'];
      return { rows, changes: prepared.readonly ? 0 : rows.length };
    },
    async close() {
      database.close();
    },
  };
}
