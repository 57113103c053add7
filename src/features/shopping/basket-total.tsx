import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import type { ShoppingList } from '@/domain/shopping/shopping-list';
import { SplitRow } from '@/ui/split-row';
import { useSpokenChange } from '@/ui/spoken-change';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const styles = StyleSheet.create({ line: { paddingHorizontal: space.sm } });

/** The running total. */
export function BasketTotal({ list: { lines, basket } }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ticked = lines.filter((line) => line.ticked).length;
  const total = format.money(basket.totalMinor);
  useSpokenChange(total);
  return (
    <SplitRow
      role="status"
      aria-live="polite"
      style={styles.line}
      end={
        <Text variant="title" testID="basket-total">
          {total}
        </Text>
      }
    >
      <Text variant="note">
        {dotted(
          t('shopping.list.inBasket', { ticked, all: lines.length }),
          basket.unpriced.length > 0 && t('shopping.unpriced', { count: basket.unpriced.length }),
        )}
      </Text>
    </SplitRow>
  );
}
