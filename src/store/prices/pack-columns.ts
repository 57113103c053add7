import type { StandardMeasure } from '@/domain/amounts/measures';
import type { Quantity } from '@/domain/amounts/quantity';
import type { Purchase } from '@/domain/shopping/purchase';
import { flag } from '../db/columns';
import type { PackPriceColumns } from '../db/schema/shopping';

type Priced = Pick<Purchase, 'pack' | 'priceMinor' | 'isOffer'>;

export function packPriceColumns({ pack, priceMinor, isOffer }: Priced): PackPriceColumns {
  return {
    packCount: pack?.count ?? null,
    packMeasure: pack?.measure ?? null,
    priceMinor,
    isOffer: flag(isOffer),
  };
}

export function packOfColumns({
  packCount,
  packMeasure,
}: Pick<PackPriceColumns, 'packCount' | 'packMeasure'>): Quantity<StandardMeasure> | null {
  return packCount && packMeasure && { count: packCount, measure: packMeasure };
}
