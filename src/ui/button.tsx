import type { ReactNode } from 'react';
import { Icon, type IconShape } from './icon';
import { Tap, type TapProps } from './tap';
import { Text, type Tone } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

const TONES = {
  primary: 'onAccent',
  tonal: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const satisfies Record<string, Tone>;

interface Props extends Omit<TapProps, 'children'> {
  readonly label: string;
  /** A screen has one primary button at most. */
  readonly kind?: keyof typeof TONES;
  readonly icon?: IconShape;
  readonly grow?: boolean;
}

const useStyles = makeStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accent, minHeight: 50 },
  tonal: { backgroundColor: colors.accentSoft },
  plain: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerSoft },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
}));

export function Button({ label, kind = 'primary', icon, grow, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.base, styles[kind], grow && styles.grow, style]}>
      {icon && <Icon shape={icon} tone={TONES[kind]} size={18} />}
      <Text variant="strong" tone={TONES[kind]} center style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}
