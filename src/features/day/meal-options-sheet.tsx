import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopySheet } from '@/components/diary/copy-sheet';
import { useEntryAct } from '@/components/diary/use-entry-change';
import type { Entry } from '@/domain/diary/entry';
import type { Meal } from '@/domain/diary/meal';
import { deleteEntries } from '@/store/diary/entry-commands';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SaveMealSheet } from './save-meal-sheet';

interface Props {
  readonly meal: Meal;
  readonly entries: readonly Entry[];
  readonly onClose: () => void;
}

export function MealOptionsSheet({ meal, entries, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const act = useEntryAct();
  const [next, setNext] = useState<'copy' | 'save' | null>(null);
  const name = t(`common.meals.${meal}`);

  function remove(): void {
    act(meal, t('diary.deleted', { name }), (tx) =>
      deleteEntries(
        tx,
        entries.map(({ id }) => id),
      ),
    );
    onClose();
  }

  return (
    <Sheet title={name} subtitle={t('common.entries', { count: entries.length })} onClose={onClose}>
      <Column gap="none">
        <ListRow
          leading={<Icon shape={Copy} />}
          title={t('diary.copy.open')}
          onPress={() => setNext('copy')}
        />
        <ListRow
          leading={<Icon shape={Bookmark} />}
          title={t('diary.savedMeals.save')}
          onPress={() => setNext('save')}
        />
        <ListRow
          leading={<Icon shape={Trash} tone="danger" />}
          tone="danger"
          title={t('diary.deleteMeal')}
          onPress={remove}
        />
      </Column>
      {next === 'copy' && (
        <CopySheet title={name} entries={entries} onClose={() => setNext(null)} onDone={onClose} />
      )}
      {next === 'save' && <SaveMealSheet entries={entries} onClose={() => setNext(null)} onSaved={onClose} />}
    </Sheet>
  );
}
