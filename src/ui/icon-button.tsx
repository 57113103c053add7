import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Tap, type TapProps } from './tap';
import type { Tone } from './text';
import { makeStyles } from './theme';

interface Props extends Omit<TapProps, 'children'> {
  readonly icon: IconShape;
  /** What a screen reader says. */
  readonly label: string;
  /** Sits on a soft green disc, for adding. */
  readonly tonal?: boolean;
  readonly tone?: Tone;
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'center' },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));

export function IconButton({
  icon,
  label,
  tonal,
  tone = tonal ? 'accent' : 'text',
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const shape = <Icon shape={icon} tone={tone} size={tonal ? 20 : 22} />;
  return (
    <Tap {...rest} aria-label={label} style={[styles.target, style]}>
      {tonal ? <View style={styles.disc}>{shape}</View> : shape}
    </Tap>
  );
}
