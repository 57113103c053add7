import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import type { Unit } from '@/domain/amounts/measures';
import { fromKcal, type EnergyUnit } from '@/domain/nutrition/nutrients';
import { doubtedLabelEnergy } from '@/domain/products/draft-label';
import { macrosOutweighFood } from '@/domain/products/label-warnings';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Field } from '@/ui/field';
import { FieldRow } from '@/ui/field-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { ProductFormState } from './use-product-form';

const BASES: readonly (Unit | 'serving')[] = ['g', 'ml', 'pc', 'serving'];
const ENERGY_UNITS: readonly EnergyUnit[] = ['kcal', 'kJ'];
const MACROS = ['protein', 'carbs', 'fat'] as const;

/** The nutrition label, in the terms that it is printed in. */
export function LabelCard({ form }: { form: ProductFormState }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, details } = form;
  const basis = draft.labelBasis === 'serving' ? 'serving' : draft.unit;
  const impliedKcal = doubtedLabelEnergy(draft, details.food);
  const implied =
    impliedKcal !== null && `${format.number(fromKcal(impliedKcal, draft.labelEnergy))} ${draft.labelEnergy}`;
  return (
    <Card
      title={t(`products.form.nutrition.${basis}`)}
      aside={
        <Choices
          label={t('products.form.energyUnit')}
          options={ENERGY_UNITS}
          labelOf={(unit) => unit}
          value={draft.labelEnergy}
          onChange={(labelEnergy) => form.edit({ labelEnergy })}
        />
      }
    >
      <Choices
        label={t('products.form.labelPer')}
        options={BASES}
        labelOf={(per) => t(`products.form.per.${per}`)}
        value={basis}
        onChange={(per) =>
          form.edit(per === 'serving' ? { labelBasis: per } : { labelBasis: 'per100', unit: per })
        }
      />
      {draft.energyIsEstimate && <Text variant="note">{t('products.form.estimate')}</Text>}
      <FieldRow widths={[120, 120, 120, 120]}>
        <Field
          {...form.field('kcal')}
          label={t(draft.labelEnergy === 'kJ' ? 'common.energy' : 'common.nutrients.kcal')}
          suffix={draft.labelEnergy}
          keypad="decimal"
        />
        {MACROS.map((macro) => (
          <Field
            key={macro}
            {...form.field(macro)}
            label={t(`common.nutrients.${macro}`)}
            suffix={t('measures.g')}
            keypad="decimal"
          />
        ))}
      </FieldRow>
      {macrosOutweighFood(details.food) && <Notice tone="warning" text={t('products.form.outweighs')} />}
      {implied && <Notice tone="warning" text={t('products.form.energyDoubted', { energy: implied })} />}
    </Card>
  );
}
