import { expect, test } from 'vitest';
import { grams, testFood } from '@test/support/foods';
import { quantityOf } from '../amounts/quantity';
import { amountToBuy, packsFor } from './amount-to-buy';

test('goods sold by the pound are rounded up to a hundredth of one', () => {
  const bananas = { food: testFood(), soldLoose: true };
  expect(amountToBuy(bananas, quantityOf(1, 'lb'), 708_000, 0)).toEqual(quantityOf(1.57, 'lb'));
  expect(amountToBuy(bananas, quantityOf(1, 'lb'), 0, 2)).toEqual(quantityOf(2, 'lb'));
});

test('an amount typed into the search is as sold, and rounds up to packages', () => {
  const rice = testFood({ yieldMilli: 2800 });
  const typed = [grams(1100), quantityOf(3, 'package'), quantityOf(1, 'l'), null];
  expect(typed.map((quantity) => packsFor(rice, quantity))).toEqual([3, 3, 1, 1]);
});
