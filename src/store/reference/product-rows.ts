import { quantityOf } from '@/domain/amounts/quantity';
import { padToGtin } from '@/domain/barcodes/gtin';
import type { LookupResult } from '@/domain/reference/lookup-result';
import type { ProductRow } from './tables';

const fromCenti = (value: number | null): number | null => (value === null ? null : value / 100);

export function lookupResultOf(row: ProductRow): LookupResult {
  const { brand, unit, servingCenti, packMilli, packMeasure } = row;
  return {
    barcode: padToGtin(String(row.gtin)),
    name: row.name,
    ...(brand !== null && { brand }),
    ...(unit !== null && { unit }),
    ...(servingCenti !== null && { servingSize: servingCenti / 100 }),
    ...(packMilli !== null &&
      packMeasure !== null && { packageSize: quantityOf(packMilli / 1000, packMeasure) }),
    kcalPer100: row.kcalDeci === null ? null : row.kcalDeci / 10,
    proteinPer100: fromCenti(row.proteinCenti),
    carbsPer100: fromCenti(row.carbsCenti),
    fatPer100: fromCenti(row.fatCenti),
    energyIsEstimate: row.energyIsEstimate === 1,
  };
}
