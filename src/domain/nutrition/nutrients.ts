export const NUTRIENTS = ['kcal', 'protein', 'carbs', 'fat'] as const;

export type Nutrient = (typeof NUTRIENTS)[number];

export type PerNutrient<Value> = Readonly<Record<Nutrient, Value>>;

/** Energy in kcal and the rest in grams. Null is "not known", which is not 0. */
export type Nutrients = PerNutrient<number | null>;

export function perNutrient<Value>(valueOf: (nutrient: Nutrient) => Value): PerNutrient<Value> {
  return { kcal: valueOf('kcal'), protein: valueOf('protein'), carbs: valueOf('carbs'), fat: valueOf('fat') };
}

export const UNKNOWN_NUTRIENTS: Nutrients = perNutrient(() => null);

/** Multiplies before it divides, so that 150 g at 350 per 100 g is exactly 525. */
export function scaleNutrients(nutrients: Nutrients, amount: number, per: number = 1): Nutrients {
  return perNutrient((nutrient) => {
    const value = nutrients[nutrient];
    return value === null ? null : (value * amount) / per;
  });
}

export type EnergyUnit = 'kcal' | 'kJ';

const KJ_PER_KCAL = 4.184;

export function toKcal(energy: number, unit: EnergyUnit): number {
  return unit === 'kJ' ? energy / KJ_PER_KCAL : energy;
}

export function fromKcal(kcal: number, unit: EnergyUnit): number {
  return unit === 'kJ' ? kcal * KJ_PER_KCAL : kcal;
}

/** Atwater's general factors. */
export function kcalOfMacros(protein: number, carbs: number, fat: number): number {
  return 4 * protein + 4 * carbs + 9 * fat;
}

function endsAfter(decimals: number, value: number): boolean {
  return Number(value.toFixed(decimals)) === Number(value.toFixed(8));
}

/** For a field. Kilojoules that were typed come back as they were, and converted ones are whole, as on a label. */
export function editableEnergy(kcal: number, unit: EnergyUnit): number {
  const energy = fromKcal(kcal, unit);
  const wasConverted = unit === 'kJ' && (endsAfter(1, kcal) || !endsAfter(3, energy));
  return wasConverted ? Math.round(energy) : energy;
}
