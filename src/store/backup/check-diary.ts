import type { OnProgress } from '@/domain/work/progress';
import { numberOf, tablesOf, type Column } from '../db/catalog';
import { linksHold } from '../db/migrations';
import type { Sql } from '../ports';
import { checkOf } from './column-checks';
import { BackupError } from './format';

const MAX_TEXT_LENGTH = 100_000;
/** SQLite's sum() fails past 2⁶³. */
const MAX_SUM = 9e18;

async function columnHolds(sql: Sql, table: string, column: Column): Promise<boolean> {
  const check = checkOf(table, column);
  const [name, from] = [`"${column.name}"`, `FROM "${table}"`];
  if (check === null) return (await numberOf(sql, `SELECT max(length(${name})) ${from}`)) <= MAX_TEXT_LENGTH;
  if (column.type === 'TEXT') {
    const { rows } = await sql.execute(`SELECT DISTINCT ${name} AS value ${from} WHERE ${name} IS NOT NULL`);
    return rows.every(({ value }) => check(value));
  }
  // A number's check is a range, so its two ends speak for the rest.
  const { rows } = await sql.execute(
    `SELECT min(${name}) AS low, max(${name}) AS high, total(${name}) AS sum ${from}`,
  );
  return rows.every(
    ({ low, high, sum }) =>
      low === null || (check(low) && check(high) && (column.type === 'REAL' || Number(sum) < MAX_SUM)),
  );
}

/** Throws where a database in the current format holds a value that the app could not have written. */
export async function checkDiary(sql: Sql, onProgress: OnProgress): Promise<void> {
  if (!(await linksHold(sql))) throw new BackupError('damaged', 'FOREIGN KEY');
  const columns = (await tablesOf(sql)).flatMap(({ name, columns }) =>
    columns.map((column) => ({ table: name, column })),
  );
  for (const [index, { table, column }] of columns.entries()) {
    if (!(await columnHolds(sql, table, column))) throw new BackupError('damaged', `${table}.${column.name}`);
    await onProgress((index + 1) / columns.length);
  }
  if ((await numberOf(sql, 'SELECT count(*) FROM settings')) !== 1)
    throw new BackupError('damaged', 'settings');
}
