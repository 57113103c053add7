import { memo, useEffect, type ReactNode } from 'react';
import { TabPage } from '@/components/navigation/tab-page';
import { useRead, useReadAhead } from '@/components/store/use-read';
import { shifted, SPANS, type Period } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import { loadTrend } from '@/store/trends/trend-queries';
import { useAfterPaint } from '@/ui/after-paint';
import { BestValueCard } from './best-value-card';
import { CalendarCard } from './calendar-card';
import { CostCard } from './cost-card';
import { InflationCard } from './inflation-card';
import { NutrientCard } from './nutrient-card';
import { PaidCard } from './paid-card';
import { SpanSwitch } from './span-switch';
import { SpendingCard } from './spending-card';
import { useCalendar, usePeriod } from './use-period';

/** Reads the periods that are one tap away. It comes first, so that they wait behind no card's query. */
function ReadNeighbours({ period }: { period: Period }): null {
  const readAhead = useReadAhead();
  const calendar = useCalendar();
  useEffect(() => {
    for (const span of SPANS)
      readAhead(loadTrend, 'cost', { span, day: span === 'all' ? calendar.today : period.day }, calendar);
    if (period.span !== 'all') readAhead(loadTrend, 'cost', shifted(period, -1), calendar);
  }, [readAhead, period, calendar]);
  return null;
}

/** The cards beneath the headline. They follow it a moment later, so that it never waits for them. */
const Details = memo(function Details({
  trend,
  onShow,
}: {
  trend: Trend;
  onShow: (period: Period) => void;
}): ReactNode {
  const { period } = trend;
  return (
    <>
      <ReadNeighbours period={period} />
      {trend.entries > 0 && (
        <>
          {period.span === 'month' && <CalendarCard trend={trend} />}
          <SpendingCard trend={trend} />
          <NutrientCard period={period} onShow={onShow} />
        </>
      )}
      <PaidCard trend={trend} />
      <BestValueCard />
      <InflationCard />
    </>
  );
});

export function TrendsScreen(): ReactNode {
  const [period, show] = usePeriod();
  const trend = useRead(loadTrend, 'cost', period, useCalendar());
  const detailed = useAfterPaint(trend);
  return (
    <TabPage footer={<SpanSwitch value={period.span} onChange={(span) => show({ ...period, span })} />}>
      {trend && <CostCard trend={trend} period={period} onShow={show} />}
      {detailed && <Details trend={detailed} onShow={show} />}
    </TabPage>
  );
}
