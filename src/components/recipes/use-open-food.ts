import { useGo } from '@/components/navigation/use-go';
import type { FoodRef } from '@/domain/food/food';

/** Opens the screen where a product's or a recipe's figures can be filled in. */
export function useOpenFood(): (ref: FoodRef) => void {
  const go = useGo();
  return ({ kind, id }) => go.to(kind === 'product' ? 'EditProduct' : 'Recipe', { id });
}
