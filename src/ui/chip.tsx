import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props extends Omit<TapProps, 'children'> {
  readonly label: string;
  readonly icon?: IconShape;
  /** Give it a role too (tab, radio or checkbox), so that the state is spoken. */
  readonly selected?: boolean;
}

const useStyles = makeStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, fontWeight: '500' },
}));

export function Chip({ label, icon, selected, role, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  const state =
    role === 'tab' ? { 'aria-selected': selected } : role === undefined ? {} : { 'aria-checked': selected };
  return (
    <Tap {...rest} {...state} role={role} style={[styles.target, style]}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon shape={icon} tone="accent" size={16} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}
