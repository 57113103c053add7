import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from './theme';
import { palettes, type, type Colors } from './tokens';

const TONES = ['text', 'quiet', 'accent', 'warning', 'danger', 'onAccent', 'onBar', 'barAccent'] as const;

export type Tone = (typeof TONES)[number];

export interface KitTextProps extends TextProps {
  readonly variant?: keyof typeof type;
  /** Notes are quiet unless told otherwise. */
  readonly tone?: Tone;
  /** Takes the free width of its row, and wraps there. */
  readonly grow?: boolean;
  readonly center?: boolean;
}

/** Text that is large already grows less, as in the systems' own type scales. */
export const LARGE_TEXT_MAX_SCALE = 1.5;

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  // The last three make a browser lay text out as a phone does, and break a word that is wider than its place.
  base: { fontVariant: ['tabular-nums'], flexShrink: 0, minWidth: 0, maxWidth: '100%' },
  grow: { flex: 1 },
  center: { textAlign: 'center' },
});

const tonesOf = (colors: Colors): Readonly<Record<string, TextStyle>> =>
  StyleSheet.create(Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])));

const tones = { light: tonesOf(palettes.light), dark: tonesOf(palettes.dark) };

/** Does what a phone's font scale does. */
function zoomed(style: TextProps['style'], zoom: number): TextProps['style'] {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom }];
}

export function Text({
  variant = 'body',
  tone = variant === 'note' ? 'quiet' : 'text',
  maxFontSizeMultiplier = variant === 'hero' || variant === 'title' ? LARGE_TEXT_MAX_SCALE : undefined,
  grow,
  center,
  style,
  ...rest
}: KitTextProps): ReactNode {
  const { scheme, textZoom, maxFontScale } = useTheme();
  const maxScale = Math.min(maxFontSizeMultiplier ?? Infinity, maxFontScale ?? Infinity);
  const zoom = rest.allowFontScaling === false ? 1 : Math.min(textZoom, maxScale);
  const all = [
    styles.base,
    variants[variant],
    tones[scheme][tone],
    grow && styles.grow,
    center && styles.center,
    style,
  ];
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxScale === Infinity ? undefined : maxScale}
      style={zoom === 1 ? all : zoomed(all, zoom)}
    />
  );
}
