import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Formatter } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import type { Food } from '@/domain/food/food';
import { partOf } from '@/domain/recipes/part';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useSpokenChange } from '@/ui/spoken-change';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface Props {
  /** Null until it has a yield and an ingredient. */
  readonly pot: Food | null;
  readonly buttonLabel: string;
  readonly onPress: () => void;
}

const styles = StyleSheet.create({
  cost: { flexGrow: 3, maxWidth: '100%', paddingLeft: space.xs },
  button: { flexGrow: 2 },
});

function costText(pot: Food, format: Formatter, t: TFunction): string {
  const { costMinor } = partOf(pot);
  if (costMinor === null) return t('common.noPrice');
  const amount = format.money(costMinor);
  return pot.priceIsPartial ? t('diary.atLeast', { amount }) : amount;
}

/** What a portion costs so far, beside the button that ends the step. */
export function RunningCost({ pot, buttonLabel, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cost = pot && costText(pot, format, t);
  useSpokenChange(cost ?? '');
  if (pot === null) return <Button label={buttonLabel} onPress={onPress} />;
  return (
    <Row wrap spread>
      <Column gap="none" aria-live="polite" testID="running-cost" style={styles.cost}>
        <Text variant="title">{cost}</Text>
        <Text variant="note">{t('recipes.costOf', { amount: format.quantity(pot.serving) })}</Text>
      </Column>
      <Button label={buttonLabel} style={styles.button} onPress={onPress} />
    </Row>
  );
}
