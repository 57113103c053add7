import type { ImportedEntry } from '@/domain/csv/entry-row';
import { newEntries } from '@/domain/csv/new-entries';
import { productChanges, type ProductChange } from '@/domain/csv/new-products';
import type { OnProgress } from '@/domain/work/progress';
import { daysCovered, type Reading } from '@/domain/csv/reading';
import type { Db } from '../db/store';
import { loadEntries } from '../diary/entry-queries';
import { loadProducts } from '../products/product-queries';
import { loadShopPrices } from './shop-prices';

/** The part of a file that the diary does not have yet. */
export interface ImportPlan {
  readonly entries: readonly ImportedEntry[];
  readonly products: readonly ProductChange[];
}

export async function planImport(
  db: Db,
  { entries, products }: Reading,
  onProgress: OnProgress,
): Promise<ImportPlan> {
  const days = daysCovered(entries);
  return {
    entries: days ? await newEntries(entries, await loadEntries(db, days), onProgress) : [],
    products:
      products.length > 0 ? productChanges(products, await loadProducts(db), await loadShopPrices(db)) : [],
  };
}

export interface ImportCounts {
  readonly entries: number;
  readonly products: number;
  readonly prices: number;
}

export function countsOf({ entries, products }: ImportPlan): ImportCounts {
  return {
    entries: entries.length,
    products: products.filter(({ id }) => id === null).length,
    prices: products.reduce((sum, { prices }) => sum + prices.length, 0),
  };
}
