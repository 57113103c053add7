import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { useSplitStyles } from './split-row';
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
  row: { minHeight: 48, paddingVertical: 6 },
  sides: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  withAction: { justifyContent: 'flex-end' },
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
  const split = useSplitStyles();
  const body = (
    <>
      <View style={split.words}>
        <Text tone={tone}>{title}</Text>
        {note ? <Text variant="note">{note}</Text> : null}
      </View>
      {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
    </>
  );
  // Most rows have nothing at their sides, and so need one view less.
  const hasSides = Boolean(leading || chevron);
  const content = hasSides ? (
    <>
      {leading}
      <View style={[split.row, styles.grow]}>{body}</View>
      {chevron && <Icon shape={ChevronRight} tone="quiet" size={18} />}
    </>
  ) : (
    body
  );
  const rowStyle = [
    styles.row,
    hasSides ? styles.sides : split.row,
    action !== undefined && split.words,
    style,
  ];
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
    <Row wrap style={styles.withAction}>
      {row}
      {action}
    </Row>
  );
}
