import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { Sql, SqlResult, SqlValue } from '@/store/ports';
import { loadSqlite, openPool } from './load-sqlite.web';
import { wasmSql } from './wasm-sql';
import { answerCalls } from './worker-calls.web';

let fileError: unknown;

// SQLite loads at once. The files are opened by the first call, which the page sends when it has the lock.
const sqlite = loadSqlite((error) => (fileError = error));
let opening: Promise<SAHPoolUtil> | undefined;
const pool = (): Promise<SAHPoolUtil> => (opening ??= sqlite.then((loaded) => openPool(loaded, 'databases')));

const connections = new Map<string, Sql>();

/** SQLite cannot wait for the pool to grow, so there is room for a new database and its journal beforehand. */
async function pathOf(name: string): Promise<string> {
  const files = await pool();
  await files.reserveMinimumCapacity(files.getFileCount() + 2);
  return `/${name}`;
}

async function list(): Promise<string[]> {
  const paths = (await pool()).getFileNames();
  return paths.filter((path) => !path.endsWith('-journal')).map((path) => path.slice(1));
}

async function connect(name: string): Promise<Sql> {
  const { OpfsSAHPoolDb } = await pool();
  const sql = wasmSql(await sqlite, new OpfsSAHPoolDb(await pathOf(name)));
  connections.set(name, sql);
  // Each touch of a file is slow here, above all in a private window. The tab has the files to itself, so
  // SQLite need not look for changes before each statement, and may keep up to 64 MB of pages.
  await sql.execute('PRAGMA main.locking_mode = EXCLUSIVE');
  await sql.execute('PRAGMA main.cache_size = -65536');
  return sql;
}

const api = {
  list,
  pathOf,
  bytesOf: async (name: string): Promise<Uint8Array> => (await pool()).exportFile(`/${name}`),
  async execute(name: string, statement: string, parameters?: readonly SqlValue[]): Promise<SqlResult> {
    fileError = undefined;
    try {
      return await (connections.get(name) ?? (await connect(name))).execute(statement, parameters);
    } catch (error) {
      if (!fileError) throw error;
      // In private browsing a full disk only cuts a write short, which the pool words like this.
      throw new Error(
        `${String(error)} (${String(fileError).replace('Unknown write() failure', 'No space')})`,
      );
    }
  },
  async close(name: string): Promise<void> {
    await connections.get(name)?.close();
    connections.delete(name);
  },
  async remove(name: string): Promise<void> {
    const files = await pool();
    files.unlink(`/${name}`);
    files.unlink(`/${name}-journal`);
  },
};

export type DatabasesWorker = typeof api;

answerCalls(api);
