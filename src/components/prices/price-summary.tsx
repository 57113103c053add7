import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/domain/food/product';
import { cheapestOf } from '@/domain/prices/price-insights';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { dotted } from '../format/formatter';
import { useFormat } from '../format/use-format';
import { useGo } from '../navigation/use-go';
import { PriceSheet } from './price-sheet';
import { perMeasureText, shrunkText } from './price-text';
import { usePriceFacts } from './use-price-facts';

/** A product's prices in a few lines, for a card on its own screen. */
export function PriceSummary({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const facts = usePriceFacts(product);
  const [updating, setUpdating] = useState(false);
  const cheapest = facts && cheapestOf(facts.shops);
  const note =
    facts &&
    dotted(
      t('shopping.prices.count', { count: facts.history.length }),
      cheapest &&
        t('shopping.prices.cheapestAt', {
          shop: cheapest.price.shop ?? '',
          price: perMeasureText(cheapest.perUnit, facts.per, format, t),
        }),
    );
  return (
    <Column>
      <ListRow
        chevron
        leading={<Icon shape={ChartLine} tone="accent" />}
        title={t('shopping.prices.history')}
        note={note}
        onPress={() => go.to('Prices', { id: product.id })}
      />
      <Notice text={facts?.shrunk && shrunkText(facts.shrunk, format, t)} />
      <Button kind="tonal" label={t('shopping.price.update')} onPress={() => setUpdating(true)} />
      {updating && <PriceSheet product={product} onClose={() => setUpdating(false)} />}
    </Column>
  );
}
