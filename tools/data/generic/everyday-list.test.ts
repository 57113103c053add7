import { describe, expect, test } from 'vitest';
import { quantityOf } from '@/domain/amounts/quantity';
import { amountOf } from '@/domain/food/amount';
import { exactCostOf } from '@/domain/food/cost';
import { productDetails } from '@/domain/food/product';
import { approximate, roundHalfUp } from '@/domain/numbers/ratio';
import { draftOf, readDraft } from '@/domain/products/read-draft';
import { parseName } from '@/domain/text/name';
import { LANGUAGES } from '@/locales/languages';
import { USD } from '@test/support/test-store';
import { everydayFoodOf } from './everyday-food';
import { readEverydayList, readTranslations, TRANSLATED_LANGUAGES } from './everyday-list';
import { readSr28, readSr28Table } from './sr28';
import { measuresOf, nameOf } from './sr28-rows';

const sr28 = readSr28();
const list = readEverydayList();
const foodsOf = (system) => list.map((listed) => everydayFoodOf(listed, sr28, system));
const food = (name, system = 'us') =>
  everydayFoodOf(
    list.find((listed) => listed.name === name),
    sr28,
    system,
  );
const ONE_SERVING = quantityOf(1, 'serving');
const repeated = (values) => values.filter((value, at) => values.indexOf(value) !== at);

test('every everyday food has a name and an SR28 food of its own, and a serving that a person could eat', () => {
  expect(repeated(list.flatMap(({ name, sr28Id }) => [name, sr28Id]))).toEqual([]);
  const odd = [...foodsOf('us'), ...foodsOf('metric')].filter((each) => {
    const amount = approximate(amountOf(each, ONE_SERVING));
    return !(amount >= 0.5 && amount <= 600 && (amount * each.nutrients.kcal) / 100 <= 750);
  });
  expect(odd.map(({ name }) => name)).toEqual([]);
});

test("nutrients are SR28's, by weight or converted to volume", () => {
  expect(food('Banana').nutrients).toEqual({ kcal: 89, protein: 1.09, carbs: 22.84, fat: 0.33 });
  const oil = food('Olive oil');
  expect(oil.unit).toBe('ml');
  expect((approximate(amountOf(oil, quantityOf(100, 'g'))) * oil.nutrients.kcal) / 100).toBeCloseTo(884, 1);
});

test('a name never says raw or dry of a cooked food, or cooked of a raw one', () => {
  const wrong = list.filter(({ name, sr28Id }) => {
    const { description } = sr28.get(sr28Id);
    if (/, (?:raw|dry|uncooked)$/.test(name)) return /\b(?:cooked|roasted|boiled)/.test(description);
    return (
      /\b(?:cooked|boiled|baked|fried|roasted)$/.test(name) &&
      /\b(?:raw|unprepared|uncooked)\b/.test(description)
    );
  });
  expect(wrong.map(({ name }) => name)).toEqual([]);
});

test('cooking shrinks meat, swells grains and pulses, and starts from the same food', () => {
  for (const listed of list.filter(({ cookedFrom }) => cookedFrom)) {
    const [raw, cooked] = [sr28.get(listed.cookedFrom), sr28.get(listed.sr28Id)];
    const [low, high] = ['0800', '1600', '2000'].includes(raw.group) ? [2000, 6000] : [350, 1000];
    const { yieldMilli } = everydayFoodOf(listed, sr28, 'us');
    expect([raw.group, yieldMilli > low && yieldMilli < high], listed.name).toEqual([cooked.group, true]);
  }
});

test.each([
  ['Egg, raw', [12, 'pc'], 360, [2, 'serving'], 60],
  ['Egg, boiled', [12, 'pc'], 360, [2, 'pc'], 60],
  ['Rice, white, dry', [1, 'kg'], 200, [100, 'g'], 20],
  ['Rice, white, cooked', [1, 'kg'], 200, [281, 'g'], 20],
  ['Rice, white, cooked', [1, 'kg'], 200, [0.5, 'cupUs'], 6],
  ['Chicken breast, cooked', [1, 'kg'], 1000, [146, 'g'], 200],
  ['Chicken breast, cooked', [4, 'pc'], 1000, [1, 'serving'], 250],
  ['Tea, black', [80, 'pc'], 320, [1, 'serving'], 4],
  ['Milk, whole', [2, 'l'], 250, [1, 'serving'], 30],
  ['Cola', [12, 'pc'], 600, [1, 'serving'], 50],
  ['Coffee, black', [300, 'g'], 600, [1, 'serving'], 30],
])('%s bought as %j for %i: %j costs %i', (name, pack, priceMinor, eaten, cost) => {
  const priced = { ...food(name), pack: quantityOf(...pack), priceMinor };
  expect(roundHalfUp(exactCostOf(priced, quantityOf(...eaten)))).toBe(cost);
});

