import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { STATUS_TONES } from '@/components/diary/colors';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { useScheme } from '@/ui/theme';
import { palettes } from '@/ui/tokens';
import { WIDGET_COLORS, type WidgetFace } from '../../../widgets/face';
import type { WidgetSize } from '../../../widgets/identity';

const RING = { size: 68, stroke: 6, radius: 31 };

const styles = StyleSheet.create({
  tile: { height: 158, padding: 16, borderRadius: 22, flexDirection: 'row', gap: 20 },
  small: { width: 158 },
  medium: { width: '100%', maxWidth: 338 },
  money: { flex: 1, justifyContent: 'space-between' },
  macros: { justifyContent: 'center' },
  line: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  lockScreen: {
    width: 96,
    height: 96,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.light.bar,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  ringText: { width: 46, alignItems: 'center' },
});

/** Like a widget's own text, it shrinks to fit and ignores the text size setting. */
function Line({
  text,
  size,
  color,
  weight,
}: {
  text: string;
  size: number;
  color: string;
  weight?: TextStyle['fontWeight'];
}): ReactNode {
  if (text === '') return null;
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={[styles.line, { fontSize: size, color, fontWeight: weight }]}
    >
      {text}
    </Text>
  );
}

export function HomePreview({ face, size }: { face: WidgetFace; size: WidgetSize }): ReactNode {
  const color = WIDGET_COLORS[useScheme()];
  return (
    <View testID={`widget-${size}`} style={[styles.tile, styles[size], { backgroundColor: color.card }]}>
      <View style={styles.money}>
        <View>
          <Line text={face.title} size={12} color={color.quiet} weight="600" />
          <Line text={face.spent} size={28} color={color.text} weight="700" />
          <Line text={face.budget} size={12} color={color.quiet} />
        </View>
        {face.status !== 'noBudget' && (
          <Meter thin fraction={face.progress} color={STATUS_TONES[face.status]} />
        )}
        <View>
          <Line text={face.balance} size={13} color={color[face.status]} weight="600" />
          <Line text={face.energy} size={12} color={color.text} />
          <Line text={face.unpriced} size={10} color={color.quiet} />
        </View>
      </View>
      {size === 'medium' && (
        <Column grow gap="md" style={styles.macros}>
          {face.macros.map(({ label, amount }) => (
            <Row key={label} spread>
              <Line text={label} size={13} color={color.quiet} />
              <Line text={amount} size={15} color={color.text} weight="600" />
            </Row>
          ))}
        </Column>
      )}
    </View>
  );
}

export function RingPreview({ face }: { face: WidgetFace }): ReactNode {
  const color = palettes.light.onBar;
  const circle = {
    cx: RING.size / 2,
    cy: RING.size / 2,
    r: RING.radius,
    stroke: color,
    strokeWidth: RING.stroke,
    fill: 'none',
  };
  const around = 2 * Math.PI * RING.radius;
  return (
    <View testID="widget-ring" style={styles.lockScreen}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING.size} height={RING.size}>
          <Circle {...circle} strokeOpacity={0.25} />
          <Circle {...circle} strokeLinecap="round" strokeDasharray={[around * face.progress, around]} />
        </Svg>
      </View>
      <View style={styles.ringText}>
        <Line text={face.ringAmount} size={12} color={color} weight="700" />
        <Line text={face.ringCaption} size={10} color={color} />
      </View>
    </View>
  );
}
