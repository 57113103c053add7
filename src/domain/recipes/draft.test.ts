import { expect, it } from 'vitest';
import { grams, testFood } from '@test/support/foods';
import { draftOf, potOfDraft, readDraft } from './draft';

const GERMAN = { decimal: ',', group: '.' };
const pasta = { origin: null, food: testFood(), quantity: grams(500) };
const typed = (changes) => ({
  ...draftOf(null, GERMAN, 'metric'),
  name: ' Auflauf ',
  ingredients: [pasta],
  ...changes,
});

it('reads a yield in portions, in weight or in both', () => {
  const makes = (changes) => readDraft(typed(changes), GERMAN).details.makes;
  expect(makes({ portions: '2 1/2' })).toEqual({ portions: '2 1/2', weight: null });
  expect(makes({ portions: '', weight: '12.500' })).toEqual({ portions: null, weight: grams(12_500) });
  expect(makes({ weight: '1,8', weightMeasure: 'kg' })).toEqual({
    portions: '4',
    weight: { count: '1.8', measure: 'kg' },
  });
});

it('reads back unchanged what it put into the fields', () => {
  const { details } = readDraft(typed({ portions: '2,5', weight: '1,125', weightMeasure: 'kg' }), GERMAN);
  const recipe = { ...details, ingredients: [{ ...pasta, source: null }] };
  expect(readDraft(draftOf(recipe, GERMAN, 'us'), GERMAN).details).toEqual(details);
});

it.each([
  [
    { name: ' ', ingredients: [] },
    { name: 'required', ingredients: 'none' },
  ],
  [{ portions: '' }, { portions: 'required' }],
  [
    { portions: '0', weight: 'viel' },
    { portions: 'zero', weight: 'notANumber' },
  ],
  [
    { portions: '1001', weight: '100001' },
    { portions: 'tooLarge', weight: 'tooLarge' },
  ],
  [
    { ingredients: Array(101).fill(pasta), notes: 'x'.repeat(10_001) },
    { ingredients: 'tooMany', notes: 'tooLong' },
  ],
])('names each field that is wrong (%#)', (changes, problems) => {
  expect(readDraft(typed(changes), GERMAN)).toEqual({ details: null, problems });
});

it('has running figures before it has a name', () => {
  expect(potOfDraft(typed({ name: '' }), GERMAN).nutrients.kcal).toBe(437.5);
  expect(potOfDraft(typed({ portions: 'x' }), GERMAN)).toBeNull();
});
