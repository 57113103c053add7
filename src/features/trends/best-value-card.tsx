import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useRead } from '@/components/store/use-read';
import { quantityOf } from '@/domain/amounts/quantity';
import { YARDSTICKS, type ValuedFood, type Yardstick } from '@/domain/trends/best-value';
import { foodLacks } from '@/domain/trends/filling-in';
import { loadBestValue } from '@/store/trends/best-value';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { LeftOutLink, TopRows } from './top-rows';
import { useOpenFood } from '@/components/recipes/use-open-food';

const CHOICES: readonly Yardstick[] = ['protein', 'kcal'];

export function BestValueCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openFood = useOpenFood();
  const [yardstick, setYardstick] = useState<Yardstick>('protein');
  const ranking = useRead(loadBestValue, yardstick);
  if (!ranking) return null;

  const nameOf = (option: Yardstick): string =>
    option === 'kcal'
      ? format.energy(YARDSTICKS.kcal)
      : t('trends.value.ofProtein', { amount: format.grams(YARDSTICKS.protein) });
  const noteOf = ({ origin, food, amount }: ValuedFood): string => {
    const measure = food.serving.measure === 'portion' ? 'portion' : food.unit;
    const quantity = quantityOf(Number(amount.toFixed(food.unit === 'pc' ? 1 : 0)), measure);
    return dotted(origin.kind === 'recipe' && t('recipes.recipe'), format.quantity(quantity));
  };
  return (
    <Card title={t('trends.value.title')} testID="trend-value">
      <Choices
        label={t('trends.value.costOf')}
        options={CHOICES}
        labelOf={nameOf}
        value={yardstick}
        onChange={setYardstick}
      />
      {ranking.ranked.length === 0 ? (
        <Text tone="quiet">{t('trends.needs.value')}</Text>
      ) : (
        <TopRows
          title={t('trends.value.title')}
          subtitle={nameOf(yardstick)}
          items={ranking.ranked}
          shown={5}
          keyOf={({ origin }) => origin.id}
          renderItem={(valued, close) => (
            <ListRow
              title={valued.food.name}
              note={noteOf(valued)}
              value={format.money(valued.costMinor)}
              onPress={() => {
                close();
                openFood(valued.origin);
              }}
            />
          )}
        />
      )}
      <LeftOutLink
        title={t('trends.value.leftOut', { count: ranking.leftOut.length })}
        items={ranking.leftOut}
        keyOf={({ origin }) => origin.id}
        renderItem={({ origin, food }, close) => (
          <ListRow
            title={food.name}
            note={t(`trends.missing.titles.${foodLacks(food, 'cost') ? 'cost' : yardstick}`)}
            chevron
            onPress={() => {
              close();
              openFood(origin);
            }}
          />
        )}
      />
    </Card>
  );
}
