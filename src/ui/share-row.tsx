import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Meter } from './meter';
import { space } from './tokens';

interface Props extends ComponentProps<typeof ListRow> {
  /** From 0 to 1. Null draws no bar. */
  readonly fraction: number | null;
}

const styles = StyleSheet.create({ share: { paddingBottom: space.xs } });

/** A row with a bar beneath it, for one part of a whole. */
export function ShareRow({ fraction, ...row }: Props): ReactNode {
  return (
    <Column gap="none" style={styles.share}>
      <ListRow {...row} />
      {fraction !== null && <Meter thin fraction={fraction} />}
    </Column>
  );
}
