import type { Unit } from '../amounts/measures';
import { quantityOf } from '../amounts/quantity';
import { amountOf, type Measurable } from '../food/amount';
import { nutrientBasis, type Food } from '../food/food';
import { numberField, orBlank, parseNumber, type NumberMarks } from '../numbers/decimal';
import { approximate } from '../numbers/ratio';
import {
  editableEnergy,
  fromKcal,
  perNutrient,
  scaleNutrients,
  toKcal,
  type Nutrient,
  type Nutrients,
} from '../nutrition/nutrients';
import type { ProductDraft } from './draft';
import { noting, type DraftProblems } from './draft-problems';
import { readSizes } from './draft-sizes';
import { doubtedEnergy } from './label-warnings';

/** Per 100 g, per 100 ml or per piece. */
function maxNutrient(nutrient: Nutrient, unit: Unit): number {
  return nutrient === 'kcal' && unit === 'pc' ? 10_000 : 1000;
}

/** How much of `unit` the label's figures refer to, or null while that is not known. */
function labelAmount(draft: ProductDraft, sizes: Measurable, unit: Unit): number | null {
  const perServing = draft.labelBasis === 'serving';
  if (perServing && draft.servingCount.trim() === '') return null;
  const quantity = perServing ? sizes.serving : quantityOf(nutrientBasis(draft.unit), draft.unit);
  const amount = amountOf({ ...sizes, unit }, quantity);
  return amount && approximate(amount);
}

/** Restates figures that were not typed in the label's present terms, so that they go on meaning the same. */
export function withLabelText(draft: ProductDraft, marks: NumberMarks): ProductDraft {
  const { untouched } = draft;
  if (untouched === null) return draft;
  const problems: DraftProblems = {};
  const amount = labelAmount(draft, readSizes(draft, marks, problems), untouched.unit);
  if (amount === null || (draft.labelBasis === 'serving' && problems.servingCount)) return draft;
  const { kcal, ...macros } = scaleNutrients(untouched.nutrients, amount, nutrientBasis(untouched.unit));
  const label = { ...macros, kcal: kcal && editableEnergy(kcal, draft.labelEnergy) };
  return { ...draft, ...perNutrient((nutrient) => numberField(label[nutrient], marks)) };
}

/** The label's figures as they are stored: in kcal, and per 100 g, per 100 ml or per piece. */
export function readLabel(
  draft: ProductDraft,
  sizes: Measurable,
  marks: NumberMarks,
  problems: DraftProblems = {},
): Nutrients {
  const amount = labelAmount(draft, sizes, draft.unit);
  if (amount === null) problems.servingCount ??= { problem: 'required' };
  if (draft.untouched?.unit === draft.unit) return draft.untouched.nutrients;
  const basis = nutrientBasis(draft.unit);
  return perNutrient((nutrient) => {
    const energyUnit = nutrient === 'kcal' ? draft.labelEnergy : 'kcal';
    const limit = fromKcal(maxNutrient(nutrient, draft.unit), energyUnit);
    const max = amount === null ? Infinity : Number(((limit * amount) / basis).toFixed(3));
    const typed = noting(problems, nutrient, orBlank(parseNumber(draft[nutrient], marks, max)), max);
    if (typed === null || amount === null) return null;
    const value = toKcal(typed, energyUnit);
    return amount === basis ? value : (value * basis) / amount;
  });
}

/** The kcal that the label's macronutrients imply, in its own terms, where its energy is far from that. */
export function doubtedLabelEnergy(draft: ProductDraft, food: Food): number | null {
  const implied = doubtedEnergy(food);
  const amount = labelAmount(draft, food, food.unit);
  return implied === null || amount === null ? null : (implied * amount) / nutrientBasis(food.unit);
}
