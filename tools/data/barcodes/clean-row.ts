import { MAX_COUNT } from '@/domain/amounts/count';
import { unitOf } from '@/domain/amounts/measures';
import { expandUpcE, hasRightCheckDigit, padToGtin, type Gtin } from '@/domain/barcodes/gtin';
import type { ProductRow } from '@/store/reference/tables';
import { readableName } from '../readable-text';
import { cleanNutrients } from './clean-nutrients';
import { amountOfSize, sizeIn, sizesIn } from './sizes';
import { UNITED_STATES, type DropReason, type SourceRow } from './source-row';

export interface CleanProduct extends ProductRow {
  /** The code's other reading, where it is valid both as EAN-8 and as UPC-E. */
  readonly twinGtin: number | null;
}

// GS1 leaves 02, 04 and 20 to 29 to each shop. Short codes stay, since chains print them on their own brands.
const IN_STORE = /^(?:00[24]|02)/;
const MAX_SERVING = 2000;

function gtinsOf(code: string): [Gtin, ...Gtin[]] | DropReason {
  const digits = code.replace(/[\s-]/g, '');
  if (!/^\d{8,14}$/.test(digits) || Number(digits) === 0) return 'not a barcode';
  const plain = padToGtin(digits);
  // Sources pad short codes with zeros, so the last eight digits may be a UPC-E.
  const expanded = plain.startsWith('000000') ? expandUpcE(plain.slice(6)) : null;
  if (!hasRightCheckDigit(plain)) return expanded ? [expanded] : 'wrong check digit';
  if (IN_STORE.test(plain)) return 'in-store code';
  return expanded ? [plain, expanded] : [plain];
}

function sizeColumns(
  row: SourceRow,
): Pick<ProductRow, 'unit' | 'servingCenti' | 'packMilli' | 'packMeasure'> {
  const servings = sizesIn(row.servingText, 'serving');
  const packs = sizesIn(row.packageText, 'package');
  // A label's nutrients are worked out from its serving, so the serving says what they are per.
  const first = servings[0] ?? packs[0];
  const unit = first === undefined ? null : unitOf(first.measure) === 'ml' ? 'ml' : 'g';
  const serving = servings[0] ? amountOfSize(servings[0]) : Number(row.servingText);
  const pack = unit ? sizeIn(packs, unit) : undefined;
  const inPack = pack ? amountOfSize(pack) : 0;
  // Open Food Facts has copied the serving into the package size of many US products: a jar of 28 g.
  const isCopy =
    row.source === 'openFoodFacts' &&
    row.countries?.includes(UNITED_STATES) &&
    Math.abs(inPack - serving) < 1;
  // A wrong package size makes every cost wrong, so a doubtful one is left for the user to type.
  const isSound = pack && !isCopy && inPack >= 1 && inPack >= 0.9 * (serving || 0) && pack.count <= MAX_COUNT;
  return {
    unit,
    servingCenti: serving >= 0.01 && serving <= MAX_SERVING ? Math.round(serving * 100) : null,
    packMilli: isSound ? Math.round(pack.count * 1000) : null,
    packMeasure: isSound ? pack.measure : null,
  };
}

const centi = (value: number | null): number | null => (value === null ? null : Math.round(value * 100));

/** The row as the list stores it, or why it is left out. */
export function cleanRow(row: SourceRow): CleanProduct | DropReason {
  const gtins = gtinsOf(row.code);
  if (typeof gtins === 'string') return gtins;
  const name = readableName(row.name);
  if (name === null) return 'no name';
  const sizes = sizeColumns(row);
  const clean = cleanNutrients(row.nutrients, row.alcoholPercent, sizes.unit ?? 'g');
  if (clean === null) return 'impossible nutrients';
  const { kcal, protein, carbs, fat } = clean.nutrients;
  return {
    gtin: Number(gtins[0]),
    twinGtin: gtins[1] ? Number(gtins[1]) : null,
    name,
    brand: readableName(row.brand),
    ...sizes,
    kcalDeci: kcal === null ? null : Math.round(kcal * 10),
    proteinCenti: centi(protein),
    carbsCenti: centi(carbs),
    fatCenti: centi(fat),
    energyIsEstimate: Number(clean.energyIsEstimate),
  };
}
