import { mkdirSync } from 'node:fs';
import Database from 'better-sqlite3';

// Behaves as op-sqlite 19.1.2's C++ reads (OPSqlite.cpp, OPDatabase.cpp, OPBridge.cpp, OPUtils.cpp), on top of
// better-sqlite3. It shows that the driver fits that reading, and not that op-sqlite has run.

/** `to_variant`: only a whole number of 32 bits is bound as an INTEGER. */
function toVariant(value) {
  if (value === null || value === undefined) return null;
  if (typeof value === 'boolean') return BigInt(value);
  if (typeof value === 'number') return (value | 0) === value ? BigInt(value) : value;
  if (typeof value === 'string') return value;
  if (value instanceof ArrayBuffer) return Buffer.from(value.slice(0));
  if (ArrayBuffer.isView(value))
    return Buffer.from(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
  throw new Error('Cannot convert JSI value to C++ Variant value');
}

/** `to_jsi`: a blob comes back as a bare ArrayBuffer. */
const toJs = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);

/** The part of `open` that the app uses. A location without a leading slash lies under op-sqlite's own folder. */
export function open({ name, location }) {
  if (!location.startsWith('/')) throw new Error(`${location} would be taken for a relative path.`);
  mkdirSync(location, { recursive: true });
  const database = new Database(location.endsWith('/') ? location + name : `${location}/${name}`);
  // better-sqlite3 is built with them on, and op-sqlite is not.
  database.pragma('foreign_keys = OFF');

  function run(query, values) {
    // `close` calls sqlite3_interrupt before it waits for the thread.
    if (!database.open) throw new Error('[op-sqlite] statement execution error: interrupted (code 9)');
    try {
      const statement = database.prepare(query);
      const rows = statement.reader ? statement.all(values) : (statement.run(values), []);
      return {
        // sqlite3_changes, which a SELECT leaves at the count of the last write.
        rowsAffected: database.prepare('SELECT changes()').pluck().get(),
        rows: rows.map((row) =>
          Object.fromEntries(Object.entries(row).map(([key, value]) => [key, toJs(value)])),
        ),
      };
    } catch (error) {
      throw new Error(`[op-sqlite] statement execution error: ${error.message}`);
    }
  }

  return {
    async execute(query, parameters = []) {
      if (!database.open) throw new Error('[op-sqlite][execute] database is closed');
      const values = parameters.map(toVariant);
      await new Promise((resolve) => setImmediate(resolve));
      return run(query, values);
    },
    close: () => void database.close(),
  };
}
