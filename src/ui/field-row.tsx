import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { space } from './tokens';

interface Props {
  /** The least width of each child, at the usual text size. */
  readonly widths: readonly number[];
  readonly children: ReactNode;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

/** Fields side by side. On a narrow screen, or with large text, they wrap. */
export function FieldRow({ widths, children }: Props): ReactNode {
  const { fontScale } = useTheme();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.cell, { flexBasis: (widths[index] ?? 0) * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}
