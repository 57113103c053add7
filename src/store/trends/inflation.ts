import { sql } from 'kysely';
import type { Milli } from '@/domain/amounts/quantity';
import { addDays, addMonths, type DayKey } from '@/domain/days/day';
import { BASKET_DAYS, INFLATION_MONTHS, inflationOf, type Inflation } from '@/domain/trends/inflation';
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

export interface InflationSince extends Inflation {
  readonly months: number;
}

export async function loadInflation(db: Db, today: DayKey): Promise<InflationSince[]> {
  const amounts = await loadBasket(db, today);
  const ids = [...amounts.keys()];
  const products = await loadProducts(db, ids);
  return Promise.all(
    INFLATION_MONTHS.map(async (months) => {
      const prices = await loadCurrentPrices(db, ids, addMonths(today, -months));
      const basket = products.flatMap(({ id, food }) => {
        const amountMilli = amounts.get(id);
        const { priceMinor = null, pack = null } = prices.get(id) ?? {};
        return amountMilli
          ? { productId: id, amountMilli, now: food, earlier: { ...food, priceMinor, pack } }
          : [];
      });
      return { months, ...inflationOf(basket) };
    }),
  );
}
