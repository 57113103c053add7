import { expect, test } from 'vitest';
import { quantityOf } from '../amounts/quantity';
import { shelfMeasures, spokenAmount } from './shelf-measures';

test.each([
  [{ unit: 'g', pack: quantityOf(1, 'kg') }, 1_300_400, '1300 g'],
  [{ unit: 'g', pack: quantityOf(1, 'kg') }, 12_480_000, '12.5 kg'],
  [{ unit: 'g', pack: quantityOf(1, 'lb') }, 907_185, '2 lb'],
  [{ unit: 'g', pack: quantityOf(1, 'lb') }, 113_398, '4 oz'],
  [{ unit: 'g', pack: quantityOf(12, 'pc'), pieceGramsMilli: 50_000 }, 350_000, '7 pc'],
  [{ unit: 'ml', pack: quantityOf(64, 'flOzUs') }, 946_353, '32 flOzUs'],
  [{ unit: 'pc', pack: null }, 2500, '2.5 pc'],
])('what is at home is said in the measure of its package: %#', (food, amountMilli, spoken) => {
  const { count, measure } = spokenAmount(food, amountMilli);
  expect(`${count} ${measure}`).toBe(spoken);
});

test('only measures that convert are offered', () => {
  expect(shelfMeasures({ unit: 'pc' }, 'metric', 'pc')).toEqual(['pc']);
  expect(shelfMeasures({ unit: 'ml' }, 'us', 'flOzUk')).toEqual(['flOzUk', 'ml', 'flOzUs', 'l']);
});
