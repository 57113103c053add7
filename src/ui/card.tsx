import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SplitRow } from './split-row';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props extends ViewProps {
  readonly title?: string;
  /** Sits at the end of the title's line. */
  readonly aside?: ReactNode;
  /** For a card of rows, which bring their own spacing. */
  readonly rows?: boolean;
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, padding: space.lg, gap: space.md },
  rows: { paddingVertical: space.sm, gap: 0 },
  rowsTitle: { minHeight: 38 },
}));

export function Card({ title, aside, rows, style, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, rows && styles.rows, style]}>
      {title !== undefined && (
        <SplitRow end={aside} style={rows && styles.rowsTitle}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </SplitRow>
      )}
      {children}
    </View>
  );
}
