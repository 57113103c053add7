import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { useRead } from '@/components/store/use-read';
import { NUTRIENTS, type Nutrient } from '@/domain/nutrition/nutrients';
import type { Period } from '@/domain/trends/period';
import { loadTrend } from '@/store/trends/trend-queries';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Comparison } from './comparison';
import { LackingLink } from './foot-link';
import { TrendChart } from './trend-chart';
import { figureText } from './trend-text';
import { useCalendar } from './use-period';

export function NutrientCard({
  period,
  onShow,
}: {
  period: Period;
  onShow: (period: Period) => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [nutrient, setNutrient] = useState<Nutrient>('kcal');
  const trend = useRead(loadTrend, nutrient, period, useCalendar());
  if (!trend) return null;
  const { figure, average, total, days } = trend;
  return (
    <Card title={t('trends.nutrition')} testID="trend-nutrition">
      <Choices
        label={t('trends.nutrition')}
        options={NUTRIENTS}
        labelOf={(option) => (option === 'kcal' ? format.energyUnit : t(`common.nutrientsShort.${option}`))}
        value={nutrient}
        onChange={setNutrient}
      />
      {average === null ? (
        <Text tone="quiet">{t('trends.needs.nutrient')}</Text>
      ) : (
        <>
          <Column gap="none">
            <Text variant="title">{t('trends.aDay', { amount: figureText(figure, average, format) })}</Text>
            <Comparison trend={trend} of="average" />
            <Text variant="note">
              {t('trends.inAll', { count: days, amount: figureText(figure, total, format) })}
            </Text>
          </Column>
          <TrendChart trend={trend} onShow={onShow} />
        </>
      )}
      <LackingLink {...trend} />
    </Card>
  );
}
