import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  /** Nothing is shown without one, so an error can be passed as it is. */
  readonly text: string | null | undefined;
  readonly tone?: 'quiet' | 'warning' | 'danger';
  /** More lines, or buttons. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

const useStyles = makeStyles((colors) => ({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.field },
  quiet: { backgroundColor: colors.well },
  warning: { backgroundColor: colors.warningSoft },
  danger: { backgroundColor: colors.dangerSoft },
}));

export function Notice({ text, tone = 'quiet', children, testID }: Props): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.box, styles[tone]]}
    >
      <Icon shape={tone === 'quiet' ? Info : CircleAlert} tone={tone} size={18} />
      <Column grow gap="xs">
        <Text variant="label" tone={tone === 'quiet' ? 'text' : tone}>
          {text}
        </Text>
        {children}
      </Column>
    </View>
  );
}
