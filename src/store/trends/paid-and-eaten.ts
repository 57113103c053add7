import type { DayKey, DayRange } from '@/domain/days/day';
import { minor, type Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { loadBatchesAtHome, loadThrownAwayBatches, type BatchRemains } from '../recipes/batch-queries';
import { loadShopMoney, sumOfMoney, type MoneySum, type ShopMoney } from '../shopping/shop-money';
import { loadPantry } from '../stock/pantry';
import { loadPlaceShares } from './spending';

/** What was thrown away includes cooked batches. */
export interface PaidAndEaten extends ShopMoney {
  /** At home, since meals out were not bought in a shop. */
  readonly eaten: MoneySum;
  readonly eatenOutMinor: Minor;
}

function withBatches(products: MoneySum, batches: readonly BatchRemains[]): MoneySum {
  return {
    totalMinor: minor(
      batches.reduce<number>((sum, { costMinor }) => sum + (costMinor ?? 0), products.totalMinor),
    ),
    unpriced: products.unpriced + batches.filter(({ lacksPrice }) => lacksPrice).length,
  };
}

/** Null for someone who has never recorded a purchase. */
export async function loadPaidAndEaten(db: Db, range: DayRange): Promise<PaidAndEaten | null> {
  const money = await loadShopMoney(db, range);
  if (money === null) return null;
  const [[home, out], batches] = await Promise.all([
    loadPlaceShares(db, range),
    loadThrownAwayBatches(db, range),
  ]);
  return {
    ...money,
    eaten: { totalMinor: home.costMinor, unpriced: home.unpriced },
    eatenOutMinor: out.costMinor,
    thrownAway: withBatches(money.thrownAway, batches),
  };
}

/** Products and batches at the end of a day. It replays all stock, so periods that end on one day share it. */
export async function loadWorthAtHome(db: Db, day: DayKey): Promise<MoneySum> {
  const [pantry, batches] = await Promise.all([loadPantry(db, day), loadBatchesAtHome(db, day)]);
  return withBatches(sumOfMoney(pantry.map(({ worthMinor }) => worthMinor)), batches);
}
