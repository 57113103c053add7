import { sql } from 'kysely';
import { foldText } from '@/domain/text/fold';
import { newId } from '../db/columns';
import type { Db, Tx } from '../db/store';

/** A shop is made by naming it. Case and accents make no second one. */
export async function shopIdOf({ db }: Tx, name: string | null): Promise<string | null> {
  const trimmed = name?.trim();
  if (!trimmed) return null;
  const foldedName = foldText(trimmed);
  const known = await db
    .selectFrom('shop')
    .select('id')
    .where('foldedName', '=', foldedName)
    .executeTakeFirst();
  if (known) return known.id;
  const id = newId();
  await db.insertInto('shop').values({ id, name: trimmed, foldedName }).execute();
  return id;
}

/** The shops that something refers to, so a mistyped name goes with its last price. The last visited is first. */
export async function loadShops(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM shop
    LEFT JOIN (SELECT shopId, max(day || recordedAt) AS visited FROM trip GROUP BY shopId) ON shopId = shop.id
    WHERE visited IS NOT NULL OR id IN (SELECT shopId FROM shoppingList)
      OR EXISTS (SELECT 1 FROM price WHERE price.shopId = shop.id)
    ORDER BY visited DESC, foldedName`.execute(db);
  return rows.map(({ name }) => name);
}
