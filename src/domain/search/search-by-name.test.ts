import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchByName, shortlister } from './search-by-name';
import { isOneSlipApart, slipsOf } from './typos';

const NAMES = [
  'Thé vert',
  'Crème fraîche',
  'Weißbrot',
  'Yogurt',
  'Banana bread',
  'Banana',
  'Eggs (30 pack)',
  'Orange juice 100%',
  'Aubergine',
  'Strawberries',
  'Beef mince',
  'Ice cream',
  'Almondmilk',
  'Kellogg’s Corn Flakes',
  'Chocolate milk',
  'Milk chocolate',
  'Peas',
  '🍕 Friday',
  '全脂牛奶',
  'Молоко',
];
const search = (query, names = NAMES) => searchByName(names, (name) => name, query);

test.each([
  ['the', 'Thé vert'],
  ['creme', 'Crème fraîche'],
  ['weissbrot', 'Weißbrot'],
  ['brot', 'Weißbrot'],
  ['yoghurt', 'Yogurt'],
  ['bananna', 'Banana'],
  ['bnaana', 'Banana'],
  ['(30', 'Eggs (30 pack)'],
  ['100%', 'Orange juice 100%'],
  ['JUICE orange', 'Orange juice 100%'],
  ['egg', 'Eggs (30 pack)'],
  ['bananas', 'Banana'],
  ['strawberry', 'Strawberries'],
  ['strawbery', 'Strawberries'],
  ['stra', 'Strawberries'],
  ['eggplants', 'Aubergine'],
  ['ground beef', 'Beef mince'],
  ['icecream', 'Ice cream'],
  ['almond milk', 'Almondmilk'],
  ['kelloggs flakes', 'Kellogg’s Corn Flakes'],
  ['milk chocolate', 'Milk chocolate'],
  ['chocolate milk', 'Chocolate milk'],
  ['a bag of frozen peas', 'Peas'],
  ['🍕', '🍕 Friday'],
  ['牛奶', '全脂牛奶'],
  ['МОЛОК', 'Молоко'],
])('%s finds %s first', (query, name) => {
  expect(search(query)[0]).toBe(name);
});

test.each(['beer', 'pear', 'banana split', '_', '"', '.*'])('%s finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});

test('a blank query keeps every item, and equal matches keep their order', () => {
  expect(search('  ')).toEqual(NAMES);
  expect(search('tea', ['Tea B', 'Tea C', 'Tea A'])).toEqual(['Tea B', 'Tea C', 'Tea A']);
});

test('a name that was typed rightly comes before one that supposes a typo', () => {
  expect(search('chili', ['Child', 'Hot sauce with a lot of chili'])).toEqual([
    'Hot sauce with a lot of chili',
    'Child',
  ]);
});

test('any name is found by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (name) => {
      expect(search(name, [name])).toEqual([name]);
    }),
  );
});

test('the slips that the index looks up are the ones that the matcher accepts', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(word, word, (a, b) => {
      expect(slipsOf(a).includes(b)).toBe(isOneSlipApart(a, b));
    }),
    { numRuns: 500 },
  );
});

test('a shortlist loses no match, and leaves out what cannot match', () => {
  const word = fc.constantFrom(
    ...'ice cream icecream Käse kase cheese chedar cheddar egg eggs of raw 7 🍎 ch'.split(' '),
  );
  const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.array(text, { maxLength: 30 }), text, (names, query) => {
      const shortlist = shortlister(names, String)(query);
      expect(searchByName(shortlist, String, query)).toEqual(searchByName(names, String, query));
    }),
    { numRuns: 500 },
  );
  expect(shortlister(['Ice cream', 'Eggs', 'Icecream cone'], String)('icecream')).toEqual([
    'Ice cream',
    'Icecream cone',
  ]);
});
