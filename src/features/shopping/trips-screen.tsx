import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { StackPage } from '@/components/navigation/stack-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { isWithin, monthOf } from '@/domain/days/day';
import { paidOn } from '@/store/shopping/shop-money';
import { loadTrips, type TripSummary } from '@/store/shopping/trip-queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Text } from '@/ui/text';
import { Total } from '@/ui/total';

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const trips = useRead(loadTrips);
  const month = monthOf(today);
  const paid = paidOn(trips?.filter(({ day }) => isWithin(day, month)) ?? []);

  const row = ({ id, day, shop, items, paidMinor, unpriced }: TripSummary): ReactNode => (
    <ListRow
      chevron
      testID="trip-row"
      title={shop ?? t('shopping.trip.unnamed')}
      note={dotted(
        format.nearDay(day, today),
        items > 0 ? t('shopping.trip.items', { count: items }) : t('shopping.trip.totalOnly'),
        unpriced > 0 && t('shopping.unpriced', { count: unpriced }),
      )}
      value={format.money(paidMinor)}
      onPress={() => go.to('Trip', { id })}
    />
  );
  const header = trips?.length ? (
    <Card>
      <Column gap="xs">
        <Text variant="note">{t('shopping.trip.paidThisMonth', { month: format.day(today, 'month') })}</Text>
        <Total testID="trips-total">{format.money(paid.totalMinor)}</Total>
        {paid.unpriced > 0 && <Text variant="note">{t('shopping.unpriced', { count: paid.unpriced })}</Text>}
        <Text variant="note">{t('shopping.trip.apart')}</Text>
      </Column>
    </Card>
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('shopping.trip.emptyTitle')}
      text={t('shopping.trip.emptyText')}
    />
  );
  return (
    <StackPage
      title={t('shopping.trip.list')}
      scroll={false}
      footer={<Button label={t('shopping.trip.record')} onPress={() => go.to('Trip')} />}
    >
      {trips && <LongList items={trips} keyOf={({ id }) => id} renderItem={row} header={header} />}
    </StackPage>
  );
}
