import { expect, test } from 'vitest';
import { editableEnergy, toKcal } from './nutrients';

test('a field shows converted kilojoules whole, and typed ones as they were', () => {
  expect(editableEnergy(539, 'kJ')).toBe(2255);
  expect(editableEnergy(toKcal(176.5, 'kJ'), 'kJ')).toBeCloseTo(176.5, 9);
  expect(editableEnergy(42.25, 'kcal')).toBe(42.25);
});
