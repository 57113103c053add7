import { Gauge, HStack, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  privacySensitive,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
// Xcode's build also runs this file, and there only relative imports have content.
import { SYSTEM_TEXTS } from '../src/locales/system-texts';
import { WIDGET_COLORS, type WidgetTimeline } from './face';
import { IOS_WIDGET, TODAY_LINK } from './identity';

interface Props {
  readonly link: string;
  readonly colors: typeof WIDGET_COLORS;
  /** Absent until the app has run. */
  readonly timeline?: WidgetTimeline;
  readonly texts?: typeof SYSTEM_TEXTS;
}

// The directive turns this function into text, which the widget extension runs by itself.
// So it can use only its parameters and SwiftUI's views and modifiers.
function layout({ link, colors, timeline, texts }: Props, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const color = colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isRing = environment.widgetFamily === 'accessoryCircular';
  const root = [containerBackground(isRing ? 'clear' : color.card, 'widget'), widgetURL(link)];
  // iOS tints the Lock Screen itself, by brightness.
  const ink = (shade: string): ReturnType<typeof foregroundStyle> =>
    foregroundStyle(isRing ? '#FFFFFF' : shade);

  if (!timeline) {
    const language = new Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2);
    const size = isRing ? 11 : 15;
    return (
      <VStack modifiers={root}>
        <Text
          modifiers={[
            font({ size }),
            ink(color.quiet),
            multilineTextAlignment('center'),
            minimumScaleFactor(0.6),
          ]}
        >
          {(texts?.[language] ?? texts?.en)?.widgetNotStarted}
        </Text>
      </VStack>
    );
  }

  // The widget gallery shows the first entry however old it is, so the clock has a say too.
  const hasEnded = Math.max(environment.date?.getTime() ?? 0, Date.now()) >= timeline.endsAtMs;
  const face = hasEnded ? timeline.later : timeline.today;

  const line = (
    text: string,
    size: number,
    shade: string,
    weight: 'regular' | 'semibold' | 'bold',
  ): JSX.Element | null =>
    text === '' ? null : (
      <Text
        modifiers={[
          font({ size, weight }),
          monospacedDigit(),
          ink(shade),
          lineLimit(1),
          minimumScaleFactor(0.3),
        ]}
      >
        {text}
      </Text>
    );

  if (isRing) {
    // A gauge in a widget drops its labels, so the text is stacked on it.
    return (
      <ZStack modifiers={root}>
        <ZStack modifiers={[privacySensitive(), accessibilityElement('combine')]}>
          <Gauge value={face.progress} modifiers={[gaugeStyle('circularCapacity')]} />
          <VStack spacing={0} modifiers={[frame({ width: 42 })]}>
            {line(face.ringAmount, 14, color.text, 'bold')}
            {line(face.ringCaption, 9, color.text, 'regular')}
          </VStack>
        </ZStack>
      </ZStack>
    );
  }

  const money = (
    <VStack
      alignment="leading"
      spacing={1}
      modifiers={[
        frame({ maxWidth: 1000, alignment: 'leading' }),
        accessibilityElement('ignore'),
        accessibilityLabel(face.spoken),
      ]}
    >
      {line(face.title, 12, color.quiet, 'semibold')}
      {line(face.spent, 30, color.text, 'bold')}
      {line(face.budget, 12, color.quiet, 'regular')}
      <Spacer minLength={2} />
      {face.status === 'noBudget' ? null : (
        <ProgressView
          value={face.progress}
          modifiers={[progressViewStyle('linear'), tint(color[face.status])]}
        />
      )}
      <Spacer minLength={2} />
      {line(face.balance, 13, color[face.status], 'semibold')}
      {line(face.energy, 12, color.text, 'regular')}
      {line(face.unpriced, 10, color.quiet, 'regular')}
    </VStack>
  );

  return (
    <HStack spacing={20} modifiers={root}>
      {money}
      {environment.widgetFamily === 'systemMedium' ? (
        <VStack spacing={12} modifiers={[frame({ maxWidth: 1000 })]}>
          {face.macros.map(({ label, amount }) => (
            <HStack key={label} modifiers={[accessibilityElement('combine')]}>
              {line(label, 13, color.quiet, 'regular')}
              <Spacer />
              {line(amount, 15, color.text, 'semibold')}
            </HStack>
          ))}
        </VStack>
      ) : null}
    </HStack>
  );
}

const look = { link: TODAY_LINK, colors: WIDGET_COLORS };

const widget = createWidget<Props>(IOS_WIDGET, layout, { ...look, texts: SYSTEM_TEXTS });

/** The second entry is what makes iOS draw the new day at midnight, with the app closed. */
export function showOnIos(timeline: WidgetTimeline, now: Date): void {
  const props = { ...look, timeline };
  widget.updateTimeline([
    { date: now, props },
    { date: new Date(timeline.endsAtMs), props },
  ]);
}
