import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/components/store/services';
import { useRead } from '@/components/store/use-read';
import { useSave } from '@/components/store/use-write';
import type { Recipe } from '@/domain/recipes/recipe';
import { removeUnusedPhotos } from '@/store/products/unused-photos';
import { countRecipesUsing } from '@/store/recipes/ingredient-copies';
import { deleteRecipe } from '@/store/recipes/recipe-commands';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Text } from '@/ui/text';

export function DeleteRecipeSheet({
  recipe: { id, name, photoFile },
  onClose,
}: {
  recipe: Recipe;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { store, photos } = useServices();
  const { save, error } = useSave();
  const usedBy = useRead(countRecipesUsing, id, 'recipe') ?? 0;
  const onDeleted = (): void => {
    onClose();
    // A photo that cannot be removed now is swept up at the next start.
    if (photoFile !== null) removeUnusedPhotos(store, photos, [photoFile]).catch(() => {});
  };
  return (
    <ConfirmSheet
      destructive
      title={t('recipes.delete.title', { name })}
      text={t('recipes.delete.text')}
      confirmLabel={t('common.delete')}
      error={error}
      onConfirm={() => save((tx) => deleteRecipe(tx, id), onDeleted)}
      onCancel={onClose}
    >
      {usedBy > 0 && <Text>{t('recipes.delete.usedBy', { count: usedBy })}</Text>}
    </ConfirmSheet>
  );
}
