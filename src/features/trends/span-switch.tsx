import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SPANS, type Span } from '@/domain/trends/period';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

/** A browser's button is pressed, where a phone's is selected. */
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 25, backgroundColor: colors.bar },
  span: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.barAccent },
  chosenLabel: { color: colors.bar },
}));

export function SpanSwitch({ value, onChange }: { value: Span; onChange: (span: Span) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('trends.span')} style={styles.bar}>
      {SPANS.map((span) => (
        <Tap
          key={span}
          {...{ [CHOSEN]: span === value }}
          style={[styles.span, span === value && styles.chosen]}
          onPress={() => onChange(span)}
        >
          <Text variant="label" tone="onBar" center style={span === value && styles.chosenLabel}>
            {t(`trends.spans.${span}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
