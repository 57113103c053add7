import { readingsOf } from '@/domain/barcodes/gtin';
import type { LookupResult } from '@/domain/reference/lookup-result';
import type { ProductLookup } from './product-lookup';
import { lookupResultOf } from './product-rows';
import { barcodeList, type OpenList } from './tables';

/** Reads the list that ships in the app. A lookup waits while the list loads, and throws if it cannot. */
export class BundledLookup implements ProductLookup {
  constructor(private readonly open: OpenList) {}

  async find(barcode: string): Promise<LookupResult | null> {
    if (!/^\d{8,14}$/.test(barcode)) return null;
    const db = await barcodeList(this.open);
    for (const gtin of readingsOf(barcode)) {
      const row = await db
        .selectFrom('reference_product')
        .selectAll()
        .where('gtin', '=', Number(gtin))
        .executeTakeFirst();
      if (row) return lookupResultOf(row);
    }
    return null;
  }
}
