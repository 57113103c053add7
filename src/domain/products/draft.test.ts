import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testFood } from '../../../test/support/foods';
import { quantityOf } from '../amounts/quantity';
import { helpingOf } from '../diary/entry';
import { productDetails } from '../food/product';
import { marksOfLocale } from '../numbers/decimal';
import { blankDraft } from './draft';
import { editDraft, looseChanges, portionChanges, rebasedDraft } from './edit-draft';
import { doubtedEnergy, macrosOutweighFood } from './label-warnings';
import { draftOf, readDraft } from './read-draft';
import { draftOfLookup, firstMissingField } from './scanned-draft';

const currency = { code: 'USD', decimals: 2, symbol: '$' };
const US = { marks: marksOfLocale('en-US'), currency };
const DE = { marks: marksOfLocale('de-DE'), currency };
const SERVING = quantityOf(1, 'serving');

const edited = (draft, ...steps) => steps.reduce((now, step) => editDraft(now, step, US.marks), draft);
const pasta = (...steps) =>
  edited(blankDraft('kcal'), { name: 'Pasta', packCount: '500', price: '4.00' }, ...steps);
const foodOf = (draft, format = US) => {
  const { problems, details } = readDraft(draft, format);
  expect(problems).toEqual({});
  return details.food;
};
const reopened = (food, details) => draftOf(productDetails(testFood(food), details), US);

describe('a new product', () => {
  test('needs only a name and a package, and what is left blank is unknown', () => {
    expect(foodOf(pasta({ price: '', kcal: '350' }))).toMatchObject({
      priceMinor: null,
      serving: { count: '100', measure: 'g' },
      nutrients: { kcal: 350, protein: null, carbs: null, fat: null },
    });
  });

  test.each([
    [{ packCount: '45' }, { count: '45', measure: 'g' }],
    [
      { packCount: '12', packMeasure: 'pc' },
      { count: '1', measure: 'pc' },
    ],
    [
      { packCount: '1', packMeasure: 'l' },
      { count: '100', measure: 'ml' },
    ],
    [{ servingMeasure: 'oz' }, { count: '1', measure: 'oz' }],
  ])('with %o a blank serving is %o', (changes, serving) => {
    expect(foodOf(pasta(changes)).serving).toEqual(serving);
  });

  test.each([
    [{ name: '  ' }, 'name', 'required'],
    [{ name: 'x'.repeat(81) }, 'name', 'tooLong'],
    [{ brand: 'x'.repeat(81) }, 'brand', 'tooLong'],
    [{ barcode: '1234567' }, 'barcode', 'notABarcode'],
    [{ packCount: '', price: '' }, 'packCount', 'required'],
    [{ packCount: '0' }, 'packCount', 'zero'],
    [{ servingCount: '0' }, 'servingCount', 'zero'],
    [{ price: '100000' }, 'price', 'tooLarge'],
    [{ price: '-1' }, 'price', 'notANumber'],
    [{ kcal: '1000.1' }, 'kcal', 'tooLarge'],
    [{ fat: '1001' }, 'fat', 'tooLarge'],
    [{ labelBasis: 'serving', kcal: '160' }, 'servingCount', 'required'],
    [{ labelBasis: 'serving', servingCount: '10', kcal: '101' }, 'kcal', 'tooLarge'],
    [{ servingCount: '1', servingMeasure: 'cupUs' }, 'servingCount', 'needsDensity'],
    [{ servingCount: '2', servingMeasure: 'pc' }, 'servingCount', 'needsPieceWeight'],
    [{ density: '0' }, 'density', 'zero'],
    [{ portions: [{ name: 'bowl', count: '', measure: 'g' }] }, 'portionCount0', 'required'],
    [
      { portions: ['Bowl', 'bowl'].map((name) => ({ name, count: '80', measure: 'g' })) },
      'portionName1',
      'repeatedPortion',
    ],
  ])('%o is refused at %s', (changes, field, problem) => {
    expect(readDraft(pasta(changes), US).problems).toEqual({ [field]: expect.objectContaining({ problem }) });
  });

  test('the limits themselves are accepted', () => {
    foodOf(pasta({ name: ` ${'🍝'.repeat(80)} `, price: '99,999.99', kcal: '1000' }));
    foodOf(pasta({ labelEnergy: 'kJ', kcal: '4184' }));
    foodOf(pasta({ packMeasure: 'pc' }, { kcal: '10000' }));
    expect(foodOf(pasta({ price: '0' })).priceMinor).toBe(0);
  });

  test.each([US, DE])('a price of 1,51 is 1.51', (format) => {
    expect(foodOf(pasta({ price: '1,51' }), format).priceMinor).toBe(151);
  });

  test('loose goods are priced by the kg: 0.186 kg at 8.20 is 1.53', () => {
    const food = foodOf(pasta(looseChanges(blankDraft('kcal'), true, 'metric'), { price: '8.20' }));
    expect(helpingOf(food, quantityOf(0.186, 'kg')).costMinor).toBe(153);
  });
});

