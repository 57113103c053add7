import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addMonths, browsableDays, localDayOf, monthOf, parseDay, weekOf } from './day';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Los_Angeles', '2027-01-07T02:00Z', '2027-01-06'],
  ['Asia/Shanghai', '2027-01-06T04:00Z', '2027-01-06'],
  ['Pacific/Kiritimati', '2027-01-06T10:30Z', '2027-01-07'],
  ['America/Santiago', '2027-09-05T04:00Z', '2027-09-05'],
])('in %s, %s falls on %s, and days step one at a time across clock changes', (zone, instant, day) => {
  vi.stubEnv('TZ', zone);
  expect(localDayOf(new Date(instant))).toBe(day);
  expect(['2027-03-13', '2027-03-14', '2027-09-04', '2027-11-07'].map((each) => addDays(each, 1))).toEqual([
    '2027-03-14',
    '2027-03-15',
    '2027-09-05',
    '2027-11-08',
  ]);
});

test('only real days parse', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-6', 'today'].map(parseDay)).toEqual([
    '2028-02-29',
    null,
    null,
    null,
    null,
  ]);
});

test('weeks start on the given weekday, and months end on their last day', () => {
  expect([weekOf('2027-01-03', 0).from, weekOf('2027-01-03', 1).from]).toEqual(['2027-01-03', '2026-12-28']);
  expect([monthOf('2028-02-10').to, addMonths('2027-03-31', -1)]).toEqual(['2028-02-29', '2027-02-28']);
});

test('browsing reaches 30 days ahead and five years back, or to an earlier first entry', () => {
  expect(browsableDays('2027-01-06', '2026-01-01')).toEqual({ from: '2022-01-06', to: '2027-02-05' });
  expect(browsableDays('2027-01-06', '2019-05-05').from).toBe('2019-05-05');
});