test('servings follow the region', () => {
  const servings = (name) => ['us', 'metric'].map((system) => food(name, system).serving);
  expect(servings('Rice, white, cooked')).toEqual([quantityOf(1, 'cupUs'), quantityOf(160, 'g')]);
  expect(servings('Banana')).toEqual([quantityOf(1, 'named:medium'), quantityOf(1, 'named:medium')]);
  expect(['us', 'metric'].map((system) => food('Cola', system).portions[0].size.count)).toEqual([
    '355',
    '330',
  ]);
});

test('the list is written in every language of the app', () => {
  expect(['en', ...TRANSLATED_LANGUAGES]).toEqual(expect.arrayContaining(Object.keys(LANGUAGES)));
});

test.each(TRANSLATED_LANGUAGES)('%s names every food and portion, and nothing else', (language) => {
  const translations = readTranslations(language);
  const portionsOf = ({ portions = [] }) => portions.map(({ name }) => name);
  const english = new Set(foodsOf('us').flatMap((each) => [each.name, ...portionsOf(each)]));
  expect([...translations.keys()].sort()).toEqual([...english].sort());
  const local = (name) => translations.get(name).name;
  expect([...english].filter((name) => !parseName(local(name)).ok)).toEqual([]);
  expect(repeated(list.map(({ name }) => local(name)))).toEqual([]);
  expect(foodsOf('us').flatMap((each) => repeated(portionsOf(each).map(local)))).toEqual([]);
});

test('the product form accepts every built-in food as it is', () => {
  const others = [...sr28.values()].map((each) => ({
    name: nameOf(each),
    unit: 'g',
    pack: null,
    priceMinor: null,
    nutrients: each.nutrients,
    ...measuresOf(each),
  }));
  const format = { marks: { decimal: ',', group: '.' }, currency: USD };
  const refused = [...foodsOf('us'), ...foodsOf('metric'), ...others].filter(
    (each) => !readDraft(draftOf(productDetails(each), format), format).ok,
  );
  expect(others).toHaveLength(8789);
  expect(refused.map(({ name }) => name)).toEqual([]);
});

describe.skipIf(!process.env.FOOD_DATA_DIR)("against SR28's household portions", () => {
  const WORDS = {
    cup: /cup/,
    tbsp: /tbsp|tablespoon/i,
    tsp: /tsp|teaspoon/,
    floz: /fl oz/,
    slice: /slice|piece/,
  };
  const SIZES = ['small', 'medium', 'large'];

  test('every weighed portion is within 5% of one of its kind', () => {
    const weights = readSr28Table(`${process.env.FOOD_DATA_DIR}/portions/sr28-WEIGHT.txt`).map(
      ([id, , count, text, grams]) => {
        // Some have their real count in the text: "1 serving 1/2 cup", "1 can 8.4 fl oz".
        const [, top, bottom = 1] = /^(?:serving|can) ([\d.]+)(?:\/(\d))? /.exec(text) ?? [null, 1];
        return { id, text, each: grams / count, perMeasure: top / bottom };
      },
    );
    const checked = list.flatMap(({ name: foodName, sr28Id, portions }) => {
      const own = weights.filter(({ id }) => id === sr28Id);
      return portions
        .filter(({ name, unit }) => name !== null && unit === 'g')
        .map(({ name, count, amount }) => {
          const grams = (amount.us / count) * (name === 'half' ? 2 : 1);
          // SR28 gives some sizes in inches, so a size is held to its word only where SR28 has that word.
          const word =
            SIZES.includes(name) && own.some(({ text }) => text.includes(name)) ? RegExp(name) : WORDS[name];
          const fits = own.some(
            ({ text, each, perMeasure }) =>
              (word?.test(text) ?? true) &&
              Math.abs((grams * (WORDS[name] ? perMeasure : 1)) / each - 1) <= 0.05,
          );
          return fits ? null : `${foodName}: ${name}`;
        });
    });
    expect(checked.length).toBeGreaterThan(500);
    expect(checked.filter(Boolean)).toEqual([]);
  });
});
