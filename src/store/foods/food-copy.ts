import type { Food } from '@/domain/food/food';
import type { Minor } from '@/domain/money/money';

/** A food as two columns. The price stays out of the JSON so that a change of currency can rescale it. */
export function foodColumns({ priceMinor, ...rest }: Food): { food: string; priceMinor: Minor | null } {
  return { food: JSON.stringify(rest), priceMinor };
}

export function foodOfColumns(json: string, priceMinor: Minor | null): Food {
  return { ...(JSON.parse(json) as Omit<Food, 'priceMinor'>), priceMinor };
}
