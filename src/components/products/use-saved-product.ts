import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Product } from '@/domain/food/product';
import { loadProduct } from '@/store/products/product-queries';
import type { Navigation } from '../navigation/routes';
import { useServices } from '../store/services';

/** Hands over, once, the product that the form was saved with on its way back to this screen. */
export function useSavedProduct(
  savedProductId: string | undefined,
  onProduct: (product: Product) => void,
): void {
  const navigation = useNavigation<Navigation>();
  const { store } = useServices();
  const { showBoundary } = useErrorBoundary();
  const receive = useEffectEvent((product: Product | null) => {
    navigation.setParams({ savedProductId: undefined });
    if (product) onProduct(product);
  });
  useEffect(() => {
    if (savedProductId)
      store.read((db) => loadProduct(db, savedProductId)).then((product) => receive(product), showBoundary);
  }, [savedProductId, store, showBoundary]);
}
