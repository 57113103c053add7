import { addDays, addMonths, daysBetween, type DayKey, type DayRange } from '../days/day';
import { periodOf } from '../periods/period';

export const SPANS = ['week', 'month', 'year', 'all'] as const;

export type Span = (typeof SPANS)[number];

/** What one bar of a chart stands for. */
export type Step = 'day' | 'week' | 'month' | 'year';

/** What Trends shows: the week, month or year around a day, or all time. */
export interface Period {
  readonly span: Span;
  readonly day: DayKey;
}

export interface Calendar {
  readonly today: DayKey;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
}

export const ALL_TIME: DayRange = { from: '0000-01-01' as DayKey, to: '9999-12-31' as DayKey };

function stepAround(step: Step, day: DayKey, firstWeekday: number): DayRange {
  if (step !== 'year') return periodOf(step, day, firstWeekday);
  const year = day.slice(0, 4);
  return { from: `${year}-01-01` as DayKey, to: `${year}-12-31` as DayKey };
}

export function rangeOf({ span, day }: Period, firstWeekday: number): DayRange {
  return span === 'all' ? ALL_TIME : stepAround(span, day, firstWeekday);
}

/** The same day of a later period, or with a negative count an earlier one. */
export function shifted({ span, day }: Period, periods: number): Period {
  if (span === 'week') return { span, day: addDays(day, 7 * periods) };
  return { span, day: addMonths(day, span === 'month' ? periods : 12 * periods) };
}

/** The period before, or as much of it as has passed of a period in progress. */
export function rangeBefore(period: Period, { today, firstWeekday }: Calendar): DayRange | null {
  if (period.span === 'all') return null;
  const whole = rangeOf(shifted(period, -1), firstWeekday);
  const inProgress = rangeOf(period, firstWeekday).to >= today;
  return inProgress ? { from: whole.from, to: shifted({ span: period.span, day: today }, -1).day } : whole;
}

/** The finest step that leaves the bars wide enough to tell apart on a phone. */
export function stepFor({ from, to }: DayRange): Step {
  const days = daysBetween(from, to) + 1;
  if (days <= 45) return 'day';
  if (days <= 30 * 7) return 'week';
  return days <= 6 * 365 ? 'month' : 'year';
}

/** The whole calendar steps that cover a range. */
export function stepsOver({ from, to }: DayRange, step: Step, firstWeekday: number): DayRange[] {
  const steps: DayRange[] = [];
  for (let day = from; day <= to;) {
    const next = stepAround(step, day, firstWeekday);
    steps.push(next);
    day = addDays(next.to, 1);
  }
  return steps;
}