describe('the label', () => {
  const kcalOfServing = (changes) => helpingOf(foodOf(pasta(changes)), SERVING).nutrients.kcal;

  test('per 100, per serving and kJ are each taken for what they are', () => {
    expect(kcalOfServing({ kcal: '375', servingCount: '40' })).toBe(150);
    expect(kcalOfServing({ kcal: '160', servingCount: '28', labelBasis: 'serving' })).toBeCloseTo(160, 9);
    expect(Math.round(kcalOfServing({ kcal: '176', labelEnergy: 'kJ' }))).toBe(42);
  });

  test('typed figures stay as typed when the terms change, and stored ones are restated', () => {
    const terms = { servingCount: '40', labelBasis: 'serving', labelEnergy: 'kJ' };
    expect(pasta({ kcal: '350' }, terms).kcal).toBe('350');
    expect(edited(reopened(), terms)).toMatchObject({ kcal: '586', protein: '4.8' });
    expect(foodOf(edited(reopened(), terms)).nutrients).toEqual(testFood().nutrients);
  });

  test('typing the energy ends its being an estimate', () => {
    const draft = reopened({}, { energyIsEstimate: true });
    expect(edited(draft, { fat: '3' }).energyIsEstimate).toBe(true);
    expect(edited(draft, { kcal: '360' }).energyIsEstimate).toBe(false);
  });

  test.each([
    ['g', [33.4, 33.3, 33.3], false],
    ['g', [50, 50, 0.1], true],
    ['ml', [0, 150, 0], false],
    ['ml', [1, 150, 0], true],
    ['pc', [100, 300, 100], false],
  ])('per %s, macronutrients of %o outweigh the food: %s', (unit, [protein, carbs, fat], warns) => {
    expect(macrosOutweighFood({ unit, nutrients: { kcal: null, protein, carbs, fat } })).toBe(warns);
  });

  test.each([
    [[350, 12, 70, 2], null],
    [[1480, 12, 70, 2], 346],
    [[140, 12, 70, 2], 346],
    [[15, 1, 5, 0], null],
    [[350, 12, null, null], null],
    [[35, null, 70, null], 280],
  ])('the energy of %o is doubted in favour of %s', ([kcal, protein, carbs, fat], implied) => {
    expect(doubtedEnergy({ nutrients: { kcal, protein, carbs, fat } })).toBe(implied);
  });
});

