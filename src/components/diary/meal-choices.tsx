import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEALS, type Meal } from '@/domain/diary/meal';
import { Choices } from '@/ui/choices';

interface Props {
  readonly value: Meal | null;
  readonly onChange: (meal: Meal) => void;
}

export function MealChoices({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('common.meal')}
      options={MEALS}
      labelOf={(meal) => t(`common.meals.${meal}`)}
      value={value}
      onChange={onChange}
    />
  );
}
