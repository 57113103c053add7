import { countRatio } from '../amounts/count';
import type { Measure } from '../amounts/measures';
import { quantityOf, type Quantity } from '../amounts/quantity';
import { recomputed } from '../diary/entry';
import { packageAmount } from '../food/amount';
import { approximate } from '../numbers/ratio';
import { dishOf, mainParts, type Dish, type DishPart } from './dish';

/** The other amounts in which this person has had a food at this meal. */
type AmountsHad = (foodKey: string) => readonly DishPart[];

/** What a person would weigh or pour, and in what steps. All else is counted. */
const STEPS: Partial<Record<Measure, number>> = {
  g: 5,
  ml: 10,
  kg: 0.01,
  l: 0.01,
  oz: 0.5,
  lb: 0.05,
  flOzUs: 1,
  flOzUk: 1,
  cupUs: 0.25,
  cupMetric: 0.25,
};

const SMALLER = 0.8;
const LARGER = 1.25;
/** Steps are coarse for small amounts, and one egg is not near two. */
const FURTHEST = 1.5;

/** A tin or a pot is eaten whole, or by halves. */
function isTakenFromBulk({ food, amountMilli }: DishPart): boolean {
  const inPackage = food && packageAmount(food);
  return !inPackage || approximate(inPackage) * 1000 > 2 * (amountMilli ?? 0);
}

function weighedOut(part: DishPart, factor: number): Quantity | null {
  const step = part.quantity && STEPS[part.quantity.measure];
  if (!part.quantity || !step || !isTakenFromBulk(part)) return null;
  const count = approximate(countRatio(part.quantity.count));
  const scaled = Math.round((count * factor) / step) * step;
  const isNear = scaled * FURTHEST >= count && scaled <= count * FURTHEST;
  return isNear ? quantityOf(scaled, part.quantity.measure) : null;
}

function nextAmountHad(part: DishPart, factor: number, amountsHad: AmountsHad): Quantity | null {
  const times = ({ amountMilli }: DishPart): number => (amountMilli ?? 0) / (part.amountMilli ?? 1);
  const [nearest] = amountsHad(part.foodKey)
    .filter((had) => (factor > 1 ? times(had) > 1 && times(had) <= 2 : times(had) < 1 && times(had) >= 0.5))
    .sort((a, b) => Math.abs(times(a) - 1) - Math.abs(times(b) - 1));
  return nearest?.quantity ?? null;
}

function resized(dish: Dish, factor: number, amountsHad: AmountsHad): Dish[] {
  const mains = mainParts(dish.parts);
  const parts = dish.parts.map((part) => {
    // What is left of a batch has been shared out already.
    if (!mains.includes(part) || part.source?.kind === 'batch') return part;
    const quantity = weighedOut(part, factor) ?? nextAmountHad(part, factor, amountsHad);
    return quantity ? recomputed(part, part.food, quantity) : part;
  });
  const other = { ...dishOf(parts, dish.name), mainFoods: dish.mainFoods };
  return other.totals.nutrients.kcal === dish.totals.nutrients.kcal ? [] : [other];
}

/** A smaller and a larger helping of a dish, where its main foods allow it. Its sides stay as they are. */
export function otherSizes(dish: Dish, amountsHad: AmountsHad): Dish[] {
  return [SMALLER, LARGER].flatMap((factor) => resized(dish, factor, amountsHad));
}
