import { countOf, countRatio, parseCount, type Count } from '../amounts/count';
import { measureOfWord } from '../amounts/measure-words';
import { isNamed, namedMeasure, type Measure, type MeasureSystem } from '../amounts/measures';
import { quantityOf, type Quantity } from '../amounts/quantity';
import { amountOf, packageAmount } from '../food/amount';
import type { Food } from '../food/food';
import type { NumberMarks } from '../numbers/decimal';
import { approximate, exceeds, over, ratio } from '../numbers/ratio';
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
  /** The word that stood for a measure without being one, such as "slices" or "Dose". */
  readonly portionWord: string | null;
  readonly system: MeasureSystem;
}

const COUNT = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|[.,]?\d+(?:[.,]\d+)*`;
const COUNT_FIRST = new RegExp(String.raw`^(${COUNT})(?!\d)( ?)(.+)$`);
const COUNT_LAST = new RegExp(String.raw`^(.+?),? x?(${COUNT}) ?(\D*)$`);

/** Words for a portion, which are no part of a food's name: "2 slices bread". */
const PORTION_WORD =
  /^(?:slices?|scoops?|glass(?:es)?|bowls?|pots?|handfuls?|small|medium|large|scheiben?|glas|glaser|becher|tranches?|verres?|rebanadas?|lonchas?|vasos?)$/;
/** The same for what food is sold in. Each pattern is one container, under its several names. */
const CONTAINERS = [
  /^(?:cans?|tins?|dosen?|boites?|canettes?|latas?)$/,
  /^(?:bottles?|flaschen?|bouteilles?|botellas?)$/,
  /^(?:jars?|bocal|bocaux|tarros?)$/,
];
const TIMES = /^(\d{1,2}) ?[x×] ?(\d.*)$/i;
const OF = /^(?:of |de |d['’])/i;

function foldedWords(text: string): string[] {
  return foldText(text).split(' ');
}

function containerOf(word: string): RegExp | undefined {
  return CONTAINERS.find((names) => names.test(foldText(word)));
}

function parseOneAmount(text: string, marks: NumberMarks, system: MeasureSystem): FoodQuery {
  const read = (countText: string, unit: string, words: string): FoodQuery | null => {
    const count = parseCount(countText, marks);
    const portionWord = PORTION_WORD.test(foldText(unit)) || containerOf(unit) ? unit : null;
    // "2 x toast" is a bare count, which suits foods that have no pieces too.
    const isBare = unit === '' || /^[x×]$/i.test(unit) || portionWord !== null;
    const measure = isBare ? null : measureOfWord(unit, system);
    if (!count.ok || words === '' || (!isBare && measure === null)) return null;
    return {
      words: words.replace(OF, ''),
      amount: { count: count.value, measure, words: foldedWords(`${unit} ${words}`), portionWord, system },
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

export function parseFoodQuery(typed: string, marks: NumberMarks, system: MeasureSystem): FoodQuery {
  const text = typed.trim().replace(/\s+/g, ' ');
  // Recipes write "2 x 400g tomatoes".
  const [, times, each = ''] = TIMES.exec(text) ?? [];
  const { words, amount } = parseOneAmount(each, marks, system);
  if (!Number(times) || !amount?.measure) return parseOneAmount(text, marks, system);
  const total = Number(times) * approximate(countRatio(amount.count));
  return { words, amount: { ...amount, count: countOf(Number(total.toFixed(3))) } };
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

/** In grams or millilitres. A larger package is taken to hold several cans or bottles. */
const LARGEST_CONTAINER = ratio(1000);

/** 100 g or ml stands in where a label gives no serving, so it says nothing of a slice. */
function hasOwnServing({ serving, unit }: Food): boolean {
  return serving.measure !== unit || approximate(countRatio(serving.count)) !== 100;
}

function measureOfBareCount(food: Food, { count, words, portionWord }: TypedAmount): Measure {
  const container = containerOf(portionWord ?? '');
  const portion = food.portions?.find(
    ({ name }) => words.some((word) => word.startsWith(foldText(name))) || container?.test(foldText(name)),
  );
  if (portion) return namedMeasure(portion.name);
  if (food.unit === 'pc') return food.serving.measure === 'portion' ? 'portion' : 'pc';
  const inPackage = packageAmount(food);
  if (container && inPackage && !exceeds(inPackage, LARGEST_CONTAINER)) return 'package';
  // A measure that the food lacks makes the quantity sheet ask, where a guess would log the wrong amount.
  if (portionWord !== null && (container || (!hasOwnServing(food) && food.pieceGramsMilli === undefined)))
    return namedMeasure(portionWord);
  const value = approximate(countRatio(count));
  if (food.pieceGramsMilli !== undefined && value <= MOST_PIECES) return nameOfOnePiece(food) ?? 'pc';
  if (value > MOST_SERVINGS) return food.unit;
  return isNamed(food.serving.measure) ? food.serving.measure : 'serving';
}

/** What a typed amount means for one food. The food may still lack what is needed to convert it. */
export function quantityFor(food: Food, amount: TypedAmount): Quantity {
  // "8 oz milk" is a volume.
  const typed =
    amount.measure === 'oz' && food.unit === 'ml' ? measureOfWord('fl oz', amount.system) : amount.measure;
  const measure = typed ?? measureOfBareCount(food, amount);
  return {
    count: amount.count,
    measure: measure === 'serving' && food.serving.measure === 'portion' ? 'portion' : measure,
  };
}