describe('reopening', () => {
  test('2.4 g of fat is shown as 2,4 in German and saves untouched', () => {
    const draft = draftOf(
      productDetails(testFood({ nutrients: { kcal: 50, protein: 0, carbs: null, fat: 2.4 } })),
      DE,
    );
    expect(draft).toMatchObject({ fat: '2,4', protein: '0', carbs: '' });
    expect(foodOf(draft, DE).nutrients.fat).toBe(2.4);
  });

  test('opening and saving ten times changes neither the product nor its text', () => {
    const figure = fc.integer({ min: 0, max: 30_000 }).map((value) => String(value / 1000));
    const typing = fc.record({
      kcal: figure,
      fat: figure,
      labelBasis: fc.constantFrom('per100', 'serving'),
      labelEnergy: fc.constantFrom('kcal', 'kJ'),
      servingCount: fc.constantFrom('4', '28', '3 1/3', '4½', '7.125'),
      servingMeasure: fc.constantFrom('g', 'oz', 'tbspUs', 'pc'),
      density: fc.constant('1.03'),
      pieceGrams: fc.constant('12.5'),
    });
    fc.assert(
      fc.property(typing, (typed) => {
        const first = readDraft(pasta(typed), US).details;
        let details = first;
        for (let round = 0; round < 10; round++) details = readDraft(draftOf(details, DE), DE).details;
        expect(details).toEqual(first);
        expect(draftOf(details, US)).toMatchObject(typed);
      }),
    );
  });

  test('a food with no package stays editable, and needs one with its first price', () => {
    const draft = reopened({ pack: null, priceMinor: null });
    expect(foodOf(edited(draft, { name: 'Penne' })).pack).toBeNull();
    expect(readDraft(edited(draft, { price: '1' }), US).problems).toEqual({
      packCount: { problem: 'required' },
    });
  });
});

test('a price that changes beneath an open form joins what was typed, with its package', () => {
  const typed = edited(reopened(), { name: 'Penne', packCount: '1' });
  expect(rebasedDraft(typed, reopened(), reopened())).toBe(typed);
  expect(rebasedDraft(typed, reopened(), reopened({ priceMinor: 450 }))).toMatchObject({
    name: 'Penne',
    price: '4.50',
    packCount: '500',
  });
});

test('a hit fills only what came back, in the chosen energy unit, and saves untouched', () => {
  const hit = {
    barcode: '04006381333931',
    name: 'Milk',
    unit: 'ml',
    kcalPer100: 50,
    proteinPer100: null,
    carbsPer100: null,
    fatPer100: 2.4,
    energyIsEstimate: false,
  };
  const draft = draftOfLookup(hit, 'kJ', DE);
  expect(draft).toMatchObject({
    barcode: '4006381333931',
    kcal: '209',
    protein: '',
    price: '',
    servingCount: '',
  });
  expect(readDraft(draft, DE)).toMatchObject({
    ok: true,
    details: { source: 'lookup', food: { unit: 'ml', priceMinor: null, nutrients: { kcal: 50, fat: 2.4 } } },
  });
  expect(firstMissingField(draft)).toBe('packCount');
  expect(firstMissingField(draftOfLookup({ ...hit, packageSize: quantityOf(1, 'l') }, 'kJ', DE))).toBe(
    'price',
  );
});

describe('changing measures', () => {
  test('a package in litres makes the label per 100 ml', () => {
    const food = foodOf(edited(reopened(), { packCount: '1', packMeasure: 'l' }));
    expect(food).toMatchObject({ unit: 'ml', serving: { measure: 'ml' }, nutrients: { kcal: 350 } });
  });

  test('figures per 100 g never turn into figures per piece', () => {
    const draft = edited(reopened(), { packCount: '12', packMeasure: 'pc' });
    expect(readDraft(draft, US).problems).toEqual({ packCount: { problem: 'needsPieceWeight' } });
    expect(foodOf(edited(draft, { pieceGrams: '50' }))).toMatchObject({
      unit: 'g',
      nutrients: { kcal: 350 },
    });
    expect(edited(draft, { pieceGrams: '50' }, { unit: 'pc' }).kcal).toBe('175');
  });

  test('a serving in a named portion follows its renaming, and outlives its removal', () => {
    const draft = reopened({
      portions: [{ name: 'slice', size: quantityOf(30, 'g') }],
      serving: quantityOf(2, 'named:slice'),
    });
    const servingAfter = (portion) =>
      foodOf(edited(draft, portionChanges(draft, 0, portion, US.marks))).serving;
    expect(servingAfter({ name: 'piece ', count: '30', measure: 'g' })).toEqual({
      count: '2',
      measure: 'named:piece',
    });
    expect(servingAfter(null)).toEqual({ count: '60', measure: 'g' });
  });
});
