import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { PriceFields } from '@/components/prices/price-fields';
import { unitOf } from '@/domain/amounts/measures';
import type { Product } from '@/domain/food/product';
import { orBlank } from '@/domain/numbers/decimal';
import { accept } from '@/domain/numbers/parsed';
import {
  amountDraft,
  priceDraft,
  problemOf,
  readAmount,
  readPriceDraft,
  type AmountDraft,
} from '@/domain/prices/price-draft';
import { amountToBuy } from '@/domain/shopping/amount-to-buy';
import { paidFor, type BoughtMeasure, type Purchase } from '@/domain/shopping/purchase';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { BoughtField } from './bought-field';

interface Props {
  readonly purchase: Purchase;
  readonly product: Product | null;
  readonly subtitle?: string;
  /** What the quantity has to cover, should the package turn out to be of another size. */
  readonly shortMilli?: number;
  readonly error?: string | null;
  readonly onSave: (purchase: Purchase) => void;
  readonly onClose: () => void;
  /** More things to do with it. */
  readonly children?: ReactNode;
}

/** The price and quantity of one thing on the list or on a receipt. The price may stay blank. */
export function PurchaseSheet({
  purchase,
  product,
  subtitle,
  shortMilli = 0,
  error,
  onSave,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(() => priceDraft(purchase, product?.food.unit ?? 'pc', format));
  const [typedAmount, setTypedAmount] = useState<AmountDraft<BoughtMeasure> | null>(null);
  const [tried, setTried] = useState(false);

  const read = readPriceDraft(draft, format);
  const price = orBlank(read.price);
  const packIsNeeded = product !== null && price.ok && price.value !== null;
  const pack = product === null ? accept(purchase.pack) : packIsNeeded ? read.pack : orBlank(read.pack);
  const size = pack.ok ? pack.value : purchase.pack;

  const suggested = (soldLoose: boolean): AmountDraft<BoughtMeasure> =>
    amountDraft(
      product
        ? amountToBuy({ ...product, soldLoose }, size, shortMilli, shortMilli > 0 ? 0 : 1)
        : purchase.quantity,
      format.marks,
    );
  const fitsPack = ({ measure }: AmountDraft<BoughtMeasure>): boolean =>
    measure === 'package' || size === null || unitOf(measure) === unitOf(size.measure);
  const resized =
    shortMilli > 0 && (size?.count !== purchase.pack?.count || size?.measure !== purchase.pack?.measure);
  const given = typedAmount ?? (resized ? null : amountDraft(purchase.quantity, format.marks));
  const amount = given && fitsPack(given) ? given : suggested(product?.soldLoose ?? false);
  const quantity = readAmount(amount, format.marks);

  const edited: Purchase | null =
    price.ok && pack.ok && quantity.ok
      ? {
          ...purchase,
          priceMinor: price.value,
          pack: pack.value,
          quantity: quantity.value,
          isOffer: draft.isOffer,
        }
      : null;
  const total = edited && paidFor(edited);
  const isWeighed = amount.measure !== 'package';
  const mayBeWeighed =
    isWeighed || product?.soldLoose === true || size?.measure === 'kg' || size?.measure === 'lb';
  // The price of loose goods is seldom news, and their weight always is.
  const weightFirst = purchase.quantity.measure !== 'package' && purchase.priceMinor !== null;

  function submit(): void {
    setTried(true);
    if (edited) onSave(edited);
  }

  const footer = (
    <>
      <Notice tone="danger" text={error} />
      <Button
        aria-label={t('common.save')}
        label={dotted(t('common.save'), total !== null && format.money(total))}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet title={purchase.name} subtitle={subtitle} onClose={onClose} footer={footer}>
      <PriceFields
        autoFocus={!weightFirst}
        product={product}
        draft={draft}
        onChange={setDraft}
        problems={{ price: tried ? problemOf(price) : null, pack: tried ? problemOf(pack) : null }}
        onSubmit={submit}
      >
        {size && mayBeWeighed && (
          <Chip
            role="checkbox"
            icon={Weight}
            label={t('shopping.item.byWeight')}
            selected={isWeighed}
            onPress={() => setTypedAmount(suggested(!isWeighed))}
          />
        )}
      </PriceFields>
      {draft.isOffer && <Text variant="note">{t('shopping.price.offerNote')}</Text>}
      <BoughtField
        autoFocus={weightFirst}
        product={product}
        pack={size}
        value={amount}
        problem={tried ? problemOf(quantity) : null}
        onChange={setTypedAmount}
        onSubmit={submit}
      />
      {children}
    </Sheet>
  );
}
