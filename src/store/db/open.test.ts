import { readFileSync, writeFileSync } from 'node:fs';
import { contentsOf, deviceDiary, rowsOf } from '@test/support/device-diary';
import { failingAt } from '@test/support/failing-sql';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { nodeDevice } from '@test/support/node-device';
import { seedDiary } from '@test/support/seeded-diary';
import { beforeEach, expect, test, vi } from 'vitest';
import { copiesOnOffer, recoverFromCopy, startAfresh } from '../backup/recover';
import { saveDailyCopy } from '../backup/upkeep';
import { loadSettings } from '../settings/settings';
import { numberOf } from './catalog';
import { DIARY, listCopies, withDatabase } from './copies';
import { MIGRATIONS, versionOf } from './migrations';
import { PRODUCT_SCHEMA } from './schema/products';

let device, path, before, clock;
beforeEach(async () => {
  const diary = await deviceDiary();
  ({ device, clock } = diary);
  await logProduct(diary.store, await addProduct(diary.store), grams(150));
  await saveDailyCopy(diary.store, device, clock);
  before = await contentsOf(diary);
  path = await device.databases.pathOf(DIARY);
  await diary.close();
  return () => device.dispose();
});

const REBUILD_PRODUCTS = [
  PRODUCT_SCHEMA[0].replace('TABLE product', 'TABLE rebuilt'),
  'INSERT INTO rebuilt SELECT * FROM product',
  'DROP TABLE product',
  'ALTER TABLE rebuilt RENAME TO product',
];

test('keeps the first currency, and opens with links checked and saves synced', async () => {
  const { store } = await deviceDiary({
    device,
    currency: () => ({ code: 'JPY', decimals: 0, symbol: '¥' }),
  });
  expect((await store.read(loadSettings)).currency.code).toBe('USD');
  for (const [pragma, value] of Object.entries({ foreign_keys: 1, synchronous: 2, secure_delete: 1 }))
    expect(await store.alone((sql) => numberOf(sql, `PRAGMA ${pragma}`))).toBe(value);
});

test('a migration saves a copy first, and a rebuilt table unlinks nothing', async () => {
  const diary = await deviceDiary({ device, migrations: [...MIGRATIONS, REBUILD_PRODUCTS] });
  expect(await contentsOf(diary)).toEqual(before);
  expect(await diary.store.alone(versionOf)).toBe(MIGRATIONS.length + 1);
  expect(await diary.store.alone((sql) => numberOf(sql, 'PRAGMA foreign_keys'))).toBe(1);
  const copy = (await listCopies(device.databases)).find(({ reason }) => reason === 'upgrade');
  expect(await withDatabase(device.databases, copy.name, versionOf)).toBe(MIGRATIONS.length);
});

test('a migration and its version commit together, whichever statement fails', async () => {
  const migrations = [...MIGRATIONS, ['CREATE TABLE added (a TEXT)', `INSERT INTO added VALUES ('a')`]];
  const seen = new Set();
  for (let step = 1; !seen.has(migrations.length); step++) {
    const failure = failingAt(step);
    await expect(deviceDiary({ device: nodeDevice(device.root, failure.wrap), migrations })).rejects.toThrow(
      'Injected',
    );
    await withDatabase(device.databases, DIARY, async (sql) => {
      const version = await versionOf(sql);
      seen.add(version);
      expect(await rowsOf(sql, ['mark'])).toEqual(
        version === migrations.length ? { ...before, added: [{ a: 'a' }] } : before,
      );
    });
  }
  expect(seen.size).toBe(2);
});

test('a migration that would break a link is refused', async () => {
  await expect(deviceDiary({ device, migrations: [...MIGRATIONS, ['DELETE FROM product']] })).rejects.toThrow(
    'break links',
  );
  expect(await contentsOf(await deviceDiary({ device }))).toEqual(before);
});

test('a newer diary is refused and left as it is', async () => {
  await withDatabase(device.databases, DIARY, (sql) => sql.execute('PRAGMA user_version = 999'));
  const bytes = readFileSync(path);
  expect((await deviceDiary({ device })).outcome).toBe('newer');
  expect(readFileSync(path).equals(bytes)).toBe(true);
});

test('a diary that will not open is left as it is, and kept when a copy replaces it', async () => {
  const damaged = readFileSync(path).fill(7, 0, 200);
  writeFileSync(path, damaged);
  writeFileSync(await device.databases.pathOf('copy-daily-1.sqlite'), 'half a copy');
  await expect(deviceDiary({ device })).rejects.toThrow('not a database');
  expect(readFileSync(path).equals(damaged)).toBe(true);

  const copies = await copiesOnOffer(device.databases);
  expect(copies).toMatchObject([{ reason: 'daily', entries: 1 }]);
  await recoverFromCopy(device, clock, copies[0]);
  expect(await contentsOf(await deviceDiary({ device }))).toEqual(before);
  expect(damaged.equals(await device.damaged.read((await device.damaged.list())[0]))).toBe(true);
});

test('a diary that is gone is not silently begun again while there are copies', async () => {
  await device.databases.remove(DIARY);
  expect((await deviceDiary({ device })).outcome).toBe('missing');
  expect((await deviceDiary({ device })).outcome).toBe('missing');
  await startAfresh(device, clock);
  expect((await contentsOf(await deviceDiary({ device }))).entry).toEqual([]);
  expect(await copiesOnOffer(device.databases)).toHaveLength(1);
});

test('damage deep in the file is reported, and pushes out no good copy', async () => {
  const diary = await deviceDiary({ device });
  await seedDiary(diary.store, { days: 30, entries: 300, products: 10 });
  await diary.close();
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.fill(7, bytes.length - 60_000));

  const onDamaged = vi.fn();
  const { store } = await deviceDiary({ device, onDamaged });
  clock.set('2027-01-07');
  await expect(saveDailyCopy(store, device, clock)).rejects.toThrow('malformed');
  expect(onDamaged).toHaveBeenCalled();
  expect(await listCopies(device.databases)).toHaveLength(1);
});
