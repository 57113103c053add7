import { useTranslation } from 'react-i18next';
import { undoImport } from '@/store/csv/import-commands';
import type { ImportRow } from '@/store/db/schema/imports';
import { useToast } from '@/ui/toast';
import { useSave } from '../store/use-write';

export function useUndoImport(onUndone: () => void): { error: string | null; undo(record: ImportRow): void } {
  const { t } = useTranslation();
  const toast = useToast();
  const { error, save } = useSave();
  return {
    error,
    undo: (record) =>
      save(
        (tx) => undoImport(tx, record),
        (count) => {
          toast({ text: count === 0 ? t('csv.undo.done') : t('csv.undo.kept', { count }) });
          onUndone();
        },
      ),
  };
}
