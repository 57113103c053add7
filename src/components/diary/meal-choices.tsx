import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEALS, type Meal } from '@/domain/diary/meal';
import { Choices } from '@/ui/choices';

export function MealChoices({
  value,
  onChange,
}: {
  value: Meal | null;
  onChange: (meal: Meal) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Choices
      oneLine
      label={t('common.meal')}
      options={MEALS}
      labelOf={(meal) => t(`common.meals.${meal}`)}
      value={value}
      onChange={onChange}
    />
  );
}
