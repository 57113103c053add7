import { backupOf, deviceDiary, restoreBytes, unwatched } from '@test/support/device-diary';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { beforeEach, expect, test } from 'vitest';
import { addDays, localDayOf } from '@/domain/days/day';
import { DIARY, listCopies } from '../db/copies';
import { setMark } from '../db/marks';
import { readBackup } from './read-backup';
import { isBackupDue } from './reminder';
import { planSweep, saveDailyCopy } from './upkeep';

let diary, store, device, clock;
beforeEach(async () => {
  ({ store, device, clock } = diary = await deviceDiary());
  return () => device.dispose();
});

test('keeps the last three daily copies, one a day, and none of an empty diary', async () => {
  await saveDailyCopy(store, device, clock);
  expect(await device.databases.list()).toEqual([DIARY]);
  await addProduct(store);
  for (const time of ['06T12', '07T08', '08T08', '08T20', '09T08', '09T09']) {
    clock.set(`2027-01-${time}:00`);
    await saveDailyCopy(store, device, clock);
  }
  const days = (await listCopies(device.databases)).map(({ madeAt }) => localDayOf(madeAt));
  expect(days).toEqual(['2027-01-09', '2027-01-08', '2027-01-07']);
});

test('sweeps what nothing refers to, and spares what a copy needs or what came later', async () => {
  const empty = await backupOf(diary);
  await addProduct(store, {}, { photoFile: 'in-copy.jpg' });
  const safetyCopy = await restoreBytes(diary, empty);
  await addProduct(store, {}, { photoFile: 'used.jpg' });
  const write = (name) => device.photos.write(name, new Uint8Array(1));
  await Promise.all(['in-copy.jpg', 'used.jpg', 'orphan.jpg'].map(write));

  const sweep = await planSweep(store, device);
  await write('being-saved.jpg');
  const beingChecked = await readBackup(empty, device, unwatched);
  await sweep();
  expect(await device.photos.list()).toEqual(['being-saved.jpg', 'in-copy.jpg', 'used.jpg']);
  expect(await device.databases.list()).toEqual([safetyCopy.name, DIARY, beingChecked.name]);
});

test.each(['backedUp', 'reminderDismissed'])(
  'a backup is due after 30 logged days since %s',
  async (mark) => {
    const pasta = await addProduct(store);
    async function logDays(count) {
      for (let day = 0; day < count; day++) {
        clock.set(addDays(clock.today(), 1));
        await logProduct(store, pasta, grams(100));
      }
      return store.read(isBackupDue);
    }
    await logProduct(store, pasta, grams(100), { day: '2027-02-05' });
    expect([await logDays(29), await logDays(1)]).toEqual([false, true]);
    await store.write((tx) => setMark(tx, mark));
    expect([await logDays(0), await logDays(29), await logDays(1)]).toEqual([false, false, true]);
  },
);
