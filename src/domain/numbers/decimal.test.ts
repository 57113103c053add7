import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countField, countRatio, parseCount } from '../amounts/count';
import { currencyOf } from '../money/currency';
import { maxPrice, moneyField, parseMoney } from '../money/money';
import { parseName } from '../text/name';
import { marksOfLocale, numberField, parseDecimal, parseNumber } from './decimal';
import { approximate } from './ratio';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES', 'pl-PL', 'en-IN', 'ar-EG'];
const US = marksOfLocale('en-US');
const USD = currencyOf('USD', 'en-US');
const read = (text, locale) => {
  const parsed = parseDecimal(text, marksOfLocale(locale), 3);
  return parsed.ok ? parsed.value : parsed.problem;
};

describe('typed numbers', () => {
  test.each(LOCALES)('a comma and a dot are both decimal marks in %s', (locale) => {
    expect(['1,51', '1.51', ' ,5 ', '2.', '0,186', '0.186'].map((text) => read(text, locale))).toEqual([
      '1.51',
      '1.51',
      '0.5',
      '2',
      '0.186',
      '0.186',
    ]);
  });

  test.each([
    ['1,000', 'en-US', '1000'],
    ['1.000', 'en-US', '1'],
    ['1.000', 'de-DE', '1000'],
    ['1,000', 'de-DE', '1'],
    ['1,234.5', 'en-US', '1234.5'],
    ['1.234,5', 'de-DE', '1234.5'],
    ['1.234', 'es-ES', '1234'],
    ['1 234,5', 'fr-FR', '1234.5'],
    ["1'234.5", 'de-CH', '1234.5'],
    ['1234,567', 'en-US', '1234.567'],
  ])('%s in %s is %s', (text, locale, value) => expect(read(text, locale)).toBe(value));

  test.each(['abc', '-1', '1e3', '1,2,3', '1.234,5', '1,234,5', '.', '1_000', '0x10', 'Infinity', '1 2'])(
    '%s is no number',
    (text) => expect(read(text, 'en-US')).toBe('notANumber'),
  );

  test('blank, too precise and too large each have their own problem', () => {
    expect([read(' ', 'en-US'), read('1.2345', 'en-US')]).toEqual(['required', 'tooPrecise']);
    expect(parseNumber('1000.001', US, 1000).problem).toBe('tooLarge');
  });

  test('whatever the app puts into a field reads back unchanged', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LOCALES),
        fc.constantFrom('USD', 'JPY', 'KWD', 'IDR'),
        fc.integer({ min: 1, max: 10_000_000 }),
        (locale, code, whole) => {
          const marks = marksOfLocale(locale);
          const currency = currencyOf(code, locale);
          const amount = whole % (maxPrice(currency) + 1);
          expect(parseMoney(moneyField(amount, marks, currency), marks, currency).value).toBe(amount);
          expect(parseNumber(numberField(whole / 1000, marks), marks, 10_000).value).toBe(whole / 1000);
          expect(parseCount(countField(String(whole / 1000), marks), marks).value).toBe(String(whole / 1000));
        },
      ),
      { numRuns: 400 },
    );
  });
});

describe('money', () => {
  test.each(['1,51', '$1.51', '$ 1.51 ', '1,51 €', '1.51 usd', 'US$1.51', '1.510'])(
    '%s is 151 cents',
    (text) => expect(parseMoney(text, US, USD).value).toBe(151),
  );

  test('the limit is 99,999.99, and higher for the rupiah', () => {
    expect(parseMoney('99,999.99', US, USD).value).toBe(9_999_999);
    expect(parseMoney('100000', US, USD).problem).toBe('tooLarge');
    expect(parseMoney('250000', US, currencyOf('IDR', 'en-US')).value).toBe(25_000_000);
  });

  test('yen has no decimals and the dinar three', () => {
    expect(parseMoney('1.5', US, currencyOf('JPY', 'en-US')).problem).toBe('tooPrecise');
    expect(parseMoney('1.255', US, currencyOf('KWD', 'en-US')).value).toBe(1255);
  });
});

describe('counts', () => {
  test.each([
    ['1/2', 0.5],
    ['1 1/2', 1.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['2 ¾', 2.75],
  ])('%s is kept as typed', (text, value) => {
    const { value: count } = parseCount(text, US);
    expect([count, approximate(countRatio(count))]).toEqual([text, value]);
  });

  test.each([
    ['0', 'zero'],
    ['0/2', 'zero'],
    ['1/0', 'notANumber'],
    ['10000.001', 'tooLarge'],
  ])('%s is refused as %s', (text, problem) => expect(parseCount(text, US).problem).toBe(problem));
});

test('a name has up to 80 code points after trimming', () => {
  expect(parseName(` ${'🍎'.repeat(80)} `).value).toBe('🍎'.repeat(80));
  expect([parseName('a'.repeat(81)).problem, parseName('  ').problem]).toEqual(['tooLong', 'required']);
});
