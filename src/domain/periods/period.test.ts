import { expect, test } from 'vitest';
import { periodOf, periodProgress } from './period';

const WEDNESDAY = '2027-01-06';

test.each([
  [0, '2027-01-03', '2027-01-09'],
  [1, '2027-01-04', '2027-01-10'],
  [6, '2027-01-02', '2027-01-08'],
])('a week whose first weekday is %i runs from %s to %s', (firstWeekday, from, to) => {
  expect(periodOf('week', WEDNESDAY, firstWeekday)).toEqual({ from, to });
});

test('a month has its own length', () => {
  expect(periodOf('month', '2028-02-10', 1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

const week = periodOf('week', WEDNESDAY, 1);

test('what is left is shared among the remaining days, today included, and rounded down', () => {
  expect(periodProgress(week, 2141, 7000, WEDNESDAY)).toEqual({
    status: 'within',
    leftMinor: 4859,
    pace: { perDayMinor: 971, days: 5 },
  });
  expect(periodProgress(week, 7000, 7000, week.to).pace).toEqual({ perDayMinor: 0, days: 1 });
});

test('there is no daily share once the budget is passed, or outside the period', () => {
  expect(periodProgress(week, 7001, 7000, WEDNESDAY)).toEqual({ status: 'over', leftMinor: -1, pace: null });
  expect(periodProgress(week, 100, 7000, '2027-01-11').pace).toBeNull();
  expect(periodProgress(week, 0, 7000, '2027-01-03').pace).toBeNull();
});
