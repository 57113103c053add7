import Plus from 'lucide-react-native/icons/plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { useFormat } from '@/components/format/use-format';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { soldAmountText } from '@/components/prices/price-text';
import { ProductPicker } from '@/components/prices/product-picker';
import { useRead } from '@/components/store/use-read';
import { milli } from '@/domain/amounts/quantity';
import type { Product } from '@/domain/food/product';
import { spokenAmount } from '@/domain/stock/shelf-measures';
import { sumOfMoney } from '@/store/shopping/shop-money';
import { loadPantry, type PantryItem } from '@/store/stock/pantry';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { Leftovers } from './leftovers';
import { StockSheet } from './stock-sheet';

function PantryWorth({ items }: { items: readonly PantryItem[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  if (items.length === 0) {
    return (
      <EmptyState
        icon={Refrigerator}
        title={t('shopping.pantry.emptyTitle')}
        text={t('shopping.pantry.emptyText')}
      >
        <Button kind="plain" label={t('shopping.trip.record')} onPress={() => go.to('Trip')} />
      </EmptyState>
    );
  }
  const { totalMinor, unpriced } = sumOfMoney(items.map(({ worthMinor }) => worthMinor));
  return (
    <Card>
      <Column gap="xs">
        <Text variant="note">{t('shopping.pantry.worth')}</Text>
        <Total testID="pantry-total">{format.money(totalMinor)}</Total>
        {unpriced > 0 && <Text variant="note">{t('shopping.unpriced', { count: unpriced })}</Text>}
      </Column>
    </Card>
  );
}

export function PantryScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useRead(loadPantry);
  const [adding, setAdding] = useState(false);
  const [open, setOpen] = useState<PantryItem | null>(null);

  const openProduct = (product: Product): void =>
    setOpen(
      items?.find((item) => item.product.id === product.id) ?? {
        product,
        amountMilli: milli(0),
        worthMinor: null,
      },
    );
  const row = (item: PantryItem): ReactNode => {
    const { food } = item.product;
    return (
      <ListRow
        testID="pantry-row"
        title={food.name}
        note={soldAmountText(food, spokenAmount(food, item.amountMilli), format, t)}
        value={<CostLabel helping={{ costMinor: item.worthMinor, food }} />}
        onPress={() => setOpen(item)}
      />
    );
  };
  const stockSheet = open && (
    <StockSheet
      item={open}
      onClose={() => setOpen(null)}
      onSaved={() => {
        setOpen(null);
        setAdding(false);
      }}
    />
  );
  return (
    <TabPage
      scroll={false}
      footer={
        <Button kind="tonal" icon={Plus} label={t('shopping.pantry.add')} onPress={() => setAdding(true)} />
      }
    >
      {items && (
        <LongList
          items={items}
          keyOf={({ product }) => product.id}
          renderItem={row}
          header={<PantryWorth items={items} />}
          footer={<Leftovers />}
        />
      )}
      {adding ? (
        <Sheet tall title={t('shopping.pantry.add')} onClose={() => setAdding(false)}>
          <ProductPicker onPick={openProduct} />
          {stockSheet}
        </Sheet>
      ) : (
        stockSheet
      )}
    </TabPage>
  );
}
