import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/store/ports';

// Values go through SQLite's C functions directly, since the library's wrappers cost more than the work.

type Functions = Record<
  | `sqlite3_column_${'type' | 'double' | 'text' | 'blob' | 'bytes'}`
  | `sqlite3_bind_${'int' | 'double' | 'text' | 'blob'}`,
  (...args: number[]) => number
>;

/** UTF-8 takes at most three bytes for each of a string's code units. */
const MAX_BYTES_PER_UNIT = 3;

export function columnReader({ capi, wasm }: Sqlite3Static): (statement: number, column: number) => SqlValue {
  const c = wasm.exports as Functions;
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

/** For a statement whose parameters are all still null. Positions start at 1. Gives SQLite's result code. */
export function parameterBinder({
  capi,
  wasm,
}: Sqlite3Static): (statement: number, position: number, value: SqlValue) => number {
  const c = wasm.exports as Functions;
  const encoder = new TextEncoder();
  return (statement, position, value) => {
    if (value === null) return capi.SQLITE_OK;
    // As on phones, a whole number of more than 32 bits is bound as a REAL.
    if (typeof value === 'number')
      return ((value | 0) === value ? c.sqlite3_bind_int : c.sqlite3_bind_double)(statement, position, value);
    const isText = typeof value === 'string';
    const room = value.length * (isText ? MAX_BYTES_PER_UNIT : 1);
    // SQLite takes a null pointer for NULL, so even an empty value gets a byte. It frees the memory itself.
    const start = Number(wasm.alloc(room + 1));
    const bytes = wasm.heap8u().subarray(start, start + room);
    if (!isText) bytes.set(value);
    const length = isText ? encoder.encodeInto(value, bytes).written : room;
    const bind = isText ? c.sqlite3_bind_text : c.sqlite3_bind_blob;
    return bind(statement, position, start, length, capi.SQLITE_WASM_DEALLOC);
  };
}
