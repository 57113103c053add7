import { curveStepAfter, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormat } from '@/components/format/use-format';
import { useToday } from '@/components/store/use-today';
import type { StandardMeasure } from '@/domain/amounts/measures';
import { addDays, daysBetween } from '@/domain/days/day';
import { roundToMinor } from '@/domain/money/money';
import type { Price } from '@/domain/prices/price';
import type { ComparedPrice } from '@/domain/prices/price-insights';
import { ChartFrame } from '@/ui/chart/chart-frame';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const MARKS = {
  normal: 'shopping.prices.normal',
  offer: 'shopping.price.offer',
  seen: 'shopping.price.seen',
} as const;

type MarkKind = keyof typeof MARKS;

/** Keeps the first and last marks clear of the plot's edges. */
const INSET = 0.03;
/** With more normal prices than this, their line shows them better than a dot each. */
const MAX_DOTS = 30;

function markOf({ kind, isOffer }: Price): MarkKind {
  return kind === 'seen' ? 'seen' : isOffer ? 'offer' : 'normal';
}

/** The kinds differ in shape, so colour is not needed to tell them apart. */
function Mark({ kind, x, y }: { kind: MarkKind; x: number; y: number }): ReactNode {
  const colors = useColors();
  if (kind === 'offer') return <Path d={`M${x - 5},${y - 4}h10l-5,9z`} fill={colors.series2} />;
  if (kind === 'normal') return <Circle cx={x} cy={y} r={4} fill={colors.accent} />;
  return <Circle cx={x} cy={y} r={3.5} fill={colors.card} stroke={colors.quiet} strokeWidth={1.5} />;
}

interface Props {
  /** Oldest first. */
  readonly prices: readonly ComparedPrice[];
  readonly per: StandardMeasure;
}

/** The normal price as a stepped line up to today, with offers and prices only seen as marks beside it. */
export function PriceChart({ prices, per }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const today = useToday();
  const days = daysBetween(prices[0]?.price.day ?? today, today);
  const points = prices.map(({ price, perUnit }, index) => ({
    id: price.id,
    day: price.day,
    kind: markOf(price),
    value: roundToMinor(perUnit),
    // Prices that are all from today stand side by side.
    at: days > 0 ? Math.max(0, 1 - daysBetween(price.day, today) / days) : index / (prices.length - 1),
  }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return <Text tone="quiet">{t('shopping.prices.needsTwo')}</Text>;

  const inset = (at: number): number => INSET + Math.min(1, at) * (1 - 2 * INSET);
  const values = points.map(({ value }) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(1, (highest - lowest) / 8, highest / 25);
  const normal = points.filter(({ kind }) => kind === 'normal');
  const steps = [...normal, ...normal.slice(-1).map((point) => ({ ...point, at: 1 }))];
  const marked = normal.length > MAX_DOTS ? points.filter(({ kind }) => kind !== 'normal') : points;
  const kinds = (Object.keys(MARKS) as MarkKind[]).filter((kind) =>
    points.some((point) => point.kind === kind),
  );
  const labelledDays = days > 0 ? [...new Set([0, Math.round(days / 2), days])] : [0];
  return (
    <>
      <ChartFrame
        testID="price-chart"
        label={t('shopping.prices.chart', {
          measure: format.measure(per, 1),
          first: format.money(first.value),
          firstDay: format.day(first.day, 'date'),
          last: format.money(last.value),
          lastDay: format.day(last.day, 'date'),
          lowest: format.money(lowest),
          highest: format.money(highest),
        })}
        minValue={Math.max(0, lowest - margin)}
        maxValue={highest + margin}
        formatValue={format.money}
        xLabels={labelledDays.map((offset) => ({
          at: days > 0 ? inset(offset / days) : 0.5,
          text: format.day(addDays(first.day, offset), days > 300 ? 'monthYear' : 'dayMonth'),
        }))}
      >
        {({ x, y }) => (
          <>
            <Path
              d={line().curve(curveStepAfter)(steps.map(({ at, value }) => [x(inset(at)), y(value)])) ?? ''}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {marked.map(({ id, kind, at, value }) => (
              <Mark key={id} kind={kind} x={x(inset(at))} y={y(value)} />
            ))}
          </>
        )}
      </ChartFrame>
      {kinds.length > 1 && (
        <Row wrap gap="md" aria-hidden>
          {kinds.map((kind) => (
            <Row key={kind} gap="xs">
              <Svg width={12} height={12}>
                <Mark kind={kind} x={6} y={6} />
              </Svg>
              <Text variant="note">{t(MARKS[kind])}</Text>
            </Row>
          ))}
        </Row>
      )}
    </>
  );
}
