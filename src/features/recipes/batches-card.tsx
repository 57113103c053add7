import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { useEntryAct } from '@/components/diary/use-entry-change';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { BatchPriceOffer } from '@/components/recipes/batch-price-offer';
import { useToday } from '@/components/store/use-today';
import { batchChoice, nextHelpingOf, type Batch } from '@/domain/recipes/batch';
import { partOf } from '@/domain/recipes/part';
import { logFood } from '@/store/diary/entry-commands';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { BatchSheet } from './batch-sheet';
import { remainsText } from './recipe-text';
import { useSlotNow } from './use-slot-now';

function BatchRow({ batch, onOpen }: { batch: Batch; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const entryAct = useEntryAct();
  const today = useToday();
  const slotNow = useSlotNow();
  const { id, food, leftMilli } = batch;
  const { name } = food;
  const quantity = nextHelpingOf(batch);
  const log = (): void => {
    const slot = slotNow();
    entryAct(id, t('recipes.batch.logged', { name, meal: t(`common.meals.${slot.meal}`) }), (tx) =>
      logFood(tx, slot, batchChoice(batch), quantity),
    );
  };
  return (
    <ListRow
      testID="batch-row"
      title={name}
      note={dotted(remainsText(batch, format, t), format.nearDay(batch.cookedDay, today))}
      value={<CostLabel helping={partOf(food, quantity)} />}
      onPress={onOpen}
      action={
        leftMilli > 0 ? (
          <IconButton
            tonal
            icon={Plus}
            label={t('recipes.batch.logOne', { amount: format.quantity(quantity), name })}
            onPress={log}
          />
        ) : undefined
      }
    />
  );
}

/** What has been cooked and is not yet eaten up. */
export function BatchesCard({ batches }: { batches: readonly Batch[] }): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = batches.find(({ id }) => id === openId);
  return (
    <>
      <Card rows title={t('recipes.batch.title')}>
        {batches.map((batch) => (
          <BatchRow key={batch.id} batch={batch} onOpen={() => setOpenId(batch.id)} />
        ))}
        {open && <BatchSheet batch={open} onClose={() => setOpenId(null)} />}
      </Card>
      {batches.map(({ id }) => (
        <BatchPriceOffer key={id} batchId={id} />
      ))}
    </>
  );
}
