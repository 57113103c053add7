import { namedMeasure, unitOf, type MeasureSystem, type Unit } from '../amounts/measures';
import { amountOf } from '../food/amount';
import { numberField, type NumberMarks } from '../numbers/decimal';
import { approximate } from '../numbers/ratio';
import { NUTRIENTS } from '../nutrition/nutrients';
import type { PortionDraft, ProductDraft } from './draft';
import { withLabelText } from './draft-label';
import { missingBridge, readSizes } from './draft-sizes';

/**
 * The product's unit follows its package, except where figures are there already and would change their
 * meaning: 143 kcal per 100 g of egg must not become 143 a piece. The form then asks what a piece weighs.
 */
function unitForPackage(draft: ProductDraft, marks: NumberMarks): Unit {
  const wanted = unitOf(draft.packMeasure);
  if (NUTRIENTS.every((nutrient) => draft[nutrient].trim() === '')) return wanted;
  // Weight and volume swap freely, since the label of a liquid is per 100 ml.
  return missingBridge(readSizes(draft, marks), wanted) === 'needsDensity' ? wanted : draft.unit;
}

/** An empty measure follows the unit, and so does a serving that has just turned from g to ml or back. */
function withMeasuresFollowing(draft: ProductDraft, oldUnit: Unit, marks: NumberMarks): ProductDraft {
  const { unit, servingCount, servingMeasure, packCount, packMeasure } = draft;
  const relabelled = missingBridge(readSizes(draft, marks), oldUnit) === 'needsDensity';
  const servingFollows = servingCount.trim() === '' || (relabelled && servingMeasure === oldUnit);
  return {
    ...draft,
    servingMeasure: servingFollows ? unit : servingMeasure,
    packMeasure: packCount.trim() === '' && unitOf(packMeasure) !== unit ? unit : packMeasure,
  };
}

/** Applies what was typed or chosen, with all that follows from it. */
export function editDraft(
  before: ProductDraft,
  changes: Partial<ProductDraft>,
  marks: NumberMarks,
): ProductDraft {
  let draft = { ...before, ...changes };
  if (NUTRIENTS.some((nutrient) => nutrient in changes)) draft.untouched = null;
  if ('kcal' in changes) draft.energyIsEstimate = false;
  if (unitOf(draft.packMeasure) !== unitOf(before.packMeasure)) draft.unit = unitForPackage(draft, marks);
  if (draft.unit !== before.unit) draft = withMeasuresFollowing(draft, before.unit, marks);
  return withLabelText(draft, marks);
}

/** Loose goods have no package, so a kg or a lb stands in for one. A price keeps the amount it was given for. */
export function looseChanges(
  draft: ProductDraft,
  soldLoose: boolean,
  system: MeasureSystem,
): Partial<ProductDraft> {
  if (!soldLoose || (draft.price.trim() !== '' && draft.packCount.trim() !== '')) return { soldLoose };
  return { soldLoose, packCount: '1', packMeasure: system === 'us' ? 'lb' : 'kg' };
}

/** Replaces a named portion, or with null removes it. A serving that was given in it keeps its size. */
export function portionChanges(
  draft: ProductDraft,
  index: number,
  portion: PortionDraft | null,
  marks: NumberMarks,
): Partial<ProductDraft> {
  const portions = draft.portions.flatMap((old, at) => (at === index ? (portion ?? []) : old));
  const old = draft.portions[index];
  if (old === undefined || draft.servingMeasure !== namedMeasure(old.name.trim())) return { portions };
  if (portion) return { portions, servingMeasure: namedMeasure(portion.name.trim()) };
  const sizes = readSizes(draft, marks);
  const amount = amountOf(sizes, sizes.serving);
  return {
    portions,
    servingCount: numberField(amount && approximate(amount), marks),
    servingMeasure: draft.unit,
  };
}

/** Takes over what changed in the stored product while its form was open, such as a price from its list of prices. */
export function rebasedDraft(draft: ProductDraft, old: ProductDraft, stored: ProductDraft): ProductDraft {
  const changes = Object.entries(stored).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(old[key as keyof ProductDraft]),
  );
  if (changes.length === 0) return draft;
  // A price means nothing without its package, so they come together.
  const { price, packCount, packMeasure } = stored;
  return { ...draft, ...Object.fromEntries(changes), price, packCount, packMeasure };
}
