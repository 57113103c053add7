import { sql, type RawBuilder } from 'kysely';
import type { Currency } from '@/domain/money/money';
import type { Db, Tx } from '../db/store';
import { loadSettings } from './settings';

interface MoneyColumn {
  readonly table: RawBuilder<unknown>;
  readonly column: RawBuilder<unknown>;
}

/** Read from the database itself, so that a table added later cannot be forgotten. */
async function loadMoneyColumns(db: Db): Promise<MoneyColumn[]> {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    SELECT t.name AS tableName, c.name AS columnName
    FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
    WHERE t.type = 'table' AND c.name GLOB '*Minor'`.execute(db);
  return rows.map((row) => ({ table: sql.id(row.tableName), column: sql.id(row.columnName) }));
}

/** How many stored amounts have more decimals than this currency can hold. */
export async function countAmountsToRound(db: Db, { decimals }: Currency): Promise<number> {
  const lost = (await loadSettings(db)).currency.decimals - decimals;
  if (lost <= 0) return 0;
  let amounts = 0;
  for (const { table, column } of await loadMoneyColumns(db)) {
    const { rows } = await sql<{ amounts: number }>`
      SELECT count(*) AS amounts FROM ${table} WHERE ${column} % ${sql.lit(10 ** lost)} != 0`.execute(db);
    amounts += rows[0]?.amounts ?? 0;
  }
  return amounts;
}

async function dropDecimals(db: Db, { table, column }: MoneyColumn, lost: number): Promise<void> {
  const [divisor, half] = [sql.lit(10 ** lost), sql.lit(10 ** lost / 2)];
  // Where a CHECK forbids 0, as for a budget, the first statement skips the row and the second makes it 1.
  await sql`UPDATE OR IGNORE ${table} SET ${column} = 0 WHERE abs(${column}) < ${half}`.execute(db);
  await sql`
    UPDATE ${table} SET ${column} = sign(${column}) * max(1, (abs(${column}) + ${half}) / ${divisor})
    WHERE ${column} != 0`.execute(db);
}

/** Every amount keeps its figure: 12.00 dollars become 12 yen or 12.000 dinars. Lost decimals round half up. */
export async function changeCurrency({ db }: Tx, { code, decimals, symbol }: Currency): Promise<void> {
  const gained = decimals - (await loadSettings(db)).currency.decimals;
  for (const money of gained === 0 ? [] : await loadMoneyColumns(db)) {
    if (gained < 0) await dropDecimals(db, money, -gained);
    else
      await sql`UPDATE ${money.table} SET ${money.column} = ${money.column} * ${sql.lit(10 ** gained)}`.execute(
        db,
      );
  }
  await db
    .updateTable('settings')
    .set({ currencyCode: code, currencyDecimals: decimals, currencySymbol: symbol })
    .execute();
}
