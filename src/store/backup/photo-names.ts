import { tablesOf, type Statements } from '../db/catalog';

/** The photos that a database refers to, by every column named `photoFile`. */
export async function photoNamesOf(sql: Statements): Promise<string[]> {
  const selects = (await tablesOf(sql))
    .filter(({ columns }) => columns.some(({ name }) => name === 'photoFile'))
    .map(({ name }) => `SELECT DISTINCT photoFile FROM "${name}" WHERE photoFile IS NOT NULL`);
  const { rows } = await sql.execute(selects.join(' UNION '));
  return rows.map(({ photoFile }) => String(photoFile));
}
