import { sql } from 'kysely';
import type { ProductChange } from '@/domain/csv/new-products';
import { between, type OnProgress } from '@/domain/work/progress';
import type { Reading } from '@/domain/csv/reading';
import { inBatches, newId } from '../db/columns';
import type { ImportRow } from '../db/schema/imports';
import type { Db, Tx } from '../db/store';
import { changeEntries } from '../diary/entry-commands';
import { recordPrices, type NewPrice } from '../prices/price-commands';
import { createProduct } from '../products/product-commands';
import { countsOf, planImport } from './import-plan';

const UNDOABLE_IMPORTS = 5;

async function addProducts(tx: Tx, changes: readonly ProductChange[], onProgress: OnProgress): Promise<void> {
  const newPrices: NewPrice[] = [];
  for (const [index, { id, details, prices }] of changes.entries()) {
    await onProgress(index / changes.length);
    const productId =
      id ?? (await createProduct(tx, { ...details, food: { ...details.food, priceMinor: null } }));
    for (const price of prices) newPrices.push({ ...price, productId });
  }
  await recordPrices(tx, newPrices);
}

/**
 * Adds what the diary lacks, and gives null where that is nothing. It compares inside the transaction, so
 * two imports of one file can never both add it. Cancelling rolls everything back.
 */
export async function importReading(
  tx: Tx,
  fileName: string,
  reading: Reading,
  onProgress: OnProgress,
): Promise<ImportRow | null> {
  const plan = await planImport(tx.db, reading, between(0, 0.2, onProgress));
  if (plan.entries.length === 0 && plan.products.length === 0) return null;
  const id = newId();
  const saving = between(0.2, 1, onProgress);
  const batches = inBatches(plan.entries);
  for (const [index, batch] of batches.entries()) {
    await saving(index / batches.length);
    await changeEntries(tx, {
      before: [],
      after: batch.map((entry) => ({ ...entry, id: newId(), loggedAt: tx.now })),
    });
  }
  await addProducts(tx, plan.products, saving);

  const record = { id, endId: newId(), fileName, importedAt: tx.now, ...countsOf(plan) };
  await tx.db.insertInto('csvImport').values(record).execute();
  const recent = tx.db.selectFrom('csvImport').select('id').orderBy('id', 'desc').limit(UNDOABLE_IMPORTS);
  await tx.db.deleteFrom('csvImport').where('id', 'not in', recent).execute();
  await onProgress(1);
  return record;
}

/** The imports that can be undone, the latest first. */
export function loadImports(db: Db): Promise<ImportRow[]> {
  return db.selectFrom('csvImport').selectAll().orderBy('id', 'desc').execute();
}

/**
 * Removes the entries, products and prices that an import made. A product stays, with its prices, if it has
 * been edited since or anything else refers to it. Gives the number of products that stayed.
 */
export async function undoImport({ db }: Tx, { id, endId, importedAt }: ImportRow): Promise<number> {
  const isImported = sql<boolean>`id BETWEEN ${id} AND ${endId}`;
  await db.deleteFrom('entry').where(isImported).execute();
  await sql`DELETE FROM price WHERE ${isImported} AND productId NOT BETWEEN ${id} AND ${endId}`.execute(db);

  const { rows: links } = await sql<{ tableName: string; columnName: string }>`
    SELECT t.name AS tableName, k."from" AS columnName
    FROM sqlite_schema AS t, pragma_foreign_key_list(t.name) AS k
    WHERE t.type = 'table' AND k."table" = 'product'`.execute(db);
  const uses = links.map(
    ({ tableName, columnName }) => sql`
      SELECT ${sql.id(columnName)} FROM ${sql.id(tableName)}
      WHERE ${sql.id(columnName)} BETWEEN ${id} AND ${endId} ${tableName === 'price' ? sql`AND NOT ${isImported}` : sql``}`,
  );
  await sql`
    DELETE FROM product
    WHERE ${isImported} AND updatedAt = ${importedAt} AND id NOT IN (${sql.join(uses, sql` UNION `)})`.execute(
    db,
  );
  await db.deleteFrom('csvImport').where('id', '=', id).execute();
  return (await db.selectFrom('product').select('id').where(isImported).execute()).length;
}
