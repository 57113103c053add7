import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bridge } from '@/domain/products/draft-sizes';
import { Field } from '@/ui/field';
import type { ProductFormState } from './use-product-form';

/** The weight of a piece, or the density. */
export function BridgeField({ form, bridge }: { form: ProductFormState; bridge: Bridge }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      {...form.field(bridge)}
      label={t(`products.form.${bridge}`)}
      hint={t(`products.form.${bridge}Hint`)}
      suffix={t(bridge === 'density' ? 'products.form.densityUnit' : 'measures.g')}
      keypad="decimal"
    />
  );
}
