import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealChoice } from '@/domain/csv/meal-mapping';
import { readNumeral } from '@/domain/csv/numerals';
import type { Answers } from '@/domain/csv/reading';
import { MEALS } from '@/domain/diary/meal';
import { Choices } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useFormat } from '../format/use-format';
import type { Preview } from './use-csv-preview';

interface Props {
  readonly preview: Preview;
  readonly onAnswer: (changes: Answers) => void;
}

const MEAL_NAMES_SHOWN = 12;
const SIGNS_SHOWN = 3;

function Question<Value extends string>({
  note,
  ...choices
}: ComponentProps<typeof Choices<Value>> & { note?: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="strong">{choices.label}</Text>
      {note && <Text variant="note">{note}</Text>}
      <Choices {...choices} />
    </Column>
  );
}

/** What the file leaves open about its dates, numbers and currency. */
export function FileQuestions({ preview: { notation, answers, reading }, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, number] = [notation.dateOrder.doubt, notation.decimalMark.doubt];
  return (
    <>
      {date && (
        <Question
          label={t('csv.ask.date', { text: date.text, line: date.line })}
          options={['dayFirst', 'monthFirst']}
          labelOf={(order) => format.day(date[order], 'date')}
          value={answers.dateOrder ?? null}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      )}
      {number && (
        <Question
          label={t('csv.ask.number', { text: number.text, line: number.line })}
          options={['.', ',']}
          labelOf={(mark) => {
            const value = Number(readNumeral(number.text, mark));
            return value >= 1000
              ? t('csv.ask.thousands', { number: String(value) })
              : t('csv.ask.decimals', { number: format.number(value, 1) });
          }}
          value={answers.decimalMark ?? null}
          onChange={(decimalMark) => onAnswer({ decimalMark })}
        />
      )}
      {reading.foreignSigns.length > 0 && (
        <Question
          label={t('csv.ask.currency', {
            signs: reading.foreignSigns.slice(0, SIGNS_SHOWN).join(', '),
            code: format.currency.code,
          })}
          note={t('csv.ask.currencyNote')}
          options={['keep', 'leaveOut']}
          labelOf={(choice) => t(`csv.ask.${choice}`)}
          value={reading.foreignCosts}
          onChange={(foreignCosts) => onAnswer({ foreignCosts })}
        />
      )}
    </>
  );
}

export function MealQuestions({ preview: { answers, reading }, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const hidden = reading.unknownMeals.length - MEAL_NAMES_SHOWN;
  return (
    <>
      {reading.unknownMeals.slice(0, MEAL_NAMES_SHOWN).map(({ key, name, rows, choice, hasTimes }) => (
        <Question<MealChoice>
          key={key}
          label={t(name ? 'csv.meals.named' : 'csv.meals.unnamed', { name, count: rows })}
          options={hasTimes ? [...MEALS, 'byTime'] : MEALS}
          labelOf={(meal) => (meal === 'byTime' ? t('csv.meals.byTime') : t(`common.meals.${meal}`))}
          value={choice}
          onChange={(meal) => onAnswer({ meals: new Map(answers.meals).set(key, meal) })}
        />
      ))}
      {hidden > 0 && <Text variant="note">{t('csv.meals.more', { count: hidden })}</Text>}
    </>
  );
}
