import { productDetails } from '../food/product';
import type { EnergyUnit } from '../nutrition/nutrients';
import { choiceOfLookup, type LookupResult } from '../reference/lookup-result';
import type { DraftFormat, ProductDraft } from './draft';
import type { DraftField } from './draft-problems';
import { draftOf } from './read-draft';

/** The form after a hit. It holds only what came back, and never a price. */
export function draftOfLookup(
  result: LookupResult,
  labelEnergy: EnergyUnit,
  format: DraftFormat,
): ProductDraft {
  const { brand = null, barcode, energyIsEstimate, servingSize } = result;
  const { food } = choiceOfLookup(result);
  const draft = draftOf(
    productDetails(food, { brand, barcode, labelEnergy, energyIsEstimate, source: 'lookup' }),
    format,
  );
  return servingSize === undefined ? { ...draft, servingCount: '' } : draft;
}

/** Where typing starts in a new product's form. */
export function firstMissingField({ name, packCount }: ProductDraft): DraftField {
  if (name === '') return 'name';
  return packCount === '' ? 'packCount' : 'price';
}
