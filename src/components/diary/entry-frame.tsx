import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/diary/entry';
import type { Tx } from '@/store/db/store';
import { deleteEntries, updateEntry, type EntryChange } from '@/store/diary/entry-commands';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { useSave } from '../store/use-write';
import { CopySheet } from './copy-sheet';
import { nameOf } from './helping-text';
import { MealChoices } from './meal-choices';
import { useEntryToast } from './use-entry-change';

interface Props {
  readonly entry: Entry;
  readonly subtitle?: string;
  /** Hands over the entry as its fields have it, unless one of them is wrong. */
  readonly collect: (onValid: (edited: Entry) => void) => void;
  readonly onClose: () => void;
  /** `keepEdits` saves what has been changed so far, ahead of a step that works on the stored entry. */
  readonly children: (submit: () => void, keepEdits: (next: () => void) => void) => ReactNode;
}

/** What Edit Entry has for every kind of entry: its meal, the eating-out flag, copying, Save and Delete. */
export function EntryFrame({ entry, subtitle, collect, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const entryToast = useEntryToast();
  const { save, error } = useSave();
  const [meal, setMeal] = useState(entry.meal);
  const [eatingOut, setEatingOut] = useState(entry.eatingOut);
  const [stored, setStored] = useState(entry);
  const [isCopying, setCopying] = useState(false);
  const name = nameOf(entry, t);

  const finish = (text: string, command: (tx: Tx) => Promise<EntryChange>): void =>
    save(command, (change) => {
      entryToast(text, change);
      onClose();
    });
  const submit = (): void =>
    collect((edited) =>
      finish(t('diary.changed', { name }), (tx) => updateEntry(tx, { ...edited, meal, eatingOut })),
    );
  const keepEdits = (next: () => void): void =>
    collect((figures) => {
      const edited = { ...figures, meal, eatingOut };
      if (JSON.stringify(edited) === JSON.stringify(stored)) return next();
      save(
        (tx) => updateEntry(tx, edited),
        (change) => {
          setStored(edited);
          entryToast(t('diary.changed', { name }), change);
          next();
        },
      );
    });
  const remove = (): void => finish(t('diary.deleted', { name }), (tx) => deleteEntries(tx, [entry.id]));

  return (
    <Sheet
      title={name}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Row>
            <Button kind="danger" label={t('common.delete')} onPress={remove} />
            <Button grow label={t('common.save')} onPress={submit} />
          </Row>
        </>
      }
    >
      {children(submit, keepEdits)}
      <Column gap="none">
        <MealChoices value={meal} onChange={setMeal} />
        <SwitchRow label={t('diary.eatingOut')} value={eatingOut} onChange={setEatingOut} />
        <ListRow
          title={t('diary.copy.open')}
          value={<Icon shape={Copy} tone="quiet" />}
          onPress={() => keepEdits(() => setCopying(true))}
        />
      </Column>
      {isCopying && (
        <CopySheet title={name} entries={[stored]} onClose={() => setCopying(false)} onDone={onClose} />
      )}
    </Sheet>
  );
}
