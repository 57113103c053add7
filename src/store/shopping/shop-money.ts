import { sql } from 'kysely';
import type { DayRange } from '@/domain/days/day';
import { minor, type Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { loadTrips, type TripSummary } from './trip-queries';

/** A sum of money, and how many things it leaves out for want of a price. */
export interface MoneySum {
  readonly totalMinor: Minor;
  readonly unpriced: number;
}

/** Money paid in shops is never added to the cost of what was eaten. */
export interface ShopMoney {
  readonly trips: number;
  readonly paid: MoneySum;
  /** Products only. A batch that was thrown away is counted with the batches. */
  readonly thrownAway: MoneySum;
}

export function sumOfMoney(amounts: readonly (Minor | null)[]): MoneySum {
  return {
    totalMinor: minor(amounts.reduce<number>((sum, amount) => sum + (amount ?? 0), 0)),
    unpriced: amounts.filter((amount) => amount === null).length,
  };
}

export function paidOn(trips: readonly TripSummary[]): MoneySum {
  return {
    totalMinor: sumOfMoney(trips.map(({ paidMinor }) => paidMinor)).totalMinor,
    unpriced: trips.reduce((sum, { unpriced }) => sum + unpriced, 0),
  };
}

/** Null for someone who has never recorded a purchase. */
export async function loadShopMoney(db: Db, range: DayRange): Promise<ShopMoney | null> {
  if (!(await db.selectFrom('trip').select('id').limit(1).executeTakeFirst())) return null;
  const [trips, thrown] = await Promise.all([
    loadTrips(db, range),
    sql<{ costMinor: Minor | null }>`
      SELECT costMinor FROM stockCorrection
      WHERE kind = 'thrownAway' AND day BETWEEN ${range.from} AND ${range.to}`.execute(db),
  ]);
  return {
    trips: trips.length,
    paid: paidOn(trips),
    thrownAway: sumOfMoney(thrown.rows.map(({ costMinor }) => costMinor)),
  };
}
