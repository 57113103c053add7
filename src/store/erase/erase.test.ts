import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { backupOf, contentsOf, deviceDiary, restoreBytes } from '@test/support/device-diary';
import { runEveryCommand } from '@test/support/every-command';
import { failingAt } from '@test/support/failing-sql';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { nodeDevice } from '@test/support/node-device';
import { USD } from '@test/support/test-store';
import { expect, onTestFinished, test } from 'vitest';
import { planSweep, saveDailyCopy } from '../backup/upkeep';
import { DIARY } from '../db/copies';
import { loadMark } from '../db/marks';
import { beginErase, finishErase } from './erase';

const NAME = 'Zwetschgenknoedel';

function filesHoldingName({ root }) {
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((file) => file.isFile() && readFileSync(join(file.parentPath, file.name)).includes(NAME))
    .map(({ name }) => name);
}

/** Has the name in the diary, a photo, two copies, a checked backup and a file that was set aside. */
async function diaryWithName(wrap) {
  const diary = await deviceDiary({ device: nodeDevice(undefined, wrap) });
  const { store, device, clock } = diary;
  onTestFinished(() => device.dispose());
  await logProduct(store, await addProduct(store, { name: NAME }, { photoFile: 'one.jpg' }), grams(150));
  await device.photos.write('one.jpg', Buffer.from(NAME));
  await device.damaged.write('diary-1.sqlite', Buffer.from(NAME));
  await saveDailyCopy(store, device, clock);
  await restoreBytes(diary, await backupOf(diary));
  expect(filesHoldingName(device)).toHaveLength(6);
  return diary;
}

async function erase({ store, device }) {
  await store.write((tx) => beginErase(tx, USD));
  await finishErase(store, device);
}

test('erasing leaves a logged name in no file, and a diary like a new one', async () => {
  const diary = await diaryWithName();
  await runEveryCommand(diary);
  await erase(diary);
  expect(filesHoldingName(diary.device)).toEqual([]);
  const fresh = await deviceDiary();
  onTestFinished(() => fresh.device.dispose());
  expect(await contentsOf(diary)).toEqual(await contentsOf(fresh));
  expect(await diary.store.read((db) => db.selectFrom('mark').selectAll().execute())).toEqual([]);
});

test('an erase that is cut off at any step has not begun, or is finished by the next start', async () => {
  const failure = failingAt();
  const outcomes = new Set();
  let diary;
  for (let step = 1; !outcomes.has('whole'); step++) {
    diary ??= await diaryWithName(failure.wrap);
    const { device } = diary;
    const before = await contentsOf(diary);
    const failing = (files) => ({ ...files, remove: async (name) => (failure.strike(), files.remove(name)) });
    const [databases, photos, damaged] = [device.databases, device.photos, device.damaged].map(failing);
    failure.at(step);
    const [{ status }] = await Promise.allSettled([
      erase({ ...diary, device: { ...device, databases, photos, damaged } }),
    ]);
    failure.at(Infinity);
    await diary.close();

    diary = await deviceDiary({ device });
    if ((await contentsOf(diary)).entry.length > 0) {
      outcomes.add('not begun');
      expect(await contentsOf(diary)).toEqual(before);
      expect(filesHoldingName(device)).toHaveLength(6);
    } else {
      outcomes.add(status === 'fulfilled' ? 'whole' : 'finished later');
      expect(filesHoldingName(device)).toEqual([]);
      expect(await diary.store.read((db) => loadMark(db, 'eraseBegun'))).toBeNull();
      diary = undefined;
    }
  }
  expect(outcomes.size).toBe(3);
});

test('an erase that meets the start-up sweep at any step still finishes', async () => {
  const pause = () => new Promise((resolve) => setImmediate(resolve));
  for (let headStart = 0; headStart < 6; headStart++) {
    const diary = await diaryWithName();
    const { store } = diary;
    // A browser refuses to remove a file that it is already removing.
    const removing = new Set();
    async function remove(name) {
      if (removing.has(name)) throw new Error(`${name} is in use.`);
      removing.add(name);
      for (let step = 0; step < 3; step++) await pause();
      await diary.device.photos.remove(name);
      removing.delete(name);
    }
    const device = { ...diary.device, photos: { ...diary.device.photos, remove } };
    await device.photos.write('left-over.jpg', Buffer.from(NAME));
    const sweeping = (await planSweep(store, device))();
    for (let step = 0; step < headStart; step++) await pause();
    await Promise.all([sweeping, erase({ store, device })]);
    expect(filesHoldingName(device)).toEqual([]);
    expect(await device.databases.list()).toEqual([DIARY]);
  }
});
