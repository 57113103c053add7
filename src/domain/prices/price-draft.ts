import { countField, countRatio, parseCount } from '../amounts/count';
import type { MeasureSystem, StandardMeasure } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import { moneyField, parseMoney, type Currency, type Minor } from '../money/money';
import type { NumberMarks, NumberProblem } from '../numbers/decimal';
import { accept, type Parsed } from '../numbers/parsed';
import { exceeds, ratio } from '../numbers/ratio';
import { MAX_PACK_COUNT } from '../products/draft-sizes';

export interface AmountDraft<Kind = StandardMeasure> {
  readonly count: string;
  readonly measure: Kind;
}

/** A price tag while it is being typed. */
export interface PriceDraft {
  readonly price: string;
  readonly pack: AmountDraft;
  readonly isOffer: boolean;
}

interface Notation {
  readonly marks: NumberMarks;
  readonly currency: Currency;
}

export function amountDraft<Kind extends Quantity['measure']>(
  { count, measure }: Quantity<Kind>,
  marks: NumberMarks,
): AmountDraft<Kind> {
  return { count: countField(count, marks), measure };
}

export function readAmount<Kind extends Quantity['measure']>(
  { count, measure }: AmountDraft<Kind>,
  marks: NumberMarks,
): Parsed<Quantity<Kind>, NumberProblem> {
  const parsed = parseCount(count, marks, MAX_PACK_COUNT);
  return parsed.ok ? accept({ count: parsed.value, measure }) : parsed;
}

export function priceDraft(
  tag: { priceMinor: Minor | null; pack: Quantity<StandardMeasure> | null; isOffer: boolean },
  unit: StandardMeasure,
  { marks, currency }: Notation,
): PriceDraft {
  return {
    price: moneyField(tag.priceMinor, marks, currency),
    pack: tag.pack ? amountDraft(tag.pack, marks) : { count: '', measure: unit },
    isOffer: tag.isOffer,
  };
}

export interface ReadPrice {
  readonly price: Parsed<Minor, NumberProblem>;
  readonly pack: Parsed<Quantity<StandardMeasure>, NumberProblem>;
}

export function readPriceDraft(draft: PriceDraft, { marks, currency }: Notation): ReadPrice {
  return { price: parseMoney(draft.price, marks, currency), pack: readAmount(draft.pack, marks) };
}

export function problemOf(parsed: Parsed<unknown, NumberProblem>): NumberProblem | null {
  return parsed.ok ? null : parsed.problem;
}

/** Up to thirty eggs, and in the United States up to the 128 fl oz of a gallon. */
const MOST_IN_ANOTHER_MEASURE: Record<MeasureSystem, number> = { metric: 30, us: 128 };

/** A size that was probably meant in pieces, kilos or ounces: 5 g of bananas makes one cost 18.41. */
export function looksTooSmall({ count, measure }: Quantity<StandardMeasure>, system: MeasureSystem): boolean {
  const isSmallMeasure = measure === 'g' || measure === 'ml';
  return isSmallMeasure && !exceeds(countRatio(count), ratio(MOST_IN_ANOTHER_MEASURE[system]));
}
