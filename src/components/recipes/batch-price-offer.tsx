import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { potCost } from '@/domain/recipes/batch';
import { loadBatchPricing, priceBatch, undoPriceBatch } from '@/store/recipes/batch-pricing';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useFormat } from '../format/use-format';
import { useRead } from '../store/use-read';
import { useAct, useUndoToast } from '../store/use-write';

interface Props {
  readonly batchId: string;
  /** Runs before the batch is priced, and calls `next` to go on. */
  readonly first?: (next: () => void) => void;
  readonly onDone?: () => void;
}

/** Offers a batch the prices that were missing when it was cooked. It shows nothing where there are none. */
export function BatchPriceOffer({ batchId, first = (next) => next(), onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const act = useAct();
  const undoToast = useUndoToast();
  const pricing = useRead(loadBatchPricing, batchId);
  const costMinor = pricing ? potCost(pricing.priced) : null;
  if (!pricing || costMinor === null) return null;

  const { name } = pricing.priced;
  const accept = (): void =>
    act((tx) => priceBatch(tx, pricing), {
      key: batchId,
      onDone: (priced) => {
        undoToast(t('diary.changed', { name }), (tx) => undoPriceBatch(tx, priced));
        onDone?.();
      },
    });
  return (
    <Notice text={t('recipes.batch.pricesSince', { name, cost: format.money(costMinor) })}>
      <Row>
        <Chip icon={TagIcon} label={t('recipes.batch.takePrices')} onPress={() => first(accept)} />
      </Row>
    </Notice>
  );
}
