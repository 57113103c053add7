import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { soldAmountText } from '@/components/prices/price-text';
import { ShelfAmountField } from '@/components/prices/shelf-amount-field';
import { useSave, useUndoToast } from '@/components/store/use-write';
import { amountDraft, problemOf, readAmount, type AmountDraft } from '@/domain/prices/price-draft';
import { spokenAmount } from '@/domain/stock/shelf-measures';
import type { Tx } from '@/store/db/store';
import { addProductToList } from '@/store/shopping/list-commands';
import type { PantryItem } from '@/store/stock/pantry';
import { markUsedUp, setAmountLeft, throwAway, undoStockCorrection } from '@/store/stock/stock-commands';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

interface Props {
  /** With an amount of 0, it is being added. */
  readonly item: PantryItem;
  readonly onSaved: () => void;
  readonly onClose: () => void;
}

/** The three corrections. The amount starts as all there is, so throwing it all away is one tap. */
export function StockSheet({
  item: { product, amountMilli, worthMinor },
  onSaved,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error } = useSave();
  const toast = useToast();
  const undoToast = useUndoToast();
  const { id, food } = product;
  const { name } = food;
  const all = amountMilli > 0 ? spokenAmount(food, amountMilli) : null;
  const [initial] = useState<AmountDraft>(() => {
    const start = all ?? food.pack;
    return start ? amountDraft(start, format.marks) : { count: '', measure: food.unit };
  });
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const amount = readAmount(draft, format.marks);

  function correct(text: string, command: (tx: Tx) => Promise<string>): void {
    save(command, (correctionId) => {
      onSaved();
      undoToast(text, (tx) => undoStockCorrection(tx, correctionId));
    });
  }

  const usedUp = (): void => correct(t('shopping.pantry.wasUsedUp', { name }), (tx) => markUsedUp(tx, id));

  function left(): void {
    if (problemOf(amount) === 'zero' && all) return usedUp();
    setTried(true);
    if (!amount.ok) return;
    const text = t('shopping.pantry.nowLeft', { name, amount: format.quantity(amount.value) });
    correct(text, (tx) => setAmountLeft(tx, id, amount.value));
  }

  function thrownAway(): void {
    setTried(true);
    if (!amount.ok) return;
    // The field shows a rounded amount, which must not leave a crumb behind.
    const isAll = draft.count === initial.count && draft.measure === initial.measure;
    const text = t('shopping.pantry.wasThrownAway', { name, amount: format.quantity(amount.value) });
    correct(text, (tx) => throwAway(tx, id, isAll ? undefined : amount.value));
  }

  const buyMore = (): void =>
    save(
      (tx) => addProductToList(tx, id),
      () => {
        onSaved();
        toast({ text: t('shopping.list.added', { names: name }) });
      },
    );

  const subtitle =
    all &&
    dotted(
      t('shopping.pantry.atHome', { amount: soldAmountText(food, all, format, t) }),
      worthMinor !== null && format.money(worthMinor),
    );
  const footer = (
    <>
      <Notice tone="danger" text={error} />
      {all && (
        <ButtonRow>
          <Button grow kind="tonal" label={t('shopping.pantry.usedUp')} onPress={usedUp} />
          <Button grow kind="tonal" label={t('shopping.pantry.thrownAway')} onPress={thrownAway} />
        </ButtonRow>
      )}
      <Button label={t(all ? 'shopping.pantry.left' : 'common.add')} onPress={left} />
    </>
  );
  return (
    <Sheet title={name} subtitle={subtitle ?? undefined} onClose={onClose} footer={footer}>
      <ShelfAmountField
        large
        autoFocus
        label={t('shopping.pantry.amount')}
        food={food}
        value={draft}
        problem={tried ? problemOf(amount) : null}
        onChange={setDraft}
        onSubmitEditing={left}
      />
      {all && <Button kind="plain" label={t('shopping.pantry.buyMore')} onPress={buyMore} />}
    </Sheet>
  );
}
