import type { JSX } from 'react';
import {
  FlexWidget,
  TextWidget,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { localDayOf, utcDateOf } from '@/domain/days/day';
import { SYSTEM_TEXTS } from '@/locales/system-texts';
import { WIDGET_COLORS, type WidgetColors, type WidgetFace, type WidgetTimeline } from './face';
import { TODAY_LINK, type WidgetSize } from './identity';

export interface AndroidSlot {
  readonly size: WidgetSize;
  readonly heightDp: number;
}

/** The sizes below fill this height. Launchers differ widely in what they give two rows. */
const DESIGN_HEIGHT_DP = 160;
/** Android reads a weight as a whole number. */
const BAR_PARTS = 1000;
const FULL = 'match_parent';

function card(color: WidgetColors, spoken: string, scale: number, children: JSX.Element[]): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_LINK }}
      accessibilityLabel={spoken}
      style={{
        width: FULL,
        height: FULL,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 20,
        padding: 14 * scale,
        borderRadius: 20,
        backgroundColor: color.card,
      }}
    >
      {children}
    </FlexWidget>
  );
}

function figures(face: WidgetFace, { size, heightDp }: AndroidSlot, color: WidgetColors): JSX.Element {
  const scale = Math.min(Math.max(heightDp / DESIGN_HEIGHT_DP, 0.65), 1.15);
  // Text shrinks to fit only in a box whose size does not depend on it.
  const line = (text: string, points: number, style: TextWidgetStyle): JSX.Element | null =>
    text === '' ? null : (
      <TextWidget
        text={text}
        maxLines={1}
        allowFontScaling={false}
        style={{
          width: FULL,
          height: points * scale * 1.36,
          fontSize: points * scale,
          adjustsFontSizeToFit: true,
          ...style,
        }}
      />
    );
  const filled = Math.round(face.progress * BAR_PARTS);
  const bar = { height: 6, borderRadius: 3 };
  const money = (
    <FlexWidget key="money" style={{ width: 0, flex: 1 }}>
      {line(face.title, 12, { color: color.quiet, fontWeight: '600' })}
      {line(face.spent, 28, { color: color.text, fontWeight: '700' })}
      {line(face.budget, 12, { color: color.quiet })}
      {face.status !== 'noBudget' && (
        <FlexWidget
          style={{
            ...bar,
            width: FULL,
            flexDirection: 'row',
            marginVertical: 3 * scale,
            backgroundColor: color.well,
          }}
        >
          <FlexWidget style={{ ...bar, width: 0, flex: filled, backgroundColor: color[face.status] }} />
          <FlexWidget style={{ width: 0, flex: BAR_PARTS - filled }} />
        </FlexWidget>
      )}
      {line(face.balance, 13, { color: color[face.status], fontWeight: '600' })}
      {line(face.energy, 12, { color: color.text })}
      {line(face.unpriced, 10, { color: color.quiet })}
    </FlexWidget>
  );
  if (size === 'small') return card(color, face.spoken, scale, [money]);

  const macros = (
    <FlexWidget key="macros" style={{ width: 0, flex: 1, flexGap: 12 * scale }}>
      {face.macros.map(({ label, amount }) => (
        <FlexWidget key={label} style={{ width: FULL, flexDirection: 'row', alignItems: 'center' }}>
          <FlexWidget style={{ width: 0, flex: 3 }}>{line(label, 13, { color: color.quiet })}</FlexWidget>
          <FlexWidget style={{ width: 0, flex: 2 }}>
            {line(amount, 15, { color: color.text, fontWeight: '600', textAlign: 'right' })}
          </FlexWidget>
        </FlexWidget>
      ))}
    </FlexWidget>
  );
  const spoken = [face.spoken, ...face.macros.map(({ label, amount }) => `${label} ${amount}`)].join(', ');
  return card(color, spoken, scale, [money, macros]);
}

function notStarted(language: string, color: WidgetColors): JSX.Element {
  const text = (SYSTEM_TEXTS[language] ?? SYSTEM_TEXTS.en).widgetNotStarted;
  return card(color, text, 1, [
    <TextWidget
      key="text"
      text={text}
      style={{ width: FULL, fontSize: 15, textAlign: 'center', color: color.quiet }}
    />,
  ]);
}

/** Android may leave a widget alone for hours after midnight, so it says its date and never "Today". */
function datedFace({ day, today, later, dateLocale }: WidgetTimeline, now: Date): WidgetFace {
  const isLater = localDayOf(now) > day;
  const title = utcDateOf(isLater ? localDayOf(now) : day).toLocaleDateString(dateLocale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  const face = isLater ? later : today;
  return { ...face, title, spoken: `${title}, ${face.spoken}` };
}

export function androidWidget(
  timeline: WidgetTimeline | null,
  slot: AndroidSlot,
  now: Date,
  deviceLanguage: string,
): WidgetRepresentation {
  const draw = (color: WidgetColors): JSX.Element =>
    timeline ? figures(datedFace(timeline, now), slot, color) : notStarted(deviceLanguage, color);
  return { light: draw(WIDGET_COLORS.light), dark: draw(WIDGET_COLORS.dark) };
}
