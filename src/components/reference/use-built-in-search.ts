import type { BuiltInRef, FoodChoice } from '@/domain/food/food';

export interface BuiltInMatches {
  readonly generic: readonly FoodChoice<BuiltInRef>[];
  readonly branded: readonly FoodChoice<BuiltInRef>[];
  readonly loading: boolean;
}

const NOTHING: BuiltInMatches = { generic: [], branded: [], loading: false };

export function useBuiltInSearch(_text: string): BuiltInMatches {
  return NOTHING;
}
