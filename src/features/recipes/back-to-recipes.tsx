import { useEffect } from 'react';
import { useGo } from '@/components/navigation/use-go';

/** What a recipe's screen renders once the recipe is gone. */
export function BackToRecipes(): null {
  const go = useGo();
  useEffect(() => go.toSection('Recipes'), [go]);
  return null;
}
