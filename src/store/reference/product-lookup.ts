import type { LookupResult } from '@/domain/reference/lookup-result';

export interface ProductLookup {
  /** Takes a GTIN-14, or any shorter spelling of a code. Null where the code is not listed. */
  find(barcode: string): Promise<LookupResult | null>;
}
