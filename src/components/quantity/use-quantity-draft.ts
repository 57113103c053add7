import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { countField, MAX_COUNT } from '@/domain/amounts/count';
import type { Measure } from '@/domain/amounts/measures';
import type { Quantity } from '@/domain/amounts/quantity';
import { parseQuantity, proposedIn } from '@/domain/diary/logged-quantity';
import { amountOf, measuresOf } from '@/domain/food/amount';
import type { Food } from '@/domain/food/food';
import type { Focusable } from '@/ui/auto-focus';
import { usePreferences } from '../format/use-format';

export interface QuantityDraft {
  readonly food: Food;
  readonly text: string;
  readonly measure: Measure;
  readonly measures: readonly Measure[];
  /** Null while the text is no quantity. */
  readonly quantity: Quantity | null;
  readonly error: string | null;
  /** Says why the amount that was asked for is not the one in the field. */
  readonly notice: string | null;
  readonly fieldRef: RefObject<Focusable | null>;
  setText(text: string): void;
  setMeasure(measure: Measure): void;
  /** Hands over the quantity, or shows what is wrong with it. */
  submit(onValid: (quantity: Quantity) => void): void;
}

export function useQuantityDraft(food: Food, asked?: Quantity | null): QuantityDraft {
  const { t } = useTranslation();
  const { format, measureSystem } = usePreferences();
  const fieldRef = useRef<Focusable>(null);
  const [start] = useState(() => (asked && amountOf(food, asked) ? asked : food.serving));
  const [measure, setMeasure] = useState<Measure>(start.measure);
  const [typed, setTyped] = useState<string | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);

  const text = typed ?? countField(proposedIn(measure, food, start).count, format.marks);
  const parsed = parseQuantity(text, measure, food, format.marks);
  // "1/" and "0." are on their way to being right, so only a submit complains of them.
  const problem = !parsed.ok && (wasSubmitted || parsed.problem === 'tooLarge') ? parsed.problem : null;
  return {
    food,
    text,
    measure,
    measures: [...new Set([start.measure, ...measuresOf(food, measureSystem)])],
    quantity: parsed.ok ? parsed.value : null,
    error: problem && format.problem(problem, `${format.number(MAX_COUNT)} ${format.measure(food.unit)}`),
    notice:
      asked && !amountOf(food, asked)
        ? t(`diary.quantity.${food.serving.measure === 'portion' ? 'cannotConvertDish' : 'cannotConvert'}`, {
            name: food.name,
            quantity: format.quantity(asked),
          })
        : null,
    fieldRef,
    setText: setTyped,
    setMeasure,
    submit(onValid) {
      if (parsed.ok) return onValid(parsed.value);
      setSubmitted(true);
      fieldRef.current?.focus();
    },
  };
}
