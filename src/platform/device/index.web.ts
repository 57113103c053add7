import type { ClaimListener, DeviceClaim } from '@/store/ports';
import { filesIn } from '../files';
import { startBrowserDatabases, type BrowserDatabases } from '../sql/browser-databases.web';

const LOCK = 'diary';

// Started as this module loads, so that SQLite compiles while the rest of the app does.
let spareWorker: BrowserDatabases | undefined = startBrowserDatabases();

/** One tab at a time has the files, by holding a Web Lock. */
export function claimDevice({ onGranted, onElsewhere, onFailed }: ClaimListener): DeviceClaim {
  if (!window.isSecureContext) {
    onFailed(new Error('Browsers keep files only for pages served over HTTPS or from localhost.'));
    return { takeOver() {}, release() {} };
  }
  let request = new AbortController();
  let databases: BrowserDatabases | undefined;

  function hold(signal: AbortSignal): Promise<unknown> | undefined {
    if (signal.aborted) return;
    databases = spareWorker ?? startBrowserDatabases();
    spareWorker = undefined;
    onGranted({
      databases,
      photos: filesIn('photos'),
      damaged: filesIn('damaged'),
      clearTemporaryFiles: async () => {},
    });
    // Asks the browser not to clear the files when the disk runs low. Nothing can be done about a no.
    void navigator.storage.persist().catch(() => false);
    return new Promise((resolve) => signal.addEventListener('abort', resolve));
  }

  function release(): void {
    databases?.stop();
    request.abort();
  }

  function ask(how: 'ifFree' | 'whenFree' | 'byForce'): void {
    release();
    request = new AbortController();
    const { signal } = request;
    const options = { ifFree: { ifAvailable: true }, whenFree: { signal }, byForce: { steal: true } }[how];
    const wait = (wasTaken: boolean): void => {
      if (signal.aborted) return;
      onElsewhere(wasTaken);
      ask('whenFree');
    };
    navigator.locks
      .request(LOCK, options, (lock) => (lock ? hold(signal) : wait(false)))
      .catch((error: unknown) => {
        if (error instanceof DOMException && error.name === 'AbortError') wait(true);
        else onFailed(error);
      });
  }

  ask('ifFree');
  return { takeOver: () => ask('byForce'), release };
}
