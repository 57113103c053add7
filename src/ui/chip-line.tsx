import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Row } from './layout';
import { space } from './tokens';

interface Props extends ViewProps {
  /** Keeps to one line and scrolls sideways, where height is scarce. Otherwise the chips wrap. */
  readonly oneLine?: boolean;
}

// It runs to the edges of its card or sheet, where a cut-off chip shows that there are more.
const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});

export function ChipLine({ oneLine, ...row }: Props): ReactNode {
  if (!oneLine) return <Row wrap {...row} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      contentContainerStyle={styles.content}
    >
      <Row {...row} />
    </ScrollView>
  );
}
