import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodPicker } from '@/components/food-picker/food-picker';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { AmountSheet } from '@/components/quantity/amount-sheet';
import { useRead } from '@/components/store/use-read';
import type { Quantity } from '@/domain/amounts/quantity';
import type { Food, FoodChoice } from '@/domain/food/food';
import type { IngredientChoice } from '@/domain/recipes/draft';
import { recipesContaining } from '@/domain/recipes/recipe-book';
import { loadStoredRecipes } from '@/store/recipes/recipe-queries';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RunningCost } from './running-cost';

interface Props {
  readonly recipeId: string | null;
  readonly pot: Food | null;
  readonly onAdd: (ingredient: IngredientChoice) => void;
  readonly onTakeBack: (ingredient: IngredientChoice) => void;
  readonly onClose: () => void;
}

/** Stays open from one ingredient to the next, so that a whole recipe is typed in one go. */
export function IngredientPicker({ recipeId, pot, onAdd, onTakeBack, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const recipes = useRead(loadStoredRecipes);
  const [opened, setOpened] = useState<{ choice: FoodChoice; typed: Quantity | null } | null>(null);
  const [last, setLast] = useState<IngredientChoice | null>(null);
  // An amount given in the sheet starts a fresh picker, so that the next name is not typed onto the last.
  const [round, setRound] = useState(0);
  const cyclic = useMemo(
    () => (recipeId === null ? new Set() : recipesContaining(recipeId, recipes ?? [])),
    [recipeId, recipes],
  );
  const canBeIngredient = useCallback(
    ({ origin }: FoodChoice) => origin.kind !== 'batch' && !cyclic.has(origin.id),
    [cyclic],
  );

  function add({ origin, food }: FoodChoice, quantity: Quantity): void {
    const ingredient = { origin, food, quantity };
    onAdd(ingredient);
    setLast(ingredient);
    if (opened) setRound(round + 1);
    setOpened(null);
  }

  return (
    <Sheet
      tall
      title={t('recipes.form.add')}
      subtitle={cyclic.size > 1 ? t('recipes.form.cycle') : undefined}
      onClose={onClose}
      footer={
        <>
          <Row role="status" aria-live="polite">
            <Text grow variant="note" tone={last ? 'accent' : 'quiet'}>
              {last
                ? t('recipes.form.added', { name: last.food.name, amount: format.quantity(last.quantity) })
                : t('recipes.form.pickHint')}
            </Text>
            {last && (
              <Button
                kind="plain"
                label={t('common.undo')}
                onPress={() => {
                  onTakeBack(last);
                  setLast(null);
                }}
              />
            )}
          </Row>
          <RunningCost pot={pot} buttonLabel={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {recipes && (
        <FoodPicker
          key={round}
          filter={canBeIngredient}
          onOpen={(choice, typed) => setOpened({ choice, typed })}
          onQuickPick={add}
          quickLabel={(name) => t('recipes.form.addOne', { name })}
          onCreate={(name) => {
            onClose();
            go.to('NewProduct', { name, returnTo: recipeId === null ? 'NewRecipe' : 'EditRecipe' });
          }}
        />
      )}
      {opened && (
        <AmountSheet
          food={opened.choice.food}
          initial={opened.typed}
          confirmLabel={t('common.add')}
          onConfirm={(quantity) => add(opened.choice, quantity)}
          onClose={() => setOpened(null)}
        />
      )}
    </Sheet>
  );
}
