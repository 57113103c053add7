import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '@/domain/text/fold';
import { deviceCurrency } from '@/platform/locale';
import { beginErase, finishErase } from '@/store/erase/erase';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Spinner } from '@/ui/spinner';
import { useToast } from '@/ui/toast';
import { useServices } from '../store/services';
import { failureText } from '../store/use-write';

function EraseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store, device } = useServices();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [isWrong, setWrong] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [isErasing, setErasing] = useState(false);
  const isBusy = useRef(false);
  // Erasing resets the language, and the word must not change under someone who has to try again.
  const [word] = useState(() => t('storage.erase.word'));

  async function erase(): Promise<void> {
    if (foldText(typed.trim()) !== foldText(word)) return setWrong(true);
    if (isBusy.current) return;
    isBusy.current = true;
    setErasing(true);
    setError(null);
    let hasBegun = false;
    try {
      await store.write((tx) => beginErase(tx, deviceCurrency()));
      hasBegun = true;
      await finishErase(store, device);
      toast({ text: t('storage.erase.done') });
      onClose();
    } catch (failure) {
      setError(hasBegun ? t('storage.erase.unfinished') : failureText(failure, t));
      setErasing(false);
      isBusy.current = false;
    }
  }

  return (
    <ConfirmSheet
      destructive
      title={t('storage.erase.title')}
      text={t('storage.erase.text')}
      confirmLabel={t('storage.erase.confirm')}
      error={error}
      onConfirm={erase}
      onCancel={isErasing ? () => {} : onClose}
    >
      {isErasing ? (
        <Spinner label={t('storage.erase.working')} />
      ) : (
        <Field
          label={t('storage.erase.field', { word })}
          autoCapitalize="characters"
          value={typed}
          error={isWrong ? t('storage.erase.wrongWord', { word }) : null}
          onChangeText={(text) => {
            setTyped(text);
            setWrong(false);
          }}
          onSubmitEditing={erase}
        />
      )}
    </ConfirmSheet>
  );
}

/** For a card of rows. */
export function EraseRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        tone="danger"
        title={t('storage.erase.row')}
        leading={<Icon shape={Trash} tone="danger" />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <EraseSheet onClose={() => setOpen(false)} />}
    </>
  );
}
