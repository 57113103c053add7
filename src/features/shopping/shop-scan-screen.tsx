import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { useGo } from '@/components/navigation/use-go';
import { useSavedProduct } from '@/components/products/use-saved-product';
import { ProductScanner } from '@/components/scanner/product-scanner';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { useAct } from '@/components/store/use-write';
import type { Product } from '@/domain/food/product';
import type { ListLine } from '@/domain/shopping/shopping-list';
import { putInBasket } from '@/store/shopping/list-commands';
import { loadShoppingList } from '@/store/shopping/list-queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useIsShort } from '@/ui/room';
import { Text } from '@/ui/text';
import { BasketTotal } from './basket-total';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';

/** The camera stays on from one thing to the next. Only a missing price or a weight interrupts. */
export function ShopScanScreen({ route }: ScreenProps<'ShopScan'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isShort = useIsShort();
  const act = useAct();
  const list = useRead(loadShoppingList, useToday());
  const [lastId, setLastId] = useState<string | null>(null);
  const [editing, setEditing] = useState<ListLine | null>(null);
  const take = ({ id, soldLoose }: Product): void =>
    act((tx) => putInBasket(tx, id), {
      key: id,
      onDone(line) {
        setLastId(id);
        if (soldLoose || line.priceMinor === null) setEditing(line);
      },
    });
  useSavedProduct(route.params?.savedProductId, take);

  const last = list?.lines.find(({ key }) => key === lastId);
  const footer = (
    <>
      {last ? (
        <Card rows>
          <LineRow key={last.key} line={last} onEdit={() => setEditing(last)} />
        </Card>
      ) : (
        !isShort && (
          <Text variant="note" center>
            {t('shopping.scan.hint')}
          </Text>
        )
      )}
      {list && list.lines.length > 0 && <BasketTotal list={list} />}
      <Button label={t('common.done')} onPress={() => go.toSection('Shopping')} />
    </>
  );
  return (
    <StackPage title={t('shopping.scan.title')} scroll={false} footer={footer}>
      <ProductScanner returnTo="ShopScan" paused={editing !== null} onProduct={take} />
      {editing && <LineSheet line={editing} onClose={() => setEditing(null)} />}
    </StackPage>
  );
}
