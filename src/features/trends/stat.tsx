import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.xs } });

/** A figure above its name. Several share a wrapping row. */
export function Stat({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.stat}>
      <Text variant="heading">{value}</Text>
      <Text variant="note">{label}</Text>
    </View>
  );
}
