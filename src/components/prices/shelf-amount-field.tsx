import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StandardMeasure } from '@/domain/amounts/measures';
import type { Food } from '@/domain/food/food';
import type { NumberProblem } from '@/domain/numbers/decimal';
import type { AmountDraft } from '@/domain/prices/price-draft';
import { MAX_PACK_COUNT } from '@/domain/products/draft-sizes';
import { shelfMeasures } from '@/domain/stock/shelf-measures';
import { Choices } from '@/ui/choices';
import { Field, type FieldProps } from '@/ui/field';
import { Column } from '@/ui/layout';
import { usePreferences } from '../format/use-format';
import { soldAs } from './price-text';

interface Props extends Pick<FieldProps, 'label' | 'autoFocus' | 'large' | 'onSubmitEditing' | 'ref'> {
  readonly food: Food;
  readonly value: AmountDraft;
  readonly onChange: (value: AmountDraft) => void;
  readonly problem: NumberProblem | null;
  /** Narrows the measures on offer. */
  readonly allows?: (measure: StandardMeasure) => boolean;
}

/** An amount of a product as it is sold, in any measure that converts to its own. */
export function ShelfAmountField({
  food,
  value,
  onChange,
  problem,
  allows = () => true,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const { format, measureSystem } = usePreferences();
  const measures = shelfMeasures(food, measureSystem, value.measure).filter(allows);
  const state = soldAs(food);
  const measureText = format.measure(value.measure);
  return (
    <Column gap="xs">
      <Field
        {...field}
        keypad="amount"
        selectTextOnFocus
        value={value.count}
        suffix={state ? t(`shopping.${state}Amount`, { amount: measureText }) : measureText}
        hint={state ? t(`shopping.${state}`) : undefined}
        error={problem && format.problem(problem, format.number(MAX_PACK_COUNT))}
        onChangeText={(count) => onChange({ ...value, count })}
      />
      {measures.length > 1 && (
        <Choices
          oneLine
          label={t('shopping.amountIn', { field: field.label })}
          options={measures}
          labelOf={(measure) => format.measure(measure)}
          value={value.measure}
          onChange={(measure) => onChange({ ...value, measure })}
        />
      )}
    </Column>
  );
}
