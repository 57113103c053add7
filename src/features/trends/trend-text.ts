import type { TFunction } from 'i18next';
import type { Formatter } from '@/components/format/formatter';
import { budgetStatus, type BudgetStatus } from '@/domain/budget/budget-status';
import type { DayRange } from '@/domain/days/day';
import { minor } from '@/domain/money/money';
import type { Span, Step } from '@/domain/trends/period';
import { changeBetween, type Bar, type Figure, type Trend } from '@/domain/trends/trend';

export function figureText(figure: Figure, value: number, format: Formatter): string {
  return figure === 'cost' ? format.money(value) : format.nutrient(figure, value);
}

export function periodName(kind: Step | Exclude<Span, 'all'>, range: DayRange, format: Formatter): string {
  if (kind === 'year') return range.from.slice(0, 4);
  if (kind === 'month') return format.day(range.from, 'month');
  return kind === 'week' ? format.dayRange(range) : format.day(range.from);
}

export const BUDGET_STATUSES: readonly BudgetStatus[] = ['within', 'close', 'over'];

export function statusOfBar({ value, target }: Bar): BudgetStatus | null {
  return value === null || target === null ? null : budgetStatus(minor(value), minor(target));
}

/** Which way a figure went. A change that would be shown as 0% is none. */
export function directionOf(change: number): 'up' | 'down' | 'same' {
  if (Math.abs(change) < 0.005) return 'same';
  return change > 0 ? 'up' : 'down';
}

/** "8% less than Dec 1 – Dec 6, 2026 ($52.10)". */
export function comparisonText(
  figure: Figure,
  values: { before: number; now: number },
  period: string,
  format: Formatter,
  t: TFunction,
): string {
  const change = changeBetween(values.before, values.now);
  const before = figureText(figure, values.before, format);
  if (change === null) return t('trends.compared.zero', { period, before });
  return t(`trends.compared.${directionOf(change)}`, {
    percent: format.percent(Math.abs(change)),
    period,
    before,
  });
}

/** What the axis says beneath a bar. Over several years, only the first bar of each has a label. */
export function axisLabel(
  { range: { from } }: Bar,
  { step, bars }: Trend,
  format: Formatter,
): string | undefined {
  if (step === 'year' || (step === 'month' && bars.length > 24))
    return from.endsWith('-01-01') ? from.slice(0, 4) : undefined;
  if (step === 'month') return format.day(from, bars.length > 12 ? 'monthYear' : 'monthShort');
  return format.day(from, step === 'day' && bars.length <= 7 ? 'weekdayNarrow' : 'dayMonth');
}
