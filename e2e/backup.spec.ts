import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { button } from './support/diary';
import {
  chooseFile,
  restoreBackup,
  runSql,
  seededBackup,
  storedFiles,
  watchDiaryWorker,
} from './support/stored-data';
import { expect, test } from './support/test';

const entryCount = async (page) => (await runSql(page, 'SELECT count(*) AS count FROM entry')).count;
const heading = (page, name) => page.getByRole('heading', { name });

test.use({ serviceWorkers: 'block' });

let backup;
test.beforeAll(async () => {
  backup = await seededBackup({ days: 40, entries: 300, products: 20 });
});
test.beforeEach(({ context }) => watchDiaryWorker(context));

test('backs up, erases without a trace, restores and undoes', async ({ page }) => {
  const { name } = backup.entries.find((entry) => entry.name.length > 8);
  await restoreBackup(page, backup.bytes);
  await runSql(page, `UPDATE product SET photoFile = 'one.jpg' WHERE rowid = 1`);
  await page.evaluate(async (text) => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('photos', { create: true });
    await new Blob([text])
      .stream()
      .pipeTo(await (await folder.getFileHandle('one.jpg', { create: true })).createWritable());
  }, `a photo of ${name}`);

  const download = page.waitForEvent('download');
  await button(page, 'Back up').click();
  const saved = readFileSync(await (await download).path());
  expect(Object.keys(unzipSync(saved))).toContain('photos/one.jpg');
  await expect(page.getByText('Last backup: Today').last()).toBeVisible();
  // A second restore leaves a safety copy with the name in it.
  await restoreBackup(page, saved);
  const holding = async () => Object.values(await storedFiles(page)).filter((text) => text.includes(name));
  expect((await holding()).length).toBeGreaterThanOrEqual(3);

  await page.goto('/settings');
  await button(page, 'Erase all data').click();
  await button(page, 'Erase everything').click();
  await expect(page.getByText('Type the word ERASE.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Type ERASE to confirm' }).fill('erase');
  await button(page, 'Erase everything').click();
  await expect(page.getByText('Everything was erased')).toBeVisible();
  await expect(page.getByText('No backup yet')).toBeVisible();
  expect(await holding()).toHaveLength(0);

  await restoreBackup(page, saved);
  expect(await entryCount(page)).toBe(backup.entries.length);
  await button(page, 'Undo').click();
  await expect(page.getByText('Your diary is back as it was')).toBeVisible();
  expect(await entryCount(page)).toBe(0);
  expect((await storedFiles(page))['photos/one.jpg']).toBe(`a photo of ${name}`);
});

test('names what is wrong with a file, and warns of an older backup', async ({ page }) => {
  await restoreBackup(page, backup.bytes);
  await chooseFile(page, backup.bytes.slice(0, -100));
  await expect(page.getByRole('alert')).toContainText('its end is missing');
  await chooseFile(page, zipSync({ 'sheet.xml': strToU8('<a/>') }));
  await expect(page.getByRole('alert')).toContainText('not a backup from this app');

  await runSql(page, `UPDATE entry SET id = 'later', day = '2099-01-01' WHERE rowid = 1`);
  await chooseFile(page, backup.bytes, 'renamed.csv');
  await expect(page.getByRole('dialog')).toContainText('older than your diary');
  await expect(page.getByRole('dialog')).toContainText('1 entry that you have now is not in it');
  await button(page, 'Close').click();
  await page.getByRole('button', { name: /Safety copy/ }).click();
  await expect(page.getByRole('dialog')).toContainText('This backup is empty');
});

test('a second tab says where the diary is, and can take it over', async ({ page, context }) => {
  await restoreBackup(page, backup.bytes);
  const second = await context.newPage();
  await second.goto('/settings/data');
  await expect(heading(second, 'Your diary is open in another tab')).toBeVisible();
  await button(second, 'Use it here').click();
  await expect(second.getByText('Last backup: Today').last()).toBeVisible();
  await expect(heading(page, 'Your diary moved to another tab')).toBeVisible();

  await second.close();
  await expect(button(page, 'Back up')).toBeVisible();
  expect(await entryCount(page)).toBe(backup.entries.length);
});

test('a page closed in the middle of a save loses only that save', async ({ page, context }) => {
  await restoreBackup(page, backup.bytes);
  // A small cache makes SQLite write to the file before it commits, so that the journal has work to do.
  await runSql(page, 'PRAGMA cache_size = 1');
  await page.getByRole('button', { name: /Safety copy/ }).click();
  await expect(button(page, 'Restore')).toBeVisible();
  await page.evaluate(() => (window.holdCommits = true));
  await button(page, 'Restore').click();
  await page.waitForFunction(() => window.commitIsHeld);
  await page.close();

  const next = await context.newPage();
  const journals = Object.values(await storedFiles(next)).filter((text) =>
    text.startsWith('/diary.sqlite-journal'),
  );
  expect(journals[0].length).toBeGreaterThan(20_000);
  await next.goto('/');
  expect(await entryCount(next)).toBe(backup.entries.length);
  expect(await runSql(next, 'PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
});

test('a full disk fails a restore whole, and says why', async ({ page, context, baseURL }) => {
  await page.goto('/settings/data');
  await chooseFile(page, backup.bytes);
  await expect(button(page, 'Restore')).toBeVisible();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('out of space');
  expect(await entryCount(page)).toBe(0);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Restore').click();
  await expect(page.getByTestId('import-result')).toContainText(`Restored ${backup.entries.length} entries`);
});

test('a newer diary is refused, and a damaged one offers its copies', async ({ page }) => {
  await restoreBackup(page, backup.bytes);
  await restoreBackup(page, backup.bytes);
  await runSql(page, 'PRAGMA user_version = 999');
  await page.reload();
  await expect(heading(page, 'This diary needs a newer app')).toBeVisible();

  await storedFiles(page, { damage: 200 });
  await page.goto('/settings/data');
  await expect(heading(page, 'Your diary will not open')).toBeVisible();
  await page
    .getByRole('button', { name: `${backup.entries.length} entries` })
    .first()
    .click();
  await button(page, 'Use this copy').click();
  await expect(button(page, 'Back up')).toBeVisible();
  expect(await entryCount(page)).toBe(backup.entries.length);
  expect(Object.keys(await storedFiles(page))).toContainEqual(expect.stringMatching(/^damaged\//));
});
