import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { rangeOf } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import { Text } from '@/ui/text';
import { comparisonText, periodName } from './trend-text';
import { useCalendar } from './use-period';

/** How a total or a daily average compares with the period before. */
export function Comparison({ trend, of }: { trend: Trend; of: 'total' | 'average' }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstWeekday } = useCalendar();
  const { figure, before, period } = trend;
  if (before === null || trend.days === 0 || period.span === 'all') return null;
  const isWhole = before.range.to === rangeOf({ ...period, day: before.range.from }, firstWeekday).to;
  const name = isWhole ? periodName(period.span, before.range, format) : format.dayRange(before.range);
  return (
    <Text variant="label">
      {comparisonText(figure, { before: before[of] ?? 0, now: trend[of] ?? 0 }, name, format, t)}
    </Text>
  );
}
