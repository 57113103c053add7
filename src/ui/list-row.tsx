import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Tap, type TapProps } from './tap';
import { Text, type Tone } from './text';
import { space } from './tokens';

interface Props extends Omit<TapProps, 'children'> {
  readonly title: string;
  readonly tone?: Tone;
  readonly note?: string;
  readonly leading?: ReactNode;
  /** Usually money. Text is set in bold. */
  readonly value?: ReactNode;
  readonly chevron?: boolean;
  /** A control of its own at the end, outside the row's tap area. */
  readonly action?: ReactNode;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48, paddingVertical: 6 },
  grow: { flex: 1 },
});

export function ListRow({
  title,
  tone,
  note,
  leading,
  value,
  chevron,
  action,
  style,
  ...tap
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.grow}>
        <Text tone={tone}>{title}</Text>
        {note ? <Text variant="note">{note}</Text> : null}
      </View>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
      {chevron && <Icon shape={ChevronRight} tone="quiet" size={18} />}
    </>
  );
  const rowStyle = [styles.row, action !== undefined && styles.grow, style];
  const row = tap.onPress ? (
    <Tap {...tap} style={rowStyle}>
      {content}
    </Tap>
  ) : (
    <View testID={tap.testID} style={rowStyle}>
      {content}
    </View>
  );
  return action === undefined ? (
    row
  ) : (
    <Row>
      {row}
      {action}
    </Row>
  );
}
