import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useColors } from './theme';
import { radius, type Colors } from './tokens';

interface Props {
  /** From 0 to 1. More fills the bar. */
  readonly fraction: number;
  readonly color?: keyof Colors;
  readonly thin?: boolean;
  /** Leave it out where the text beside the bar says the same. */
  readonly label?: string;
  readonly testID?: string;
}

const useStyles = makeStyles((colors) => ({
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.well, overflow: 'hidden' },
  thin: { height: 5 },
  fill: { height: '100%', borderRadius: radius.pill },
}));

export function Meter({ fraction, color = 'accent', thin, label, testID }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.min(100, Math.max(0, fraction * 100));
  const spoken = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  } as const;
  return (
    <View {...(label === undefined ? {} : spoken)} style={[styles.track, thin && styles.thin]}>
      <View testID={testID} style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}
