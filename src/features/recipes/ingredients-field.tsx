import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { useFormat } from '@/components/format/use-format';
import { useSavedProduct } from '@/components/products/use-saved-product';
import { AmountSheet } from '@/components/quantity/amount-sheet';
import type { Food } from '@/domain/food/food';
import { productChoice, type Product } from '@/domain/food/product';
import { MAX_INGREDIENTS, type DraftProblems, type IngredientChoice } from '@/domain/recipes/draft';
import { partOf } from '@/domain/recipes/part';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { IngredientPicker } from './ingredient-picker';

type Ingredients = readonly IngredientChoice[];

interface Props {
  /** Null for a recipe that is not saved yet. */
  readonly recipeId: string | null;
  readonly ingredients: Ingredients;
  readonly problem: DraftProblems['ingredients'];
  readonly savedProductId: string | undefined;
  readonly pot: Food | null;
  readonly isPicking: boolean;
  readonly onPicking: (isPicking: boolean) => void;
  readonly onChange: (update: (before: Ingredients) => Ingredients) => void;
}

export function IngredientsField({
  recipeId,
  ingredients,
  problem,
  savedProductId,
  pot,
  isPicking,
  onPicking,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [edited, setEdited] = useState<IngredientChoice | null>(null);
  const [made, setMade] = useState<Product | null>(null);
  useSavedProduct(savedProductId, setMade);
  const add = (ingredient: IngredientChoice): void => onChange((before) => [...before, ingredient]);
  const replace = (old: IngredientChoice, replacements: Ingredients): void => {
    onChange((before) => before.flatMap((ingredient) => (ingredient === old ? replacements : ingredient)));
    setEdited(null);
  };
  return (
    <Card title={t('recipes.ingredients')}>
      {ingredients.length > 0 && (
        <Column gap="none">
          {ingredients.map((ingredient, position) => (
            <ListRow
              key={position}
              testID="draft-ingredient"
              title={ingredient.food.name}
              note={format.quantity(ingredient.quantity)}
              value={<CostLabel helping={partOf(ingredient.food, ingredient.quantity)} />}
              onPress={() => setEdited(ingredient)}
            />
          ))}
        </Column>
      )}
      <Notice tone="danger" text={problem && t(`recipes.form.${problem}`, { max: MAX_INGREDIENTS })} />
      <Button kind="tonal" icon={Plus} label={t('recipes.form.add')} onPress={() => onPicking(true)} />
      {isPicking && (
        <IngredientPicker
          recipeId={recipeId}
          pot={pot}
          onAdd={add}
          onTakeBack={(ingredient) => replace(ingredient, [])}
          onClose={() => onPicking(false)}
        />
      )}
      {edited && (
        <AmountSheet
          food={edited.food}
          initial={edited.quantity}
          confirmLabel={t('common.done')}
          onConfirm={(quantity) => replace(edited, [{ ...edited, quantity }])}
          onRemove={() => replace(edited, [])}
          onClose={() => setEdited(null)}
        />
      )}
      {made && (
        <AmountSheet
          food={made.food}
          confirmLabel={t('common.add')}
          onConfirm={(quantity) => {
            add({ ...productChoice(made), quantity });
            setMade(null);
          }}
          onClose={() => setMade(null)}
        />
      )}
    </Card>
  );
}
