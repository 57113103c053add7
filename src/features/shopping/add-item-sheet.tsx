import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductPicker } from '@/components/prices/product-picker';
import { failureText } from '@/components/store/use-write';
import { useServices } from '@/components/store/services';
import { packsFor } from '@/domain/shopping/amount-to-buy';
import type { Tx } from '@/store/db/store';
import { addProductToList, addTextToList } from '@/store/shopping/list-commands';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { namesText } from './purchase-text';

/** Stays open, since things are thought of in bunches. */
export function AddItemSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const [added, setAdded] = useState<readonly string[]>([]);
  const [error, setError] = useState<string | null>(null);

  function add(name: string, command: (tx: Tx) => Promise<void>): void {
    setError(null);
    store.write(command).then(
      () => setAdded((names) => [name, ...names]),
      (failure: unknown) => setError(failureText(failure, t)),
    );
  }

  const footer = (
    <>
      <Notice tone="danger" text={error} />
      <Notice text={added.length > 0 ? t('shopping.list.added', { names: namesText(added, t) }) : null} />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet tall title={t('shopping.list.addItem')} onClose={onClose} footer={footer}>
      <ProductPicker
        resetKey={added.length}
        onPick={({ id, food }, typed) =>
          add(food.name, (tx) => addProductToList(tx, id, packsFor(food, typed)))
        }
        onText={(name) => add(name, (tx) => addTextToList(tx, name))}
      />
    </Sheet>
  );
}
