import type { Unit } from '../amounts/measures';
import type { Food } from '../food/food';
import { kcalOfMacros } from '../nutrition/nutrients';

/** Honey and syrup weigh up to 150 g per 100 ml. A piece can weigh anything. */
const MAX_MACRO_GRAMS: Record<Unit, number> = { g: 100, ml: 150, pc: Infinity };

/** Whether protein, carbohydrates and fat together outweigh the food itself. */
export function macrosOutweighFood({ unit, nutrients }: Pick<Food, 'unit' | 'nutrients'>): boolean {
  const grams = (nutrients.protein ?? 0) + (nutrients.carbs ?? 0) + (nutrients.fat ?? 0);
  return Math.round(grams * 1000) > MAX_MACRO_GRAMS[unit] * 1000;
}

// Fibre, sweeteners and a label's rounding account for less than this.
const SLACK_SHARE = 0.25;
const SLACK_KCAL = 20;

/** The kcal that the macronutrients imply, where the stated energy is far from it. */
export function doubtedEnergy({ nutrients }: Pick<Food, 'nutrients'>): number | null {
  const { kcal, protein, carbs, fat } = nutrients;
  if (kcal === null) return null;
  const implied = kcalOfMacros(protein ?? 0, carbs ?? 0, fat ?? 0);
  // A macronutrient that is not known can explain any surplus.
  if (kcal > implied && [protein, carbs, fat].includes(null)) return null;
  return Math.abs(kcal - implied) > Math.max(SLACK_KCAL, SLACK_SHARE * Math.max(kcal, implied))
    ? implied
    : null;
}
