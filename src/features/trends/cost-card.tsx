import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useToday } from '@/components/store/use-today';
import { isWithin } from '@/domain/days/day';
import type { Period } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { Comparison } from './comparison';
import { LackingLink } from './foot-link';
import { PeriodStepper } from './period-stepper';
import { TrendChart } from './trend-chart';

interface Props {
  readonly trend: Trend;
  readonly period: Period;
  readonly onShow: (period: Period) => void;
}

function Stat({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column accessible gap="none">
      <Text variant="heading">{value}</Text>
      <Text variant="note">{label}</Text>
    </Column>
  );
}

function NothingToChart({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  if (trend.entries > 0) return <Text tone="quiet">{t('trends.needs.prices')}</Text>;
  const day = isWithin(today, trend.range) ? today : trend.range.from;
  return (
    <>
      <Text tone="quiet">{t('trends.needs.entries')}</Text>
      <Button kind="tonal" label={t('diary.history.start')} onPress={() => go.toSection('Day', { day })} />
    </>
  );
}

export function CostCard({ trend, period, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { total, average, days, before } = trend;
  return (
    <Card>
      <PeriodStepper trend={trend} period={period} onChange={onShow} />
      <Column gap="none">
        <Text variant="note">{t('trends.costOfEaten')}</Text>
        <Total testID="trend-total">{format.money(total)}</Total>
        <Comparison trend={trend} of="total" />
      </Column>
      {average === null ? (
        <NothingToChart trend={trend} />
      ) : (
        <>
          <TrendChart trend={trend} onShow={onShow} />
          <FieldRow widths={[120, 120]}>
            <Stat value={format.money(average)} label={t('trends.perLoggedDay', { count: days })} />
            {before?.average != null && (
              <Stat
                value={format.money(before.average)}
                label={t('trends.perDayBefore', { count: before.days })}
              />
            )}
          </FieldRow>
        </>
      )}
      <LackingLink {...trend} />
    </Card>
  );
}
