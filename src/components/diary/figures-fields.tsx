import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  figureTexts,
  mostOf,
  readFigures,
  saysNothing,
  type FigureField,
  type Figures,
} from '@/domain/diary/figures-draft';
import { Field, type FieldProps } from '@/ui/field';
import { FieldRow } from '@/ui/field-row';
import { useFormat } from '../format/use-format';

export interface FiguresDraft {
  field(name: FigureField): Pick<FieldProps, 'value' | 'onChangeText' | 'error'>;
  /** Hands over the figures, or shows what is wrong with them. */
  submit(onValid: (figures: Figures) => void): void;
}

export function useFiguresDraft(first: Figures): FiguresDraft {
  const { t } = useTranslation();
  const format = useFormat();
  const [texts, setTexts] = useState(() => figureTexts(first, format));
  const [wasSubmitted, setSubmitted] = useState(false);
  const { figures, problems } = readFigures(texts, first, format);
  const hasProblems = Object.keys(problems).length > 0;
  const isEmpty = !hasProblems && saysNothing(figures);

  function errorAt(name: FigureField): string | undefined {
    if (isEmpty && name === 'cost') return t('diary.figures.nothing');
    const problem = problems[name];
    const most =
      name === 'cost' || name === 'name' ? undefined : format.number(mostOf(name, format.energyUnit));
    return problem && format.problem(problem, most);
  }

  return {
    field: (name) => ({
      value: texts[name],
      onChangeText: (text) => setTexts((others) => ({ ...others, [name]: text })),
      error: wasSubmitted ? errorAt(name) : undefined,
    }),
    submit(onValid) {
      setSubmitted(true);
      if (!hasProblems && !isEmpty) onValid(figures);
    },
  };
}

interface Props {
  readonly draft: FiguresDraft;
  readonly autoFocus?: boolean;
  readonly onSubmit: () => void;
}

const MACROS = ['protein', 'carbs', 'fat'] as const;

/** The fields of an entry that has no food behind it. */
export function FiguresFields({ draft, autoFocus, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = {
    keypad: 'decimal',
    selectTextOnFocus: true,
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <>
      <FieldRow widths={[110, 110]}>
        <Field
          {...figure}
          {...draft.field('cost')}
          large
          autoFocus={autoFocus}
          label={t('common.cost')}
          suffix={format.currency.symbol}
        />
        <Field
          {...figure}
          {...draft.field('kcal')}
          large
          label={format.nutrientLabel('kcal')}
          suffix={format.energyUnit}
        />
      </FieldRow>
      <Field {...draft.field('name')} label={t('common.name')} onSubmitEditing={onSubmit} />
      <FieldRow widths={[80, 80, 80]}>
        {MACROS.map((macro) => (
          <Field
            key={macro}
            {...figure}
            {...draft.field(macro)}
            label={t(`common.nutrientsShort.${macro}`)}
            suffix={format.measure('g')}
          />
        ))}
      </FieldRow>
    </>
  );
}
