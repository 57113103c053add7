import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import {
  MAX_COOKED_WEIGHT,
  MAX_PORTIONS,
  type DraftProblems,
  type RecipeDraft,
} from '@/domain/recipes/draft';
import { WEIGHT_MEASURES } from '@/domain/recipes/recipe';
import type { Focusable } from '@/ui/auto-focus';
import { Choices } from '@/ui/choices';
import { Field } from '@/ui/field';
import { FieldRow } from '@/ui/field-row';
import { Text } from '@/ui/text';

interface Props {
  readonly draft: RecipeDraft;
  readonly problems: DraftProblems;
  readonly portionsRef: Ref<Focusable>;
  readonly weightRef: Ref<Focusable>;
  readonly onChange: (changes: Partial<RecipeDraft>) => void;
  readonly onSubmit: () => void;
}

/** What the pot makes: portions, a cooked weight, or both. */
export function YieldFields({
  draft,
  problems: { portions, weight },
  portionsRef,
  weightRef,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shared = { keypad: 'amount', selectTextOnFocus: true, onSubmitEditing: onSubmit } as const;
  return (
    <>
      <FieldRow widths={[100, 130]}>
        <Field
          {...shared}
          ref={portionsRef}
          label={t('recipes.form.portions')}
          value={draft.portions}
          error={
            portions === 'required'
              ? t('recipes.form.needsYield')
              : portions && format.problem(portions, format.number(MAX_PORTIONS))
          }
          onChangeText={(text) => onChange({ portions: text })}
        />
        <Field
          {...shared}
          ref={weightRef}
          label={t('recipes.form.weight')}
          placeholder={t('recipes.form.optional')}
          suffix={format.measure(draft.weightMeasure)}
          value={draft.weight}
          error={weight && format.problem(weight, format.number(MAX_COOKED_WEIGHT))}
          onChangeText={(text) => onChange({ weight: text })}
        />
      </FieldRow>
      {draft.weight === '' ? (
        <Text variant="note">{t('recipes.form.yieldHint')}</Text>
      ) : (
        <Choices
          label={t('recipes.form.weightUnit')}
          options={WEIGHT_MEASURES}
          labelOf={(measure) => format.measure(measure)}
          value={draft.weightMeasure}
          onChange={(weightMeasure) => onChange({ weightMeasure })}
        />
      )}
    </>
  );
}
