import { sql, type RawBuilder } from 'kysely';
import type { Unit } from '@/domain/amounts/measures';
import { quantityOf, roundToMilli, type Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import { boughtAmount } from '@/domain/shopping/purchase';
import { beforeCooking, soldAmount, type Conversions } from '@/domain/stock/as-sold';
import type { Moment, StockEvent } from '@/domain/stock/stock';
import type { PurchaseRow } from '../db/schema/shopping';
import type { Db } from '../db/store';
import { packOfColumns } from '../prices/pack-columns';

export const END_OF_TIME = '9999-12-31' as DayKey;

/** A product, and the first day whose events matter. */
export interface Since {
  readonly productId: string;
  readonly food: Conversions;
  readonly from: DayKey;
}

interface UseRow extends Moment {
  readonly position: number;
  readonly amountMilli: Milli;
  readonly unit: Unit;
  readonly yieldMilli: Milli | null;
}

type QuantityRow = Moment &
  Pick<PurchaseRow, 'count' | 'measure' | 'packCount' | 'packMeasure'> & {
    readonly position: number;
    readonly kind: StockEvent['kind'];
  };

/** The two places where a product is used, with the same columns. A meal out takes nothing from home. */
export const USE_SOURCES: readonly RawBuilder<unknown>[] = [
  sql`(SELECT productId, id, day, loggedAt AS recordedAt, amountMilli,
      food ->> 'unit' AS unit, food ->> 'yieldMilli' AS yieldMilli
    FROM entry WHERE planned = 0 AND eatingOut = 0 AND amountMilli IS NOT NULL AND food IS NOT NULL)`,
  sql`ingredientUse`,
];

/** Null where the product's unit has changed since, and it does not say how to convert. */
function amountUsed(food: Conversions, { amountMilli, unit, yieldMilli }: UseRow): Milli | null {
  const asSold = beforeCooking(amountMilli, yieldMilli);
  if (unit === food.unit) return asSold;
  const converted = soldAmount(food, quantityOf(asSold / 1000, unit));
  return converted && roundToMilli(converted);
}

/** Each product's events from its own first day up to `until`, in the order of `products`. */
export async function loadStockEvents(
  db: Db,
  products: readonly Since[],
  until: DayKey,
): Promise<StockEvent[][]> {
  if (products.length === 0) return [];
  const wanted = sql`
    WITH wanted AS MATERIALIZED (
      SELECT key AS position, value ->> 0 AS productId, value ->> 1 AS fromDay
      FROM json_each(${JSON.stringify(products.map(({ productId, from }) => [productId, from]))})
    )`;
  const inRange = sql`day BETWEEN fromDay AND ${until}`;
  const usesIn = (source: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    SELECT position, id, day, recordedAt, amountMilli, unit, yieldMilli
    FROM wanted CROSS JOIN ${source} USING (productId) WHERE ${inRange}`;
  const [uses, quantities] = await Promise.all([
    sql<UseRow>`${wanted} ${sql.join(USE_SOURCES.map(usesIn), sql` UNION ALL `)}`.execute(db),
    sql<QuantityRow>`${wanted}
      SELECT position, purchase.id, day, recordedAt, 'bought' AS kind, count, measure, packCount, packMeasure
      FROM wanted CROSS JOIN purchase USING (productId) CROSS JOIN trip ON trip.id = tripId WHERE ${inRange}
      UNION ALL
      SELECT position, id, day, recordedAt, kind, count, measure, NULL, NULL
      FROM wanted CROSS JOIN stockCorrection USING (productId) WHERE ${inRange}`.execute(db),
  ]);

  const events = products.map((): StockEvent[] => []);
  const add = (
    { position, id, day, recordedAt }: UseRow | QuantityRow,
    kind: StockEvent['kind'],
    amountIn: (food: Conversions) => Milli | null,
  ): void => {
    const food = products[position]?.food;
    const amountMilli = food ? amountIn(food) : null;
    if (amountMilli !== null) events[position]?.push({ id, day, recordedAt, kind, amountMilli });
  };
  for (const row of uses.rows) add(row, 'used', (food) => amountUsed(food, row));
  for (const row of quantities.rows) {
    add(row, row.kind, (food) => {
      const amount = boughtAmount(food, { quantity: row, pack: packOfColumns(row) });
      return amount && roundToMilli(amount);
    });
  }
  return events;
}
