import { weighedItemOf, type Code } from '@/domain/barcodes/code';
import type { Gtin } from '@/domain/barcodes/gtin';
import type { Product } from '@/domain/food/product';
import type { Db, Tx } from '../db/store';
import { loadProducts } from './product-queries';

/** The user's product with this very code. */
async function findProductByCode(db: Db, { readings }: Code): Promise<Product | null> {
  const rows = await db.selectFrom('product').select('id').where('barcode', 'in', readings).execute();
  const products = await loadProducts(
    db,
    rows.map(({ id }) => id),
  );
  return readings.flatMap((gtin) => products.filter(({ barcode }) => barcode === gtin))[0] ?? null;
}

/** The product other than `id` that has this code. */
export async function findDuplicate(db: Db, code: Code | null, id: string | null): Promise<Product | null> {
  const product = code && (await findProductByCode(db, code));
  return product?.id === id ? null : product;
}

export type CodeMatch =
  | { readonly kind: 'known'; readonly product: Product }
  /** Products whose weighed-goods label has the same item part. The user says which it is, if any. */
  | { readonly kind: 'likely'; readonly products: readonly Product[] }
  | { readonly kind: 'unknown' };

/** An exact code comes first. Shops reuse item numbers, so one that two products share is always asked about. */
export async function matchCode(db: Db, code: Code): Promise<CodeMatch> {
  const exact = await findProductByCode(db, code);
  if (exact) return { kind: 'known', product: exact };
  const item = weighedItemOf(code.readings[0]);
  if (item === null) return { kind: 'unknown' };
  const rows = await db
    .selectFrom('product')
    .select(['id', 'itemPartConfirmed'])
    .where('barcode', '>=', item.padEnd(14, '0') as Gtin)
    .where('barcode', '<=', item.padEnd(14, '9') as Gtin)
    .execute();
  const products = await loadProducts(
    db,
    rows.map(({ id }) => id),
  );
  const [product] = products;
  if (product === undefined) return { kind: 'unknown' };
  return rows.length === 1 && rows[0]?.itemPartConfirmed
    ? { kind: 'known', product }
    : { kind: 'likely', products };
}

export async function confirmItemPart({ db }: Tx, productId: string): Promise<void> {
  await db.updateTable('product').set({ itemPartConfirmed: 1 }).where('id', '=', productId).execute();
}
