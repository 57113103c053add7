import type { Databases } from '@/store/ports';
import type { DatabasesWorker } from './databases-worker.web';
import { callsTo } from './worker-calls.web';

export interface BrowserDatabases extends Databases {
  /** Lets go of the files. A transaction that is cut off is rolled back when they are next opened. */
  stop(): void;
}

export function startBrowserDatabases(): BrowserDatabases {
  const { call, stop } = callsTo<DatabasesWorker>(
    new Worker(new URL('./databases-worker.web', window.location.href)),
  );
  return {
    list: () => call('list'),
    // The worker connects on the first statement, which saves a round trip.
    async open(name) {
      let isClosed = false;
      return {
        execute: (statement, parameters) =>
          isClosed
            ? Promise.reject(new Error(`${name} is closed.`))
            : call('execute', name, statement, parameters),
        close() {
          isClosed = true;
          return call('close', name);
        },
      };
    },
    pathOf: (name) => call('pathOf', name),
    bytesOf: (name) => call('bytesOf', name),
    remove: (name) => call('remove', name),
    stop: () => stop('The diary is no longer open in this tab.'),
  };
}
