import { kcalOfMacros, type Nutrients } from '@/domain/nutrition/nutrients';

// Pure fat has 900 kcal. Labels round small servings, so a figure a little above that means 900.
const MAX_KCAL = 900;
const MAX_ROUNDED_KCAL = 950;
const MAX_MACROS = { g: 105, ml: 150 };
// A millilitre of alcohol weighs 0.789 g, and a gram gives 7 kcal.
const KCAL_PER_PERCENT_ALCOHOL = 0.789 * 7;
// Sweeteners are carbohydrates with no energy. Protein and fat always have theirs.
const MAX_KCAL_ROUNDED_TO_ZERO = 20;

interface CleanNutrients {
  readonly nutrients: Nutrients;
  readonly energyIsEstimate: boolean;
}

const within = (value: number | null, max: number): boolean => value === null || (value >= 0 && value <= max);

function estimatedKcal({ protein, carbs, fat }: Nutrients, alcoholPercent: number | null): number | null {
  if (protein === null || carbs === null || fat === null) return null;
  const kcal = kcalOfMacros(protein, carbs, fat) + (alcoholPercent ?? 0) * KCAL_PER_PERCENT_ALCOHOL;
  // All zeros more often mean that nobody filled in the label than that the product is water.
  return kcal === 0 ? null : Math.round(kcal);
}

/** Null where no food could have these nutrients in 100 g or 100 ml. */
export function cleanNutrients(
  stated: Nutrients,
  alcoholPercent: number | null,
  unit: 'g' | 'ml',
): CleanNutrients | null {
  const macros = [stated.protein, stated.carbs, stated.fat];
  const total = macros.reduce((sum: number, grams) => sum + (grams ?? 0), 0);
  const maxEach = unit === 'g' ? 100 : MAX_MACROS.ml;
  if (!macros.every((grams) => within(grams, maxEach)) || total > MAX_MACROS[unit]) return null;

  const isFalseZero =
    stated.kcal === 0 && kcalOfMacros(stated.protein ?? 0, 0, stated.fat ?? 0) > MAX_KCAL_ROUNDED_TO_ZERO;
  const statedKcal = isFalseZero ? null : stated.kcal;
  const kcal = statedKcal ?? estimatedKcal(stated, within(alcoholPercent, 100) ? alcoholPercent : null);
  if (!within(kcal, MAX_ROUNDED_KCAL)) return null;
  return {
    nutrients: { ...stated, kcal: kcal === null ? null : Math.min(MAX_KCAL, kcal) },
    energyIsEstimate: statedKcal === null && kcal !== null,
  };
}
