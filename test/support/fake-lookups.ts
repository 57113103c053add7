import { readingsOf } from '@/domain/barcodes/gtin';

/** Serves the given results, keyed by any spelling of their barcodes. Fields left out are unknown. */
export function fixtureLookup(fixtures) {
  const unknown = { kcalPer100: null, proteinPer100: null, carbsPer100: null, fatPer100: null };
  const results = Object.entries(fixtures).map(([code, fields]) => ({
    ...unknown,
    energyIsEstimate: false,
    ...fields,
    barcode: readingsOf(code)[0],
  }));
  return { find: async (code) => results.find(({ barcode }) => readingsOf(code).includes(barcode)) ?? null };
}

export const missingLookup = { find: async () => null };

export const throwingLookup = {
  find: async () => {
    throw new Error('The list cannot be read.');
  },
};
