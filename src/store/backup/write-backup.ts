import type { OnProgress } from '@/domain/work/progress';
import { columnList, numberOf, statementsOn, tablesOf, type Statements, type Table } from '../db/catalog';
import type { Store } from '../db/store';
import type { Clock, Files, SqlResult } from '../ports';
import { archiveWriter, type ArchiveWriter } from './archive-writer';
import { PHOTOS_FOLDER, tableFolder } from './format';
import { photoNamesOf } from './photo-names';

const ROWS_PER_PAGE = 2000;
/** For the progress bar: a photo takes about as long as this many rows. */
const ROWS_PER_PHOTO = 50;

export interface Backup {
  readonly bytes: Uint8Array;
  /** An ISO instant. */
  readonly madeAt: string;
}

async function addTable(
  sql: Statements,
  table: Table,
  archive: ArchiveWriter,
  onRows: (count: number) => Promise<void>,
): Promise<void> {
  const pageAfter = (position: number): Promise<SqlResult> =>
    sql.execute(
      `SELECT rowid AS "#", ${columnList(table)} FROM "${table.name}" WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [position, ROWS_PER_PAGE],
    );
  let { rows } = await pageAfter(Number.MIN_SAFE_INTEGER);
  for (let page = 1; rows.length > 0; page++) {
    const values = rows.map((row) => table.columns.map(({ name }) => row[name]));
    const addPage = async (): Promise<void> => {
      // Progress comes first, so that SQLite is already reading the next page while this one is packed.
      await onRows(values.length);
      archive.addJson(`${tableFolder(table.name)}${page}.json`, values);
    };
    [{ rows }] = await Promise.all([pageAfter(Number(rows[rows.length - 1]?.['#'])), addPage()]);
  }
}

/** Every table and photo as they are at one moment. Saves wait until it is done. */
export function writeBackup(
  store: Store,
  photos: Files,
  clock: Clock,
  onProgress: OnProgress,
): Promise<Backup> {
  return store.read(async (db) => {
    const madeAt = clock.now().toISOString();
    const sql = statementsOn(db);
    const tables = await tablesOf(sql);
    const photoNames = await photoNamesOf(sql);
    const counts = tables.map(({ name }) => `(SELECT count(*) FROM "${name}")`);
    const total = (await numberOf(sql, `SELECT ${counts.join(' + ')}`)) + photoNames.length * ROWS_PER_PHOTO;
    let done = 0;
    const advance = (rows: number): Promise<void> => onProgress((done += rows) / total);

    const archive = archiveWriter();
    for (const table of tables) await addTable(sql, table, archive, advance);
    for (const name of photoNames) {
      // A phone's own backup can bring the diary back without its photos.
      const bytes = await photos.read(name);
      if (bytes) archive.addPhoto(PHOTOS_FOLDER + name, bytes);
      await advance(ROWS_PER_PHOTO);
    }
    const bytes = archive.finish({
      version: await numberOf(sql, 'PRAGMA user_version'),
      madeAt,
      tables: Object.fromEntries(
        tables.map(({ name, columns }) => [name, columns.map((column) => column.name)]),
      ),
    });
    return { bytes, madeAt };
  });
}
