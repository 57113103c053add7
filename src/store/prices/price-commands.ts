import { newId } from '../db/columns';
import type { Tx } from '../db/store';
import type { PackPrice } from './current-prices';

export async function recordTypedPrice(
  { db, today }: Tx,
  productId: string,
  { priceMinor, pack }: PackPrice,
): Promise<void> {
  await db
    .insertInto('price')
    .values({
      id: newId(),
      productId,
      day: today,
      kind: 'typed',
      priceMinor,
      packCount: pack.count,
      packMeasure: pack.measure,
    })
    .execute();
}
