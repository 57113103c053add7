import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Sql, SqlResult, SqlValue } from '@/store/ports';
import { columnReader, parameterBinder } from './wasm-values';

const CACHED_STATEMENTS = 100;

export function wasmSql(sqlite: Sqlite3Static, database: Database): Sql {
  const readColumn = columnReader(sqlite);
  const bind = parameterBinder(sqlite);
  // A Map keeps its order, so the first key is the one used longest ago.
  const cache = new Map<string, PreparedStatement>();

  function prepare(statement: string): PreparedStatement {
    const prepared = cache.get(statement) ?? database.prepare(statement);
    cache.delete(statement);
    cache.set(statement, prepared);
    for (const [text, oldest] of cache) {
      if (cache.size <= CACHED_STATEMENTS) break;
      oldest.finalize();
      cache.delete(text);
    }
    return prepared;
  }

  function rowsOf(prepared: PreparedStatement): SqlResult['rows'] {
    const rows: SqlResult['rows'] = [];
    const pointer = prepared.pointer as number;
    let names: string[] | undefined;
    while (prepared.step()) {
      names ??= prepared.getColumnNames();
      const row: Record<string, SqlValue> = {};
      names.forEach((name, column) => (row[name] = readColumn(pointer, column)));
      rows.push(row);
    }
    return rows;
  }

  return {
    async execute(statement, parameters = []) {
      const prepared = prepare(statement);
      try {
        const pointer = prepared.pointer as number;
        parameters.forEach((value, index) => database.checkRc(bind(pointer, index + 1, value)));
        const rows = rowsOf(prepared);
        prepared.reset(true);
        return { rows, changes: database.changes() };
      } catch (error) {
        cache.delete(statement);
        prepared.finalize();
        throw error;
      }
    },
    async close() {
      database.close();
      cache.clear();
    },
  };
}
