import { expect, test } from 'vitest';
import { grams, testFood } from '@test/support/foods';
import { parseFoodQuery, quantityFor } from './food-query';
import { canLog } from './logged-quantity';

const parse = (text) => parseFoodQuery(text, { decimal: '.', group: ',' }, 'us');
const measureOf = (text, food) => quantityFor(food, parse(text).amount).measure;

test.each([
  ['oats 60g', 'oats', '60', 'g'],
  ['60 g oats', 'oats', '60', 'g'],
  ['60g of rolled oats', 'rolled oats', '60', 'g'],
  ['2 eggs', 'eggs', '2', null],
  ['eggs x2', 'eggs', '2', null],
  ['2x toast', 'toast', '2', null],
  ['1/2 cup rice', 'rice', '1/2', 'cupUs'],
  ['1 1/2 cups rice', 'rice', '1 1/2', 'cupUs'],
  ['rice 1 1/2 cups', 'rice', '1 1/2', 'cupUs'],
  ['½ banana', 'banana', '½', null],
  ['milk, 8 fl oz', 'milk', '8', 'flOzUs'],
  ['8 fl oz milk', 'milk', '8', 'flOzUs'],
  ['Milch 0,2 l', 'Milch', '0.2', 'l'],
  ['2 slices bread', 'bread', '2', null],
  ['2% milk 200ml', '2% milk', '200', 'ml'],
  ['5 spice 10g', '5 spice', '10', 'g'],
  ['2 tins chopped tomatoes', 'chopped tomatoes', '2', null],
  ['1 Flasche Bier', 'Bier', '1', null],
  ['1 Becher Joghurt', 'Joghurt', '1', null],
  ['2 x 400g tomatoes', 'tomatoes', '800', 'g'],
  ['3x0.33 l cola', 'cola', '0.99', 'l'],
  ['1 cup', 'cup', '1', null],
])('"%s" is %s, %s %s', (text, words, count, measure) =>
  expect(parse(text)).toMatchObject({ words, amount: { count, measure } }),
);

test.each(['oats', '100%', '(30', '2% milk', 'milk 2%', '7up', 'b12', '125', '0 eggs', '60g'])(
  '"%s" has no amount',
  (text) => expect(parse(text)).toEqual({ words: text, amount: null }),
);

test('a bare number means pieces, a named portion, servings or grams, as suits the food', () => {
  const bread = testFood({
    portions: [
      { name: 'slice', size: grams(30) },
      { name: 'crust', size: grams(45) },
    ],
    serving: { count: '1', measure: 'named:slice' },
  });
  expect(measureOf('2 eggs', testFood({ unit: 'pc' }))).toBe('pc');
  expect(measureOf('2 apples', testFood({ pieceGramsMilli: 180_000 }))).toBe('pc');
  expect(measureOf('150 apple', testFood({ pieceGramsMilli: 180_000 }))).toBe('g');
  expect(measureOf('2 bread', bread)).toBe('named:slice');
  expect(measureOf('2 crusts bread', bread)).toBe('named:crust');
  expect(measureOf('2 pasta', testFood())).toBe('serving');
  expect(measureOf('oats 60', testFood())).toBe('g');
});

test('a can is the food’s own can or its package, and is never taken for a serving', () => {
  expect(measureOf('2 tins sardines', testFood({ portions: [{ name: 'can', size: grams(92) }] }))).toBe(
    'named:can',
  );
  expect(measureOf('2 cans beans', testFood({ pack: grams(400) }))).toBe('package');
  for (const food of [testFood({ pack: null, serving: grams(130) }), testFood({ pack: grams(1600) })])
    expect(canLog(food, quantityFor(food, parse('2 cans beans').amount))).toBe(false);
});

test('a slice is a serving only where the food has a serving of its own', () => {
  expect(measureOf('2 slices ham', testFood({ serving: grams(25) }))).toBe('serving');
  const unsized = testFood({ serving: grams(100) });
  expect(canLog(unsized, quantityFor(unsized, parse('2 slices ham').amount))).toBe(false);
});

test('ounces of a drink are fluid ounces', () => {
  expect(measureOf('8 oz milk', testFood({ unit: 'ml' }))).toBe('flOzUs');
  expect(measureOf('8 oz steak', testFood())).toBe('oz');
});
