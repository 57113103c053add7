import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/components/store/use-read';
import { useSave } from '@/components/store/use-write';
import { countProductUses, deleteProduct } from '@/store/products/delete-product';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

interface Props {
  readonly id: string;
  readonly name: string;
  readonly onDeleted: () => void;
}

export function DeleteProduct({ id, name, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { save, error } = useSave();
  const [isAsking, setAsking] = useState(false);
  const uses = useRead(countProductUses, id);
  return (
    <>
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('products.remove.button')}
        onPress={() => setAsking(true)}
      />
      {isAsking && uses && (
        <ConfirmSheet
          destructive
          title={t('products.remove.title', { name })}
          text={
            uses.entries === 0
              ? t('products.remove.noEntries')
              : t('products.remove.entries', { count: uses.entries })
          }
          confirmLabel={t('common.delete')}
          error={error}
          onCancel={() => setAsking(false)}
          onConfirm={() =>
            save(
              (tx) => deleteProduct(tx, id),
              () => {
                setAsking(false);
                toast({ text: t('products.remove.done', { name }) });
                onDeleted();
              },
            )
          }
        >
          {uses.recipes > 0 && <Text>{t('products.remove.recipes', { count: uses.recipes })}</Text>}
          <Text tone="quiet">{t('products.remove.lost')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
