import { AppState } from 'react-native';
import type { Services } from '@/components/store/services';
import { localDayOf } from '@/domain/days/day';
import { planSweep, saveDailyCopy } from '@/store/backup/upkeep';
import { keepStockLevels } from '@/store/stock/stock-levels';

const AFTER_FIRST_SCREEN_MS = 2000;

/** Sweeps left-over files, stores stock levels and saves the daily copy, out of the way of start-up. Gives the way to stop. */
export function keepTidy({ store, device, clock }: Services): () => void {
  // Nobody asked for these, so a failure is not shown. The next start tries again.
  const skip = (): void => {};
  const sweep = planSweep(store, device).catch(() => skip);
  async function daily(): Promise<void> {
    await keepStockLevels(store, localDayOf(clock.now())).catch(skip);
    await saveDailyCopy(store, device, clock).catch(skip);
  }
  const timer = setTimeout(() => void sweep.then((run) => run()).then(daily, daily), AFTER_FIRST_SCREEN_MS);
  // A phone keeps an app alive for days.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void daily());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
