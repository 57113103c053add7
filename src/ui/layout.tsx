import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof space | 'none';
  /** Takes the free space of its parent. */
  readonly grow?: boolean;
}

interface RowProps extends StackProps {
  readonly wrap?: boolean;
  /** Pushes its children apart, to both ends. */
  readonly spread?: boolean;
  /** Lines its children up at the top, as fields side by side need. */
  readonly top?: boolean;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap', rowGap: 0 },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

export function Column({ gap = 'sm', grow, style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ wrap, spread, top, style, ...rest }: RowProps): ReactNode {
  return (
    <Column
      {...rest}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}
