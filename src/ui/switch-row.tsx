import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './list-row';
import { makeStyles } from './theme';

interface Props {
  readonly label: string;
  readonly note?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

const useStyles = makeStyles((colors) => ({
  track: { width: 48, height: 28, borderRadius: 14, padding: 3, backgroundColor: colors.edge },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
}));

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ label, note, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      note={note}
      onPress={() => onChange(!value)}
      value={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}
