import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unitPriceText } from '@/components/format/food-text';
import { useFormat } from '@/components/format/use-format';
import { countField } from '@/domain/amounts/count';
import { namedMeasure } from '@/domain/amounts/measures';
import { neededBridges } from '@/domain/products/draft-sizes';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { FieldRow } from '@/ui/field-row';
import { Text } from '@/ui/text';
import { BridgeField } from './bridge-field';
import { SizeField } from './size-field';
import type { ProductFormState } from './use-product-form';

/** What is bought, what it costs, and how much of it is eaten at a time. */
export function PackageCard({ form, children }: { form: ProductFormState; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, details } = form;
  const unitPrice = unitPriceText(details.food, format, t);
  return (
    <Card>
      <FieldRow widths={[180, 110]}>
        <SizeField
          {...form.field('packCount')}
          label={t(draft.soldLoose ? 'products.form.looseSize' : 'products.form.packSize')}
          hint={draft.cookedYield === '' ? undefined : t('products.form.asSold')}
          unitLabel={t('products.form.packUnit')}
          measure={draft.packMeasure}
          onMeasure={(packMeasure) => form.edit({ packMeasure })}
        />
        <Field
          {...form.field('price')}
          label={t(draft.soldLoose ? 'products.form.loosePrice' : 'products.form.packPrice')}
          suffix={format.currency.symbol}
          keypad="decimal"
        />
      </FieldRow>
      {unitPrice !== null && (
        <Text variant="heading" tone="accent">
          {unitPrice}
        </Text>
      )}
      <SizeField
        {...form.field('servingCount')}
        label={t('products.form.servingSize')}
        placeholder={
          draft.labelBasis === 'serving' ? undefined : countField(details.food.serving.count, format.marks)
        }
        unitLabel={t('products.form.servingUnit')}
        measure={draft.servingMeasure}
        named={details.food.portions?.map(({ name }) => namedMeasure(name))}
        onMeasure={(servingMeasure) => form.edit({ servingMeasure })}
      />
      {neededBridges(draft).map((bridge) => (
        <BridgeField key={bridge} form={form} bridge={bridge} />
      ))}
      {children}
    </Card>
  );
}
