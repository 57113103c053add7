import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { amountAndEnergy, briefCost, nameOf, totalsNote } from '@/components/diary/helping-text';
import { useLogging } from '@/components/diary/use-logging';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useSave, useUndoToast } from '@/components/store/use-write';
import type { Slot } from '@/domain/diary/meal';
import { totalsOf } from '@/domain/diary/totals';
import { logInSlot } from '@/store/diary/entry-commands';
import { deleteSavedMeal, saveMeal, type SavedMeal } from '@/store/diary/saved-meals';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

interface Props {
  readonly meal: SavedMeal;
  readonly slot: Slot;
  readonly onLogged: () => void;
  readonly onClose: () => void;
}

export function SavedMealSheet({ meal: { id, name, helpings }, slot, onLogged, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const logging = useLogging(slot.day, onLogged);
  const undoToast = useUndoToast();
  const { save, error } = useSave();
  const totals = totalsOf(helpings);

  const log = (): void => logging.log(t('diary.added', { name }), (tx) => logInSlot(tx, slot, helpings));
  const remove = (): void =>
    save(
      (tx) => deleteSavedMeal(tx, id),
      () => {
        undoToast(t('diary.deleted', { name }), (tx) => saveMeal(tx, name, helpings));
        onClose();
      },
    );

  return (
    <Sheet
      title={name}
      subtitle={dotted(briefCost(totals, format, t), totalsNote(totals, format, t))}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={logging.error ?? error} />
          <Row>
            <Button kind="danger" label={t('common.delete')} onPress={remove} />
            <Button grow label={t('common.add')} onPress={log} />
          </Row>
        </>
      }
    >
      <Column gap="none">
        {helpings.map((helping, index) => (
          <ListRow
            key={index}
            title={nameOf(helping, t)}
            note={amountAndEnergy(helping, format)}
            value={<CostLabel helping={helping} />}
          />
        ))}
      </Column>
    </Sheet>
  );
}
