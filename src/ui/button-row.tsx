import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { space } from './tokens';

const styles = StyleSheet.create({ row: { rowGap: space.sm } });

/** Buttons side by side, or one above the other where their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}
