import { backupOf, contentsOf, deviceDiary, restoreBytes, unwatched } from '@test/support/device-diary';
import { runEveryCommand } from '@test/support/every-command';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { seedDiary } from '@test/support/seeded-diary';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Cancelled } from '@/domain/work/progress';
import { isIncoming } from '../db/copies';
import { loadMark } from '../db/marks';
import { MIGRATIONS } from '../db/migrations';
import { readBackup } from './read-backup';
import { previewRestore, restore, restoreCopy } from './restore';
import { writeBackup } from './write-backup';

async function newDiary(options) {
  const diary = await deviceDiary(options);
  onTestFinished(() => diary.device.dispose());
  return diary;
}

test('every table is in the backup, with every row', async () => {
  const diary = await newDiary();
  await runEveryCommand(diary);
  const tables = await contentsOf(diary);
  const files = unzipSync(await backupOf(diary));
  for (const [name, rows] of Object.entries(tables)) {
    expect(rows, `runEveryCommand must leave a row in ${name}`).not.toEqual([]);
    expect(JSON.parse(strFromU8(files[`tables/${name}/1.json`]))).toEqual(rows.map(Object.values));
  }
  const other = await newDiary();
  await restoreBytes(other, await backupOf(diary));
  expect(await contentsOf(other)).toEqual(tables);
});

test('backup then restore is the identity, whatever the diary held before', async () => {
  const target = await newDiary();
  const figure = fc.option(fc.double({ min: 0, max: 1000, noNaN: true }));
  const food = fc.record({
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 80 }),
    priceMinor: fc.option(fc.nat(9_999_999).map((price) => price * 1000 + 7)),
    nutrients: fc.record({ kcal: figure, protein: figure, carbs: figure, fat: figure }),
  });
  const size = fc.record({ days: fc.integer({ min: 8, max: 30 }), seed: fc.integer({ min: 1 }) });
  await fc.assert(
    fc.asyncProperty(
      size,
      fc.array(fc.tuple(food, fc.uint8Array()), { maxLength: 8 }),
      async (seeded, foods) => {
        const source = await newDiary();
        await seedDiary(source.store, { ...seeded, products: 20 });
        const photos = foods.map(([, bytes]) => [`${crypto.randomUUID()}.jpg`, bytes]);
        for (const [index, [photoFile, bytes]] of photos.entries()) {
          await source.device.photos.write(photoFile, bytes);
          await logProduct(
            source.store,
            await addProduct(source.store, foods[index][0], { photoFile }),
            grams(34.8),
          );
        }
        await restoreBytes(target, await backupOf(source));
        expect(await contentsOf(target)).toEqual(await contentsOf(source));
        for (const [name, bytes] of photos) expect(await target.device.photos.read(name)).toEqual(bytes);
      },
    ),
    { numRuns: 8 },
  );
});

test('a table of several pages keeps its rows in order, and a missing photo is no error', async () => {
  const [source, target] = [await newDiary(), await newDiary()];
  await seedDiary(source.store, { days: 100, entries: 2100, products: 20 });
  await addProduct(source.store, {}, { photoFile: 'gone.jpg' });
  await restoreBytes(target, await backupOf(source));
  expect(JSON.stringify(await contentsOf(target))).toBe(JSON.stringify(await contentsOf(source)));
});

test('an older backup is previewed against the diary, restored with a safety copy, and undone', async () => {
  const diary = await newDiary();
  const { store, device, clock } = diary;
  const pasta = await addProduct(store);
  await logProduct(store, pasta, grams(150));
  const [older, bytes, madeAt] = [await contentsOf(diary), await backupOf(diary), clock.now()];
  clock.set('2027-01-09');
  await logProduct(store, pasta, grams(50));
  const newer = await contentsOf(diary);

  const incoming = await readBackup(bytes, device, unwatched);
  expect(await previewRestore(store, device, incoming)).toMatchObject({
    incoming: { madeAt, summary: { entries: 1, products: 1, lastDay: '2027-01-06' } },
    current: { entries: 2, firstDay: '2027-01-06', lastDay: '2027-01-09' },
    entriesLost: 1,
  });
  expect(await contentsOf(diary)).toEqual(newer);

  const onChange = vi.fn();
  store.subscribe(onChange);
  const safetyCopy = await restore(diary, incoming, unwatched);
  expect(onChange).toHaveBeenCalled();
  expect(await contentsOf(diary)).toEqual(older);
  expect(await store.read((db) => loadMark(db, 'backedUp'))).toBe(madeAt.toISOString());
  await restoreCopy(diary, safetyCopy, unwatched);
  expect(await contentsOf(diary)).toEqual(newer);
});

test('a backup of an earlier format is migrated, and a table added later is covered', async () => {
  const old = await newDiary();
  await addProduct(old.store);
  const migrations = [
    ...MIGRATIONS,
    ['CREATE TABLE note (text TEXT) STRICT', 'INSERT INTO note SELECT name FROM product'],
  ];
  const updated = await newDiary({ migrations });
  await restore(
    updated,
    await readBackup(await backupOf(old), updated.device, unwatched, migrations),
    unwatched,
  );
  expect((await contentsOf(updated)).note).toEqual([{ text: 'Pasta' }]);

  const bytes = await backupOf(updated);
  expect(strFromU8(unzipSync(bytes)['tables/note/1.json'])).toBe('[["Pasta"]]');
  await expect(readBackup(bytes, old.device, unwatched)).rejects.toMatchObject({ problem: 'newer' });
});

test('cancelling a backup, a check or a restore changes nothing and leaves nothing behind', async () => {
  const diary = await newDiary();
  const { store, device, clock } = diary;
  const bytes = await backupOf(diary);
  await addProduct(store);
  const before = await contentsOf(diary);
  const cancelLate = async (done) => {
    if (done > 0.9) throw new Cancelled();
  };
  await expect(writeBackup(store, device.photos, clock, cancelLate)).rejects.toThrow(Cancelled);
  await expect(readBackup(bytes, device, cancelLate)).rejects.toThrow(Cancelled);
  expect((await device.databases.list()).filter(isIncoming)).toEqual([]);
  await expect(restore(diary, await readBackup(bytes, device, unwatched), cancelLate)).rejects.toThrow(
    Cancelled,
  );
  expect(await contentsOf(diary)).toEqual(before);
});
