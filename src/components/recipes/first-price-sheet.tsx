import type { ReactNode } from 'react';
import { loadProduct } from '@/store/products/product-queries';
import { PriceSheet } from '../prices/price-sheet';
import { useRead } from '../store/use-read';

/** Asks for the price of a product that a list knows only by its id. */
export function FirstPriceSheet({
  productId,
  onClose,
}: {
  productId: string;
  onClose: () => void;
}): ReactNode {
  const product = useRead(loadProduct, productId);
  return product && <PriceSheet product={product} onClose={onClose} />;
}
