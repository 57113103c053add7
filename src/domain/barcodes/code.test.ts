import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { codeOf, gtinOfSighting, looksMistyped, parseCode, weighedItemOf } from './code';
import { frameAgreement } from './frame-agreement';
import { padToGtin } from './gtin';

const typed = (text) => parseCode(text).value;

describe('typed codes', () => {
  test.each(['04252614', '042100005264', '0042100005264', '0 42100 00526-4'])('%s is one product', (text) => {
    expect(typed(text).readings[0]).toBe('00042100005264');
  });

  test('eight digits that pass both checks have both readings', () => {
    expect(typed('01234565').readings).toEqual(['00012345000065', '00000001234565']);
  });

  test.each(['1234567', '123456789012345', '40063813339x1', '-'])('%s is refused', (text) => {
    expect(parseCode(text)).toEqual({ ok: false, problem: 'notABarcode' });
  });

  test('a wrong check digit is read, and looks mistyped', () => {
    expect(looksMistyped(typed('4006381333932'))).toBe(true);
    expect(looksMistyped(typed('4006381333931'))).toBe(false);
    expect(looksMistyped(typed('04252614'))).toBe(false);
  });

  test('a stored code is shown in its usual length', () => {
    for (const digits of ['96385074', '042100005264', '4006381333931', '10614141000415']) {
      expect(codeOf(padToGtin(digits)).digits).toBe(digits);
    }
  });

  test('the digits shown for any stored code read back as that code alone', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{8,14}$/), (digits) => {
        expect(typed(codeOf(padToGtin(digits)).digits).readings).toEqual([padToGtin(digits)]);
      }),
      { numRuns: 2000, examples: [['01234565'], ['04252614']] },
    );
  });
});

describe('what the camera reports', () => {
  test.each([
    ['iOS', { type: 'ean13', data: '042100005264' }],
    ['Android', { type: 'upc_a', data: '042100005264' }],
    ['a phone, as UPC-E', { type: 'upc_e', data: '04252614' }],
    ['a browser', { type: 'upc_e', data: '0042100005264' }],
  ])('%s gives the same key', (_, sighting) => {
    expect(gtinOfSighting(sighting)).toBe('00042100005264');
  });

  test('the symbology decides what eight digits are', () => {
    expect(gtinOfSighting({ type: 'ean8', data: '01234565' })).toBe('00000001234565');
    expect(gtinOfSighting({ type: 'upc_e', data: '01234565' })).toBe('00012345000065');
  });

  test.each(['4006381333932', 'null', ''])('the misread "%s" is dropped', (data) => {
    expect(gtinOfSighting({ type: 'ean13', data })).toBeNull();
  });

  test('a code counts when two frames in a row agree, and then once while it is in view', () => {
    const agrees = frameAgreement();
    const frames = [
      ['a', 0],
      ['b', 300],
      ['a', 600],
      ['a', 900],
      ['a', 1200],
      ['a', 2700],
      ['a', 9000],
      ['a', 9500],
    ];
    expect(frames.filter(([gtin, at]) => agrees({ gtin, atMs: at })).map(([, at]) => at)).toEqual([
      900, 9500,
    ]);
  });

  test('two sightings that are seconds apart do not agree', () => {
    const agrees = frameAgreement();
    expect([0, 5000].map((atMs) => agrees({ gtin: 'a', atMs }))).toEqual([false, false]);
  });

  test('a code that is still in view when the camera starts again does not count twice', () => {
    const agrees = frameAgreement({ gtin: 'a', atMs: 0 });
    expect([300, 900].map((atMs) => agrees({ gtin: 'a', atMs }))).toEqual([false, false]);
  });
});

test.each([
  ['2406024003177', '02406024'],
  ['212345012998', '00212345'],
  ['0212345012998', '00212345'],
  ['028400090858', null],
  ['24060240', null],
  ['4006381333931', null],
])('the weighed item of %s is %s', (digits, item) => {
  expect(weighedItemOf(padToGtin(digits))).toBe(item);
});
