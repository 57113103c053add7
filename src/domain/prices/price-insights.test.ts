import { expect, test } from 'vitest';
import { quantityOf } from '../amounts/quantity';
import { approximate } from '../numbers/ratio';
import { cheapestOf, comparisonMeasure, rankShops, shrunkPack, unitPrice } from './price-insights';

const FOOD = { unit: 'g' };
const TODAY = '2027-01-20';

const price = (priceMinor, size, more = {}) => ({
  priceMinor,
  pack: typeof size === 'number' ? quantityOf(size, 'g') : size,
  day: TODAY,
  shop: null,
  isOffer: false,
  ...more,
});

test('prices compare by the kg, the pound, the litre or the piece', () => {
  const measures = ['g', 'oz', 'flOzUs', 'pc'].map((measure) => comparisonMeasure(quantityOf(12, measure)));
  expect(measures).toEqual(['kg', 'lb', 'l', 'pc']);
  expect(approximate(unitPrice(FOOD, price(152, 160), 'kg'))).toBe(950);
  expect(unitPrice(FOOD, price(152, quantityOf(1, 'l')), 'kg')).toBeNull();
});

test('the cheapest shop goes by each shop’s latest price per kg, without offers that have run out', () => {
  const history = [
    price(100, 500, { shop: 'Corner', day: '2026-12-01' }),
    price(130, 500, { shop: 'Corner', day: '2027-01-01' }),
    price(50, 500, { shop: 'Corner', day: '2027-01-02', isOffer: true }),
    price(240, 1000, { shop: 'Valley' }),
    price(10, 500),
  ];
  const ranking = rankShops(FOOD, history, 'kg', TODAY);
  expect(ranking.map(({ perUnit }) => approximate(perUnit))).toEqual([240, 260]);
  expect(cheapestOf(ranking).price.shop).toBe('Valley');
  expect(cheapestOf([ranking[0]])).toBeNull();
  expect(cheapestOf([ranking[0], ranking[0]])).toBeNull();
});

test('a smaller package at the same price is noted for as long as it is sold', () => {
  const shrunk = shrunkPack(FOOD, [price(200, 500), price(200, 400), price(210, 400)]);
  expect(shrunk).toMatchObject({
    before: { pack: { count: '500' } },
    after: { priceMinor: 200 },
    rise: 0.25,
  });
});

test.each([
  ['a smaller, cheaper package', [price(200, 500), price(110, 250)]],
  ['a package that grew back', [price(200, 500), price(200, 400), price(200, 500)]],
  ['another shop’s size', [price(200, 500, { shop: 'Valley' }), price(200, 400, { shop: 'Corner' })]],
  ['a large package on offer', [price(200, 750, { isOffer: true }), price(200, 500)]],
  ['one size in two measures', [price(200, 454), price(200, quantityOf(1, 'lb'))]],
])('%s has not shrunk', (_, history) => {
  expect(shrunkPack(FOOD, history)).toBeNull();
});
