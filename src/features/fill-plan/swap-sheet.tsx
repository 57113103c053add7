import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { MealRow } from '@/components/planning/meal-row';
import { useToday } from '@/components/store/use-today';
import type { Dish } from '@/domain/planning/dish';
import type { ProposedMeal } from '@/domain/planning/proposal';
import type { Wishes } from '@/domain/planning/request';
import { excludeFood, swapDish, type Revision } from '@/domain/planning/revisions';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  readonly proposed: ProposedMeal;
  readonly alternatives: readonly Dish[];
  readonly wishes: Wishes;
  readonly onRevise: (revision: Revision) => void;
  readonly onClose: () => void;
}

export function SwapSheet({ proposed, alternatives, wishes, onRevise, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, meal, dish } = proposed;
  const others = alternatives
    .filter(({ key }) => key !== dish?.key)
    .sort((a, b) => a.totals.costMinor - b.totals.costMinor);
  const foods = new Map(dish?.parts.map(({ foodKey, name }) => [foodKey, name]));
  const heading = (text: string): ReactNode => (
    <Text variant="label" tone="quiet" role="heading" aria-level={3}>
      {text}
    </Text>
  );
  return (
    <Sheet
      title={dotted(t(`common.meals.${meal}`), format.nearDay(day, useToday()))}
      onClose={onClose}
      footer={
        dish && (
          <Button
            kind="tonal"
            label={t('plan.swap.leaveEmpty')}
            onPress={() => onRevise(swapDish(wishes, proposed, null))}
          />
        )
      }
    >
      {dish && (
        <Column gap="xs">
          {heading(t('plan.swap.exclude'))}
          <Row wrap>
            {[...foods].map(([foodKey, name]) => (
              <Chip
                key={foodKey}
                icon={Ban}
                label={name}
                aria-label={t('plan.swap.excludeFood', { name })}
                onPress={() => onRevise(excludeFood(wishes, foodKey))}
              />
            ))}
          </Row>
        </Column>
      )}
      {heading(t('plan.swap.swapFor'))}
      <Column gap="none">
        {others.length === 0 && <Text>{t('plan.swap.noOthers')}</Text>}
        {others.map((other) => (
          <MealRow
            key={other.key}
            testID="swap-option"
            helpings={other.parts}
            label={dotted(
              other.name,
              other.totals.unknown.kcal === 0 && format.energy(other.totals.nutrients.kcal),
              other.totals.unknown.protein === 0 &&
                t('plan.swap.protein', { amount: format.grams(other.totals.nutrients.protein) }),
            )}
            onPress={() => onRevise(swapDish(wishes, proposed, other))}
          />
        ))}
      </Column>
    </Sheet>
  );
}
