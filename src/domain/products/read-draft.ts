import { parseCode, type Code } from '../barcodes/code';
import { productDetails, type ProductDetails } from '../food/product';
import { parseMoney } from '../money/money';
import { orBlank } from '../numbers/decimal';
import { parseName } from '../text/name';
import { draftFields, type DraftFormat, type ProductDraft } from './draft';
import { readLabel, withLabelText } from './draft-label';
import { noting, type DraftProblems } from './draft-problems';
import { readSizes } from './draft-sizes';

export interface DraftReading {
  /** What would be saved. While there are problems, the fields that have them are left out of it. */
  readonly details: ProductDetails;
  readonly code: Code | null;
  readonly problems: DraftProblems;
  readonly ok: boolean;
}

/** The rules of a product, for the form and for imports. */
export function readDraft(draft: ProductDraft, { marks, currency }: DraftFormat): DraftReading {
  const problems: DraftProblems = {};
  const isGiven = (text: string): boolean => text.trim() !== '';
  const name = noting(problems, 'name', parseName(draft.name)) ?? '';
  const brand = isGiven(draft.brand) ? noting(problems, 'brand', parseName(draft.brand)) : null;
  const code = isGiven(draft.barcode) ? noting(problems, 'barcode', parseCode(draft.barcode)) : null;
  const priceMinor = noting(problems, 'price', orBlank(parseMoney(draft.price, marks, currency)));
  const sizes = readSizes(draft, marks, problems);
  const nutrients = readLabel(draft, sizes, marks, problems);
  if (sizes.pack === null && (!draft.packIsOptional || isGiven(draft.price))) {
    problems.packCount ??= { problem: 'required' };
  }
  const { photoFile, soldLoose, isRegular, labelBasis, labelEnergy, energyIsEstimate, source, builtInId } =
    draft;
  const details = productDetails(
    { ...sizes, name, priceMinor, nutrients },
    {
      brand,
      barcode: code?.readings[0] ?? null,
      photoFile,
      soldLoose,
      isRegular,
      labelBasis,
      labelEnergy,
      energyIsEstimate,
      source,
      builtInId,
    },
  );
  return { details, code, problems, ok: Object.keys(problems).length === 0 };
}

/** The form for a product. Read back untouched, it gives the same product. */
export function draftOf(product: ProductDetails, format: DraftFormat): ProductDraft {
  return withLabelText(draftFields(product, format), format.marks);
}
