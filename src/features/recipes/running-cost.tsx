import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import type { Food } from '@/domain/food/food';
import { partOf } from '@/domain/recipes/part';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** What a portion costs so far. */
export function RunningCost({ ingredients, pot }: { ingredients: number; pot: Food | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (pot === null) return null;
  const { costMinor } = partOf(pot);
  return (
    <Column grow gap="none" aria-live="polite" testID="running-cost">
      <Text variant="heading">
        {costMinor === null
          ? t('common.noPrice')
          : t('common.priceFor', { price: format.money(costMinor), amount: format.quantity(pot.serving) })}
      </Text>
      <Text variant="note">
        {dotted(
          t('recipes.form.count', { count: ingredients }),
          pot.priceIsPartial && t('common.partPriced'),
        )}
      </Text>
    </Column>
  );
}
