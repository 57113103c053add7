import { crc32 } from 'node:zlib';
import { backupOf, contentsOf, deviceDiary, rowsOf, unwatched } from '@test/support/device-diary';
import { runEveryCommand } from '@test/support/every-command';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { tablesOf } from '../db/catalog';
import { DIARY, withDatabase } from '../db/copies';
import { checkOf } from './column-checks';
import { BackupError, MANIFEST } from './format';
import { readBackup } from './read-backup';

let diary, bytes, contents;
beforeAll(async () => {
  diary = await deviceDiary();
  await runEveryCommand(diary);
  await diary.device.photos.write('pasta.jpg', strToU8('a photo'));
  [bytes, contents] = [await backupOf(diary), await contentsOf(diary)];
  return () => diary.device.dispose();
});

const json = (file) => JSON.parse(strFromU8(file));

/** The backup with a change, and checksums that agree with it. */
function edited(change) {
  const { [MANIFEST]: manifestFile, ...files } = unzipSync(bytes);
  const manifest = json(manifestFile);
  change({ files, manifest });
  manifest.files = Object.fromEntries(Object.entries(files).map(([name, file]) => [name, crc32(file)]));
  return zipSync({ ...files, [MANIFEST]: strToU8(JSON.stringify(manifest)) });
}

/** `value` can be a function of the value that is there. */
function withValue(path, value) {
  const [table, column] = path.split('.');
  return edited(({ files, manifest }) => {
    const rows = json(files[`tables/${table}/1.json`]);
    const index = manifest.tables[table].indexOf(column);
    rows[0][index] = typeof value === 'function' ? value(rows[0][index]) : value;
    files[`tables/${table}/1.json`] = strToU8(JSON.stringify(rows));
  });
}

const withFood = (change) =>
  withValue('entry.food', (text) => JSON.stringify({ ...JSON.parse(text), ...change }));

/** Gives the rows that a file would restore, or its refusal. Either way the diary stays as it is. */
async function outcomeOf(file) {
  const { databases } = diary.device;
  try {
    const { name } = await readBackup(file, diary.device, unwatched);
    const rows = await withDatabase(databases, name, (sql) => rowsOf(sql, ['mark']));
    await databases.remove(name);
    return rows;
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    return error.message;
  } finally {
    expect(await databases.list()).toEqual([DIARY]);
  }
}

test('a backup that was unpacked and packed again in a folder is read', async () => {
  expect(await outcomeOf(zipSync({ 'My backup': unzipSync(edited(() => {})) }))).toEqual(contents);
});

test('a file that is cut off, foreign, newer or incomplete is refused with its cause', async () => {
  for (const length of [4, 100, bytes.length >> 1, bytes.length - 30])
    expect(await outcomeOf(bytes.slice(0, length))).toBe('cutOff');
  expect(await outcomeOf(zipSync({ 'xl/workbook.xml': strToU8('<a/>') }))).toBe('foreign');
  expect(await outcomeOf(edited(({ manifest }) => (manifest.version = 999)))).toBe('newer');
  expect(await outcomeOf(edited(({ manifest }) => (manifest.madeAt = 'soon')))).toBe(`damaged ${MANIFEST}`);
  expect(await outcomeOf(edited(({ manifest }) => delete manifest.tables.price))).toBe('damaged price');
  expect(await outcomeOf(edited(({ manifest }) => (manifest.tables.extra = [])))).toBe('damaged extra');
  expect(await outcomeOf(edited(({ manifest }) => manifest.tables.goal.push('"); --')))).toBe('damaged goal');
  expect(await outcomeOf(edited(({ files }) => delete files['tables/settings/1.json']))).toBe(
    'damaged settings',
  );
  expect(await outcomeOf(edited(({ files }) => (files['tables/goal/1.json'] = strToU8('[[1]]'))))).toBe(
    'damaged goal',
  );
  expect(await outcomeOf(edited(({ files }) => (files['photos/../diary.sqlite'] = strToU8('x'))))).toBe(
    'damaged photos/',
  );
  const { 'tables/entry/1.json': _, ...rest } = unzipSync(bytes);
  expect(await outcomeOf(zipSync(rest))).toBe('damaged tables/entry/1.json');
  expect(await outcomeOf(zipSync({ ...unzipSync(bytes), 'photos/pasta.jpg': strToU8('a ph0to') }))).toBe(
    'damaged photos/pasta.jpg',
  );
});

