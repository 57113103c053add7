import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '@/domain/amounts/quantity';
import type { Slot } from '@/domain/diary/meal';
import type { FoodChoice } from '@/domain/food/food';
import { logFood } from '@/store/diary/entry-commands';
import { loadProduct } from '@/store/products/product-queries';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { useLogging } from '../diary/use-logging';
import { PriceSheet } from '../prices/price-sheet';
import { useRead } from '../store/use-read';
import { AmountSheet } from './amount-sheet';
import { BudgetAfter } from './budget-after';

interface Props {
  readonly choice: FoodChoice;
  readonly slot: Slot;
  readonly initial?: Quantity | null;
  readonly onClose: () => void;
  /** Called in place of `onClose` once the entry is logged. */
  readonly onLogged?: () => void;
}

/** The quantity sheet: logs an amount of a food in a slot. */
export function LogSheet({
  choice,
  slot: askedSlot,
  initial,
  onClose,
  onLogged = onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  // Midnight may pass while the sheet is open.
  const [slot] = useState(askedSlot);
  const { log, error } = useLogging(slot.day, onLogged);
  const [isPricing, setPricing] = useState(false);
  const { origin } = choice;
  const product = useRead(loadProduct, origin.id);
  const food = product?.food ?? choice.food;

  const add = (quantity: Quantity): void =>
    log(t('diary.added', { name: food.name }), (tx) => logFood(tx, slot, { origin, food }, quantity));

  return (
    <AmountSheet
      food={food}
      initial={initial}
      confirmLabel={t('common.add')}
      error={error}
      onConfirm={add}
      onClose={onClose}
    >
      {(helping) => (
        <>
          <BudgetAfter day={slot.day} costMinor={helping?.costMinor ?? null} />
          {origin.kind === 'product' && (
            <Row>
              <Chip
                icon={TagIcon}
                label={t(food.priceMinor === null ? 'diary.quantity.setPrice' : 'diary.quantity.updatePrice')}
                onPress={() => setPricing(true)}
              />
            </Row>
          )}
          {isPricing && product && <PriceSheet product={product} onClose={() => setPricing(false)} />}
        </>
      )}
    </AmountSheet>
  );
}
