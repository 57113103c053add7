import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Sql, SqlResult, SqlValue } from '@/store/ports';

const CACHED_STATEMENTS = 100;

type ColumnFunction = (statement: number, column: number) => number;
type ColumnExports = Record<
  `sqlite3_column_${'type' | 'double' | 'text' | 'blob' | 'bytes'}`,
  ColumnFunction
>;

/** Calls the C functions directly, since the library's wrappers cost more than the reading itself. */
function columnReader({ capi, wasm }: Sqlite3Static): (statement: number, column: number) => SqlValue {
  const c = wasm.exports as ColumnExports;
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  return (statement, column) => {
    const type = c.sqlite3_column_type(statement, column);
    if (type === capi.SQLITE_NULL) return null;
    if (type === capi.SQLITE_INTEGER || type === capi.SQLITE_FLOAT)
      return c.sqlite3_column_double(statement, column);
    const isText = type === capi.SQLITE_TEXT;
    const start = (isText ? c.sqlite3_column_text : c.sqlite3_column_blob)(statement, column);
    const length = c.sqlite3_column_bytes(statement, column);
    const bytes = wasm.heap8u().subarray(start, start + length);
    return isText ? decoder.decode(bytes) : bytes.slice();
  };
}

export function wasmSql(sqlite: Sqlite3Static, database: Database): Sql {
  const readColumn = columnReader(sqlite);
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
        if (parameters.length > 0) prepared.bind(parameters);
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
