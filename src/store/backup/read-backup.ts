import { between, type OnProgress } from '@/domain/work/progress';
import { columnList, tablesOf, type Table } from '../db/catalog';
import { inBatches } from '../db/columns';
import { incomingName } from '../db/copies';
import { migrate, MIGRATIONS, type Migration } from '../db/migrations';
import { inTransaction } from '../db/transaction';
import type { Device, Files, Sql, SqlValue } from '../ports';
import { jsonOf, readArchive, type Archive } from './archive-reader';
import { checkDiary } from './check-diary';
import { isPhotoName } from './column-checks';
import { BackupError, PHOTOS_FOLDER, tableFolder } from './format';
import { buildIncoming, type Incoming } from './incoming';
import { either, isListOf, isText, nullable, type Check } from './value-checks';

const isValues = isListOf(nullable(either(isText, Number.isFinite)));

async function insertRows(sql: Sql, table: Table, rows: SqlValue[][]): Promise<void> {
  const placeholders = `(${table.columns.map(() => '?').join(', ')})`;
  try {
    for (const batch of inBatches(rows)) {
      const values = batch.map(() => placeholders).join(', ');
      await sql.execute(`INSERT INTO "${table.name}" (${columnList(table)}) VALUES ${values}`, batch.flat());
    }
  } catch (error) {
    // Any other failure, such as a full disk, is not the file's fault.
    const isRefused = /constraint failed|cannot store|datatype mismatch/.test(String(error));
    throw isRefused ? new BackupError('damaged', table.name) : error;
  }
}

/** Table and column names come from this app's own schema. None from the file reaches SQL. */
async function loadTables(sql: Sql, archive: Archive, onFile: () => Promise<void>): Promise<void> {
  const tables = await tablesOf(sql);
  const listed = archive.manifest.tables;
  const unknown = Object.keys(listed).find((name) => !tables.some((table) => table.name === name));
  if (unknown !== undefined) throw new BackupError('damaged', unknown.slice(0, 40));
  for (const table of tables) {
    if (listed[table.name]?.join() !== table.columns.map(({ name }) => name).join())
      throw new BackupError('damaged', table.name);
    const isRow: Check = (row) => isValues(row) && (row as unknown[]).length === table.columns.length;
    await archive.eachIn(tableFolder(table.name), async (_name, bytes) => {
      const rows = jsonOf(table.name, bytes);
      if (!isListOf(isRow)(rows)) throw new BackupError('damaged', table.name);
      await insertRows(sql, table, rows as SqlValue[][]);
      await onFile();
    });
  }
}

/** Reports progress by the number of files under a folder. */
function fileCounter({ manifest }: Archive, folder: string, onProgress: OnProgress): () => Promise<void> {
  const total = Object.keys(manifest.files).filter((name) => name.startsWith(folder)).length;
  let done = 0;
  return () => onProgress(++done / total);
}

function addPhotos(archive: Archive, photos: Files, onProgress: OnProgress): Promise<void> {
  const onFile = fileCounter(archive, PHOTOS_FOLDER, onProgress);
  return archive.eachIn(PHOTOS_FOLDER, async (name, bytes) => {
    // A name is never reused, so one that is there is the same photo, unless its writing was cut off.
    if ((await photos.read(name))?.length !== bytes.length) await photos.write(name, bytes);
    await onFile();
  });
}

/** Checks a whole backup by building the diary that it describes. The real diary is not touched. */
export async function readBackup(
  bytes: Uint8Array,
  { databases, photos }: Device,
  onProgress: OnProgress,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Incoming> {
  const archive = readArchive(bytes, migrations.length);
  const { version, madeAt } = archive.manifest;
  const onFile = fileCounter(archive, '', between(0, 0.7, onProgress));
  await archive.eachIn(PHOTOS_FOLDER, async (name) => {
    if (!isPhotoName(name)) throw new BackupError('damaged', PHOTOS_FOLDER);
    await onFile();
  });
  const name = incomingName();
  const summary = await buildIncoming(databases, name, async (sql) => {
    await migrate(sql, migrations.slice(0, version));
    // Links are checked once every table is there.
    await sql.execute('PRAGMA foreign_keys = OFF');
    await inTransaction(sql, () => loadTables(sql, archive, onFile));
    await migrate(sql, migrations);
    await sql.execute('DELETE FROM mark');
    await sql.execute(`INSERT INTO mark (name, markedAt) VALUES ('backedUp', ?)`, [madeAt]);
    await checkDiary(sql, between(0.7, 1, onProgress));
  });
  return {
    name,
    madeAt: new Date(madeAt),
    summary,
    addPhotos: (report) => addPhotos(archive, photos, report),
  };
}
