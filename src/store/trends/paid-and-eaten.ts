import type { DayRange } from '@/domain/days/day';
import { minor, type Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { loadBatchesAtHome, loadThrownAwayBatches, type BatchRemains } from '../recipes/batch-queries';
import { loadShopMoney, type MoneySum, type ShopMoney } from '../shopping/shop-money';
import { loadPlaceShares } from './spending';

/** What was thrown away and what is at home include cooked batches. */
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
  const [[home, out], thrownAway, atHome] = await Promise.all([
    loadPlaceShares(db, range),
    loadThrownAwayBatches(db, range),
    loadBatchesAtHome(db, range.to),
  ]);
  return {
    ...money,
    eaten: { totalMinor: home.costMinor, unpriced: home.unpriced },
    eatenOutMinor: out.costMinor,
    thrownAway: withBatches(money.thrownAway, thrownAway),
    atHome: withBatches(money.atHome, atHome),
  };
}
