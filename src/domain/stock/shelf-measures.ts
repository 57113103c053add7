import { REGIONAL_MEASURES, unitOf, type MeasureSystem, type StandardMeasure } from '../amounts/measures';
import { milliRatio, quantityOf, type Milli, type Quantity } from '../amounts/quantity';
import type { Food } from '../food/food';
import { approximate, over, ratio } from '../numbers/ratio';
import { soldAmount, type Conversions } from './as-sold';

const ON_LABELS: readonly StandardMeasure[] = ['g', 'kg', 'oz', 'lb', 'ml', 'l', 'flOzUs', 'flOzUk', 'pc'];

/** The next larger measure, and from how many of it that reads better. */
const LARGER: Partial<Record<StandardMeasure, readonly [StandardMeasure, number]>> = {
  oz: ['lb', 0.999],
  g: ['kg', 10],
  ml: ['l', 10],
};

/** The measures that this product can be sold in, the one in use included. */
export function shelfMeasures(
  food: Conversions,
  system: MeasureSystem,
  inUse: StandardMeasure,
): StandardMeasure[] {
  const usable = REGIONAL_MEASURES[system].filter(
    (measure) => ON_LABELS.includes(measure) && soldAmount(food, quantityOf(1, measure)) !== null,
  );
  // Nobody buys bananas by the litre, even though their density is known.
  const rank = (measure: StandardMeasure): number =>
    unitOf(measure) === food.unit ? 0 : measure === 'pc' ? 1 : 2;
  usable.sort((a, b) => rank(a) - rank(b));
  return usable.includes(inUse) ? usable : [inUse, ...usable];
}

/** An amount at home, rounded as one would say it, in the kind of measure that its package has. */
export function spokenAmount(
  food: Conversions & Pick<Food, 'pack'>,
  amountMilli: Milli,
): Quantity<StandardMeasure> {
  const countIn = (measure: StandardMeasure): number =>
    approximate(over(milliRatio(amountMilli), soldAmount(food, quantityOf(1, measure)) ?? ratio(1)));
  const sold = food.pack && soldAmount(food, food.pack) ? food.pack.measure : food.unit;
  const inPounds = sold === 'oz' || sold === 'lb';
  const smallest = sold === 'flOzUs' || sold === 'flOzUk' ? sold : inPounds ? 'oz' : unitOf(sold);
  const [larger, from] = LARGER[smallest] ?? [smallest, 0];
  const measure = countIn(larger) >= from ? larger : smallest;
  const count = countIn(measure);
  const decimals = measure === 'lb' || count < 1 ? 2 : count < 20 ? 1 : 0;
  return quantityOf(Math.max(0.01, Number(count.toFixed(decimals))), measure);
}
