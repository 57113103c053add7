import type { ReactNode } from 'react';
import { Chip } from './chip';
import { ChipLine } from './chip-line';

interface Props<Value> {
  /** The group's name, for screen readers. */
  readonly label: string;
  readonly options: readonly Value[];
  readonly labelOf: (option: Value) => string;
  readonly value: Value | null;
  readonly onChange: (option: Value) => void;
  /** Tabs switch what a screen shows, and radios set a value. */
  readonly role?: 'radio' | 'tab';
  readonly oneLine?: boolean;
}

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
  return (
    <ChipLine oneLine={oneLine} role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role={role}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipLine>
  );
}
