import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useAfterPaint } from '../after-paint';
import { Row } from '../layout';
import { Text } from '../text';
import { makeStyles, useColors } from '../theme';
import type { Colors } from '../tokens';
import { ChartFrame, type ChartFrameProps, type Plot } from './chart-frame';

export interface ChartBar {
  /** Null leaves a gap. */
  readonly value: number | null;
  /** The height of the dashed line here. */
  readonly target: number | null;
  readonly fill: keyof Colors;
  /** For the axis beneath it. */
  readonly label?: string;
  readonly onPress?: () => void;
}

interface Props extends Pick<ChartFrameProps, 'label' | 'formatValue'> {
  readonly bars: readonly ChartBar[];
}

const WIDEST_BAR = 30;
/** A bar of nothing still shows, so that it differs from a gap. */
const LOWEST_BAR = 2;

/** A bar with a rounded top. */
function barPath(plot: Plot, bars: readonly ChartBar[], index: number, value: number): string {
  const width = Math.min(WIDEST_BAR, (0.74 * plot.width) / bars.length);
  const left = plot.x((index + 0.5) / bars.length) - width / 2;
  const height = Math.max(LOWEST_BAR, plot.y(0) - plot.y(value));
  const corner = Math.min(4, width / 2, height);
  const arc = `a${corner} ${corner} 0 0 1 ${corner}`;
  return `M${left} ${plot.y(0)}v${corner - height}${arc} ${-corner}h${width - 2 * corner}${arc} ${corner}V${plot.y(0)}z`;
}

/** Level stretches with no risers between them, which would crowd the bars where every target differs. */
function targetPath(plot: Plot, bars: readonly ChartBar[]): string {
  const stretch = line<[edge: number, target: number]>()
    .x(([edge]) => plot.x(edge / bars.length))
    .y(([, target]) => plot.y(target));
  const paths = bars.map(({ target }, start) => {
    if (target === null || target === bars[start - 1]?.target) return '';
    const next = bars.findIndex((bar, index) => index > start && bar.target !== target);
    return stretch([
      [start, target],
      [next === -1 ? bars.length : next, target],
    ]);
  });
  return paths.join('');
}

const useStyles = makeStyles((colors) => ({
  column: { position: 'absolute' },
  pressed: { backgroundColor: colors.text, opacity: 0.12 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  dash: { width: 5, height: 2, marginRight: -1, backgroundColor: colors.text },
}));

/** Bars against a dashed line. They are too narrow for a screen reader or a keyboard, so offer a list as well. */
export function BarChart({ bars, ...frame }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  // Nobody sees the tap areas, and they take longer to make than all that is seen.
  const tappable = useAfterPaint(bars);
  const columns = ({ x, top, width, height }: Plot): ReactNode =>
    tappable?.map(
      ({ onPress }, index) =>
        onPress && (
          <Pressable
            key={index}
            aria-hidden
            tabIndex={-1}
            testID="chart-bar"
            onPress={onPress}
            style={({ pressed }) => [
              styles.column,
              { left: x(index / tappable.length), top, width: width / tappable.length, height },
              pressed && styles.pressed,
            ]}
          />
        ),
    );
  return (
    <ChartFrame
      {...frame}
      maxValue={Math.max(...bars.flatMap(({ value, target }) => [value ?? 0, target ?? 0]))}
      xLabels={bars.flatMap(({ label }, index) =>
        label ? { at: (index + 0.5) / bars.length, text: label } : [],
      )}
      overlay={columns}
    >
      {(plot) => (
        <>
          {/* One path for each colour, since a phone makes a native view of every shape. */}
          {[...new Set(bars.map(({ fill }) => fill))].map((fill) => (
            <Path
              key={fill}
              fill={colors[fill]}
              d={bars
                .map((bar, index) =>
                  bar.fill === fill && bar.value !== null ? barPath(plot, bars, index, bar.value) : '',
                )
                .join('')}
            />
          ))}
          {/* A halo, so that the line shows across bars of any colour. */}
          <Path d={targetPath(plot, bars)} fill="none" stroke={colors.card} strokeWidth={3} opacity={0.75} />
          <Path
            d={targetPath(plot, bars)}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        </>
      )}
    </ChartFrame>
  );
}

/** One item of a chart's key: a bar's colour, or with no `fill` the dashed line. */
export function ChartKey({ label, fill }: { label: string; fill?: keyof Colors }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row gap="xs">
      {fill ? (
        <View style={[styles.swatch, { backgroundColor: colors[fill] }]} />
      ) : (
        [0, 1].map((dash) => <View key={dash} style={styles.dash} />)
      )}
      <Text variant="note">{label}</Text>
    </Row>
  );
}
