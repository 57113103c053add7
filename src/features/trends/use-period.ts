import { useCallback, useMemo, useState } from 'react';
import { usePreferences } from '@/components/format/use-format';
import { useToday } from '@/components/store/use-today';
import { isWithin, type DayKey } from '@/domain/days/day';
import { rangeOf, type Calendar, type Period, type Span } from '@/domain/trends/period';

export function useCalendar(): Calendar {
  const today = useToday();
  const { firstWeekday } = usePreferences();
  return useMemo(() => ({ today, firstWeekday }), [today, firstWeekday]);
}

/** The period on show. One that holds today follows it, past midnight and into a shorter span. */
export function usePeriod(): [Period, (period: Period) => void] {
  const { today, firstWeekday } = useCalendar();
  const [{ span, day }, setChosen] = useState<{ span: Span; day: DayKey | null }>({
    span: 'month',
    day: null,
  });
  const show = useCallback(
    (period: Period) =>
      setChosen({
        span: period.span,
        day: isWithin(today, rangeOf(period, firstWeekday)) ? null : period.day,
      }),
    [today, firstWeekday],
  );
  return [{ span, day: day ?? today }, show];
}
