import { backupOf, deviceDiary } from '../../test/support/device-diary';
import { seedDiary } from '../../test/support/seeded-diary';
import { testClock } from '../../test/support/test-store';
import { chooseCsv } from './csv';
import { button } from './diary';
import { expect } from './test';

/** A backup of a made-up diary that ends today. `size` is what `seedDiary` takes. */
export async function seededBackup(size) {
  const diary = await deviceDiary({ clock: testClock(new Date().toLocaleDateString('sv')) });
  const seeded = await seedDiary(diary.store, size);
  const bytes = await backupOf(diary);
  await diary.device.dispose();
  return { bytes, ...seeded };
}

/** On the Data screen. The file's type says CSV, which the app must not go by. */
export const chooseFile = (page, bytes, name = 'backup.zip') => chooseCsv(page, bytes, name);

/** Replaces the diary with a backup, and stays on the Data screen. */
export async function restoreBackup(page, bytes) {
  await page.goto('/settings/data');
  await chooseFile(page, bytes);
  await button(page, 'Restore').click({ timeout: 120_000 });
  await expect(page.getByTestId('import-result')).toContainText('Restored', { timeout: 120_000 });
}

/** Lets a test see the diary's worker: `runSql` needs it, and `window.holdCommits` cuts saves off. */
export function watchDiaryWorker(context) {
  return context.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message?.args?.[0] === 'diary.sqlite') window.diaryWorker = this;
      if (window.holdCommits && message?.args?.[1] === 'COMMIT') window.commitIsHeld = true;
      if (!window.commitIsHeld) post.call(this, message, ...rest);
    };
  });
}

/** Runs a statement on the open diary, and gives its first row. */
export async function runSql(page, statement) {
  await page.waitForFunction(() => window.diaryWorker);
  return page.evaluate(
    (text) =>
      new Promise((resolve, reject) => {
        const id = Math.random();
        window.diaryWorker.addEventListener('message', ({ data }) => {
          if (data.id === id) return data.error ? reject(new Error(data.error)) : resolve(data.value.rows[0]);
        });
        window.diaryWorker.postMessage({ id, method: 'execute', args: ['diary.sqlite', text] });
      }),
    statement,
  );
}

/**
 * Leaves the app and gives the text of each file that it keeps, by path.
 * With `damage`, it first overwrites that many bytes at the start of the diary.
 */
export async function storedFiles(page, { damage = 0 } = {}) {
  // A page of the same origin that is not the app. Block service workers, or one would answer instead.
  await page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  let files;
  // The worker lets go of its files a moment after its page has gone.
  await expect(async () => {
    files = await page.evaluate(async (size) => {
      const found = {};
      async function walk(folder, path) {
        for await (const [name, handle] of folder) {
          if (handle.kind === 'directory') {
            if (!name.includes('reference')) await walk(handle, `${path}${name}/`);
            continue;
          }
          const text = await (await handle.getFile()).text();
          found[path + name] = text;
          // The pool keeps a database's name in the first 4,096 bytes of its file.
          if (size === 0 || !text.startsWith('/diary.sqlite\0')) continue;
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position: 4096, data: new Uint8Array(size).fill(7) });
          await stream.close();
        }
      }
      await walk(await navigator.storage.getDirectory(), '');
      return found;
    }, damage);
  }).toPass({ timeout: 15_000 });
  return files;
}
