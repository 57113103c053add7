import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props extends ViewProps {
  readonly label: string;
  readonly tone?: 'quiet' | 'accent' | 'warning' | 'danger';
  readonly icon?: IconShape;
}

const useStyles = makeStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  quiet: { backgroundColor: colors.well },
  accent: { backgroundColor: colors.accentSoft },
  warning: { backgroundColor: colors.warningSoft },
  danger: { backgroundColor: colors.dangerSoft },
  label: { fontWeight: '600', flexShrink: 1 },
}));

export function Tag({ label, tone = 'quiet', icon, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.tag, styles[tone], style]}>
      {icon && <Icon shape={icon} tone={tone} size={14} />}
      <Text variant="note" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
