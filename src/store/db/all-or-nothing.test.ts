import { readdirSync, readFileSync } from 'node:fs';
import {
  backupOf,
  contentsOf,
  deviceDiary,
  restoreBytes,
  rowsOf,
  unwatched,
} from '@test/support/device-diary';
import { runEveryCommand } from '@test/support/every-command';
import { failingAt } from '@test/support/failing-sql';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { nodeDevice } from '@test/support/node-device';
import { testStore, USD } from '@test/support/test-store';
import { expect, onTestFinished, test } from 'vitest';
import { openNodeSql } from '../../../tools/sqlite/node-sql';
import { checkDiary } from '../backup/check-diary';
import { readBackup } from '../backup/read-backup';
import { restore } from '../backup/restore';
import { beginErase } from '../erase/erase';
import { numberOf } from './catalog';

function matchesIn(folders, pattern) {
  return folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => Array.from(readFileSync(path, 'utf8').matchAll(pattern), (match) => match[1]));
}

/** The store's functions that take a transaction and that are imported from outside it. */
function commandsOfScreens() {
  const commands = matchesIn(['src/store'], /export (?:async )?function (\w+)[^(]*\([^:]*: Tx\b/g);
  const imported = matchesIn(
    ['src/features', 'src/components', 'src/shell'],
    /import {([^}]*)} from '@\/store\//g,
  );
  const names = new Set(imported.flatMap((list) => list.match(/\w+/g)));
  return commands.filter((name) => names.has(name));
}

test('a failure at any statement of any command leaves the diary as it was', async () => {
  const sql = openNodeSql();
  const failure = failingAt();
  const diary = await testStore({ sql: failure.wrap(sql) });
  const covered = new Set();

  async function run(command, ...args) {
    const before = JSON.stringify(await rowsOf(sql));
    for (let step = 1; ; step++) {
      failure.at(step);
      const [outcome] = await Promise.allSettled([diary.store.write((tx) => command(tx, ...args))]);
      const after = JSON.stringify(await rowsOf(sql));
      if (failure.hasStruck) {
        expect(outcome.reason?.message, `${command.name} hid failure ${step}`).toBe('Injected failure');
        expect(after, `${command.name} left a trace at statement ${step}`).toBe(before);
        continue;
      }
      failure.at(Infinity);
      if (outcome.status === 'rejected') throw outcome.reason;
      expect(after, `${command.name} had nothing to do`).not.toBe(before);
      // What a command writes, a restore must accept.
      await checkDiary(sql, unwatched);
      covered.add(command.name);
      return outcome.value;
    }
  }

  await runEveryCommand(diary, run);
  await run(beginErase, USD);
  expect(commandsOfScreens()).toContain('logFood');
  expect(
    commandsOfScreens().filter((name) => !covered.has(name)),
    'Add these to test/support/every-command.ts',
  ).toEqual([]);
});

async function smallDiary(wrap) {
  const diary = await deviceDiary({ device: nodeDevice(undefined, wrap) });
  onTestFinished(() => diary.device.dispose());
  const pasta = await addProduct(diary.store);
  await logProduct(diary.store, pasta, grams(150));
  return { ...diary, pasta };
}

test('a failure at any statement of a restore leaves the diary before or after it', async () => {
  const failure = failingAt();
  const diary = await smallDiary(failure.wrap);
  const after = await contentsOf(diary);
  const incoming = await readBackup(await backupOf(diary), diary.device, unwatched);
  const outcomes = new Set();
  for (let step = 1, hasStruck = true; hasStruck; step++) {
    await logProduct(diary.store, diary.pasta, grams(50));
    const before = await contentsOf(diary);
    failure.at(step);
    const [{ status }] = await Promise.allSettled([restore(diary, incoming, unwatched)]);
    ({ hasStruck } = failure);
    failure.at(Infinity);
    expect(await contentsOf(diary)).toEqual(hasStruck && status === 'rejected' ? before : after);
    outcomes.add(status);
  }
  expect(outcomes.size).toBe(2);
});

test('a full disk fails a save or a restore whole, and saving works again once there is room', async () => {
  const diary = await smallDiary();
  const large = await smallDiary();
  for (let count = 0; count < 100; count++) await logProduct(large.store, large.pasta, grams(1));
  const limit = (pages) => diary.store.alone((sql) => sql.execute(`PRAGMA max_page_count = ${pages}`));
  await limit(1);

  let saved = 1;
  await expect(async () => {
    for (; saved < 100; saved++) await logProduct(diary.store, diary.pasta, grams(1));
  }).rejects.toThrow('disk is full');
  const before = await contentsOf(diary);
  expect(before.entry).toHaveLength(saved);
  await expect(restoreBytes(diary, await backupOf(large))).rejects.toThrow('disk is full');
  expect(await contentsOf(diary)).toEqual(before);

  await limit(1e6);
  await logProduct(diary.store, diary.pasta, grams(1));
  expect(await diary.store.alone((sql) => numberOf(sql, 'SELECT count(*) FROM entry'))).toBe(saved + 1);
});
