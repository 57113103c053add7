import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { grams, testFood } from '@test/support/foods';
import { measuresOf } from '../food/amount';
import { budgetStatus } from '../budget/budget-status';
import { withQuantity } from './edited-entry';
import { freeHelping, helpingOf } from './entry';
import { figureTexts, NO_FIGURES, readFigures } from './figures-draft';
import { parseQuantity, proposedIn } from './logged-quantity';
import { totalsOf } from './totals';

const q = (count, measure) => ({ count, measure });
const US = { decimal: '.', group: ',' };
const costOf = (pack, priceMinor, quantity, more) =>
  helpingOf(testFood({ pack, priceMinor, ...more }), quantity).costMinor;

describe('cost', () => {
  test.each([
    [grams(300), 375, grams(34.8), 44],
    [grams(250), 205, grams(75), 62],
    [grams(1000), 100, grams(100), 10],
    [grams(160), 152, q('1', 'package'), 152],
    [q('1', 'kg'), 820, q('0.186', 'kg'), 153],
    [q('24', 'oz'), 297, q('4', 'oz'), 50],
    [q('1', 'lb'), 3000, q('1/3', 'package'), 1000],
  ])('of %o at %i for %o is %i', (pack, price, quantity, cost) =>
    expect(costOf(pack, price, quantity)).toBe(cost),
  );

  test('is never more than half a minor unit from exact, and a half goes up', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 9_999_999 }),
        fc.integer({ min: 1, max: 10_000_000 }),
        fc.oneof(fc.integer({ min: 1, max: 10_000_000 }), fc.constantFrom(2000, 8000, 250_000)),
        (price, amountMilli, packMilli) => {
          const cost = BigInt(costOf(grams(packMilli / 1000), price, grams(amountMilli / 1000)));
          const twiceTheError = 2n * (cost * BigInt(packMilli) - BigInt(price) * BigInt(amountMilli));
          expect(twiceTheError > -BigInt(packMilli) && twiceTheError <= BigInt(packMilli)).toBe(true);
        },
      ),
      { numRuns: 3000 },
    );
  });

  test('a cooked food is priced from its dry pack through the yield', () => {
    expect(costOf(q('1', 'kg'), 280, grams(140), { yieldMilli: 2800 })).toBe(14);
  });

  test('no price is not free', () => {
    const helpings = [null, 0, 400].map((priceMinor) => helpingOf(testFood({ priceMinor }), grams(100)));
    expect(helpings.map(({ costMinor }) => costMinor)).toEqual([null, 0, 80]);
    expect(totalsOf(helpings)).toMatchObject({ costMinor: 80, priced: 2, unpriced: 1 });
  });
});

describe('nutrients', () => {
  const kcalOf = (food, quantity) => helpingOf(testFood(food), quantity).nutrients.kcal;
  const per = (kcal) => ({ kcal, protein: null, carbs: 0, fat: 0 });

  test('follow the quantity once', () => {
    expect(kcalOf({ nutrients: per(110), serving: grams(100) }, q('3.5', 'serving'))).toBe(385);
    expect(kcalOf({ nutrients: per(375), serving: grams(40) }, q('1', 'serving'))).toBe(150);
    expect(kcalOf({ nutrients: per(72), unit: 'pc', pack: q('12', 'pc') }, q('2', 'pc'))).toBe(144);
  });

  test('that are not known stay so, and the total counts them', () => {
    const totals = totalsOf([
      helpingOf(testFood({ nutrients: per(100) }), grams(50)),
      freeHelping(NO_FIGURES),
    ]);
    expect(totals.nutrients.kcal).toBe(50);
    expect(totals.unknown).toEqual({ kcal: 1, protein: 2, carbs: 1, fat: 1 });
  });
});

describe('measures', () => {
  const milk = testFood({ unit: 'ml', pack: q('1', 'l'), serving: q('200', 'ml') });

  test('follow the region', () => {
    const millilitres = (measure) => helpingOf(milk, q('1', measure)).amountMilli / 1000;
    expect(['flOzUs', 'flOzUk', 'cupUs', 'cupMetric', 'tbspUs', 'tspMetric'].map(millilitres)).toEqual([
      29.574, 28.413, 236.588, 250, 14.787, 5,
    ]);
    expect(measuresOf(milk, 'us')).toEqual([
      'ml',
      'serving',
      'package',
      'flOzUs',
      'cupUs',
      'tbspUs',
      'tspUs',
      'l',
    ]);
  });

  test('cross from weight to volume or pieces only with a density or a piece weight', () => {
    expect([helpingOf(milk, grams(103)), helpingOf(testFood(), q('1', 'pc'))]).toEqual([null, null]);
    expect(helpingOf({ ...milk, densityMilli: 1030 }, grams(103)).amountMilli).toBe(100_000);
    expect(helpingOf(testFood({ pieceGramsMilli: 55_000 }), q('2', 'pc')).amountMilli).toBe(110_000);
  });

  test('a quantity comes to 10,000 of the unit at most', () => {
    expect(parseQuantity('10000', 'g', testFood(), US).ok).toBe(true);
    expect(parseQuantity('11', 'kg', testFood(), US).problem).toBe('tooLarge');
  });

  test('switching the measure proposes about as much, or one', () => {
    expect(['oz', 'serving'].map((measure) => proposedIn(measure, testFood(), grams(100)).count)).toEqual([
      '3.53',
      '1',
    ]);
  });
});

test.each([
  [559, 'within'],
  [560, 'close'],
  [700, 'close'],
  [701, 'over'],
])('%i of a budget of 700 is %s', (spent, status) => expect(budgetStatus(spent, 700)).toBe(status));

describe('changing a quantity', () => {
  const entry = helpingOf(testFood(), grams(150), { kind: 'product', id: 'p' });

  test('uses the current product, and offers the logged price', () => {
    const { edited, atLoggedPrice } = withQuantity(
      entry,
      grams(200),
      testFood({ priceMinor: 800, pack: grams(400) }),
    );
    expect([edited.costMinor, atLoggedPrice.costMinor]).toEqual([400, 160]);
  });

  test('uses the entry’s own copy where the product is gone or its unit changed', () => {
    for (const current of [undefined, testFood({ unit: 'ml', pack: q('1', 'l'), densityMilli: 1000 })]) {
      expect(withQuantity(entry, grams(200), current)).toMatchObject({
        edited: { costMinor: 160 },
        atLoggedPrice: null,
      });
    }
  });

  test('to what it was changes nothing', () => {
    expect(withQuantity(entry, grams(150), testFood({ priceMinor: 800 })).edited).toBe(entry);
  });
});

test('a quick add in kJ is stored in kcal, and does not drift on reopening', () => {
  const notation = {
    marks: { decimal: ',', group: '.' },
    currency: { code: 'EUR', decimals: 2, symbol: '€' },
    energyUnit: 'kJ',
  };
  const { figures } = readFigures(
    { ...figureTexts(NO_FIGURES, notation), cost: '1,51', kcal: '176' },
    NO_FIGURES,
    notation,
  );
  expect([figures.costMinor, Math.round(figures.nutrients.kcal)]).toEqual([151, 42]);
  const odd = { ...figures, nutrients: { kcal: 100 / 3, protein: 1 / 3, carbs: null, fat: 2.4 } };
  expect(readFigures(figureTexts(odd, notation), odd, notation)).toEqual({ figures: odd, problems: {} });
});
