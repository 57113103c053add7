import { namedMeasure, type MeasureSystem } from '@/domain/amounts/measures';
import { quantityOf, type Milli } from '@/domain/amounts/quantity';
import type { Food } from '@/domain/food/food';
import { perNutrient, type Nutrients } from '@/domain/nutrition/nutrients';
import type { ListedFood, ListedPortion } from './everyday-list';
import { densityOf, kitchenMeasure, milliOf } from './kitchen-measures';
import type { Sr28Food } from './sr28';

// What a pack of 12 would hold 12 of. A tea bag is a mug, but a slice or a clove is only part of what is bought.
const WHOLE_THINGS =
  /^(?:medium|large|small|breast|fillet|link|patty|bar|pot|block|can|bottle|packet|mug|shot)$/;

function sr28Nutrients(sr28: ReadonlyMap<string, Sr28Food>, id: string): Nutrients {
  const food = sr28.get(id);
  if (!food) throw new Error(`The everyday list names ${id}, which SR28 does not have.`);
  return food.nutrients;
}

/** Grains and pulses only take up water, so they keep their energy. Meat also loses fat, but keeps its protein. */
function cookingYield(raw: Nutrients, cooked: Nutrients): number {
  const kept = (raw.carbs ?? 0) > (raw.protein ?? 0) ? 'kcal' : 'protein';
  return Math.round((100 * (raw[kept] ?? NaN)) / (cooked[kept] ?? NaN)) / 100;
}

function servingOf({ count, name, amount, unit }: ListedPortion, system: MeasureSystem): Food['serving'] {
  if (name === null) return quantityOf(amount[system], unit);
  if (name === 'piece') return quantityOf(count, 'pc');
  // Outside the US, people weigh what Americans measure in cups.
  if (name === 'cup' && system === 'metric') return quantityOf(Math.round(amount.metric / 5) * 5, unit);
  return quantityOf(count, kitchenMeasure(name, system) ?? namedMeasure(name));
}

/** The food in English, with SR28's nutrients and one region's measures. */
export function everydayFoodOf(
  listed: ListedFood,
  sr28: ReadonlyMap<string, Sr28Food>,
  system: MeasureSystem,
): Food {
  const [usual] = listed.portions;
  const sized = listed.portions.flatMap(({ name, count, amount, unit }) =>
    name === null ? [] : [{ name, unit, each: amount[system] / count }],
  );
  const densityMilli = sized.map(({ name, each }) => densityOf(name, each)).find(Boolean);
  if (!usual || (listed.unit === 'ml' && !densityMilli)) {
    throw new Error(`${listed.name} needs a portion, and if it is in ml, the weight of a cup or spoon.`);
  }
  const gramsPer = (unit: 'g' | 'ml'): number => (unit === 'ml' ? (densityMilli as Milli) / 1000 : 1);

  const named = sized.filter(({ name }) => name !== 'piece' && !kitchenMeasure(name, system));
  // Wine comes in bottles, but "2 wine" is two glasses, so a drink's piece can only be its usual portion.
  const things = listed.unit === 'ml' ? named.slice(0, 1) : named;
  const piece =
    sized.find(({ name }) => name === 'piece') ?? things.find(({ name }) => WHOLE_THINGS.test(name));
  const per100g = sr28Nutrients(sr28, listed.sr28Id);
  const yieldShare = listed.cookedFrom
    ? cookingYield(sr28Nutrients(sr28, listed.cookedFrom), per100g)
    : listed.statedYield;

  return {
    name: listed.name,
    unit: listed.unit,
    pack: null,
    priceMinor: null,
    serving: servingOf(usual, system),
    nutrients: perNutrient((nutrient) => {
      const value = per100g[nutrient];
      return value === null ? null : Number((value * gramsPer(listed.unit)).toFixed(2));
    }),
    ...(named.length > 0 && {
      portions: named.map(({ name, each, unit }) => ({ name, size: quantityOf(each, unit) })),
    }),
    ...(piece && { pieceGramsMilli: milliOf(piece.each * gramsPer(piece.unit)) }),
    ...(densityMilli && { densityMilli }),
    ...(yieldShare !== null && { yieldMilli: milliOf(yieldShare) }),
  };
}
