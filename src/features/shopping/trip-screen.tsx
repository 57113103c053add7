import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { GoToToday } from '@/components/navigation/go-to-today';
import type { ScreenProps } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { useDiscardGuard } from '@/components/navigation/use-discard-guard';
import { useGo } from '@/components/navigation/use-go';
import { useSavedProduct } from '@/components/products/use-saved-product';
import { DayChip } from '@/components/prices/day-chip';
import { ShopChoice } from '@/components/prices/shop-choice';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { useSave, useUndoToast } from '@/components/store/use-write';
import { moneyField, parseMoney } from '@/domain/money/money';
import { orBlank } from '@/domain/numbers/decimal';
import type { Trip } from '@/domain/shopping/purchase';
import { parseShopName } from '@/domain/shopping/shop-name';
import { priceEntriesOf } from '@/store/shopping/first-prices';
import { deleteTrip, restoreTrip, saveTrip } from '@/store/shopping/trip-commands';
import { loadTrip } from '@/store/shopping/trip-queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { lazyPart } from '@/ui/lazy-part';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';
import { TripItemsCard } from './trip-items';
import { useFirstPrices } from './use-first-prices';
import { useTripItems } from './use-trip-items';

const ProductScanner = lazyPart(
  async () => (await import('@/components/scanner/product-scanner')).ProductScanner,
);

interface FormProps {
  readonly id?: string;
  readonly trip: Trip;
  readonly savedProductId?: string;
}

function TripForm({ id, trip, savedProductId }: FormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { save, error } = useSave();
  const toast = useToast();
  const undoToast = useUndoToast();
  const [initial] = useState({
    day: trip.day,
    shopName: trip.shop ?? '',
    receiptText: moneyField(trip.receiptMinor, format.marks, format.currency),
    purchases: trip.purchases,
  });
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const [scanning, setScanning] = useState(false);
  const items = useTripItems(initial.purchases, form.shopName, form.day);
  const { purchases } = items;
  const firstPrices = useFirstPrices(purchases);
  const guard = useDiscardGuard(form !== initial || purchases !== initial.purchases);
  useSavedProduct(savedProductId, items.addProduct);

  const receipt = orBlank(parseMoney(form.receiptText, format.marks, format.currency));
  const isEmpty = receipt.ok && receipt.value === null && purchases.length === 0;
  const receiptError = receipt.ok
    ? isEmpty && t('shopping.trip.needsSomething')
    : format.problem(receipt.problem);

  function leave(): void {
    guard.release();
    go.back();
  }

  function submit(): void {
    setTried(true);
    setScanning(false);
    const shop = parseShopName(form.shopName);
    if (!receipt.ok || !shop.ok || isEmpty) return;
    save(
      async (tx) => {
        await saveTrip(tx, { day: form.day, shop: shop.value, receiptMinor: receipt.value, purchases }, id);
        await priceEntriesOf(tx, firstPrices.productIds);
      },
      () => {
        leave();
        toast({ text: t('shopping.trip.saved') });
      },
    );
  }

  const remove = (tripId: string): void =>
    save(
      (tx) => deleteTrip(tx, tripId),
      (deleted) => {
        leave();
        if (deleted) undoToast(t('shopping.trip.deleted'), (tx) => restoreTrip(tx, deleted));
      },
    );

  return (
    <StackPage
      title={t(id ? 'shopping.trip.edit' : 'shopping.trip.record')}
      actions={id && <IconButton icon={Trash} label={t('common.delete')} onPress={() => remove(id)} />}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button label={t('common.save')} onPress={submit} />
        </>
      }
    >
      {scanning ? (
        <ProductScanner returnTo="Trip" paused={items.open !== null} onProduct={items.addProduct} />
      ) : (
        <Card>
          <Field
            large={purchases.length === 0}
            autoFocus={!id && purchases.length === 0}
            keypad="decimal"
            label={t('shopping.trip.receipt')}
            hint={t(purchases.length > 0 ? 'shopping.trip.receiptOptional' : 'shopping.trip.receiptEnough')}
            suffix={format.currency.symbol}
            value={form.receiptText}
            error={(tried && receiptError) || null}
            onChangeText={(receiptText) => setForm({ ...form, receiptText })}
            onSubmitEditing={submit}
          />

          <ShopChoice value={form.shopName} onChange={(shopName) => setForm({ ...form, shopName })}>
            <DayChip value={form.day} onChange={(day) => setForm({ ...form, day })} />
          </ShopChoice>
        </Card>
      )}
      <TripItemsCard items={items} scanning={scanning} onScanning={setScanning} />
      {firstPrices.question && <Card rows>{firstPrices.question}</Card>}
      {guard.question}
    </StackPage>
  );
}

function RecordedTrip({ id, savedProductId }: { id: string; savedProductId?: string }): ReactNode {
  const stored = useRead(loadTrip, id);
  // Deleting the trip must not turn the form into a dead link while it slides away.
  const [trip, setTrip] = useState(stored);
  if (trip === undefined && stored !== undefined) setTrip(stored);
  if (trip === undefined) return null;
  return trip ? <TripForm id={id} trip={trip} savedProductId={savedProductId} /> : <GoToToday />;
}

/** A trip with no list, as only a total, or an earlier one to correct. */
export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  const day = useToday();
  const { id, savedProductId } = route.params ?? {};
  if (id) return <RecordedTrip key={id} id={id} savedProductId={savedProductId} />;
  return (
    <TripForm trip={{ day, shop: null, receiptMinor: null, purchases: [] }} savedProductId={savedProductId} />
  );
}
