import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { useRead } from '@/components/store/use-read';
import { useSave, useUndoToast } from '@/components/store/use-write';
import type { Entry } from '@/domain/diary/entry';
import { foldText } from '@/domain/text/fold';
import { parseName } from '@/domain/text/name';
import { deleteSavedMeal, loadSavedMeals, saveMeal } from '@/store/diary/saved-meals';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

interface Props {
  readonly entries: readonly Entry[];
  readonly onClose: () => void;
  readonly onSaved: () => void;
}

export function SaveMealSheet({ entries, onClose, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const undoToast = useUndoToast();
  const { save, error } = useSave();
  const others = useRead(loadSavedMeals);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function submit(): void {
    const name = parseName(text);
    if (!name.ok) return setProblem(format.problem(name.problem));
    if (others?.some((other) => foldText(other.name) === foldText(name.value)))
      return setProblem(t('diary.savedMeals.nameTaken'));
    setProblem(null);
    save(
      (tx) => saveMeal(tx, name.value, entries),
      (id) => {
        undoToast(t('diary.savedMeals.saved', { name: name.value }), (tx) => deleteSavedMeal(tx, id));
        onSaved();
      },
    );
  }

  return (
    <Sheet
      title={t('diary.savedMeals.save')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Field
        autoFocus
        label={t('common.name')}
        hint={t('diary.savedMeals.hint')}
        value={text}
        error={problem ?? error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
