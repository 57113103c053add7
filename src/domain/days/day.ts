import dayjs from 'dayjs';
import type { Brand } from '../numbers/brand';

/** A calendar day, "2027-01-06". It is never an instant, so travel and clock changes cannot move it. */
export type DayKey = Brand<string, 'DayKey'>;

/** Both ends are included. */
export interface DayRange {
  readonly from: DayKey;
  readonly to: DayKey;
}

const DAY_MS = 86_400_000;
export const DAYS_AHEAD = 30;
const YEARS_BACK = 5;

/** The day that an instant falls on in the device's time zone. */
export function localDayOf(instant: Date): DayKey {
  return dayjs(instant).format('YYYY-MM-DD') as DayKey;
}

/** Midnight UTC of the day. Arithmetic and formatting go through UTC, where every day exists and has 24 hours. */
export function utcDateOf(day: DayKey): Date {
  return new Date(`${day}T00:00:00Z`);
}

function dayOfUtc(milliseconds: number): DayKey {
  return new Date(milliseconds).toISOString().slice(0, 10) as DayKey;
}

export function parseDay(text: string): DayKey | null {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return null;
  const time = utcDateOf(text as DayKey).getTime();
  return !Number.isNaN(time) && dayOfUtc(time) === text ? (text as DayKey) : null;
}

export function addDays(day: DayKey, days: number): DayKey {
  return dayOfUtc(utcDateOf(day).getTime() + days * DAY_MS);
}

/** 31 March less a month is the last day of February. */
export function addMonths(day: DayKey, months: number): DayKey {
  return dayjs(`${day}T12:00`).add(months, 'month').format('YYYY-MM-DD') as DayKey;
}

export function daysBetween(from: DayKey, to: DayKey): number {
  return (utcDateOf(to).getTime() - utcDateOf(from).getTime()) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: DayKey): number {
  return utcDateOf(day).getUTCDay();
}

export function daysOf({ from, to }: DayRange): DayKey[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isWithin(day: DayKey, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}

export function weekOf(day: DayKey, firstWeekday: number): DayRange {
  const from = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(day: DayKey): DayRange {
  const from = `${day.slice(0, 8)}01` as DayKey;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export function browsableDays(today: DayKey, firstEntryDay: DayKey | null): DayRange {
  const yearsAgo = addMonths(today, -12 * YEARS_BACK);
  const from = firstEntryDay !== null && firstEntryDay < yearsAgo ? firstEntryDay : yearsAgo;
  return { from, to: addDays(today, DAYS_AHEAD) };
}
