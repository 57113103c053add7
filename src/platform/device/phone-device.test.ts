import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backupOf, contentsOf, deviceDiary, restoreBytes } from '@test/support/device-diary';
import { installAt } from '@test/support/file-system-stand-in';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { USD } from '@test/support/test-store';
import { expect, onTestFinished, test, vi } from 'vitest';
import { beginErase, finishErase } from '@/store/erase/erase';
import { claimDevice } from './index';

vi.mock('@op-engineering/op-sqlite', () => import('@test/support/op-sqlite-stand-in'));
vi.mock('expo-file-system', () => import('@test/support/file-system-stand-in'));

test('the phone’s files, on stand-ins, carry a diary through backup, restore and erase', async () => {
  const root = mkdtempSync(join(tmpdir(), 'phone-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  installAt(root);
  const device = await new Promise((onGranted) => claimDevice({ onGranted }));
  expect(await device.photos.list()).toEqual([]);
  expect(await device.photos.read('none.jpg')).toBeNull();
  await device.photos.remove('none.jpg');

  const diary = await deviceDiary({ device });
  await device.photos.write('one.jpg', new Uint8Array([1, 2]));
  await logProduct(diary.store, await addProduct(diary.store, {}, { photoFile: 'one.jpg' }), grams(150));
  const [before, bytes] = [await contentsOf(diary), await backupOf(diary)];
  await addProduct(diary.store);
  const safetyCopy = await restoreBytes(diary, bytes);
  expect(await contentsOf(diary)).toEqual(before);
  expect(await device.databases.list()).toContain(safetyCopy.name);

  mkdirSync(join(root, 'my caches/ImagePicker'));
  await diary.store.write((tx) => beginErase(tx, USD));
  await finishErase(diary.store, device);
  await diary.close();
  expect(readdirSync(join(root, 'my documents/databases'))).toEqual(['diary.sqlite', 'diary.sqlite-journal']);
  expect(await device.photos.list()).toEqual([]);
  expect(existsSync(join(root, 'my caches/ImagePicker'))).toBe(false);
});
