import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import type { ScreenProps } from '@/components/navigation/routes';
import { GoToToday } from '@/components/navigation/go-to-today';
import { StackPage } from '@/components/navigation/stack-page';
import { useGo } from '@/components/navigation/use-go';
import { LogSheet } from '@/components/quantity/log-sheet';
import { useRead } from '@/components/store/use-read';
import { useAct, useUndoToast } from '@/components/store/use-write';
import type { Slot } from '@/domain/diary/meal';
import { batchChoice } from '@/domain/recipes/batch';
import type { Recipe } from '@/domain/recipes/recipe';
import { cookBatch, uncookBatch } from '@/store/recipes/batch-commands';
import { loadOpenBatches } from '@/store/recipes/batch-queries';
import { loadRecipe } from '@/store/recipes/recipe-queries';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { BackToRecipes } from './back-to-recipes';
import { BatchesCard } from './batches-card';
import { DeleteRecipeSheet } from './delete-recipe-sheet';
import { IngredientsCard } from './ingredients-card';
import { PotCard } from './pot-card';
import { yieldText } from './recipe-text';
import { useSlotNow } from './use-slot-now';

function RecipePage({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const act = useAct();
  const undoToast = useUndoToast();
  const slotNow = useSlotNow();
  const [slot, setSlot] = useState<Slot | null>(null);
  const [isDeleting, setDeleting] = useState(false);
  const { id, name, food, makes, notes } = recipe;
  const batches = (useRead(loadOpenBatches) ?? []).filter(({ recipeId }) => recipeId === id);
  // Logging the recipe beside its leftovers would leave them uneaten, and take the ingredients from home twice.
  const leftover = batches.find(({ leftMilli }) => leftMilli > 0);

  const cook = (): void =>
    act((tx) => cookBatch(tx, id), {
      key: id,
      onDone: (batchId) =>
        undoToast(t('recipes.cooked', { name, amount: yieldText(makes, format) }), (tx) =>
          uncookBatch(tx, batchId),
        ),
    });

  return (
    <StackPage
      title={name}
      actions={
        <IconButton
          icon={Pencil}
          label={t('recipes.editRecipe')}
          onPress={() => go.to('EditRecipe', { id })}
        />
      }
      footer={
        <ButtonRow>
          <Button grow kind="tonal" icon={Plus} label={t('recipes.log')} onPress={() => setSlot(slotNow())} />
          <Button grow icon={CookingPot} label={t('recipes.cook')} onPress={cook} />
        </ButtonRow>
      }
    >
      {batches.length > 0 && <BatchesCard batches={batches} />}
      <PotCard recipe={recipe} />
      <IngredientsCard recipe={recipe} />
      {notes !== '' && (
        <Card title={t('recipes.notes')}>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <Button kind="danger" label={t('recipes.delete.action')} onPress={() => setDeleting(true)} />
      {slot && (
        <LogSheet
          choice={leftover ? batchChoice(leftover) : { origin: { kind: 'recipe', id }, food }}
          slot={slot}
          onClose={() => setSlot(null)}
        />
      )}
      {isDeleting && <DeleteRecipeSheet recipe={recipe} onClose={() => setDeleting(false)} />}
    </StackPage>
  );
}

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactNode {
  const recipe = useRead(loadRecipe, route.params.id);
  const [wasFound, setFound] = useState(false);
  if (recipe && !wasFound) setFound(true);
  if (recipe === undefined) return null;
  return recipe ? <RecipePage recipe={recipe} /> : wasFound ? <BackToRecipes /> : <GoToToday />;
}
