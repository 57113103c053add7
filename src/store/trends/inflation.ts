import { sql } from 'kysely';
import type { Milli } from '@/domain/amounts/quantity';
import { addDays, addMonths, type DayKey } from '@/domain/days/day';
import { BASKET_DAYS, inflationOf, type Inflation } from '@/domain/trends/inflation';
import { loggedBasket, PRICE_WINDOW_DAYS, type LoggedAmount } from '@/domain/trends/logged-prices';
import type { Db } from '../db/store';
import { loadCurrentPrices } from '../prices/current-prices';
import { loadProducts } from '../products/product-queries';
import { eatenIn } from './eaten';

/** How much of each product was eaten or cooked lately. Amounts in a unit that it no longer has are left out. */
async function loadBasket(db: Db, today: DayKey): Promise<Map<string, Milli>> {
  const from = addDays(today, 1 - BASKET_DAYS);
  const { rows } = await sql<{ productId: string; amountMilli: Milli }>`
    SELECT productId, sum(amountMilli) AS amountMilli FROM (
      SELECT productId, amountMilli, food ->> 'unit' AS unit FROM entry WHERE ${eatenIn({ from, to: today })}
      UNION ALL
      SELECT productId, amountMilli, unit FROM ingredientUse WHERE day BETWEEN ${from} AND ${today}
    ) AS used CROSS JOIN product ON product.id = productId AND product.unit = used.unit
    GROUP BY productId`.execute(db);
  return new Map(rows.map(({ productId, amountMilli }) => [productId, amountMilli]));
}

/** Entries eaten at home that have an amount but no food of the user's behind them, in the days up to `to`. */
async function loadUnlinked(db: Db, to: DayKey, days: number): Promise<LoggedAmount[]> {
  const { rows } = await sql<LoggedAmount>`
    SELECT name, count, measure, costMinor FROM entry
    WHERE ${eatenIn({ from: addDays(to, 1 - days), to })} AND NOT eatingOut
      AND coalesce(productId, recipeId, batchId) IS NULL AND count IS NOT NULL AND measure IS NOT NULL`.execute(
    db,
  );
  return rows;
}

export interface InflationSince extends Inflation {
  readonly months: number;
}

export async function loadInflation(db: Db, today: DayKey, months: number): Promise<InflationSince> {
  const then = addMonths(today, -months);
  const amounts = await loadBasket(db, today);
  const ids = [...amounts.keys()];
  const [products, prices, eaten, now, earlier] = await Promise.all([
    loadProducts(db, ids),
    loadCurrentPrices(db, ids, then),
    loadUnlinked(db, today, BASKET_DAYS),
    loadUnlinked(db, today, PRICE_WINDOW_DAYS),
    loadUnlinked(db, then, PRICE_WINDOW_DAYS),
  ]);
  const basket = products.flatMap(({ id, food }) => {
    const amountMilli = amounts.get(id);
    const { priceMinor = null, pack = null } = prices.get(id) ?? {};
    return amountMilli
      ? { key: id, productId: id, amountMilli, now: food, earlier: { ...food, priceMinor, pack } }
      : [];
  });
  return { months, ...inflationOf([...basket, ...loggedBasket({ eaten, now, earlier })]) };
}
