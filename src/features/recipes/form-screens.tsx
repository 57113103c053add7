import type { ReactNode } from 'react';
import type { ScreenProps } from '@/components/navigation/routes';
import { useRead } from '@/components/store/use-read';
import { loadRecipe } from '@/store/recipes/recipe-queries';
import { GoToToday } from '@/components/navigation/go-to-today';
import { RecipeForm } from './recipe-form';

export function NewRecipeScreen({ route }: ScreenProps<'NewRecipe'>): ReactNode {
  return <RecipeForm recipe={null} savedProductId={route.params?.savedProductId} />;
}

export function EditRecipeScreen({ route }: ScreenProps<'EditRecipe'>): ReactNode {
  const recipe = useRead(loadRecipe, route.params.id);
  if (recipe === undefined) return null;
  return recipe ? (
    <RecipeForm key={recipe.id} recipe={recipe} savedProductId={route.params.savedProductId} />
  ) : (
    <GoToToday />
  );
}
