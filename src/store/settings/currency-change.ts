import { sql, type RawBuilder } from 'kysely';
import type { Currency } from '@/domain/money/money';
import type { Flag } from '../db/columns';
import type { Db, Tx } from '../db/store';
import { loadSettings } from './settings';

interface MoneyColumn {
  readonly table: RawBuilder<unknown>;
  readonly column: RawBuilder<unknown>;
  /** It is the price of the food that is copied into the same row. */
  readonly pricesFoodCopy: boolean;
}

/** Read from the database itself, so that a table added later cannot be forgotten. */
async function loadMoneyColumns(db: Db): Promise<MoneyColumn[]> {
  const { rows } = await sql<{ tableName: string; columnName: string; pricesFoodCopy: Flag }>`
    SELECT t.name AS tableName, c.name AS columnName,
      c.name = 'priceMinor' AND 'food' IN (SELECT name FROM pragma_table_info(t.name)) AS pricesFoodCopy
    FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
    WHERE t.type = 'table' AND c.name GLOB '*Minor'`.execute(db);
  return rows.map((row) => ({
    table: sql.id(row.tableName),
    column: sql.id(row.columnName),
    pricesFoodCopy: row.pricesFoodCopy === 1,
  }));
}

/** Whether some stored amount has more decimals than this currency can hold. */
export async function wouldLoseDecimals(db: Db, { decimals }: Currency): Promise<boolean> {
  const lost = (await loadSettings(db)).currency.decimals - decimals;
  for (const { table, column, pricesFoodCopy } of lost > 0 ? await loadMoneyColumns(db) : []) {
    // A pot's price is kept to a millionth, so its last digits are none that anyone sees.
    const isSeen = pricesFoodCopy ? sql`food ->> 'priceDivisor' IS NULL` : sql`true`;
    const { rows } = await sql`
      SELECT 1 FROM ${table} WHERE ${column} % ${sql.lit(10 ** lost)} != 0 AND ${isSeen} LIMIT 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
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
