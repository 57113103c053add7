import { budgetOn, goalsOn, type TargetHistory } from '../budget/targets';
import { addDays, isWithin, type DayKey, type DayRange } from '../days/day';
import { NUTRIENTS, type Nutrient } from '../nutrition/nutrients';
import { rangeBefore, rangeOf, stepFor, stepsOver, type Calendar, type Period, type Step } from './period';

/** Something that entries have, or lack. Cost is in minor units, energy in kcal and the rest in grams. */
export type Figure = 'cost' | Nutrient;

export function isFigure(text: unknown): text is Figure {
  return text === 'cost' || NUTRIENTS.some((nutrient) => nutrient === text);
}

/** One figure of one day on which something was eaten. */
export interface DayReading {
  readonly day: DayKey;
  /** Null where no entry of the day has it. Such a day is a gap, like a day with nothing logged. */
  readonly value: number | null;
  readonly entries: number;
  /** Entries that lack the figure, in whole or in part. */
  readonly lacking: number;
}

export interface Summary {
  readonly range: DayRange;
  readonly total: number;
  /** The days that are not gaps. */
  readonly days: number;
  /** Per day that is not a gap. */
  readonly average: number | null;
  readonly entries: number;
  readonly lacking: number;
}

export interface Bar {
  readonly range: DayRange;
  /** The total of a cost, and the daily average of a nutrient. Null is a gap. */
  readonly value: number | null;
  /** The budget or goal of that time, on the same footing as the value. */
  readonly target: number | null;
  readonly entries: number;
}

export interface Trend extends Summary {
  readonly figure: Figure;
  readonly period: Period;
  readonly step: Step;
  readonly bars: readonly Bar[];
  /** Null where there is nothing to compare with. */
  readonly before: Summary | null;
}

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

function summarise(range: DayRange, readings: readonly DayReading[]): Summary {
  const values = readings.flatMap(({ value }) => value ?? []);
  const total = sum(values);
  return {
    range,
    total,
    days: values.length,
    average: values.length === 0 ? null : total / values.length,
    entries: sum(readings.map(({ entries }) => entries)),
    lacking: sum(readings.map(({ lacking }) => lacking)),
  };
}

interface Subject {
  readonly figure: Figure;
  readonly targets: TargetHistory;
  readonly period: Period;
  readonly calendar: Calendar;
}

/** A week's or month's own budget where there is one, and otherwise the daily targets of the days that count. */
function targetOf(
  { figure, targets }: Subject,
  step: Step,
  range: DayRange,
  counted: readonly DayKey[],
): number | null {
  const daily = (day: DayKey): number | null =>
    figure === 'cost' ? budgetOn(targets, day) : goalsOn(targets, day)[figure];
  if (step === 'day') return daily(range.from);
  if (counted.length === 0) return null;
  const own = figure === 'cost' && step !== 'year' ? budgetOn(targets, range.to, step) : null;
  if (own !== null) return own;
  const each = counted.flatMap((day) => daily(day) ?? []);
  if (each.length < counted.length) return null;
  return figure === 'cost' ? sum(each) : sum(each) / each.length;
}

/** From the first logged day to today, and never less than a week. */
function allTime(readings: readonly DayReading[], today: DayKey): DayRange {
  const [first = today, last = today] = [readings[0]?.day, readings.at(-1)?.day];
  const weekAgo = addDays(today, -6);
  return { from: first < weekAgo ? first : weekAgo, to: last > today ? last : today };
}

/** `readings` are oldest first, and cover the period and the one before it. */
export function trendOf(subject: Subject, readings: readonly DayReading[]): Trend {
  const { figure, period, calendar } = subject;
  const range =
    period.span === 'all' ? allTime(readings, calendar.today) : rangeOf(period, calendar.firstWeekday);
  const within = (part: DayRange): DayReading[] => readings.filter(({ day }) => isWithin(day, part));
  const step = stepFor(range);
  const bars = stepsOver(range, step, calendar.firstWeekday).map((barRange) => {
    const inBar = within(barRange);
    const { total, average, entries } = summarise(barRange, inBar);
    const counted = inBar.filter(({ value }) => value !== null).map(({ day }) => day);
    const value = figure === 'cost' && average !== null ? total : average;
    return { range: barRange, value, target: targetOf(subject, step, barRange, counted), entries };
  });
  const earlier = rangeBefore(period, calendar);
  const before = earlier && summarise(earlier, within(earlier));
  return {
    ...summarise(range, within(range)),
    figure,
    period,
    step,
    bars,
    before: before?.days ? before : null,
  };
}

/** 0.08 is 8% more. Null where there was nothing before. */
export function changeBetween(before: number, now: number): number | null {
  return before === 0 ? null : now / before - 1;
}
