import { useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '@/components/store/services';
import { quantityOf } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import type { Product } from '@/domain/food/product';
import type { Purchase } from '@/domain/shopping/purchase';
import { loadLikelyPurchase } from '@/store/shopping/list-queries';

/** An item whose sheet is open. A new one has the index after the last. */
export interface OpenItem {
  readonly index: number;
  readonly purchase: Purchase;
  readonly product: Product | null;
}

export interface TripItems {
  readonly purchases: readonly Purchase[];
  readonly open: OpenItem | null;
  edit(item: OpenItem | null): void;
  /** Opens the product's line, or a new one at the shop's last price. */
  addProduct(product: Product): void;
  addText(name: string): void;
  /** Closes the open item, and keeps this in its place, or nothing. */
  settle(purchase: Purchase | null): void;
}

/** The lines of a trip that is being typed. */
export function useTripItems(initial: readonly Purchase[], shop: string, day: DayKey): TripItems {
  const { store } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [purchases, setPurchases] = useState(initial);
  const [open, edit] = useState<OpenItem | null>(null);
  const index = purchases.length;
  return {
    purchases,
    open,
    edit,
    addProduct(product) {
      const known = purchases.find(({ productId }) => productId === product.id);
      if (known) return edit({ index: purchases.indexOf(known), purchase: known, product });
      store
        .read((db) => loadLikelyPurchase(db, product, shop, day))
        .then((purchase) => edit({ index, purchase, product }), showBoundary);
    },
    addText(name) {
      const quantity = quantityOf(1, 'package');
      const purchase = { productId: null, name, quantity, pack: null, priceMinor: null, isOffer: false };
      edit({ index, purchase, product: null });
    },
    settle(purchase) {
      if (open === null) return;
      setPurchases([
        ...purchases.slice(0, open.index),
        ...(purchase ? [purchase] : []),
        ...purchases.slice(open.index + 1),
      ]);
      edit(null);
    },
  };
}
