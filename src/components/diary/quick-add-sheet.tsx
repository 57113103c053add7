import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { freeHelping } from '@/domain/diary/entry';
import { NO_FIGURES } from '@/domain/diary/figures-draft';
import type { Slot } from '@/domain/diary/meal';
import { logInSlot } from '@/store/diary/entry-commands';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { useFormat } from '../format/use-format';
import { useToday } from '../store/use-today';
import { FiguresFields, useFiguresDraft } from './figures-fields';
import { nameOf } from './helping-text';
import { MealChoices } from './meal-choices';
import { useLogging } from './use-logging';

interface Props {
  readonly slot: Slot;
  readonly onClose: () => void;
  /** Called in place of `onClose` once the entry is logged. */
  readonly onLogged?: () => void;
}

/** For eating out: an entry of figures alone, with no product made. */
export function QuickAddSheet({ slot, onClose, onLogged = onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { log, error } = useLogging(slot.day, onLogged);
  const draft = useFiguresDraft(NO_FIGURES);
  const [meal, setMeal] = useState(slot.meal);
  const [eatingOut, setEatingOut] = useState(true);
  const submit = (): void =>
    draft.submit((figures) => {
      const name =
        figures.name || (figures.costMinor === null ? nameOf(figures, t) : format.money(figures.costMinor));
      log(t('diary.added', { name }), (tx) =>
        logInSlot(tx, { day: slot.day, meal }, [freeHelping({ ...figures, eatingOut })]),
      );
    });
  return (
    <Sheet
      title={t('diary.quickAdd')}
      subtitle={slot.day === today ? undefined : format.nearDay(slot.day, today)}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button label={t('common.add')} onPress={submit} />
        </>
      }
    >
      <FiguresFields autoFocus draft={draft} onSubmit={submit} />
      <Column gap="none">
        <MealChoices value={meal} onChange={setMeal} />
        <SwitchRow label={t('diary.eatingOut')} value={eatingOut} onChange={setEatingOut} />
      </Column>
    </Sheet>
  );
}
