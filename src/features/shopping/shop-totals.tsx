import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import type { ShopTotal } from '@/domain/shopping/shopping-list';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { namesText } from './purchase-text';

/** What the same list costs at each shop, and what each has no price for. */
export function ShopTotals({ shops }: { shops: readonly ShopTotal[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (shops.length === 0) return null;
  return (
    <Card rows title={t('shopping.list.shopTotals')}>
      {shops.map(({ shop, totalMinor, guessed, unpriced }) => (
        <ListRow
          key={shop}
          testID="shop-total"
          title={shop}
          value={format.money(totalMinor)}
          note={
            dotted(
              guessed.length > 0 && t('shopping.list.guessed', { names: namesText(guessed, t) }),
              unpriced.length > 0 && t('shopping.list.leftOut', { names: namesText(unpriced, t) }),
            ) || t('shopping.list.complete')
          }
        />
      ))}
    </Card>
  );
}
