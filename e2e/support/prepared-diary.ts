import { backupOf, deviceDiary } from '@test/support/device-diary';
import { testClock } from '@test/support/test-store';
import { restoreBackup } from './stored-data';

/**
 * Gives the browser a diary that `prepare` wrote in Node, by way of a backup, and sets the browser's date to the
 * store's. Gives what `prepare` gave.
 */
export async function restorePrepared(page, prepare) {
  const clock = testClock();
  const diary = await deviceDiary({ clock });
  const prepared = await prepare(diary.store, clock);
  const bytes = await backupOf(diary);
  await diary.device.dispose();
  await page.clock.install({ time: clock.now() });
  await restoreBackup(page, bytes);
  return prepared;
}
