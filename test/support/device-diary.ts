import { readBackup } from '@/store/backup/read-backup';
import { restore } from '@/store/backup/restore';
import { writeBackup } from '@/store/backup/write-backup';
import { openDiary } from '@/store/db/open';
import { nodeDevice } from './node-device';
import { testClock, USD } from './test-store';

export const unwatched = async () => {};

/** A diary in files on disk, opened as the app opens it. */
export async function deviceDiary({ device = nodeDevice(), clock = testClock(), ...options } = {}) {
  return { ...(await openDiary({ device, clock, currency: () => USD, ...options })), device, clock };
}

export async function backupOf({ store, device, clock }) {
  return (await writeBackup(store, device.photos, clock, unwatched)).bytes;
}

export async function restoreBytes(diary, bytes) {
  return restore(diary, await readBackup(bytes, diary.device, unwatched), unwatched);
}

/** Every row of every table, read without the app's own code. */
export async function rowsOf(sql, leaveOut = []) {
  const tables = {};
  const { rows } = await sql.execute(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
  for (const { name } of rows.filter((table) => !leaveOut.includes(table.name)))
    tables[name] = (await sql.execute(`SELECT * FROM ${name} ORDER BY rowid`)).rows;
  return tables;
}

/** Leaves out the marks, since a restore notes when its backup was made. */
export const contentsOf = ({ store }) => store.alone((sql) => rowsOf(sql, ['mark']));
