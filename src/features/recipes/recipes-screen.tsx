import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { amountAndEnergy } from '@/components/diary/helping-text';
import { useFormat } from '@/components/format/use-format';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { Thumbnail } from '@/components/photos/thumbnail';
import { useRead } from '@/components/store/use-read';
import { partOf } from '@/domain/recipes/part';
import type { Recipe } from '@/domain/recipes/recipe';
import { searchByName } from '@/domain/search/search-by-name';
import { inNameOrder } from '@/domain/text/name-order';
import { loadOpenBatches } from '@/store/recipes/batch-queries';
import { loadRecipes } from '@/store/recipes/recipe-queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Text } from '@/ui/text';
import { BatchesCard } from './batches-card';

/** Fewer than this fit on one screen. */
const SEARCHABLE_FROM = 8;

function RecipeRow({ recipe: { id, name, photoFile, food } }: { recipe: Recipe }): ReactNode {
  const format = useFormat();
  const go = useGo();
  const portion = partOf(food);
  return (
    <ListRow
      testID="recipe-row"
      leading={<Thumbnail photoFile={photoFile} name={name} />}
      title={name}
      note={amountAndEnergy(portion, format)}
      value={<CostLabel helping={portion} />}
      onPress={() => go.to('Recipe', { id })}
    />
  );
}

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const recipes = useRead(loadRecipes);
  const batches = useRead(loadOpenBatches);
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const byName = inNameOrder(recipes ?? [], ({ name }) => name);
    return searchByName(byName, ({ name }) => name, query);
  }, [recipes, query]);
  return (
    <TabPage
      scroll={false}
      footer={<Button icon={Plus} label={t('recipes.newRecipe')} onPress={() => go.to('NewRecipe')} />}
    >
      {recipes && batches && (
        <>
          {(recipes.length >= SEARCHABLE_FROM || query !== '') && (
            <Field
              hideLabel
              keypad="search"
              label={t('recipes.search')}
              placeholder={t('recipes.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
          <LongList
            items={found}
            keyOf={({ id }) => id}
            renderItem={(recipe) => <RecipeRow recipe={recipe} />}
            header={batches.length > 0 && query === '' ? <BatchesCard batches={batches} /> : undefined}
            footer={
              recipes.length === 0 ? (
                <EmptyState
                  icon={CookingPot}
                  title={t('recipes.empty.title')}
                  text={t('recipes.empty.text')}
                />
              ) : found.length === 0 ? (
                <Text tone="quiet" center>
                  {t('recipes.noMatch')}
                </Text>
              ) : undefined
            }
          />
        </>
      )}
    </TabPage>
  );
}
