import { useMemo, type ReactNode } from 'react';
import { useFormat } from '@/components/format/use-format';
import { GoToToday } from '@/components/navigation/go-to-today';
import type { ScreenProps } from '@/components/navigation/routes';
import { PriceSummary } from '@/components/prices/price-summary';
import { useRead } from '@/components/store/use-read';
import { draftOf } from '@/domain/products/read-draft';
import { loadProduct } from '@/store/products/product-queries';
import { ProductForm } from './product-form';
import { useLeaveForm } from './use-leave-form';

export function EditProductScreen({ route: { params } }: ScreenProps<'EditProduct'>): ReactNode {
  const format = useFormat();
  const leave = useLeaveForm();
  const product = useRead(loadProduct, params.id);
  const initial = useMemo(() => product && draftOf(product, format), [product, format]);
  if (product === null) return <GoToToday />;
  return (
    product &&
    initial && (
      <ProductForm
        key={product.id}
        id={product.id}
        initial={initial}
        prices={<PriceSummary product={product} />}
        onDone={leave}
      />
    )
  );
}
