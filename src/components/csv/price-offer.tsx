import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadNewlyPriced } from '@/store/csv/newly-priced';
import type { ImportRow } from '@/store/db/schema/imports';
import { priceEntriesOf } from '@/store/shopping/first-prices';
import { Button } from '@/ui/button';
import { useEntryAct } from '../diary/use-entry-change';
import { useRead } from '../store/use-read';

/** A price list can give products their first price, and like any first price that offers to price their entries. */
export function PriceOffer({ record }: { record: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const act = useEntryAct();
  const priced = useRead(loadNewlyPriced, record);
  if (!priced?.entries) return null;
  const count = priced.entries;
  return (
    <Button
      kind="tonal"
      label={t('shopping.trip.priceEntries', { count })}
      onPress={() =>
        act(record.id, t('products.mend.price.done', { count }), (tx) =>
          priceEntriesOf(tx, priced.productIds),
        )
      }
    />
  );
}
