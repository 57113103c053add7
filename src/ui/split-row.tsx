import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { space } from './tokens';

interface Props extends ViewProps {
  /** Figures or buttons. */
  readonly end: ReactNode;
}

export const useSplitStyles = makeStyles((_, fontScale) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * fontScale },
}));

/** Words, with something at the end of their line. Where that would squeeze them, it moves under them. */
export function SplitRow({ end, style, children, ...rest }: Props): ReactNode {
  const styles = useSplitStyles();
  return (
    <View {...rest} style={[styles.row, style]}>
      <View style={styles.words}>{children}</View>
      {end}
    </View>
  );
}
