import type { Services } from '@/components/store/services';
import { systemClock as clock } from '@/platform/clock';
import { claimDevice } from '@/platform/device';
import { deviceCurrency } from '@/platform/locale';
import { openDiary } from '@/store/db/open';
import { pendingStore } from '@/store/db/pending-store';
import type { Store } from '@/store/db/store';
import type { Device } from '@/store/ports';

export type Startup =
  | { readonly state: 'opening' }
  | { readonly state: 'open'; readonly services: Services }
  | { readonly state: 'elsewhere'; readonly wasTaken: boolean; takeOver(): void }
  | { readonly state: 'newer' }
  /** The device would not give its files at all. */
  | { readonly state: 'noStorage'; readonly cause: string }
  /** `cause` is null where the diary is gone and only copies of it remain. */
  | { readonly state: 'broken'; readonly cause: string | null; readonly device: Device; reopen(): void };

function causeOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Claims the device's files, opens the diary and reports each state on the way. Gives the way to stop. */
export function startDiary(show: (startup: Startup) => void): () => void {
  // What an earlier attempt finds out after a later one has begun is no longer true.
  let latestAttempt = 0;
  let close = async (): Promise<unknown> => undefined;

  async function open(device: Device, stopsAtDamage: boolean): Promise<void> {
    const attempt = ++latestAttempt;
    const report = (startup: Startup): void => (attempt === latestAttempt ? show(startup) : undefined);
    // Someone who has been told of damage may go on with what can still be read.
    const broken = (cause: string | null): void =>
      report({ state: 'broken', cause, device, reopen: () => void open(device, false) });
    const onDamaged = (error: Error): void => void close().then(() => broken(error.message));
    // The app's frame is drawn while SQLite starts. If the diary does not open, a notice takes its place.
    let onOpened: (store: Store) => void = () => {};
    const store = pendingStore(new Promise((resolve) => (onOpened = resolve)));
    report({ state: 'open', services: { store, clock, device, photos: device.photos } });
    try {
      const opening = await openDiary({
        device,
        clock,
        currency: deviceCurrency,
        onDamaged: stopsAtDamage ? onDamaged : undefined,
      });
      if (opening.outcome === 'newer') return report({ state: 'newer' });
      if (opening.outcome === 'missing') return broken(null);
      close = () => Promise.allSettled([opening.close()]);
      onOpened(opening.store);
    } catch (error) {
      const [listing] = await Promise.allSettled([device.databases.list()]);
      if (listing.status === 'fulfilled') broken(causeOf(error));
      else report({ state: 'noStorage', cause: causeOf(error) });
    }
  }

  const claim = claimDevice({
    onGranted: (device) => void open(device, true),
    onElsewhere(wasTaken) {
      latestAttempt++;
      show({ state: 'elsewhere', wasTaken, takeOver: () => claim.takeOver() });
    },
    onFailed: (error) => show({ state: 'noStorage', cause: causeOf(error) }),
  });

  return () => {
    latestAttempt++;
    void close();
    claim.release();
  };
}
