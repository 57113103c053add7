import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { makeStyles } from './theme';
import { type } from './tokens';

export type Tone = 'text' | 'quiet' | 'accent' | 'warning' | 'danger' | 'onAccent' | 'onBar' | 'barAccent';

interface Props extends TextProps {
  readonly variant?: keyof typeof type;
  /** Notes are quiet unless told otherwise. */
  readonly tone?: Tone;
  /** Takes the free width of its row, and wraps there. */
  readonly grow?: boolean;
  readonly center?: boolean;
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  center: { textAlign: 'center' },
});

const useTones = makeStyles((colors) => ({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  accent: { color: colors.accent },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  onAccent: { color: colors.onAccent },
  onBar: { color: colors.onBar },
  barAccent: { color: colors.barAccent },
}));

export function Text({
  variant = 'body',
  tone = variant === 'note' ? 'quiet' : 'text',
  grow,
  center,
  style,
  ...rest
}: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        variants[variant],
        tones[tone],
        grow && styles.grow,
        center && styles.center,
        style,
      ]}
    />
  );
}
