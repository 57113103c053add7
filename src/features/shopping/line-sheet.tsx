import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { soldAmountText } from '@/components/prices/price-text';
import { useSave, useUndoToast } from '@/components/store/use-write';
import type { Milli } from '@/domain/amounts/quantity';
import { isShort, shortMilliOf, type ListLine } from '@/domain/shopping/shopping-list';
import { spokenAmount } from '@/domain/stock/shelf-measures';
import { coverAtHome, editLine, removeLine, restoreItems } from '@/store/shopping/list-commands';
import { undoStockCorrection } from '@/store/stock/stock-commands';
import { Button } from '@/ui/button';
import { PurchaseSheet } from './purchase-sheet';

interface Props {
  readonly line: ListLine;
  readonly onClose: () => void;
}

/** Corrects a line of the list in place, and says why it is there. */
export function LineSheet({ line, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error } = useSave();
  const undoToast = useUndoToast();
  const { product, name, plannedMilli, atHomeMilli } = line;
  const amountText = (amountMilli: Milli): string =>
    product ? soldAmountText(product.food, spokenAmount(product.food, amountMilli), format, t) : '';
  const why = t(atHomeMilli > 0 ? 'shopping.item.needsAndHas' : 'shopping.item.needs', {
    planned: amountText(plannedMilli),
    atHome: amountText(atHomeMilli),
  });

  const remove = (): void =>
    save(
      (tx) => removeLine(tx, line.key),
      (rows) => {
        onClose();
        undoToast(t('shopping.list.removed', { name }), (tx) => restoreItems(tx, rows));
      },
    );
  const haveIt = (): void =>
    save(
      (tx) => coverAtHome(tx, line),
      ({ rows, correctionId }) => {
        onClose();
        undoToast(t('shopping.item.hasIt', { name }), async (tx) => {
          await undoStockCorrection(tx, correctionId);
          await restoreItems(tx, rows);
        });
      },
    );

  return (
    <PurchaseSheet
      purchase={line}
      product={product}
      subtitle={plannedMilli > 0 ? why : undefined}
      shortMilli={isShort(line) ? shortMilliOf(line) : 0}
      error={error}
      onSave={(edited) => save((tx) => editLine(tx, line, edited), onClose)}
      onClose={onClose}
    >
      {isShort(line) ? (
        <Button kind="plain" label={t('shopping.item.haveIt')} onPress={haveIt} />
      ) : (
        <Button kind="plain" label={t('shopping.item.remove')} onPress={remove} />
      )}
    </PurchaseSheet>
  );
}
