import type { Sql, SqlResult, SqlValue } from '@/store/ports';
import { loadSqlite } from '../sql/load-sqlite.web';
import { wasmSql } from '../sql/wasm-sql';
import { answerCalls } from '../sql/worker-calls.web';

const CACHE_NAME = 'reference';

let sql: Sql | undefined;

/** Opens the bytes in memory, which needs no lock, so any number of tabs can have the list. */
async function openBytes(bytes: Uint8Array): Promise<Sql> {
  const sqlite = await loading;
  const database = new sqlite.oo1.DB();
  const { sqlite3_deserialize, SQLITE_DESERIALIZE_READONLY } = sqlite.capi;
  const start = sqlite.wasm.allocFromTypedArray(bytes);
  database.checkRc(
    sqlite3_deserialize(database, 'main', start, bytes.length, bytes.length, SQLITE_DESERIALIZE_READONLY),
  );
  // This throws for a file that is cut short, or for the page that a host serves in place of a missing one.
  database.exec('SELECT json FROM info');
  return wasmSql(sqlite, database);
}

const loading = loadSqlite();

const api = {
  /** Downloads the list unless it is kept already. `inUse` is the addresses of all of this build's lists. */
  async open(url: string, inUse: readonly string[]): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    for (const kept of await cache.keys()) if (!inUse.includes(kept.url)) await cache.delete(kept);
    const kept = await cache.match(url);
    // The browser's own cache would hold a second copy.
    const response = kept ?? (await fetch(url, { cache: 'no-store' }));
    const bytes = new Uint8Array(await response.arrayBuffer());
    sql = await openBytes(bytes).catch(async (error: unknown) => {
      await cache.delete(url);
      throw error;
    });
    // With no room to keep it, the list still serves until the tab closes.
    if (!kept) await cache.put(url, new Response(bytes)).catch(() => {});
  },
  execute(statement: string, parameters?: readonly SqlValue[]): Promise<SqlResult> {
    if (!sql) throw new Error('The list is not open.');
    return sql.execute(statement, parameters);
  },
};

export type ListWorker = typeof api;

answerCalls(api);
