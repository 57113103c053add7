import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { milli } from '@/domain/amounts/quantity';
import { servedQuantity } from '@/domain/recipes/batch';
import { loadOpenBatches } from '@/store/recipes/batch-queries';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

/** Cooked food is at home too. It is finished or thrown away with its recipe. */
export function Leftovers(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const batches = useRead(loadOpenBatches);
  if (!batches?.length) return null;
  return (
    <Card rows title={t('shopping.pantry.leftovers')}>
      {batches.map(({ id, food, leftMilli, plannedMilli }) => (
        <ListRow
          key={id}
          chevron
          title={food.name}
          note={format.quantity(servedQuantity(food, milli(leftMilli + plannedMilli)))}
          onPress={() => go.toSection('Recipes')}
        />
      ))}
    </Card>
  );
}
