import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { SpreadSheet } from '@/components/planning/spread-sheet';
import { useRead } from '@/components/store/use-read';
import { servedQuantity, type Batch } from '@/domain/recipes/batch';
import { loadOpenBatches } from '@/store/recipes/batch-queries';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

/** Batches with something that is neither eaten nor planned. */
export function LeftoversCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const batches = useRead(loadOpenBatches)?.filter(({ leftMilli }) => leftMilli > 0) ?? [];
  const [spreading, setSpreading] = useState<Batch | null>(null);
  return (
    <>
      {batches.length > 0 && (
        <Card rows>
          {batches.map((batch) => (
            <ListRow
              key={batch.id}
              chevron
              title={t('plan.spread.title', { name: batch.food.name })}
              note={t('common.left', {
                amount: format.quantity(servedQuantity(batch.food, batch.leftMilli)),
              })}
              onPress={() => setSpreading(batch)}
            />
          ))}
        </Card>
      )}
      {spreading && <SpreadSheet batch={spreading} onClose={() => setSpreading(null)} />}
    </>
  );
}
