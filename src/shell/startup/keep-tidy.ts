import { AppState } from 'react-native';
import type { Services } from '@/components/store/services';
import { planSweep, saveDailyCopy } from '@/store/backup/upkeep';

const AFTER_FIRST_SCREEN_MS = 2000;

/** Sweeps left-over files and saves the daily copy, out of the way of start-up. Gives the way to stop. */
export function keepTidy({ store, device, clock }: Services): () => void {
  // Nobody asked for these, so a failure is not shown. The next start tries again.
  const skip = (): void => {};
  const sweep = planSweep(store, device).catch(() => skip);
  const copy = (): Promise<void> => saveDailyCopy(store, device, clock).catch(skip);
  const timer = setTimeout(() => void sweep.then((run) => run()).then(copy, copy), AFTER_FIRST_SCREEN_MS);
  // A phone keeps an app alive for days.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void copy());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
