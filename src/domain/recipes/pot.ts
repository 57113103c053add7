import { countRatio } from '../amounts/count';
import { standardSize } from '../amounts/measures';
import { milliRatio, quantityOf, roundToMilli } from '../amounts/quantity';
import { amountOf, packageAmount } from '../food/amount';
import { exactCostOf } from '../food/cost';
import { nutrientBasis, type Food, type IngredientUse } from '../food/food';
import { minor } from '../money/money';
import { approximate, over, plus, ratio, roundUp, times, type Ratio } from '../numbers/ratio';
import { NUTRIENTS, perNutrient, scaleNutrients, type Nutrients } from '../nutrition/nutrients';
import type { Ingredient, RecipeYield } from './recipe';

const NOTHING = ratio(0);

function amountIn({ food, quantity }: Ingredient): Ratio {
  return amountOf(food, quantity) ?? NOTHING;
}

const FINEST_DIVISOR = 1_000_000;
/** Still a safe integer after a change to a currency with three more decimals. */
const LARGEST_STORED_PRICE = Number.MAX_SAFE_INTEGER / 1000;

function potPrice(
  ingredients: readonly Ingredient[],
): Pick<Food, 'priceMinor' | 'priceDivisor' | 'priceIsPartial'> {
  const costs = ingredients.flatMap(({ food, quantity }) => exactCostOf(food, quantity) ?? []);
  const cost = costs.reduce(plus, NOTHING);
  let priceDivisor = FINEST_DIVISOR;
  while (priceDivisor > 1 && approximate(cost) * priceDivisor > LARGEST_STORED_PRICE) priceDivisor /= 10;
  if (costs.length === 0) return { priceMinor: null, priceDivisor };
  return {
    // Rounded up, so that a portion which costs exactly half a cent still rounds up.
    priceMinor: minor(roundUp(times(cost, ratio(priceDivisor)))),
    priceDivisor,
    priceIsPartial: costs.length < ingredients.length || ingredients.some(({ food }) => food.priceIsPartial),
  };
}

function potNutrients(ingredients: readonly Ingredient[]): { inPot: Nutrients; arePartial: boolean } {
  const each = ingredients.map((ingredient) =>
    scaleNutrients(
      ingredient.food.nutrients,
      approximate(amountIn(ingredient)),
      nutrientBasis(ingredient.food.unit),
    ),
  );
  const known = perNutrient((nutrient) => each.flatMap((nutrients) => nutrients[nutrient] ?? []));
  return {
    inPot: perNutrient((nutrient) =>
      known[nutrient].length === 0 ? null : known[nutrient].reduce((sum, value) => sum + value),
    ),
    arePartial:
      NUTRIENTS.some((nutrient) => known[nutrient].length > 0 && known[nutrient].length < each.length) ||
      ingredients.some(({ food }) => food.nutrientsArePartial),
  };
}

/** The products in a pot, through any depth of recipes, each named once. */
function productsUsed(ingredients: readonly Ingredient[]): IngredientUse[] {
  const amounts = new Map<string, Ratio>();
  const add = (productId: string, amount: Ratio): void => {
    amounts.set(productId, plus(amounts.get(productId) ?? NOTHING, amount));
  };
  for (const ingredient of ingredients) {
    const { source, food, isCopy } = ingredient;
    if (source?.kind === 'product' && !isCopy) add(source.id, amountIn(ingredient));
    const pot = food.ingredients && packageAmount(food);
    if (!pot) continue;
    const pots = over(amountIn(ingredient), pot);
    for (const use of food.ingredients ?? []) add(use.productId, times(milliRatio(use.amountMilli), pots));
  }
  return [...amounts].map(([productId, amount]) => ({ productId, amountMilli: roundToMilli(amount) }));
}

function potMeasures({
  portions,
  weight,
}: RecipeYield): Pick<Food, 'unit' | 'pack' | 'serving' | 'potGramsMilli'> {
  if (portions === null) {
    const isMetric = weight.measure === 'g' || weight.measure === 'kg';
    return { unit: 'g', pack: weight, serving: isMetric ? quantityOf(100, 'g') : quantityOf(4, 'oz') };
  }
  return {
    unit: 'pc',
    pack: { count: portions, measure: 'portion' },
    serving: quantityOf(1, 'portion'),
    potGramsMilli: weight
      ? roundToMilli(times(countRatio(weight.count), standardSize(weight.measure)))
      : undefined,
  };
}

/** A recipe as one food, whose package is the whole pot. Its cost is rounded only when some of it is logged. */
export function potOf(name: string, makes: RecipeYield, ingredients: readonly Ingredient[]): Food {
  const measures = potMeasures(makes);
  const { inPot, arePartial } = potNutrients(ingredients);
  return {
    name,
    ...measures,
    ...potPrice(ingredients),
    nutrients: scaleNutrients(
      inPot,
      nutrientBasis(measures.unit),
      approximate(packageAmount(measures) ?? ratio(1)),
    ),
    nutrientsArePartial: arePartial,
    ingredients: productsUsed(ingredients),
  };
}

/** An ingredient's part of the pot's cost, from 0 to 1. Null where it has no price, or the pot is free. */
export function shareOfCost(
  { food, quantity }: Ingredient,
  { priceMinor, priceDivisor = 1 }: Food,
): number | null {
  const cost = exactCostOf(food, quantity);
  return cost && priceMinor ? (approximate(cost) * priceDivisor) / priceMinor : null;
}
