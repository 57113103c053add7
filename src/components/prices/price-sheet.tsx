import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/diary/entry';
import type { Product } from '@/domain/food/product';
import type { Price } from '@/domain/prices/price';
import { looksTooSmall, priceDraft, problemOf, readPriceDraft } from '@/domain/prices/price-draft';
import { parseShopName } from '@/domain/shopping/shop-name';
import type { Tx } from '@/store/db/store';
import { addPrice, undoAddPrice } from '@/store/prices/add-price';
import { correctPrice, deletePrice, restorePrice } from '@/store/prices/price-corrections';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { packPriceText } from '../format/food-text';
import { dotted } from '../format/formatter';
import { usePreferences } from '../format/use-format';
import { MendOffers } from '../products/mend-offers';
import { useToday } from '../store/use-today';
import { useSave, useUndoToast } from '../store/use-write';
import { DayChip } from './day-chip';
import { PriceFields } from './price-fields';
import { ShopChoice } from './shop-choice';

interface Props {
  readonly product: Product;
  /** A price to correct or delete. Without it, a new one is added. */
  readonly price?: Price;
  /** The unpriced entry that the price is typed for. It is priced along with it. */
  readonly entry?: Entry;
  readonly onClose: () => void;
  /** Called in place of `onClose` once the price is saved. */
  readonly onSaved?: () => void;
}

/** Typing a price and pressing Enter is all it takes. The rest is optional. */
export function PriceSheet({
  product,
  price: recorded,
  entry,
  onClose,
  onSaved = onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { format, measureSystem } = usePreferences();
  const today = useToday();
  const { save, error } = useSave();
  const undoToast = useUndoToast();
  const { food } = product;
  const [draft, setDraft] = useState(() =>
    priceDraft(recorded ?? { ...food, isOffer: false }, food.unit, format),
  );
  const [day, setDay] = useState(recorded?.day ?? today);
  const [shopName, setShopName] = useState(recorded?.shop ?? '');
  const [onlySeen, setOnlySeen] = useState(recorded?.kind === 'seen');
  const [tried, setTried] = useState(false);
  const [mending, setMending] = useState(false);
  const { price, pack } = readPriceDraft(draft, format);
  const tinyPack =
    food.pack === null && pack.ok && looksTooSmall(pack.value, measureSystem)
      ? format.quantity(pack.value)
      : null;
  const [queriedPack, setQueriedPack] = useState<string | null>(null);
  const onTrip = Boolean(recorded?.tripId);

  function submit(): void {
    setTried(true);
    const shop = parseShopName(shopName);
    if (!price.ok || !pack.ok || !shop.ok) return;
    if (tinyPack !== null && tinyPack !== queriedPack) return setQueriedPack(tinyPack);
    const kind = onlySeen ? 'seen' : 'typed';
    const typed = {
      priceMinor: price.value,
      pack: pack.value,
      isOffer: draft.isOffer,
      shop: shop.value,
      day,
      kind,
    } as const;
    const saved = (undo: (tx: Tx) => Promise<void>): void => {
      if (food.priceMinor === null && !onlySeen) setMending(true);
      else onSaved();
      undoToast(t('shopping.price.saved', { price: format.money(price.value) }), undo);
    };
    if (recorded) {
      save(
        (tx) => correctPrice(tx, { ...typed, id: recorded.id }),
        () => saved((tx) => correctPrice(tx, recorded)),
      );
    } else {
      save(
        (tx) => addPrice(tx, { ...typed, productId: product.id }, entry?.id),
        (added) => saved((tx) => undoAddPrice(tx, added)),
      );
    }
  }

  function remove(id: string): void {
    save(
      (tx) => deletePrice(tx, id),
      (row) => {
        onClose();
        if (row) undoToast(t('shopping.price.deleted'), (tx) => restorePrice(tx, row));
      },
    );
  }

  const now = packPriceText(food, format, t);
  const subtitle = recorded
    ? dotted(format.day(recorded.day, 'date'), recorded.shop)
    : now && t('shopping.price.now', { price: now });
  const note = onTrip
    ? t('shopping.price.paidOnTrip')
    : onlySeen
      ? t('shopping.price.seenNote')
      : draft.isOffer && t('shopping.price.typedOfferNote');
  const footer = (
    <>
      <Notice tone="danger" text={error} />
      {tinyPack !== null && tinyPack === queriedPack && (
        <Notice tone="warning" text={t('shopping.price.tinyPack', { amount: tinyPack })} />
      )}
      <Row>
        {recorded && <Button kind="danger" label={t('common.delete')} onPress={() => remove(recorded.id)} />}
        <Button grow label={t('common.save')} onPress={submit} />
      </Row>
    </>
  );
  return (
    <Sheet title={food.name} subtitle={subtitle ?? undefined} onClose={onClose} footer={footer}>
      <PriceFields
        autoFocus
        plain={entry !== undefined}
        product={product}
        draft={draft}
        onChange={setDraft}
        problems={{ price: tried ? problemOf(price) : null, pack: tried ? problemOf(pack) : null }}
        onSubmit={submit}
      >
        {!onTrip && (
          <Chip
            role="checkbox"
            icon={Eye}
            label={t('shopping.price.seen')}
            selected={onlySeen}
            onPress={() => setOnlySeen(!onlySeen)}
          />
        )}
      </PriceFields>
      {note && <Text variant="note">{note}</Text>}
      {!onTrip && !entry && (
        <ShopChoice value={shopName} onChange={setShopName} onSubmit={submit}>
          <DayChip value={day} onChange={setDay} />
        </ShopChoice>
      )}
      {mending && <MendOffers productId={product.id} mends={['price']} onDone={onSaved} />}
    </Sheet>
  );
}
