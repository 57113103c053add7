import { copyFileSync, readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DIARY } from '@/store/db/copies';
import { MIGRATIONS } from '@/store/db/migrations';
import { contentsOf, deviceDiary, restoreBytes } from '../support/device-diary';
import { nodeDevice } from '../support/node-device';
import { figuresOf } from './figures';

async function diaryFrom(file) {
  const device = nodeDevice();
  onTestFinished(() => device.dispose());
  if (file) copyFileSync(file, await device.databases.pathOf(DIARY));
  return deviceDiary({ device });
}

const schemaOf = ({ store }) =>
  store.alone(async (sql) => (await sql.execute('SELECT name, sql FROM sqlite_schema ORDER BY name')).rows);

describe.each(MIGRATIONS.map((_, index) => index + 1))('format %i', (version) => {
  const frozen = (name) => `test/formats/${version}/${name}`;

  test('its database ends up with the schema of a new one', async () => {
    expect(
      await schemaOf(await diaryFrom(frozen(DIARY))),
      'A released format changes only by a new migration. Freeze an unreleased one again with test/formats/freeze.ts',
    ).toEqual(await schemaOf(await diaryFrom()));
  });

  test('its database and its backup open with the same rows, and the totals they were frozen with', async () => {
    const [opened, restored] = [await diaryFrom(frozen(DIARY)), await diaryFrom()];
    await restoreBytes(restored, readFileSync(frozen('backup.zip')));
    expect(await figuresOf(opened)).toEqual(JSON.parse(readFileSync(frozen('figures.json'), 'utf8')));
    expect(await contentsOf(restored)).toEqual(await contentsOf(opened));
    expect(await restored.device.photos.list()).toEqual(['pasta.jpg']);
  });
});
