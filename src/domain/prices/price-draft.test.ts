import { expect, test } from 'vitest';
import { quantityOf } from '../amounts/quantity';
import { looksTooSmall } from './price-draft';

test.each([
  [12, 'g', 'metric', true],
  [1.5, 'ml', 'metric', true],
  [40, 'g', 'metric', false],
  [64, 'ml', 'us', true],
  [340, 'g', 'us', false],
  [12, 'pc', 'metric', false],
  [1, 'kg', 'metric', false],
])('a first package of %s %s (%s) is queried: %s', (count, measure, system, queried) =>
  expect(looksTooSmall(quantityOf(count, measure), system)).toBe(queried),
);
