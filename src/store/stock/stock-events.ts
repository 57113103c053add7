import { sql, type RawBuilder } from 'kysely';
import type { Count } from '@/domain/amounts/count';
import type { StandardMeasure, Unit } from '@/domain/amounts/measures';
import { milli, quantityOf, roundToMilli, type Milli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import { boughtAmount, type BoughtMeasure } from '@/domain/shopping/purchase';
import { beforeCooking, soldAmount, type Conversions } from '@/domain/stock/as-sold';
import type { StockEvent } from '@/domain/stock/stock';
import { packOfColumns } from '../prices/pack-columns';

// Five years are some 20,000 events, which are too many to send as rows. So SQLite puts a product's events in
// order, and sends one list of short codes. A number is an amount used. Text is a kind and its fields.

type Sql = RawBuilder<unknown>;
type UseFields = ['used', amountMilli: string, unit: Unit, yieldMilli?: string];
type QuantityFields = [Exclude<StockEvent['kind'], 'used'>, Count, BoughtMeasure, Count?, StandardMeasure?];
type MarkerFields = ['marker', id: string];

export const END_OF_TIME = '9999-12-31' as DayKey;

/** The two places where a product is used, with the same columns. A meal out takes nothing from home. */
export const USE_SOURCES: readonly Sql[] = [
  sql`(SELECT productId, id, day, loggedAt AS recordedAt, amountMilli,
      food ->> 'unit' AS unit, food ->> 'yieldMilli' AS yieldMilli
    FROM entry WHERE planned = 0 AND eatingOut = 0 AND amountMilli IS NOT NULL AND food ->> 'unit' IS NOT NULL)`,
  sql`ingredientUse`,
];

/**
 * An expression for the history of the row `wanted`, which has the columns id, unit, fromDay and fromTrip.
 * No trip since `fromDay` has an id below `fromTrip`, which spares looking up the days of older purchases.
 * `markers` are further rows of products to be placed among the events.
 */
export function historyUntil(until: DayKey, markers?: Sql): Sql {
  const from = (source: Sql, code: Sql): Sql => sql`
    SELECT day, recordedAt, id, ${code} AS code FROM ${source}
    WHERE productId = wanted.id AND day BETWEEN wanted.fromDay AND ${until}`;
  const use = sql`iif(unit = wanted.unit AND yieldMilli IS NULL, amountMilli,
    concat_ws('|', 'used', amountMilli, unit, yieldMilli))`;
  const parts = [
    from(sql`stockCorrection`, sql`concat_ws('|', kind, count, measure)`),
    ...(markers ? [from(markers, sql`'marker|' || id`)] : []),
    from(
      sql`(SELECT purchase.*, day, recordedAt FROM purchase CROSS JOIN trip ON trip.id = tripId WHERE tripId >= wanted.fromTrip)`,
      sql`concat_ws('|', 'bought', count, measure, packCount, packMeasure)`,
    ),
    ...USE_SOURCES.map((source) => from(source, use)),
  ];
  return sql`(SELECT json_group_array(code) FROM (${sql.join(parts, sql` UNION ALL `)} ORDER BY 1, 2, 3))`;
}

/** Null where the product's unit has changed since, and it does not say how to convert. */
function amountUsed(food: Conversions, [, amountMilli, unit, yieldMilli]: UseFields): Milli | null {
  const asSold = beforeCooking(milli(Number(amountMilli)), milli(Number(yieldMilli ?? 0)));
  if (unit === food.unit) return asSold;
  const converted = soldAmount(food, quantityOf(asSold / 1000, unit));
  return converted && roundToMilli(converted);
}

function amountStated(food: Conversions, fields: QuantityFields): Milli | null {
  const [, count, measure, packCount = null, packMeasure = null] = fields;
  const pack = packOfColumns({ packCount, packMeasure });
  const amount = boughtAmount(food, { quantity: { count, measure }, pack });
  return amount && roundToMilli(amount);
}

/** The events of a history, oldest first. Each marker is replaced by its value in `markers`, or left out. */
export function readHistory<Marker = never>(
  food: Conversions,
  history: string,
  markers?: ReadonlyMap<string, Marker>,
): (StockEvent | Marker)[] {
  function read(code: number | string): StockEvent | Marker | null {
    if (typeof code === 'number') return { kind: 'used', amountMilli: milli(code) };
    const fields = code.split('|') as UseFields | QuantityFields | MarkerFields;
    if (fields[0] === 'marker') return markers?.get(fields[1]) ?? null;
    const amountMilli = fields[0] === 'used' ? amountUsed(food, fields) : amountStated(food, fields);
    return amountMilli === null ? null : { kind: fields[0], amountMilli };
  }
  // The same package is bought and the same helping eaten again and again, and exact conversion is slow.
  const known = new Map<number | string, StockEvent | Marker | null>();
  const events: (StockEvent | Marker)[] = [];
  for (const code of JSON.parse(history) as (number | string)[]) {
    let event = known.get(code);
    if (event === undefined) known.set(code, (event = read(code)));
    if (event !== null) events.push(event);
  }
  return events;
}
