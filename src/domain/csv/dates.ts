import { addDays, parseDay, type DayKey } from '../days/day';
import { plainWords } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day that a cell means in each order. Null where that order gives no day. */
export type DateReadings = Readonly<Record<DateOrder, DayKey | null>>;

// How each month's name starts in English, German, French and Spanish.
const MONTHS =
  'jan|ene feb|fev mar|mrz apr|avr|abr ma[iy] jun|juin jul|juil aug|aou|ago sep|set o[ck]t nov de[cz]|dic'
    .split(' ')
    .map((starts) => new RegExp(`^(?:${starts})`));

const TIME = /(?:^|[\sT])(\d{1,2}):(\d\d)(?::[\d.]+)?\s?([ap])?.*$/i;
const FIRST_YEAR = 1970;
const MAX_DATE_LENGTH = 60;
const SPREADSHEET_DAY_ZERO = '1899-12-30' as DayKey;

function dayOf(year: string, month: string, day: string): DayKey | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  if (Number(fullYear) < FIRST_YEAR) return null;
  return parseDay(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
}

function namedMonth(text: string): string | null {
  // The last one counts, since a weekday such as "mardi" may come first.
  const months = (plainWords(text).match(/[a-z]+/g) ?? []).map((word) =>
    MONTHS.findIndex((start) => start.test(word)),
  );
  const month = months.findLast((index) => index >= 0);
  return month === undefined ? null : String(month + 1);
}

function inEitherOrder(day: DayKey | null): DateReadings {
  return { dayFirst: day, monthFirst: day };
}

/** A time and its zone are passed over, so an entry stays on the calendar day that the file names. */
export function readDate(cell: string): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) return inEitherOrder(null);
  const text = cell.normalize('NFKC').replace(TIME, '').trim();
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    const day = addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10));
    return inEitherOrder(day >= String(FIRST_YEAR) ? day : null);
  }
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = parts;
  const month = parts.length === 2 ? namedMonth(text) : null;
  if (month)
    return inEitherOrder(first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first));
  // "26-12-13" may start or end with its year.
  if (parts.length !== 3 || /^\d\d-\d\d-\d\d$/.test(text)) return inEitherOrder(null);
  if (first.length === 4) return inEitherOrder(dayOf(first, second, third));
  return { dayFirst: dayOf(third, second, first), monthFirst: dayOf(third, first, second) };
}

/** The time of day in a cell, on no day in particular. */
export function readTime(cell: string): Date | null {
  const [, hours, minutes, half] = TIME.exec(cell.slice(0, MAX_DATE_LENGTH)) ?? [];
  if (hours === undefined) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return new Date(2000, 0, 1, hour, Number(minutes));
}
