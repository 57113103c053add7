import { namedMeasure } from '@/domain/amounts/measures';
import { quantityOf } from '@/domain/amounts/quantity';
import type { NamedPortion } from '@/domain/food/food';
import { MAX_NAME_LENGTH } from '@/domain/text/name';
import { BABY_FOOD_OBSCURITY, type GenericMeasures } from '@/store/reference/generic-search';
import { calmed, capitalised } from '../readable-text';
import { densityOf, milliOf } from './kitchen-measures';
import type { Sr28Food } from './sr28';

// Words that tell a cook nothing.
const PLAINER: readonly (readonly [RegExp, string])[] = [
  [/^Alcoholic beverage, distilled/, 'Spirits'],
  [/^(?:Beverages|Alcoholic beverages?|Crustaceans|Mollusks|Snacks|Spices|Leavening agents), /i, ''],
  [/^Cereals ready-to-eat/, 'Cereal'],
  [
    /, (?:broilers? or fryers|all grades|imported|all classes|mixed species|mature seeds|variety meats and by-products)/g,
    '',
  ],
  [/separable lean/g, 'lean'],
  [/trimmed to ([\d/]+) ?" fat/g, '$1" trim'],
  [/with added vitamin A and vitamin D/g, 'with vitamins A and D'],
  [/ ?\(includes USDA commodity[^)]*\)/gi, ''],
  [/\s+/g, ' '],
];
const BRAND = /\b(?:Mc)?[A-Z][A-Z'&.-]{2,}(?: [A-Z][A-Z'&.-]+)*(?![a-z])/g;

/** The description, within a name's length. It loses its middle, since its end says raw or cooked. */
export function nameOf({ description }: Sr28Food): string {
  const plain = PLAINER.reduce((text, [wordy, short]) => text.replace(wordy, short), description);
  const whole = capitalised(plain.replace(BRAND, calmed).trim());
  const name = whole.length <= MAX_NAME_LENGTH ? whole : whole.replace(/ ?\([^)]*\)/g, '');
  if (name.length <= MAX_NAME_LENGTH) return name;
  const end = name.slice(-30).replace(/^\S* /, '');
  const start = name.slice(0, MAX_NAME_LENGTH - end.length - 2).replace(/,? \S*$/, '');
  return `${start} … ${end}`;
}

const BABY_FOODS = '0300';
// Alaska Native foods, restaurant foods and fast foods.
const OBSCURE_GROUPS: Record<string, number> = { '3500': 0.5, '3600': 0.15, '2100': 0.1 };

export function obscurityOf({ group, description }: Sr28Food): number {
  if (group === BABY_FOODS) return BABY_FOOD_OBSCURITY;
  const isBranded = description.search(BRAND) >= 0;
  const isVariant = /with salt|unprepared|imported|low sodium|dehydrated|industrial|by-products/i.test(
    description,
  );
  return (OBSCURE_GROUPS[group] ?? 0) + (isBranded ? 0.25 : 0) + (isVariant ? 0.15 : 0);
}

const SPELLED: Record<string, string> = { tablespoon: 'tbsp', teaspoon: 'tsp', fl: 'floz', cups: 'cup' };
// The app has these measures already, or they name no amount that a person would recognise.
const NOT_A_PORTION = /^(?:oz|lb|g|ml|serving|portion|package|nlea|unit|cubic|quart|pint|liter)$/;

/** Reads SR28's two household portions, such as "1 cup, chopped" and "3 slices". */
export function measuresOf({ portions: stated }: Sr28Food): GenericMeasures {
  const portions: NamedPortion[] = [];
  let measures: Partial<GenericMeasures> = {};
  for (const { text, grams } of stated) {
    const [, count, word = ''] = /^([\d.]+) ([a-z]+)/.exec(text.toLowerCase()) ?? [];
    const each = grams / Number(count);
    if (!(each > 0 && Number.isFinite(each))) continue;
    const densityMilli = densityOf(SPELLED[word] ?? word, each);
    let own: Partial<GenericMeasures> = { serving: quantityOf(grams, 'g') };
    // Nothing that is eaten is twice as heavy as water, so such a cup is a fault in the table.
    if (densityMilli !== undefined) own = densityMilli < 2000 ? { ...own, densityMilli } : own;
    else if (/^pieces?$/.test(word)) own = { ...own, pieceGramsMilli: milliOf(each) };
    else if (!NOT_A_PORTION.test(word) && !portions.some(({ name }) => name === word)) {
      portions.push({ name: word, size: quantityOf(each, 'g') });
      own = { serving: quantityOf(Number(count), namedMeasure(word)) };
    }
    measures = { ...own, ...measures };
  }
  return { serving: quantityOf(100, 'g'), ...measures, ...(portions.length > 0 && { portions }) };
}
