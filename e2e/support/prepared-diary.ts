import { writeBackup } from '@/store/backup/write-backup';
import { MIGRATIONS } from '@/store/db/migrations';
import { testStore } from '@test/support/test-store';
import { expect } from './test';

/**
 * Gives the browser a diary that `prepare` wrote in Node, by way of a backup, and sets the browser's date to the
 * store's. Gives what `prepare` gave.
 */
export async function restorePrepared(page, prepare) {
  const { store, clock, sql } = await testStore();
  await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  const prepared = await prepare(store, clock);
  const { bytes } = await writeBackup(store, { read: async () => null }, clock, async () => {});
  await page.clock.install({ time: clock.now() });
  await page.goto('/settings/data');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'diary.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByTestId('import-result')).toBeVisible({ timeout: 60_000 });
  return prepared;
}
