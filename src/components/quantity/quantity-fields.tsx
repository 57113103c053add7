import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measure } from '@/domain/amounts/measures';
import type { Helping } from '@/domain/diary/entry';
import { NUTRIENTS } from '@/domain/nutrition/nutrients';
import { Choices } from '@/ui/choices';
import { Field } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { UNKNOWN } from '../format/formatter';
import { useFormat } from '../format/use-format';
import type { QuantityDraft } from './use-quantity-draft';

interface Props {
  readonly draft: QuantityDraft;
  /** What the quantity comes to. */
  readonly helping: Helping | null;
  readonly autoFocus?: boolean;
  readonly onSubmit: () => void;
}

function Figures({ helping }: { helping: Helping | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const costMinor = helping?.costMinor ?? null;
  const costNote =
    helping && costMinor === null
      ? t('common.noPrice')
      : helping?.food?.priceIsPartial
        ? t('common.partPriced')
        : t('common.cost');
  return (
    <Row wrap spread gap="md" testID="quantity-figures" aria-live="polite" style={{ alignItems: 'flex-end' }}>
      <Column gap="none">
        <Text variant="title">{costMinor === null ? UNKNOWN : format.money(costMinor)}</Text>
        <Text variant="note">{costNote}</Text>
      </Column>
      {NUTRIENTS.map((nutrient) => {
        const value = helping?.nutrients[nutrient] ?? null;
        return (
          <Column key={nutrient} gap="none">
            <Text variant="strong">
              {nutrient === 'kcal' ? format.energyValue(value) : format.grams(value)}
            </Text>
            <Text variant="note">
              {nutrient === 'kcal' ? format.energyUnit : t(`common.nutrientsShort.${nutrient}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** The quantity, its measure, and what it costs and holds. */
export function QuantityFields({ draft, helping, autoFocus = true, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { food, measure, fieldRef } = draft;
  const lastMeasure = useRef(measure);
  // The field takes the focus back once it holds the new measure's number, so that typing replaces it.
  useEffect(() => {
    if (lastMeasure.current !== measure) fieldRef.current?.focus();
    lastMeasure.current = measure;
  }, [measure, fieldRef]);
  const labelOf = (option: Measure): string =>
    option === 'package' && food.priceDivisor !== undefined
      ? t('diary.quantity.wholePot')
      : format.measure(option, option === 'package' ? 1 : 2);
  const size = measure === 'serving' ? food.serving : measure === 'package' ? food.pack : null;
  return (
    <>
      <Notice tone="warning" text={draft.notice} />
      <Column gap="xs">
        <Field
          ref={fieldRef}
          large
          hideLabel
          selectTextOnFocus
          autoFocus={autoFocus}
          keypad="amount"
          label={t('diary.quantity.field')}
          value={draft.text}
          suffix={size ? `× ${format.quantity(size)}` : labelOf(measure)}
          error={draft.error}
          onChangeText={draft.setText}
          onSubmitEditing={onSubmit}
        />
        <Choices
          oneLine
          label={t('diary.quantity.measure')}
          options={draft.measures}
          labelOf={labelOf}
          value={measure}
          onChange={draft.setMeasure}
        />
      </Column>
      <Figures helping={helping} />
    </>
  );
}
