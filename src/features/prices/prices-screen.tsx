import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { GoToToday } from '@/components/navigation/go-to-today';
import type { ScreenProps } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { PriceSheet } from '@/components/prices/price-sheet';
import { usePriceFacts } from '@/components/prices/use-price-facts';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import type { Product } from '@/domain/food/product';
import type { Price } from '@/domain/prices/price';
import { loadProduct } from '@/store/products/product-queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { PriceOverview } from './price-overview';

function ProductPrices({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const facts = usePriceFacts(product);
  const [sheet, setSheet] = useState<{ price?: Price } | null>(null);
  const label = t(product.food.priceMinor === null ? 'shopping.price.add' : 'shopping.price.update');
  const row = (price: Price): ReactNode => (
    <ListRow
      chevron
      testID="price-row"
      title={dotted(format.nearDay(price.day, today), price.shop)}
      note={dotted(
        format.quantity(price.pack),
        t(`shopping.price.kinds.${price.kind}`),
        price.isOffer && t('shopping.price.offerTag'),
      )}
      value={format.money(price.priceMinor)}
      onPress={() => setSheet({ price })}
    />
  );
  return (
    <StackPage
      title={product.food.name}
      scroll={false}
      footer={<Button label={label} onPress={() => setSheet({})} />}
    >
      {facts && (
        <LongList
          items={[...facts.history].reverse()}
          keyOf={({ id }) => id}
          renderItem={row}
          header={
            facts.history.length > 0 ? (
              <PriceOverview product={product} facts={facts} />
            ) : (
              <EmptyState
                icon={ChartLine}
                title={t('shopping.prices.emptyTitle')}
                text={t('shopping.prices.emptyText')}
              />
            )
          }
        />
      )}
      {sheet && <PriceSheet product={product} price={sheet.price} onClose={() => setSheet(null)} />}
    </StackPage>
  );
}

export function PricesScreen({ route }: ScreenProps<'Prices'>): ReactNode {
  const product = useRead(loadProduct, route.params.id);
  if (product === undefined) return null;
  return product ? <ProductPrices product={product} /> : <GoToToday />;
}
