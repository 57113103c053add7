import { sql } from 'kysely';
import type { Gtin } from '@/domain/barcodes/gtin';
import type { NamedPortion } from '@/domain/food/food';
import type { ProductName } from '@/domain/products/catalogue';
import type { Flag } from '../db/columns';
import type { Db } from '../db/store';

type Fields = [
  id: string,
  name: string,
  portions: NamedPortion[] | null,
  brand: string | null,
  isRegular: Flag,
  builtInId: string | null,
  barcode: Gtin | null,
];

/** Regulars first, then the last used, then the newest, as lists show them. */
const LIKELIEST_FIRST = sql`ORDER BY isRegular DESC, lastUsedAt DESC, id DESC`;

export async function loadLikeliestProductIds(db: Db, limit: number): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`SELECT id FROM product ${LIKELIEST_FIRST} LIMIT ${limit}`.execute(db);
  return rows.map(({ id }) => id);
}

/** Of every product, the likeliest first. Lists search these, and read only the products that they show. */
export async function loadProductNames(db: Db): Promise<ProductName[]> {
  // One JSON text crosses from SQLite several times faster than thousands of rows.
  const { rows } = await sql<{ names: string }>`
    SELECT json_group_array(json_array(id, name, json(portions), brand, isRegular, builtInId, barcode)) AS names
    FROM (SELECT * FROM product ${LIKELIEST_FIRST})`.execute(db);
  return (JSON.parse(rows[0]?.names ?? '[]') as Fields[]).map(
    ([id, name, portions, brand, isRegular, builtInId, barcode]) => ({
      id,
      food: { name, portions: portions ?? undefined },
      brand,
      isRegular: isRegular === 1,
      builtInId,
      barcode,
    }),
  );
}
