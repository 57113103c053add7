import Database from 'better-sqlite3';
import type { Sql, SqlResult } from '@/store/ports';

/** SQLite for tests and tools. */
export function openNodeSql(path: string = ':memory:', options?: Database.Options): Sql {
  const database = new Database(path, options);
  return {
    async execute(statement, parameters = []) {
      const prepared = database.prepare(statement);
      if (prepared.reader) return { rows: prepared.all(parameters) as SqlResult['rows'], changes: 0 };
      return { rows: [], changes: prepared.run(parameters).changes };
    },
    async close() {
      database.close();
    },
  };
}
