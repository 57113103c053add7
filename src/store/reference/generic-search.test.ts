import { beforeAll, expect, test } from 'vitest';
import { slipsOf } from '@/domain/search/typos';
import { FIRST_QUERIES } from '@test/search/first-queries';
import { SECOND_QUERIES } from '@test/search/second-queries';
import { openList } from '@test/support/reference-files';
import { readSr28 } from '../../../tools/data/generic/sr28';
import { ensureReference } from '../../../tools/data/prepare';
import { loadEverydayFoods } from './everyday-foods';
import { searchGeneric } from './generic-search';

const sr28 = readSr28();
const everyday = {};

beforeAll(async () => {
  await ensureReference();
  for (const language of ['en', 'de', 'fr', 'es', 'xx']) {
    everyday[language] = await loadEverydayFoods(openList, { language, system: 'us' });
  }
}, 60_000);

const search = (query, language = 'en') => searchGeneric(openList, everyday[language], query);
const names = async (query, language) => (await search(query, language)).map(({ food }) => food.name);

test.each([
  ['first', FIRST_QUERIES],
  ['second', SECOND_QUERIES],
])('of the %s 100 queries, at least 95 have their food in the first three', async (_, queries) => {
  const missed = [];
  for (const [query, meant] of Object.entries(queries)) {
    const ids = (await search(query)).slice(0, 3).map(({ origin }) => origin.id.replace('sr28:', ''));
    if (!ids.some((id) => meant.test(sr28.get(id).description))) missed.push(query);
  }
  expect(Object.keys(queries)).toHaveLength(100);
  expect(missed.length, missed.join()).toBeLessThanOrEqual(5);
});

test('every everyday food is in the first three for its own name, and nearly always with a typo', async () => {
  const [lost, lostWithTypo] = [[], []];
  for (const [at, { food }] of everyday.en.entries()) {
    const mistyped = food.name.toLowerCase().replace(/[a-z]{5,}/, (word) => slipsOf(word)[(at * 37) % 250]);
    if (!(await names(food.name)).slice(0, 3).includes(food.name)) lost.push(food.name);
    if (!(await names(mistyped)).slice(0, 3).includes(food.name)) lostWithTypo.push(mistyped);
  }
  expect(lost).toEqual([]);
  expect(lostWithTypo.length, lostWithTypo.join('; ')).toBeLessThanOrEqual(everyday.en.length / 50);
});

test('a food comes first for its name as it is spoken: "fried egg" for "Egg, fried"', async () => {
  const spoken = everyday.en
    .map(({ food: { name } }) => [name, name.split(', ').reverse().join(' ')])
    .filter(([name, query]) => name !== query);
  const second = [];
  for (const [name, query] of spoken) if ((await names(query))[0] !== name) second.push(query);
  expect(second).toEqual([]);
});

test.each([
  ['de', 'Käse', 'Cheddar-Käse'],
  ['de', 'kaese', 'Cheddar-Käse'],
  ['de', 'weissbrot', 'Weißbrot'],
  ['de', 'gekochter Reis', 'Reis, weiß, gekocht'],
  ['de', 'banana', 'Banane'],
  ['fr', 'the', 'Thé noir'],
  ['fr', 'creme', 'Crème entière'],
  ['fr', 'oeufs', 'Œuf, cru'],
  ['es', 'limones', 'Limón'],
  ['xx', 'egg', 'Egg, raw'],
  ['en', 'grilled cod', 'Cod, cooked'],
  ['en', 'catsup', 'Ketchup'],
  ['en', 'mlk', 'Milk, whole'],
  ['en', 'quinces', 'Quinces, raw'],
  ['en', 'kumqat', 'Kumquats, raw'],
])('in %s, %s finds %s', async (language, query, name) => {
  expect((await names(query, language))[0]).toBe(name);
});

test('a translated food keeps its id, and its serving is one of its portions', async () => {
  const [[english], [german]] = [await search('bread'), await search('brot', 'de')];
  expect(german.origin).toEqual(english.origin);
  expect(german.food).toMatchObject({
    serving: { count: '1', measure: 'named:Scheibe' },
    portions: [{ name: 'Scheibe', size: { count: '29', measure: 'g' } }],
    priceMinor: null,
  });
});

test('baby foods come only when asked for', async () => {
  expect((await names('oatmeal banana')).join()).not.toContain('Babyfood');
  expect((await names('baby oatmeal banana'))[0]).toContain('Babyfood');
});

test('symbols and search operators are plain text', async () => {
  for (const query of [
    '"',
    '%',
    '_',
    '*',
    "'); DROP TABLE word; --",
    'x'.repeat(10_000),
    '\u0000',
    '\ud800',
  ]) {
    expect(await names(query)).toEqual([]);
  }
  expect((await names('(30')).join()).toContain('30%');
  expect((await names('100%')).join()).toContain('100%');
  expect((await names('"banana* AND ^'))[0]).toBe('Banana');
});