test('an archive that claims to unpack past the limit is refused before anything is unpacked', async () => {
  const bomb = Buffer.from(zipSync({ [MANIFEST]: Buffer.alloc(1_100_000) }, { level: 0 }));
  const entry = bomb.lastIndexOf('PK\x01\x02');
  bomb.writeUInt16LE(8, entry + 10);
  for (const claimedBytes of [1_000_000_001, 50_000_001]) {
    bomb.writeUInt32LE(claimedBytes, entry + 24);
    expect(await outcomeOf(bomb)).toMatch(/^tooLarge/);
  }
});

test('a file name that is garbled in the manifest is refused, and does not drop its rows', async () => {
  const files = unzipSync(bytes);
  const garbled = strFromU8(files[MANIFEST]).replace('tables/budget/', 'tables/budgeu/');
  expect(await outcomeOf(zipSync({ ...files, [MANIFEST]: strToU8(garbled) }))).toBe(`damaged ${MANIFEST}`);
});

test('a flipped bit is refused, or changes no row', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(7), async (index, bit) => {
      const outcome = await outcomeOf(bytes.with(index, bytes[index] ^ (1 << bit)));
      if (typeof outcome !== 'string') expect(outcome).toEqual(contents);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['entry.day', '2027-02-30'],
  ['entry.meal', 'brunch'],
  ['entry.loggedAt', 'yesterday'],
  ['entry.count', '1.2.3'],
  ['entry.measure', 'constructor'],
  ['entry.costMinor', 1.5],
  ['entry.costMinor', 2 ** 60],
  ['entry.kcal', 1e308],
  ['entry.name', { text: 'Pasta' }],
  ['entry.food', '{"name":'],
  ['entry.food', 'null'],
  ['product.packCount', '0'],
  ['product.packMeasure', 'package'],
  ['product.servingMeasure', 'serving'],
  ['product.portions', '[{"name":"slice"}]'],
  ['product.photoFile', '../databases/diary.sqlite'],
  ['recipe.portions', '0'],
  ['settings.currencyCode', 'dollars'],
])('%s of %j is refused', async (path, value) => {
  expect(await outcomeOf(withValue(path, value))).toMatch(`damaged ${path.split('.')[0]}`);
});

test('a food that cannot be measured, a broken link and endless text are refused', async () => {
  const zero = { count: '0', measure: 'g' };
  for (const change of [
    { pack: zero },
    { priceDivisor: 0 },
    { yieldMilli: 0.5 },
    { nutrients: {} },
    { unit: 'lb' },
  ])
    expect(await outcomeOf(withFood(change))).toBe('damaged entry.food');
  expect(await outcomeOf(withValue('price.productId', 'nobody'))).toBe('damaged FOREIGN KEY');
  expect(await outcomeOf(withValue('entry.name', 'x'.repeat(100_001)))).toBe('damaged entry.name');
});

test('every column is checked, is held to a list by the schema, or is known to be free text', async () => {
  const FREE_TEXT = /^(id|\w+Id|name|\w+Name|brand|notes|source|currencySymbol)$/;
  const unchecked = await diary.store.alone(async (sql) => {
    const { rows } = await sql.execute(`SELECT name, sql FROM sqlite_schema WHERE type = 'table'`);
    const definitions = Object.fromEntries(rows.map((row) => [row.name, row.sql]));
    return (await tablesOf(sql))
      .filter(({ name }) => name !== 'mark')
      .flatMap(({ name: table, columns }) =>
        columns
          .filter((column) => checkOf(table, column) === null && !FREE_TEXT.test(column.name))
          .filter(({ name }) => !definitions[table].includes(`CHECK (${name} IN (`))
          .map(({ name }) => `${table}.${name}`),
      );
  });
  expect(unchecked).toEqual([]);
});
