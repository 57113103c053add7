import { countRatio, parseCount, type Count } from '../amounts/count';
import { measureOfWord } from '../amounts/measure-words';
import { isNamed, namedMeasure, type Measure, type MeasureSystem } from '../amounts/measures';
import { quantityOf, type Quantity } from '../amounts/quantity';
import { amountOf } from '../food/amount';
import type { Food } from '../food/food';
import type { NumberMarks } from '../numbers/decimal';
import { approximate, over } from '../numbers/ratio';
import { foldText } from '../text/fold';

/** A search such as "1/2 cup rice", taken apart. */
export interface FoodQuery {
  readonly words: string;
  readonly amount: TypedAmount | null;
}

export interface TypedAmount {
  readonly count: Count;
  readonly measure: Measure | null;
  /** The folded words beside the count, any of which may name one of a food's portions. */
  readonly words: readonly string[];
}

const COUNT = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|[.,]?\d+(?:[.,]\d+)*`;
const COUNT_FIRST = new RegExp(String.raw`^(${COUNT})(?!\d)( ?)(.+)$`);
const COUNT_LAST = new RegExp(String.raw`^(.+?),? x?(${COUNT}) ?(\D*)$`);

/** Words for a portion, which are no part of a food's name: "2 slices bread". */
const PORTION_WORD =
  /^(?:slices?|scoops?|cans?|glass(?:es)?|bowls?|handfuls?|small|medium|large|scheiben?|glas|dosen?|tranches?|verres?|rebanadas?|lonchas?|vasos?|latas?)$/;
const OF = /^(?:of |de |d['’])/i;

function foldedWords(text: string): string[] {
  return foldText(text).split(' ');
}

export function parseFoodQuery(typed: string, marks: NumberMarks, system: MeasureSystem): FoodQuery {
  const text = typed.trim().replace(/\s+/g, ' ');
  const read = (countText: string, unit: string, words: string): FoodQuery | null => {
    const count = parseCount(countText, marks);
    // "2 x toast" is a bare count, which suits foods that have no pieces too.
    const isBare = unit === '' || /^[x×]$/i.test(unit) || PORTION_WORD.test(foldText(unit));
    const measure = isBare ? null : measureOfWord(unit, system);
    if (!count.ok || words === '' || (!isBare && measure === null)) return null;
    return {
      words: words.replace(OF, ''),
      amount: { count: count.value, measure, words: foldedWords(`${unit} ${words}`) },
    };
  };

  const [, firstCount, gap, rest] = COUNT_FIRST.exec(text) ?? [];
  const parts = rest?.split(' ') ?? [];
  // A unit has two words at most, and only a unit may touch the count: "7up" is a name.
  const leading = (gap ? [2, 1, 0] : [2, 1]).map((length) =>
    read(firstCount ?? '', parts.slice(0, length).join(' '), parts.slice(length).join(' ')),
  );
  const [, name = '', lastCount = '', lastUnit = ''] = COUNT_LAST.exec(text) ?? [];
  const readings = [...leading, read(lastCount, lastUnit, name)].filter((reading) => reading !== null);
  // In "5 spice 10g" the amount is the number that has a unit.
  return readings.find(({ amount }) => amount?.measure) ?? readings[0] ?? { words: text, amount: null };
}

/** Above these, a bare number is grams or millilitres: "oats 60", "150 apple". */
const MOST_PIECES = 30;
const MOST_SERVINGS = 9;

/** "2 cola" reads better as cans than as pieces. */
function nameOfOnePiece(food: Food): Measure | null {
  const { measure } = food.serving;
  const [named, piece] = [amountOf(food, quantityOf(1, measure)), amountOf(food, quantityOf(1, 'pc'))];
  return isNamed(measure) && named && piece && Math.abs(approximate(over(named, piece)) - 1) < 0.01
    ? measure
    : null;
}

function measureOfBareCount(food: Food, { count, words }: TypedAmount): Measure {
  const portion = food.portions?.find(({ name }) => words.some((word) => word.startsWith(foldText(name))));
  if (portion) return namedMeasure(portion.name);
  if (food.unit === 'pc') return food.serving.measure === 'portion' ? 'portion' : 'pc';
  const value = approximate(countRatio(count));
  if (food.pieceGramsMilli !== undefined && value <= MOST_PIECES) return nameOfOnePiece(food) ?? 'pc';
  if (value > MOST_SERVINGS) return food.unit;
  return isNamed(food.serving.measure) ? food.serving.measure : 'serving';
}

/** What a typed amount means for one food. The food may still lack what is needed to convert it. */
export function quantityFor(food: Food, amount: TypedAmount): Quantity {
  const measure = amount.measure ?? measureOfBareCount(food, amount);
  return {
    count: amount.count,
    measure: measure === 'serving' && food.serving.measure === 'portion' ? 'portion' : measure,
  };
}
