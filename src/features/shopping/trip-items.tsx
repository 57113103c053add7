import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { ProductPicker } from '@/components/prices/product-picker';
import { useRead } from '@/components/store/use-read';
import { basketTotal, paidFor } from '@/domain/shopping/purchase';
import { loadProducts } from '@/store/products/product-queries';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { PurchaseSheet } from './purchase-sheet';
import { boughtText, paidText } from './purchase-text';
import type { TripItems } from './use-trip-items';

interface Props {
  readonly items: TripItems;
  readonly scanning: boolean;
  readonly onScanning: (scanning: boolean) => void;
}

/** What was bought on a trip, and the ways to add to it. */
export function TripItemsCard({ items, scanning, onScanning }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { purchases, open } = items;
  const [searching, setSearching] = useState(false);
  const products = useRead(
    loadProducts,
    purchases.flatMap(({ productId }) => productId ?? []),
  );

  const itemSheet = open && (
    <PurchaseSheet
      purchase={open.purchase}
      product={open.product}
      onSave={items.settle}
      onClose={() => items.edit(null)}
    >
      {open.index < purchases.length && (
        <Button kind="plain" label={t('shopping.item.remove')} onPress={() => items.settle(null)} />
      )}
    </PurchaseSheet>
  );
  const total = purchases.length > 0 && format.money(basketTotal(purchases).totalMinor);
  return (
    <>
      <Card title={t('shopping.trip.bought')} aside={total && <Text variant="heading">{total}</Text>}>
        {purchases.length > 0 && (
          <Column gap="none">
            {purchases.map((purchase, index) => {
              const product = products?.find(({ id }) => id === purchase.productId) ?? null;
              const paid = paidText(purchase, format, t);
              return (
                <ListRow
                  key={index}
                  testID="trip-item"
                  title={purchase.name}
                  note={dotted(
                    boughtText(purchase, product?.food, format, t),
                    purchase.isOffer && t('shopping.price.offerTag'),
                  )}
                  value={paidFor(purchase) === null ? <Tag label={paid} /> : paid}
                  onPress={() => items.edit({ index, purchase, product })}
                />
              );
            })}
          </Column>
        )}
        <ButtonRow>
          <Button
            grow
            kind="tonal"
            icon={Plus}
            label={t('shopping.list.addItem')}
            onPress={() => {
              onScanning(false);
              setSearching(true);
            }}
          />
          <Button
            grow
            kind="tonal"
            icon={ScanBarcode}
            label={t(scanning ? 'shopping.trip.stopScanning' : 'shopping.list.scan')}
            onPress={() => onScanning(!scanning)}
          />
        </ButtonRow>
      </Card>
      {searching ? (
        <Sheet
          tall
          title={t('shopping.list.addItem')}
          subtitle={total ? dotted(t('shopping.trip.items', { count: purchases.length }), total) : undefined}
          onClose={() => setSearching(false)}
          footer={<Button label={t('common.done')} onPress={() => setSearching(false)} />}
        >
          <ProductPicker resetKey={purchases.length} onPick={items.addProduct} onText={items.addText} />
          {itemSheet}
        </Sheet>
      ) : (
        itemSheet
      )}
    </>
  );
}
