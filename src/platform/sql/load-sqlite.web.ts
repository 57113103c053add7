import init, { type SAHPoolUtil, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

/** For workers only. SQLite calls every failure of a file an I/O error; `onFileError` hears the real one. */
export function loadSqlite(onFileError: (error: unknown) => void = () => {}): Promise<Sqlite3Static> {
  // The other file systems would each start a worker, and warn that the page is not cross-origin isolated.
  const vfs = { kvvfs: true, opfs: true, 'opfs-vfs': true, 'opfs-wl': true };
  Object.assign(globalThis, {
    sqlite3ApiConfig: { disable: { vfs }, error: (...parts: unknown[]) => onFileError(parts.pop()) },
    // Expo compiles `import.meta` to this, and sets it on the page alone.
    __ExpoImportMetaRegistry: { url: self.location.href },
  });
  // The package's types leave out Emscripten's options.
  const initWith = init as (options: { locateFile: () => string }) => Promise<Sqlite3Static>;
  return initWith({ locateFile: () => wasmUrl });
}

const RETRY_MS = 25;
const GIVE_UP_MS = 5000;

/** Opens a folder of databases. Hold a Web Lock first, since one worker at a time can have it. */
export async function openPool(sqlite: Sqlite3Static, name: string): Promise<SAHPoolUtil> {
  // Without `preserveOnInitFailure`, a failure here deletes the whole folder.
  const options = {
    name,
    initialCapacity: 2,
    verbosity: 1,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(options);
    } catch (error) {
      // A worker that is ending keeps its files for a moment after its page has let go of the lock.
      const isBusy = error instanceof DOMException && error.name === 'NoModificationAllowedError';
      if (!isBusy || Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
