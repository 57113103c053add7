import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/components/format/use-format';
import type { Food } from '@/domain/food/food';
import { partOf } from '@/domain/recipes/part';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface Props {
  /** Null until it has a yield and an ingredient. */
  readonly pot: Food | null;
  readonly buttonLabel: string;
  readonly onPress: () => void;
}

const styles = StyleSheet.create({
  cost: { paddingLeft: space.xs },
  button: { minWidth: '42%' },
});

/** What a portion costs so far, beside the button that ends the step. */
export function RunningCost({ pot, buttonLabel, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (pot === null) return <Button label={buttonLabel} onPress={onPress} />;
  const { costMinor } = partOf(pot);
  const amount = format.money(costMinor ?? 0);
  return (
    <Row>
      <Column grow gap="none" aria-live="polite" testID="running-cost" style={styles.cost}>
        <Text variant="title">
          {costMinor === null
            ? t('common.noPrice')
            : pot.priceIsPartial
              ? t('diary.atLeast', { amount })
              : amount}
        </Text>
        <Text variant="note">{t('recipes.costOf', { amount: format.quantity(pot.serving) })}</Text>
      </Column>
      <Button label={buttonLabel} style={styles.button} onPress={onPress} />
    </Row>
  );
}
