import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMendOffers, mendEntries, type Mend } from '@/store/products/past-entries';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useEntryToast } from '../diary/use-entry-change';
import { useRead } from '../store/use-read';
import { useSave } from '../store/use-write';

interface Props {
  readonly productId: string;
  /** "price" after a first price, and "nutrients" after they were changed. */
  readonly mends: readonly Mend[];
  /** Called once all is answered, or at once where no entry would change. */
  readonly onDone: () => void;
}

/** Offers to carry a change of a product over to its past entries. Mount it once the change is saved. */
export function MendOffers({ productId, mends, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { save, error } = useSave();
  const entryToast = useEntryToast();
  const offers = useRead(loadMendOffers, productId, mends);
  const [answered, setAnswered] = useState<readonly Mend[]>([]);
  const offer = offers?.find(({ mend }) => !answered.includes(mend));
  const isDone = offers !== undefined && offer === undefined;
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) finish();
  }, [isDone]);
  if (offer === undefined) return null;

  const { mend, count } = offer;
  const answer = (): void => setAnswered([...answered, mend]);
  return (
    <ConfirmSheet
      title={t(`products.mend.${mend}.title`)}
      text={t(`products.mend.${mend}.text`, { count })}
      confirmLabel={t(`products.mend.${mend}.accept`, { count })}
      cancelLabel={t('products.mend.decline')}
      error={error}
      onCancel={answer}
      onConfirm={() =>
        save(
          (tx) => mendEntries(tx, productId, mend),
          (change) => {
            entryToast(t(`products.mend.${mend}.done`, { count }), change);
            answer();
          },
        )
      }
    />
  );
}
