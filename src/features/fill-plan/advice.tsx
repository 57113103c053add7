import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/components/navigation/use-go';
import type { Proposal } from '@/domain/planning/proposal';
import type { Gap } from '@/domain/planning/repertoire';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

const GAPS_SHOWN = 6;

/** What to add so that there is more to choose from. Each row leads to where it is done. */
export function Advice({ proposal: { scarceMeals, gaps, days } }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  if (scarceMeals.length + gaps.length === 0) return null;
  const open = ({ source: { kind, id } }: Gap): void =>
    kind === 'recipe' ? go.to('Recipe', { id }) : go.to('EditProduct', { id });
  return (
    <Card rows title={t('plan.advice.title')} testID="plan-advice">
      {gaps.slice(0, GAPS_SHOWN).map((gap) => (
        <ListRow
          key={gap.source.id}
          chevron
          title={t(`plan.advice.lacks.${gap.lacks}`, { name: gap.name })}
          note={t(gap.source.kind === 'recipe' ? 'plan.advice.recipeLeftOut' : 'plan.advice.leftOut')}
          onPress={() => open(gap)}
        />
      ))}
      {scarceMeals.map(({ meal, dishes }) => (
        <ListRow
          key={meal}
          chevron
          title={t(`plan.advice.add.${meal}`)}
          note={dishes === 0 ? t('plan.advice.noDishes') : t('plan.advice.fewDishes', { count: dishes })}
          onPress={() =>
            go.to('AddEntry', {
              day: days.flatMap(({ meals }) => meals).findLast((slot) => slot.meal === meal)?.day,
              meal,
            })
          }
        />
      ))}
    </Card>
  );
}
