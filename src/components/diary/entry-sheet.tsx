import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withQuantity } from '@/domain/diary/edited-entry';
import { foodToRecompute, recomputed, withPriceOf, type Entry } from '@/domain/diary/entry';
import type { Food, FoodRef } from '@/domain/food/food';
import type { Db } from '@/store/db/store';
import { loadCurrentFoods } from '@/store/foods/current-foods';
import { loadProduct } from '@/store/products/product-queries';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';
import { priceLine } from '../format/food-text';
import { UNKNOWN } from '../format/formatter';
import { useFormat } from '../format/use-format';
import { PriceSheet } from '../prices/price-sheet';
import { QuantityFields } from '../quantity/quantity-fields';
import { useQuantityDraft } from '../quantity/use-quantity-draft';
import { BatchPriceOffer } from '../recipes/batch-price-offer';
import { useRead } from '../store/use-read';
import { EntryFrame } from './entry-frame';
import { FiguresFields, useFiguresDraft } from './figures-fields';

interface Props {
  readonly entry: Entry;
  readonly onClose: () => void;
}

async function loadCurrentFood(db: Db, source: FoodRef | null): Promise<{ current: Food | undefined }> {
  return { current: (await loadCurrentFoods(db, [source]))(source) };
}

function FoodEntry({
  entry,
  logged,
  current,
  onClose,
}: Props & { logged: Food; current: Food | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const product = useRead(loadProduct, entry.source?.id ?? '');
  const food = foodToRecompute(entry, current) ?? logged;
  const draft = useQuantityDraft(food, entry.quantity);
  const [keepsPrice, setKeepsPrice] = useState(false);
  const [takesPrice, setTakesPrice] = useState(false);
  const [isPricing, setPricing] = useState(false);

  const repriced = recomputed(entry, withPriceOf(logged, food));
  const canTakePrice = repriced.costMinor !== null && repriced.costMinor !== entry.costMinor;
  const edit = draft.quantity && withQuantity(takesPrice ? repriced : entry, draft.quantity, current);
  const shown = edit && ((keepsPrice && edit.atLoggedPrice) || edit.edited);
  const costOf = ({ costMinor }: Entry): string => (costMinor === null ? UNKNOWN : format.money(costMinor));

  return (
    <EntryFrame
      entry={entry}
      subtitle={priceLine(shown?.food ?? logged, format, t)}
      collect={(onValid) => draft.submit(() => shown && onValid(shown))}
      onClose={onClose}
    >
      {(submit, keepEdits) => (
        <>
          <QuantityFields draft={draft} helping={shown} onSubmit={submit} />
          {edit?.atLoggedPrice && (
            <Column gap="none">
              <Notice
                text={t('diary.quantity.priceChanged', {
                  now: costOf(edit.edited),
                  then: costOf(edit.atLoggedPrice),
                })}
              />
              <SwitchRow
                label={t('diary.quantity.keepLoggedPrice')}
                value={keepsPrice}
                onChange={setKeepsPrice}
              />
            </Column>
          )}
          {canTakePrice && !edit?.atLoggedPrice && !isPricing && (
            <SwitchRow
              label={t('diary.quantity.useTodaysPrice')}
              value={takesPrice}
              onChange={setTakesPrice}
            />
          )}
          {entry.costMinor === null && product?.food.priceMinor === null && (
            <Button
              kind="tonal"
              icon={TagIcon}
              label={t('diary.quantity.addPrice')}
              onPress={() => keepEdits(() => setPricing(true))}
            />
          )}
          {entry.source?.kind === 'batch' && (
            <BatchPriceOffer batchId={entry.source.id} first={keepEdits} onDone={onClose} />
          )}
          {isPricing && product && (
            <PriceSheet product={product} entry={entry} onClose={() => setPricing(false)} onSaved={onClose} />
          )}
        </>
      )}
    </EntryFrame>
  );
}

function FiguresEntry({ entry, onClose }: Props): ReactNode {
  const format = useFormat();
  const draft = useFiguresDraft(entry);
  return (
    <EntryFrame
      entry={entry}
      subtitle={entry.quantity ? format.quantity(entry.quantity) : undefined}
      collect={(onValid) => draft.submit((figures) => onValid({ ...entry, ...figures }))}
      onClose={onClose}
    >
      {(submit) => <FiguresFields autoFocus draft={draft} onSubmit={submit} />}
    </EntryFrame>
  );
}

/** Edit Entry. A quick add or an imported row has no food to scale, so its figures are edited directly. */
export function EntrySheet({ entry, onClose }: Props): ReactNode {
  const found = useRead(loadCurrentFood, entry.source);
  if (entry.food === null) return <FiguresEntry entry={entry} onClose={onClose} />;
  return found && <FoodEntry entry={entry} logged={entry.food} current={found.current} onClose={onClose} />;
}
