import { expect, test } from 'vitest';
import { currencyOf } from '@/domain/money/currency';
import { i18n } from '@/locales/i18n';
import { createFormatter } from './formatter';

const formatIn = (locale, code, more) =>
  createFormatter({
    locale,
    dateLocale: locale,
    currency: currencyOf(code, locale),
    energyUnit: 'kcal',
    t: i18n.t,
    ...more,
  });
const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  ['en-US', 'USD', '$1,234.50'],
  ['de-DE', 'EUR', '1.234,50 €'],
  ['fr-FR', 'EUR', '1 234,50 €'],
  ['en-US', 'JPY', '¥123,450'],
  ['en-US', 'KWD', 'KWD 123.450'],
  ['es-MX', 'MXN', '$1,234.50'],
  ['sv-SE', 'SEK', '1 234,50 kr'],
])('money in %s and %s is %s', (locale, code, text) =>
  expect(plain(formatIn(locale, code).money(123_450))).toBe(text),
);

test('the user’s own symbol stays text', () => {
  expect(formatIn('en-US', 'USD', { currency: { code: 'USD', decimals: 2, symbol: '$&' } }).money(100)).toBe(
    '$&1.00',
  );
});

test('amounts are shown as they were typed', () => {
  const { quantity } = formatIn('de-DE', 'EUR');
  const shown = [
    ['0.186', 'kg'],
    ['1/3', 'cupMetric'],
    ['1½', 'cupUs'],
    ['1', 'pc'],
    ['2', 'named:slice'],
  ];
  expect(shown.map(([count, measure]) => quantity({ count, measure }))).toEqual([
    '0,186 kg',
    '1/3 cup',
    '1½ cups',
    '1 piece',
    '2 × slice',
  ]);
});

test('energy can be shown in kJ', () => {
  expect(formatIn('de-DE', 'EUR', { energyUnit: 'kJ' }).energy(525)).toBe('2.197 kJ');
});
