import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../text';
import { useColors, useTheme } from '../theme';
import { cardWidth, CHARACTER_WIDTH, space, type } from '../tokens';
import { placeLabels, type AxisLabel } from './axis-labels';

/** The area inside the axes, in points from the chart's top left corner. */
export interface Plot {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  /** From 0 at the left edge to 1 at the right. */
  readonly x: (at: number) => number;
  readonly y: (value: number) => number;
}

export interface ChartFrameProps {
  /** What the chart shows, in words, for screen readers. */
  readonly label: string;
  readonly height?: number;
  /** Bars need the default of 0. */
  readonly minValue?: number;
  readonly maxValue: number;
  /** Gets whole numbers only, so money can be given in minor units. */
  readonly formatValue: (value: number) => string;
  /** From left to right. Some are left out where they would collide. */
  readonly xLabels: readonly AxisLabel[];
  /** Draws the data, as SVG elements. */
  readonly children: (plot: Plot) => ReactNode;
  /** Draws views above it, such as tap areas. */
  readonly overlay?: (plot: Plot) => ReactNode;
  readonly testID?: string;
}

/** Larger labels would leave no room for the data, and `label` says the same at any size. */
const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  value: { left: 0, textAlign: 'right' },
});

/** The axes and grid of a chart that fills the width it is given. */
export function ChartFrame({
  label,
  height = 180,
  minValue = 0,
  maxValue,
  formatValue,
  xLabels,
  children,
  overlay,
  testID,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const screen = useWindowDimensions();
  // The width inside a card, so that the first frame is drawn before anything is measured.
  const [width, setWidth] = useState(cardWidth(screen.width));
  const fontScale = Math.min(useTheme().fontScale, MAX_FONT_SCALE);
  const lineHeight = type.note.lineHeight * fontScale;
  const widthOf = (text: string): number =>
    (text.length + 0.5) * type.note.fontSize * fontScale * CHARACTER_WIDTH;

  const top = lineHeight / 2;
  const bottom = height - lineHeight - space.sm;
  const y = scaleLinear([minValue, Math.max(maxValue, minValue + 1)], [bottom, top]).nice(4);
  const ticks = y
    .ticks(4)
    .filter(Number.isInteger)
    .map((value) => ({ value, text: formatValue(value) }));
  const gutter = Math.max(0, ...ticks.map(({ text }) => widthOf(text)));
  const left = gutter + space.sm;
  const plot: Plot = {
    left,
    top,
    width: width - left,
    height: bottom - top,
    x: scaleLinear([0, 1], [left, width]),
    y,
  };
  const axisText = { variant: 'note', numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <View
      testID={testID}
      style={{ height }}
      // A hidden tab reports no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        {width > left && (
          <>
            <Svg aria-hidden width={width} height={height}>
              {ticks.map(({ value }) => (
                <Line key={value} x1={left} x2={width} y1={y(value)} y2={y(value)} stroke={colors.line} />
              ))}
              {children(plot)}
            </Svg>
            {ticks.map(({ value, text }) => (
              <Text
                key={value}
                {...axisText}
                style={[styles.label, styles.value, { top: y(value) - top, width: gutter }]}
              >
                {text}
              </Text>
            ))}
            {placeLabels(xLabels, plot.x, widthOf, width).map(({ text, ...place }) => (
              <Text
                key={place.left}
                {...axisText}
                center
                style={[styles.label, place, { top: height - lineHeight }]}
              >
                {text}
              </Text>
            ))}
          </>
        )}
      </View>
      {width > left && overlay?.(plot)}
    </View>
  );
}
