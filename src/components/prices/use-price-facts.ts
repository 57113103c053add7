import type { StandardMeasure } from '@/domain/amounts/measures';
import { quantityOf } from '@/domain/amounts/quantity';
import type { Product } from '@/domain/food/product';
import type { Price } from '@/domain/prices/price';
import {
  comparisonMeasure,
  rankShops,
  shrunkPack,
  type ComparedPrice,
  type ShrunkPack,
} from '@/domain/prices/price-insights';
import { loadPriceHistory } from '@/store/prices/price-queries';
import { useRead } from '../store/use-read';
import { useToday } from '../store/use-today';

export interface PriceFacts {
  /** Oldest first. */
  readonly history: readonly Price[];
  /** What its prices are compared by. */
  readonly per: StandardMeasure;
  /** Cheapest first. */
  readonly shops: readonly ComparedPrice[];
  readonly shrunk: ShrunkPack | null;
}

export function usePriceFacts({ id, food }: Product): PriceFacts | undefined {
  const today = useToday();
  const history = useRead(loadPriceHistory, id);
  if (history === undefined) return undefined;
  const per = comparisonMeasure(food.pack ?? history.at(-1)?.pack ?? quantityOf(1, food.unit));
  return { history, per, shops: rankShops(food, history, per, today), shrunk: shrunkPack(food, history) };
}
