import { isStandard, unitOf, type Measure, type StandardMeasure, type Unit } from '../amounts/measures';
import { looksMistyped, type Code } from '../barcodes/code';
import { hasRightCheckDigit } from '../barcodes/gtin';
import type { ProductDetails } from '../food/product';
import { moneyField } from '../money/money';
import { numberField } from '../numbers/decimal';
import { perNutrient } from '../nutrition/nutrients';
import { blankDraft, type ProductDraft } from '../products/draft';
import { readDraft } from '../products/read-draft';
import { parseName } from '../text/name';
import type { Field } from './columns';
import { PLAIN_MARKS } from './numerals';
import type { RowReader } from './row-reader';

export interface ImportedProduct {
  readonly details: ProductDetails;
  readonly code: Code | null;
  /** Where its price is from. */
  readonly shop: string | null;
}

type MeasureOf = (word: string) => Measure;

/** Undoes what a spreadsheet does to a barcode that it takes for a number, where that can be done. */
function readBarcode(reader: RowReader): string {
  const text = reader.text('barcode').normalize('NFKC');
  if (/^\d[.,]?\d*E\+?\d+$/i.test(text)) return reader.refuse('barcode', 'barcodeRounded') ?? '';
  const digits = text
    .replace(/^="(.*)"$/, '$1')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[.,'’]/g, '');
  if (!/^\d{5,7}$/.test(digits)) return digits;
  // Zeros in front change no longer code, since the key is padded anyway. A UPC-E needs its own back.
  const padded = digits.padStart(8, '0');
  return digits.length === 7 || hasRightCheckDigit(padded) ? padded : digits;
}

function readSize(
  reader: RowReader,
  [field, unitField]: readonly [Field, Field],
  measureOf: MeasureOf,
  usual: StandardMeasure | null,
): { count: string; measure: StandardMeasure | null } {
  const { count = '', unit = reader.text(unitField) } = reader.amount(field, unitField) ?? {};
  if (unit === '') return { count, measure: usual ?? (count ? reader.refuse(field, 'notAUnit') : null) };
  const measure = measureOf(unit);
  if (isStandard(measure) && measure !== 'portion') return { count, measure };
  return { count, measure: reader.refuse(reader.text(unitField) === unit ? unitField : field, 'notAUnit') };
}

/** The unit that the nutrients refer to: the package's, unless the file says otherwise. */
function readBasis(reader: RowReader, packUnit: Unit): Unit {
  const stated = reader.text('nutrientsPer');
  if (stated === '') {
    const isPer100 = Object.values(reader.format.columns).some((column) => column.isPer100);
    return isPer100 && packUnit === 'pc' ? 'g' : packUnit;
  }
  if (/^(?:1 ?)?(?:pc|piece)$/i.test(stated)) return 'pc';
  const unit = /^100 ?(g|ml)$/.exec(stated.toLowerCase())?.[1] as Unit | undefined;
  return unit ?? reader.refuse('nutrientsPer', 'notAUnit') ?? packUnit;
}

function draftOfRow(reader: RowReader, measureOf: MeasureOf): ProductDraft {
  const pack = readSize(reader, ['packCount', 'unit'], measureOf, null);
  const unit = readBasis(reader, unitOf(pack.measure ?? 'g'));
  const serving = readSize(reader, ['servingCount', 'servingUnit'], measureOf, unit);
  const plain = (field: Field): string => numberField(reader.number(field), PLAIN_MARKS);
  return {
    ...blankDraft('kcal', unit),
    name: reader.text('name'),
    brand: reader.text('brand'),
    barcode: readBarcode(reader),
    // A food from the built-in list has no package. A row with neither size is a heading, such as "Dairy".
    packIsOptional: serving.count !== '' || reader.text('kcal') !== '',
    packCount: pack.count,
    packMeasure: pack.measure ?? unit,
    price: moneyField(reader.cost(), PLAIN_MARKS, reader.format.currency),
    servingCount: serving.count,
    servingMeasure: serving.measure ?? unit,
    ...perNutrient((nutrient) => numberField(reader.nutrient(nutrient), PLAIN_MARKS)),
    pieceGrams: plain('pieceGrams'),
    density: plain('density'),
    cookedYield: plain('cookedYield'),
    soldLoose: reader.flag('soldLoose'),
    isRegular: reader.flag('isRegular'),
  };
}

/** A row goes through the same rules as the product form. Null where it breaks one. */
export function readProduct(reader: RowReader, measureOf: MeasureOf): ImportedProduct | null {
  const draft = draftOfRow(reader, measureOf);
  const { details, code, problems } = readDraft(draft, {
    marks: PLAIN_MARKS,
    currency: reader.format.currency,
  });
  for (const [field, noted] of Object.entries(problems)) {
    if (noted && noted.problem !== 'repeatedPortion')
      reader.refuse(field === 'price' ? 'cost' : (field as Field), noted.problem);
  }
  const shop = parseName(reader.text('shop'));
  if (!shop.ok && shop.problem === 'tooLong') reader.refuse('shop', 'tooLong');
  if (code && looksMistyped(code)) reader.adjustments.push('barcodeMistyped');
  return reader.problem ? null : { details, code, shop: shop.ok ? shop.value : null };
}
