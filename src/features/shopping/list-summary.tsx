import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { useAct } from '@/components/store/use-write';
import { chooseForList } from '@/store/shopping/list-commands';
import type { StoredList } from '@/store/shopping/list-queries';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';
import { namesText } from './purchase-text';

/** The total, and the shop whose prices it is in. */
export function ListSummary({ list }: { list: StoredList }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const act = useAct();
  const { covers, lines, shop, unpriced } = list;
  const toBuy = lines.filter(({ ticked }) => !ticked).length;
  const shops = [...new Set([...list.shops.map((total) => total.shop), shop ?? ''])].filter(Boolean).sort();
  const rival = list.shops.find((total) => total.shop !== shop && total.totalMinor !== list.totalMinor);
  const days =
    covers && [...new Set([covers.from, covers.to])].map((day) => format.day(day, 'dayMonth')).join(' – ');
  return (
    <Card>
      <Column gap="xs">
        <Text variant="note">{days ? t('shopping.list.covers', { days }) : t('shopping.list.byHand')}</Text>
        <Row wrap spread>
          <Total testID="list-total">{format.money(list.totalMinor)}</Total>
          <Text variant="note">
            {toBuy > 0 ? t('shopping.list.toBuy', { count: toBuy }) : t('shopping.list.allTicked')}
          </Text>
        </Row>
        {unpriced.length > 0 && (
          <Text variant="note">{t('shopping.noPriceFor', { names: namesText(unpriced, t) })}</Text>
        )}
        {rival && (
          <Text variant="note">
            {t(rival.guessed.length > 0 ? 'shopping.list.elsewhereAbout' : 'shopping.list.elsewhere', {
              shop: rival.shop,
              total: format.money(rival.totalMinor),
            })}
          </Text>
        )}
        {shops.length > 0 && (
          <Choices
            label={t('shopping.list.pricesAt')}
            options={['', ...shops]}
            labelOf={(name) => name || t('shopping.list.lastPrices')}
            value={shop ?? ''}
            onChange={(name) => act((tx) => chooseForList(tx, { shop: name || null }))}
          />
        )}
      </Column>
    </Card>
  );
}
