import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './chip';
import { Row } from './layout';

interface Props<Value> {
  /** The group's name, for screen readers. */
  readonly label: string;
  readonly options: readonly Value[];
  readonly labelOf: (option: Value) => string;
  readonly value: Value | null;
  readonly onChange: (option: Value) => void;
  /** Tabs switch what a screen shows, and radios set a value. */
  readonly role?: 'radio' | 'tab';
  /** Keeps to one line and scrolls sideways, where height is scarce. */
  readonly oneLine?: boolean;
}

const styles = StyleSheet.create({ line: { flexGrow: 0 } });

/** One choice among a few, as chips. */
export function Choices<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
  role = 'radio',
  oneLine,
}: Props<Value>): ReactNode {
  const chips = (
    <Row wrap={!oneLine} role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role={role}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
  if (!oneLine) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}
