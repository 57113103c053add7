import type { Sql } from '../ports';
import { FIRST_SCHEMA } from './schema/tables';
import { inTransaction } from './transaction';

export type Migration = readonly string[];

/** The nth migration makes format version n. A released one never changes, since old backups replay it. */
export const MIGRATIONS: readonly Migration[] = [FIRST_SCHEMA];

/** 0 for a database that was only just created. */
export async function versionOf(sql: Sql): Promise<number> {
  const { rows } = await sql.execute('PRAGMA user_version');
  return Number(rows[0]?.user_version);
}

export async function linksHold(sql: Sql): Promise<boolean> {
  const { rows } = await sql.execute('SELECT 1 FROM pragma_foreign_key_check LIMIT 1');
  return rows.length === 0;
}

/** Runs the migrations that a database lacks. Each commits together with its version number. */
export async function migrate(sql: Sql, migrations: readonly Migration[] = MIGRATIONS): Promise<void> {
  // With foreign keys on, rebuilding a table would silently unlink the rows that refer to it.
  await sql.execute('PRAGMA foreign_keys = OFF');
  for (let version = await versionOf(sql); version < migrations.length; version++) {
    await inTransaction(sql, async () => {
      for (const statement of migrations[version] ?? []) await sql.execute(statement);
      if (!(await linksHold(sql))) throw new Error(`Format ${version + 1} would break links between rows.`);
      await sql.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
  await sql.execute('PRAGMA foreign_keys = ON');
}
