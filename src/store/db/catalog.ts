import { CompiledQuery } from 'kysely';
import type { Sql, SqlResult } from '../ports';
import type { Db } from './store';

/** Runs plain SQL, for work on tables whose names are known only when it runs. */
export type Statements = Pick<Sql, 'execute'>;

export function statementsOn(db: Db): Statements {
  return {
    async execute(statement, parameters = []) {
      const result = await db.executeQuery(CompiledQuery.raw(statement, [...parameters]));
      return { rows: result.rows as SqlResult['rows'], changes: Number(result.numAffectedRows) };
    },
  };
}

export interface Column {
  readonly name: string;
  readonly type: string;
}

export interface Table {
  readonly name: string;
  readonly columns: Column[];
}

/** Asks SQLite itself, so that a table is covered from the day it is added. In the order they were made. */
export async function tablesOf(sql: Statements): Promise<Table[]> {
  const { rows } = await sql.execute(
    `SELECT t.name AS tableName, c.name, c.type
     FROM main.sqlite_schema t, pragma_table_info(t.name, 'main') c
     WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' ORDER BY t.rowid, c.cid`,
  );
  const tables = new Map<string, Column[]>();
  for (const { tableName, name, type } of rows as Record<'tableName' | 'name' | 'type', string>[])
    tables.set(tableName, [...(tables.get(tableName) ?? []), { name, type }]);
  return Array.from(tables, ([name, columns]) => ({ name, columns }));
}

export function columnList({ columns }: Table): string {
  return columns.map(({ name }) => `"${name}"`).join(', ');
}

/** The first value of the first row, as a number. */
export async function numberOf(sql: Statements, query: string): Promise<number> {
  const { rows } = await sql.execute(query);
  return Number(Object.values(rows[0] ?? {})[0]);
}

/** For use in a transaction, whose links are then checked when it commits. */
export async function emptyTables(sql: Statements): Promise<void> {
  await sql.execute('PRAGMA defer_foreign_keys = ON');
  // Rows that refer to others mostly come later, and removing them first spares unlinking them.
  for (const { name } of (await tablesOf(sql)).reverse()) await sql.execute(`DELETE FROM main."${name}"`);
}
