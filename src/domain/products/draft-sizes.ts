import { countRatio, MAX_COUNT, parseCount } from '../amounts/count';
import { isStandard, unitOf, type StandardMeasure, type Unit } from '../amounts/measures';
import { milli, quantityOf, type Milli, type Quantity } from '../amounts/quantity';
import { amountOf, type Measurable } from '../food/amount';
import type { Food, NamedPortion } from '../food/food';
import { aboveZero, orBlank, parseNumber, type NumberMarks } from '../numbers/decimal';
import { exceeds, ratio } from '../numbers/ratio';
import { foldText } from '../text/fold';
import { parseName } from '../text/name';
import type { ProductDraft } from './draft';
import { noting, type DraftField, type DraftProblems, type MissingBridge } from './draft-problems';

/** A sack of rice can be given in grams. */
export const MAX_PACK_COUNT = 100_000;
// A gram of tea brews 100 ml, hence the yield.
const MAX_FACTORS = { pieceGrams: 100_000, density: 10, cookedYield: 200 };

/** What must still be given before this unit converts to the food's own. */
export function missingBridge(food: Measurable, unit: Unit): MissingBridge | null {
  if (unit === food.unit) return null;
  if ([unit, food.unit].includes('pc') && food.pieceGramsMilli === undefined) return 'needsPieceWeight';
  return [unit, food.unit].includes('ml') && food.densityMilli === undefined ? 'needsDensity' : null;
}

/** The fields that convert between weight, pieces and volume. */
export const BRIDGES = ['pieceGrams', 'density'] as const;

export type Bridge = (typeof BRIDGES)[number];

/** The conversions that the package and the serving rely on, whether or not they are given yet. */
export function neededBridges(draft: ProductDraft): Bridge[] {
  const others = [draft.packMeasure, draft.servingMeasure]
    .filter(isStandard)
    .map(unitOf)
    .filter((unit) => unit !== draft.unit);
  const units: Unit[] = others.length > 0 ? [...others, draft.unit] : [];
  return BRIDGES.filter((bridge) => units.includes(bridge === 'density' ? 'ml' : 'pc'));
}

/** What a blank serving size stands for: 100 g or ml, a smaller package whole, or one of any other measure. */
function defaultServing(measure: Food['serving']['measure'], pack: Food['pack']): Food['serving'] {
  if (measure !== 'g' && measure !== 'ml') return quantityOf(1, measure);
  const isSmall = pack?.measure === measure && exceeds(ratio(100), countRatio(pack.count));
  return isSmall ? pack : quantityOf(100, measure);
}

/** All that says how large the product's measures are. What cannot be read is noted, and left out. */
export function readSizes(draft: ProductDraft, marks: NumberMarks, problems: DraftProblems = {}): Measurable {
  function factor(field: keyof typeof MAX_FACTORS): Milli | undefined {
    const max = MAX_FACTORS[field];
    const value = noting(problems, field, orBlank(aboveZero(parseNumber(draft[field], marks, max))), max);
    return value === null ? undefined : milli(Math.round(value * 1000));
  }

  const bridges: Measurable = {
    unit: draft.unit,
    pack: null,
    serving: quantityOf(1, draft.unit),
    pieceGramsMilli: factor('pieceGrams'),
    densityMilli: factor('density'),
    yieldMilli: factor('cookedYield'),
  };

  function size<Kind extends Food['serving']['measure']>(
    field: DraftField,
    typed: string,
    measure: Kind,
    max: number = MAX_COUNT,
  ): Quantity<Kind> | null {
    const count = noting(problems, field, orBlank(parseCount(typed, marks, max)), max);
    const inUse = count !== null || field === 'servingCount';
    const missing =
      inUse && isStandard(measure) && missingBridge(bridges, unitOf(measure as StandardMeasure));
    if (missing) problems[field] ??= { problem: missing };
    return count && { count, measure };
  }

  const portions: NamedPortion[] = [];
  draft.portions.forEach((portion, index) => {
    if (portion.name.trim() === '' && portion.count.trim() === '') return;
    const name = noting(problems, `portionName${index}`, parseName(portion.name));
    const portionSize = size(`portionCount${index}`, portion.count, portion.measure);
    if (portionSize === null) problems[`portionCount${index}`] ??= { problem: 'required' };
    if (name === null || portionSize === null) return;
    if (portions.some((other) => foldText(other.name) === foldText(name))) {
      problems[`portionName${index}`] = { problem: 'repeatedPortion' };
    } else portions.push({ name, size: portionSize });
  });

  const pack = size('packCount', draft.packCount, draft.packMeasure, MAX_PACK_COUNT);
  const serving =
    size('servingCount', draft.servingCount, draft.servingMeasure) ??
    defaultServing(draft.servingMeasure, pack);
  const sizes = { ...bridges, pack, serving, portions: portions.length > 0 ? portions : undefined };
  if (amountOf(sizes, serving) === null) problems.servingCount ??= { problem: 'required' };
  return sizes;
}
