import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import type { ListLine } from '@/domain/shopping/shopping-list';
import { shareText } from '@/platform/share-text';
import { loadShoppingList, type StoredList } from '@/store/shopping/list-queries';
import { useAfterPaint } from '@/ui/after-paint';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { useToast } from '@/ui/toast';
import { AddItemSheet } from './add-item-sheet';
import { BasketTotal } from './basket-total';
import { FinishSheet } from './finish-sheet';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import { ListSummary } from './list-summary';
import { PlanReach } from './plan-reach';
import { listAsText } from './purchase-text';
import { ShopTotals } from './shop-totals';

/** The other rows follow in the next frame. */
const SCREENFUL = 10;

function ShareButton({ list }: { list: StoredList }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const share = (): Promise<unknown> =>
    shareText(listAsText(list, list.shop, format, t)).then(
      (how) => how === 'copied' && toast({ text: t('shopping.list.copied') }),
      () => toast({ text: t('shopping.list.shareFailed') }),
    );
  return <IconButton icon={Share} label={t('shopping.list.share')} onPress={share} />;
}

export function ShoppingScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const list = useRead(loadShoppingList, useToday());
  const [sheet, setSheet] = useState<'add' | 'finish' | ListLine | null>(null);
  const close = (): void => setSheet(null);
  const isPainted = useAfterPaint(list !== undefined);
  if (list === undefined) return <TabPage />;

  const hasLines = list.lines.length > 0;
  const add = { icon: Plus, label: t('shopping.list.addItem'), onPress: () => setSheet('add') };
  const scan = { icon: ScanBarcode, label: t('shopping.list.scan'), onPress: () => go.to('ShopScan') };
  const actions = (
    <>
      {hasLines && <ShareButton list={list} />}
      <IconButton icon={ReceiptText} label={t('shopping.trip.list')} onPress={() => go.to('Trips')} />
    </>
  );
  const footer = hasLines ? (
    <>
      <BasketTotal list={list} />
      <Row>
        <IconButton tonal {...add} />
        <IconButton tonal {...scan} />
        <Button grow label={t('shopping.list.finish')} onPress={() => setSheet('finish')} />
      </Row>
    </>
  ) : (
    <ButtonRow>
      <Button grow kind="tonal" {...scan} />
      <Button grow {...add} />
    </ButtonRow>
  );
  return (
    <TabPage actions={actions} footer={footer}>
      {hasLines ? (
        <>
          <ListSummary list={list} />
          <Card rows>
            {list.lines.slice(0, isPainted ? undefined : SCREENFUL).map((line) => (
              <LineRow key={line.key} line={line} onEdit={setSheet} />
            ))}
          </Card>
          <ShopTotals shops={list.shops} />
        </>
      ) : (
        <EmptyState
          icon={ShoppingBasket}
          title={t('shopping.list.emptyTitle')}
          text={t(list.covers ? 'shopping.list.coveredText' : 'shopping.list.emptyText')}
        >
          {!list.covers && (
            <Button kind="tonal" label={t('shopping.list.toPlan')} onPress={() => go.toSection('Week')} />
          )}
          <Button kind="plain" label={t('shopping.trip.record')} onPress={() => go.to('Trip')} />
        </EmptyState>
      )}
      <PlanReach list={list} />
      {sheet === 'add' && <AddItemSheet onClose={close} />}
      {sheet === 'finish' && <FinishSheet list={list} onClose={close} />}
      {sheet !== null && typeof sheet === 'object' && <LineSheet line={sheet} onClose={close} />}
    </TabPage>
  );
}
