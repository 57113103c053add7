import { rankByValue, type ValueRanking, type Yardstick } from '@/domain/trends/best-value';
import type { Db } from '../db/store';
import { loadOwnFoods } from '../foods/own-foods';

export async function loadBestValue(db: Db, yardstick: Yardstick): Promise<ValueRanking> {
  return rankByValue(await loadOwnFoods(db), yardstick);
}
