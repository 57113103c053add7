import type { DayKey } from '@/domain/days/day';
import type { PackPrice, PriceKind } from '@/domain/prices/price';
import { flag, inBatches, newId } from '../db/columns';
import type { PriceRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';
import { shopIdOf } from '../shopping/shops';

/** By default a normal price, typed today, with no shop. */
export interface NewPrice extends PackPrice {
  readonly productId: string;
  readonly kind?: PriceKind;
  readonly day?: DayKey;
  /** The shop's name. */
  readonly shop?: string | null;
  readonly isOffer?: boolean;
  readonly purchaseId?: string;
  /** For a price that belongs to something recorded earlier. */
  readonly recordedAt?: string;
}

/** Gives the ids of the new prices, in order. */
export async function recordPrices(tx: Tx, prices: readonly NewPrice[]): Promise<string[]> {
  const shopIds = new Map<NewPrice['shop'], string | null>();
  for (const shop of new Set(prices.map((price) => price.shop)))
    shopIds.set(shop, await shopIdOf(tx, shop ?? null));
  const rows = prices.map(
    ({ productId, priceMinor, pack, kind = 'typed', day = tx.today, ...price }): PriceRow => ({
      id: newId(),
      productId,
      // A price dated ahead would outrank every price typed until then.
      day: day > tx.today ? tx.today : day,
      recordedAt: price.recordedAt ?? tx.now,
      kind,
      priceMinor,
      packCount: pack.count,
      packMeasure: pack.measure,
      shopId: shopIds.get(price.shop) ?? null,
      isOffer: flag(price.isOffer),
      purchaseId: price.purchaseId ?? null,
    }),
  );
  for (const batch of inBatches(rows)) await tx.db.insertInto('price').values(batch).execute();
  return rows.map(({ id }) => id);
}

export async function recordTypedPrice(
  tx: Tx,
  productId: string,
  { priceMinor, pack }: PackPrice,
): Promise<void> {
  await recordPrices(tx, [{ productId, priceMinor, pack }]);
}
