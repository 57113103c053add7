import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/components/store/use-read';
import type { Purchase } from '@/domain/shopping/purchase';
import { loadFirstPrices, pricedProductIds } from '@/store/shopping/first-prices';
import { SwitchRow } from '@/ui/switch-row';

export interface FirstPriceOffer {
  /** Render it in the form. It is empty where no entry would gain a price. */
  readonly question: ReactNode;
  /** The products whose unpriced entries are to be priced. */
  readonly productIds: readonly string[];
}

/** A product's first price offers to price its entries. A basket asks once, for all of them. */
export function useFirstPrices(purchases: readonly Purchase[]): FirstPriceOffer {
  const { t } = useTranslation();
  const first = useRead(loadFirstPrices, pricedProductIds(purchases));
  const [wanted, setWanted] = useState(true);
  if (!first?.entries) return { question: null, productIds: [] };
  return {
    productIds: wanted ? first.productIds : [],
    question: (
      <SwitchRow
        label={t('shopping.trip.priceEntries', { count: first.entries })}
        note={t('shopping.trip.priceEntriesNote')}
        value={wanted}
        onChange={setWanted}
      />
    ),
  };
}
