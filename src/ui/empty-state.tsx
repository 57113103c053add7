import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';

interface Props {
  readonly icon: IconShape;
  readonly title: string;
  /** What to do next. */
  readonly text: string;
  /** The buttons that do it. */
  readonly children?: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  box: { alignItems: 'center', gap: space.md, paddingVertical: 40, paddingHorizontal: space.lg },
  disc: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  text: { maxWidth: 340 },
}));

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon shape={icon} tone="accent" size={28} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} center>
        {title}
      </Text>
      <Text tone="quiet" center style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}
