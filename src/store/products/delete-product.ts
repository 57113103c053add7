import type { Db, Tx } from '../db/store';
import { countRecipesUsing, keepRecipeCopies } from '../recipes/ingredient-copies';

export interface ProductUses {
  readonly entries: number;
  readonly recipes: number;
}

export async function countProductUses(db: Db, productId: string): Promise<ProductUses> {
  const { entries } = await db
    .selectFrom('entry')
    .select((eb) => eb.fn.countAll<number>().as('entries'))
    .where('productId', '=', productId)
    .executeTakeFirstOrThrow();
  return { entries, recipes: await countRecipesUsing(db, productId) };
}

/** Entries and recipes keep their copies and lose only the link. The caller removes the photo, after the commit. */
export async function deleteProduct(tx: Tx, productId: string): Promise<void> {
  await keepRecipeCopies(tx, productId);
  await tx.db.deleteFrom('product').where('id', '=', productId).execute();
}
