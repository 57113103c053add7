import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NUTRIENT_FILLS, STATUS_FILLS } from '@/components/diary/colors';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { fromKcal } from '@/domain/nutrition/nutrients';
import type { Period } from '@/domain/trends/period';
import type { Bar, Trend } from '@/domain/trends/trend';
import { BarChart, ChartKey, type ChartBar } from '@/ui/chart/bar-chart';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { BarListSheet } from './bar-list-sheet';
import { axisLabel, BUDGET_STATUSES, figureText, periodName, statusOfBar } from './trend-text';

const styles = StyleSheet.create({
  title: { marginTop: -space.md, marginBottom: -space.sm, marginRight: -space.sm },
});

/** A figure's bars against its budget or goal. A bar opens its day, or its week, month or year. */
export function TrendChart({ trend, onShow }: { trend: Trend; onShow: (period: Period) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [isListOpen, setListOpen] = useState(false);
  const { figure, step, bars } = trend;
  const kind = figure === 'cost' ? 'cost' : 'nutrient';

  const open = ({ range }: Bar): void => {
    setListOpen(false);
    if (step === 'day') go.toSection('Day', { day: range.from });
    else onShow({ span: step, day: range.from });
  };

  // The axis has round numbers in the unit that is read off it.
  const plotted = (value: number | null): number | null =>
    value !== null && figure === 'kcal' ? fromKcal(value, format.energyUnit) : value;
  const chartBars = bars.map((bar): ChartBar => {
    const status = statusOfBar(bar);
    const fill = figure !== 'cost' ? NUTRIENT_FILLS[figure] : status ? STATUS_FILLS[status] : 'series1';
    return {
      value: plotted(bar.value),
      target: plotted(bar.target),
      fill,
      label: axisLabel(bar, trend, format),
      onPress: bar.entries > 0 ? () => open(bar) : undefined,
    };
  });
  const tickText = (value: number): string => {
    if (figure !== 'cost') return format.number(value);
    return value % 10 ** format.currency.decimals === 0 ? format.wholeMoney(value) : format.money(value);
  };

  const title = t(`trends.charts.${kind}.${step}`);
  const highest = bars.reduce((most, bar) => ((bar.value ?? -1) > (most.value ?? -1) ? bar : most));
  const hasTarget = bars.some(({ target }) => target !== null);
  const statuses =
    figure === 'cost'
      ? BUDGET_STATUSES.filter((status) => bars.some((bar) => statusOfBar(bar) === status))
      : [];
  return (
    <Column gap="xs">
      <Row gap="none" style={styles.title}>
        <Text variant="note" grow>
          {title}
        </Text>
        <IconButton
          icon={List}
          tone="accent"
          label={t(`trends.charts.${kind}.asList`)}
          onPress={() => setListOpen(true)}
        />
      </Row>
      <BarChart
        label={t('trends.chartSummary', {
          title,
          range: format.dayRange(trend.range),
          highest: figureText(figure, highest.value ?? 0, format),
          when: periodName(step, highest.range, format),
        })}
        bars={chartBars}
        formatValue={tickText}
      />
      <Row wrap gap="md">
        {hasTarget && <ChartKey label={t(`trends.charts.${kind}.target`)} />}
        {statuses.map((status) => (
          <ChartKey key={status} fill={STATUS_FILLS[status]} label={t(`trends.status.${status}`)} />
        ))}
      </Row>
      {isListOpen && (
        <BarListSheet title={title} trend={trend} onOpen={open} onClose={() => setListOpen(false)} />
      )}
    </Column>
  );
}
