import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { FirstPriceSheet } from '@/components/recipes/first-price-sheet';
import { useOpenFood } from '@/components/recipes/use-open-food';
import { NUTRIENTS } from '@/domain/nutrition/nutrients';
import { partOf } from '@/domain/recipes/part';
import { shareOfCost } from '@/domain/recipes/pot';
import type { Recipe } from '@/domain/recipes/recipe';
import { foodLacks } from '@/domain/trends/filling-in';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ShareRow } from '@/ui/share-row';

/** Each ingredient's share of the cost. A row leads to where its price is set. */
export function IngredientsCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openFood = useOpenFood();
  const [pricedId, setPricedId] = useState<string | null>(null);
  return (
    <Card title={t('recipes.ingredients')}>
      <Column gap="none">
        {recipe.ingredients.map((ingredient, position) => {
          const { source, food, quantity, isCopy } = ingredient;
          const share = shareOfCost(ingredient, recipe.food);
          return (
            <ShareRow
              key={position}
              testID="ingredient"
              title={food.name}
              note={dotted(
                format.quantity(quantity),
                share !== null && t('recipes.shareOfCost', { percent: format.percent(share) }),
                NUTRIENTS.some((nutrient) => foodLacks(food, nutrient)) && t('recipes.lacksNutrient'),
                isCopy && t('recipes.copy'),
              )}
              value={<CostLabel helping={partOf(food, quantity)} />}
              fraction={share}
              onPress={
                source
                  ? () =>
                      source.kind === 'product' && food.priceMinor === null
                        ? setPricedId(source.id)
                        : openFood(source)
                  : undefined
              }
            />
          );
        })}
      </Column>
      {pricedId && <FirstPriceSheet productId={pricedId} onClose={() => setPricedId(null)} />}
    </Card>
  );
}
