import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/components/navigation/use-go';
import type { Figure, Summary } from '@/domain/trends/trend';
import { Icon } from '@/ui/icon';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

const useStyles = makeStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));

/** The last line of a card: what its figure leaves out, and the way to mend that. */
export function FootLink({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tap style={styles.link} onPress={onPress}>
      <Icon shape={Info} tone="quiet" size={16} />
      <Text variant="note" grow>
        {text}
      </Text>
      <Icon shape={ChevronRight} tone="quiet" size={16} />
    </Tap>
  );
}

export function LackingLink({
  figure,
  range,
  lacking,
}: { figure: Figure } & Pick<Summary, 'range' | 'lacking'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  if (lacking === 0) return null;
  return (
    <FootLink
      text={t(`trends.lacking.${figure}`, { count: lacking })}
      onPress={() => go.to('MissingFigures', { ...range, lacking: figure })}
    />
  );
}
