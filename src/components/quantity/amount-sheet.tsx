import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '@/domain/amounts/quantity';
import { helpingOf, type Helping } from '@/domain/diary/entry';
import type { Food } from '@/domain/food/food';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { priceLine } from '../format/food-text';
import { useFormat } from '../format/use-format';
import { QuantityFields } from './quantity-fields';
import { useQuantityDraft } from './use-quantity-draft';

interface Props {
  readonly food: Food;
  /** By default one serving. */
  readonly initial?: Quantity | null;
  readonly confirmLabel: string;
  readonly error?: string | null;
  readonly onConfirm: (quantity: Quantity) => void;
  readonly onRemove?: () => void;
  readonly onClose: () => void;
  /** More lines, under the figures of the amount in the field. */
  readonly children?: (helping: Helping | null) => ReactNode;
}

/** Asks how much of a food, and shows what that costs and holds. */
export function AmountSheet({
  food,
  initial,
  confirmLabel,
  error,
  onConfirm,
  onRemove,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const draft = useQuantityDraft(food, initial);
  const helping = draft.quantity && helpingOf(food, draft.quantity);
  const submit = (): void => draft.submit(onConfirm);
  return (
    <Sheet
      title={food.name}
      subtitle={priceLine(food, format, t)}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Row>
            {onRemove && <Button kind="danger" label={t('diary.quantity.remove')} onPress={onRemove} />}
            <Button grow label={confirmLabel} onPress={submit} />
          </Row>
        </>
      }
    >
      <QuantityFields draft={draft} helping={helping} onSubmit={submit} />
      {children?.(helping)}
    </Sheet>
  );
}
