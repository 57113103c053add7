import { MAX_COUNT } from '../amounts/count';
import type { StandardMeasure } from '../amounts/measures';
import { quantityOf, type Quantity } from '../amounts/quantity';
import { amountOf, packageAmount } from '../food/amount';
import type { Food } from '../food/food';
import type { Product } from '../food/product';
import { over, plus, ratio, roundUp, times } from '../numbers/ratio';
import { CRUMB_MILLI, soldAmount } from '../stock/as-sold';
import type { BoughtMeasure, Purchase } from './purchase';

/** What scales show for goods priced by the kg or the litre. */
const WEIGHED_IN: Partial<Record<StandardMeasure, StandardMeasure>> = { kg: 'g', l: 'ml' };

/** The measure in which an amount of a loose product is given. */
function looseMeasure({ measure }: Quantity<StandardMeasure>): StandardMeasure {
  return WEIGHED_IN[measure] ?? measure;
}

/**
 * Enough to cover `shortMilli`, plus `extraPacks`: whole packages, or a weight for loose goods and for a product
 * whose package is not known.
 */
export function amountToBuy(
  { food, soldLoose }: Product,
  pack: Purchase['pack'],
  shortMilli: number,
  extraPacks: number,
): Quantity<BoughtMeasure> {
  const short = ratio(Math.max(0, shortMilli - CRUMB_MILLI), 1000);
  const inPack = pack && soldAmount(food, pack);
  if (!pack || !inPack) {
    return short.top > 0n ? quantityOf(roundUp(short), food.unit) : quantityOf(extraPacks, 'package');
  }
  if (!soldLoose) return quantityOf(roundUp(over(short, inPack)) + extraPacks, 'package');
  const measure = looseMeasure(pack);
  const steps = measure === 'g' || measure === 'ml' || measure === 'pc' ? 1 : 100;
  const inOne = soldAmount(food, quantityOf(1, measure)) ?? inPack;
  const wanted = plus(short, times(inPack, ratio(extraPacks)));
  return quantityOf(roundUp(times(over(wanted, inOne), ratio(steps))) / steps, measure);
}

/** The packages that "2 kg rice" or "12 eggs" asks for. One, where that cannot be told. */
export function packsFor(food: Food, typed: Quantity | null): number {
  const asSold = { ...food, yieldMilli: undefined };
  const amount = typed && amountOf(asSold, typed);
  const inPack = packageAmount(asSold);
  return amount && inPack ? Math.min(roundUp(over(amount, inPack)), MAX_COUNT) : 1;
}
