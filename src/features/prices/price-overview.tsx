import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { perMeasureText, shelfUnitText, shrunkText, soldAmountText } from '@/components/prices/price-text';
import type { PriceFacts } from '@/components/prices/use-price-facts';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import type { Product } from '@/domain/food/product';
import { cheapestOf, comparedPrices } from '@/domain/prices/price-insights';
import { loadCurrentPrices } from '@/store/prices/current-prices';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { PriceChart } from './price-chart';

interface Props {
  readonly product: Product;
  readonly facts: PriceFacts;
}

function PriceInForce({ product: { id, food }, facts }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const current = useRead(loadCurrentPrices, [id]);
  if (current === undefined) return null;
  const price = facts.history.find((recorded) => recorded.id === current.get(id)?.priceId);
  if (!price) return <Text tone="quiet">{t('shopping.prices.noneInForce')}</Text>;
  return (
    <Column gap="xs">
      <Text variant="note">{t('shopping.prices.inForce')}</Text>
      <Row wrap spread>
        <Total testID="price-in-force">{format.money(price.priceMinor)}</Total>
        {price.isOffer && <Tag tone="accent" label={t('shopping.price.offer')} />}
      </Row>
      <Text variant="note">
        {dotted(
          t('shopping.price.forPack', { amount: soldAmountText(food, price.pack, format, t) }),
          shelfUnitText(food, price, format, t),
          price.shop,
        )}
      </Text>
    </Column>
  );
}

/** What stands above the list of a product's prices. */
export function PriceOverview({ product, facts }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { history, per, shops, shrunk } = facts;
  const cheapest = cheapestOf(shops);
  return (
    <>
      <Card>
        <PriceInForce product={product} facts={facts} />
        <Notice text={shrunk && shrunkText(shrunk, format, t)} />
      </Card>
      <Card title={t('shopping.prices.perMeasure', { measure: format.measure(per, 1) })}>
        <PriceChart prices={comparedPrices(product.food, history, per)} per={per} />
      </Card>
      {shops.length > 0 && (
        <Card rows title={t('shopping.prices.shops')}>
          {shops.map((ranked) => (
            <ListRow
              key={ranked.price.id}
              testID="shop-price"
              title={ranked.price.shop ?? ''}
              note={dotted(
                ranked === cheapest && t('shopping.prices.cheapest'),
                format.nearDay(ranked.price.day, today),
                ranked.price.isOffer && t('shopping.price.offerTag'),
              )}
              value={
                <Text variant="strong" tone={ranked === cheapest ? 'accent' : 'text'}>
                  {perMeasureText(ranked.perUnit, per, format, t)}
                </Text>
              }
            />
          ))}
          {shops.length === 1 && <ListRow tone="quiet" title={t('shopping.prices.needsShops')} />}
        </Card>
      )}
    </>
  );
}
