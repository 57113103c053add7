import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import type { PortionDraft } from '@/domain/products/draft';
import { portionChanges } from '@/domain/products/edit-draft';
import { Button } from '@/ui/button';
import { FieldWithButton } from '@/ui/field-with-button';
import { FieldRow } from '@/ui/field-row';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SizeField } from './size-field';
import type { ProductFormState } from './use-product-form';

/** The product's own measures, such as a slice or a scoop. */
export function PortionFields({ form }: { form: ProductFormState }): ReactNode {
  const { t } = useTranslation();
  const { marks } = useFormat();
  const { draft } = form;

  function add(): void {
    form.edit({ portions: [...draft.portions, { name: '', count: '', measure: draft.unit }] });
    requestAnimationFrame(() => form.focus(`portionName${draft.portions.length}`));
  }

  return (
    <>
      <Text variant="strong">{t('products.form.portions')}</Text>
      {draft.portions.map((portion, index) => {
        const number = index + 1;
        const replace = (next: PortionDraft | null): void =>
          form.edit(portionChanges(draft, index, next, marks));
        return (
          <FieldRow key={index} widths={[160, 150]}>
            <FieldWithButton
              {...form.customField(`portionName${index}`, portion.name, (name) =>
                replace({ ...portion, name }),
              )}
              label={t('products.form.portionName', { number })}
              placeholder={t('products.form.portionExample')}
              autoCapitalize="none"
              enterKeyHint="next"
              onSubmitEditing={() => form.focus(`portionCount${index}`)}
              beside={
                <IconButton
                  icon={X}
                  tone="quiet"
                  label={t('products.form.removePortion', { number })}
                  onPress={() => replace(null)}
                />
              }
            />
            <SizeField
              {...form.customField(`portionCount${index}`, portion.count, (count) =>
                replace({ ...portion, count }),
              )}
              label={t('products.form.portionSize', { number })}
              unitLabel={t('products.form.portionUnit', { number })}
              measure={portion.measure}
              onMeasure={(measure) => replace({ ...portion, measure })}
            />
          </FieldRow>
        );
      })}
      <Button kind="tonal" icon={Plus} label={t('products.form.addPortion')} onPress={add} />
    </>
  );
}
