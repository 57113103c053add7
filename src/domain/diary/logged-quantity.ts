import { countOf, countRatio, MAX_COUNT, parseCount } from '../amounts/count';
import { isStandard, type Measure } from '../amounts/measures';
import type { Quantity } from '../amounts/quantity';
import { amountOf } from '../food/amount';
import type { Food } from '../food/food';
import type { NumberMarks, NumberProblem } from '../numbers/decimal';
import { accept, refuse, type Parsed } from '../numbers/parsed';
import { approximate, exceeds, over, ratio } from '../numbers/ratio';

/** Whether the food can be measured that way, and it comes to at most 10,000 of the food's unit. */
export function canLog(food: Food, quantity: Quantity): boolean {
  const amount = amountOf(food, quantity);
  return amount !== null && !exceeds(amount, ratio(MAX_COUNT));
}

export function parseQuantity(
  typed: string,
  measure: Measure,
  food: Food,
  marks: NumberMarks,
): Parsed<Quantity, NumberProblem> {
  const count = parseCount(typed, marks);
  if (!count.ok) return count;
  const quantity = { count: count.value, measure };
  return canLog(food, quantity) ? accept(quantity) : refuse('tooLarge');
}

export function sameQuantity(a: Quantity, b: Quantity | null): boolean {
  return a.measure === b?.measure && a.count === b.count;
}

/** What to propose when the measure is changed before anything was typed: about as much, or one of them. */
export function proposedIn(measure: Measure, food: Food, start: Quantity): Quantity {
  if (measure === start.measure) return start;
  const one = { count: countOf(1), measure };
  const [amount, size] = [amountOf(food, start), amountOf(food, one)];
  if (!isStandard(measure) || measure === 'pc' || !amount || !size) return one;
  const count = countOf(Number(approximate(over(amount, size)).toPrecision(3)));
  return countRatio(count).top === 0n ? one : { count, measure };
}
