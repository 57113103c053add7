import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { space } from './tokens';

const styles = StyleSheet.create({
  box: { justifyContent: 'center', padding: space.lg },
  label: { flexShrink: 1 },
});

/** Says what is being waited for. */
export function Spinner({ label }: { label: string }): ReactNode {
  return (
    <Row style={styles.box}>
      <ActivityIndicator aria-label={label} color={useColors().accent} />
      <Text tone="quiet" aria-hidden style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}
