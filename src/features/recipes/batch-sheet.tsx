import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { SpreadSheet } from '@/components/planning/spread-sheet';
import { LogSheet } from '@/components/quantity/log-sheet';
import { useToday } from '@/components/store/use-today';
import { useSave, useUndoToast } from '@/components/store/use-write';
import { milli } from '@/domain/amounts/quantity';
import type { Slot } from '@/domain/diary/meal';
import { batchChoice, costOfPart, nextHelpingOf, type Batch, type BatchEnding } from '@/domain/recipes/batch';
import { endBatch, reopenBatch } from '@/store/recipes/batch-commands';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { remainsText } from './recipe-text';
import { useSlotNow } from './use-slot-now';

export function BatchSheet({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const slotNow = useSlotNow();
  const undoToast = useUndoToast();
  const { save, error } = useSave();
  const [slot, setSlot] = useState<Slot | null>(null);
  const [isSpreading, setSpreading] = useState(false);
  const { id, food, cookedDay, leftMilli, plannedMilli } = batch;
  const worth = costOfPart(food, milli(leftMilli + plannedMilli));

  const end = (ending: BatchEnding): void =>
    save(
      (tx) => endBatch(tx, id, ending),
      (unplanned) => {
        const said = unplanned.before.length > 0 ? (`${ending}WithPlans` as const) : ending;
        undoToast(t(`recipes.batch.${said}`, { name: food.name }), (tx) => reopenBatch(tx, id, unplanned));
        onClose();
      },
    );

  return (
    <Sheet
      title={food.name}
      subtitle={t('recipes.batch.cookedOn', { day: format.nearDay(cookedDay, today) })}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button label={t('recipes.batch.log')} onPress={() => setSlot(slotNow())} />
          {leftMilli > 0 && (
            <Button
              kind="tonal"
              icon={CalendarDays}
              label={t('recipes.batch.spread')}
              onPress={() => setSpreading(true)}
            />
          )}
          <Button
            kind="tonal"
            icon={Check}
            label={t('recipes.batch.finish')}
            onPress={() => end('finished')}
          />
          <Button
            kind="danger"
            icon={Trash}
            label={t('recipes.batch.throwAway')}
            onPress={() => end('thrownAway')}
          />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="strong">{remainsText(batch, format, t)}</Text>
        {worth !== null && (
          <Text tone="quiet">{t('recipes.batch.worth', { cost: format.money(worth) })}</Text>
        )}
      </Column>
      {isSpreading && <SpreadSheet batch={batch} onClose={onClose} />}
      {slot && (
        <LogSheet
          choice={batchChoice(batch)}
          slot={slot}
          initial={nextHelpingOf(batch)}
          onLogged={onClose}
          onClose={() => setSlot(null)}
        />
      )}
    </Sheet>
  );
}
