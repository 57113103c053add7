import { sql, type RawBuilder } from 'kysely';
import { milli, roundToMilli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import { offerInForce, type Offer } from '@/domain/prices/offers';
import { boughtAmount } from '@/domain/shopping/purchase';
import type { Conversions } from '@/domain/stock/as-sold';
import { byMoment } from '@/domain/stock/stock';
import type { PriceRow, PurchaseRow } from '../db/schema/shopping';
import type { Db } from '../db/store';
import { packOfColumns } from './pack-columns';
import { loadStockEvents, USE_SOURCES, type Since } from '../stock/stock-events';

/** Offers in a row that are followed until they are used up. It bounds the work for a habitual bargain. */
const OFFERS_FOLLOWED = 5;

type Candidate = Omit<PriceRow, 'kind' | 'shopId' | 'purchaseId'> & Pick<PurchaseRow, 'count' | 'measure'>;

type OnOffer = Omit<Since, 'from'>;

/** A product's last normal price, and the offers since, oldest first. */
interface Run extends Since {
  readonly normal: Candidate;
  readonly offers: readonly (Candidate & Offer)[];
}

function asOffer(food: Conversions, row: Candidate): Candidate & Offer {
  const bought = boughtAmount(food, { quantity: row, pack: packOfColumns(row) });
  return { ...row, boughtMilli: bought ? roundToMilli(bought) : milli(0) };
}

async function loadRuns(db: Db, products: readonly OnOffer[], onDay: DayKey): Promise<Run[]> {
  const newest = (isOffer: number, limit: number): RawBuilder<unknown> => sql`
    SELECT key AS position, price.id, price.productId, day, recordedAt, price.priceMinor, price.packCount,
      price.packMeasure, price.isOffer, coalesce(count, '1') AS count, coalesce(measure, 'package') AS measure
    FROM json_each(${JSON.stringify(products.map(({ productId }) => productId))})
    CROSS JOIN price ON price.rowid IN (
      SELECT rowid FROM price
      WHERE productId = value AND kind != 'seen' AND isOffer = ${isOffer} AND day <= ${onDay}
      ORDER BY day DESC, recordedAt DESC, id DESC LIMIT ${sql.lit(limit)}
    ) LEFT JOIN purchase ON purchase.id = purchaseId`;
  const { rows } = await sql<Candidate & { position: number }>`
    ${newest(0, 1)} UNION ALL ${newest(1, OFFERS_FOLLOWED)}`.execute(db);
  const histories = products.map((): Candidate[] => []);
  for (const row of rows.sort(byMoment)) histories[row.position]?.push(row);
  return products.flatMap((product, position) => {
    const history = histories[position] ?? [];
    const index = history.findIndex(({ isOffer }) => isOffer === 0);
    const [normal, first] = [history[index], history[index + 1]];
    // With no normal price to go back to, an offer is the only price known, and stays.
    if (!normal || !first || normal.priceMinor === null) return [];
    const offers = history.slice(index + 1).map((row) => asOffer(product.food, row));
    return [{ ...product, from: first.day, normal, offers }];
  });
}

/**
 * The products of which more was used since their newest offer than all their offers hold. The running sum
 * stops at that row, so an offer from years ago costs a few rows, and its events need not be loaded.
 */
async function loadLongGone(db: Db, runs: readonly Run[], onDay: DayKey): Promise<Set<string>> {
  const wanted = runs.map(({ productId, food, offers }) => [
    productId,
    food.unit,
    offers.at(-1)?.day,
    offers.reduce((sum, { boughtMilli }) => sum + boughtMilli, 0),
  ]);
  const coveredBy = (source: RawBuilder<unknown>): RawBuilder<unknown> => sql`EXISTS (
    SELECT 1 FROM (
      SELECT sum(amountMilli * 1000 / coalesce(yieldMilli, 1000)) OVER (ORDER BY day ROWS UNBOUNDED PRECEDING) AS usedMilli
      FROM ${source}
      WHERE productId = value ->> 0 AND unit = value ->> 1 AND day > value ->> 2 AND day <= ${onDay}
    ) WHERE usedMilli >= value ->> 3)`;
  const { rows } = await sql<{ productId: string }>`
    SELECT value ->> 0 AS productId FROM json_each(${JSON.stringify(wanted)})
    WHERE ${sql.join(USE_SOURCES.map(coveredBy), sql` OR `)}`.execute(db);
  return new Set(rows.map(({ productId }) => productId));
}

/** For products whose latest price is an offer: the price that counts, where there is more than that one to choose from. */
export async function settleOffers(
  db: Db,
  products: readonly OnOffer[],
  onDay: DayKey,
): Promise<Map<string, Candidate>> {
  const runs = products.length > 0 ? await loadRuns(db, products, onDay) : [];
  if (runs.length === 0) return new Map();
  const longGone = await loadLongGone(db, runs, onDay);
  const open = runs.filter(({ productId }) => !longGone.has(productId));
  const events = await loadStockEvents(db, open, onDay);
  const settled = new Map(runs.map(({ productId, normal }) => [productId, normal]));
  open.forEach(({ productId, offers, normal }, position) =>
    settled.set(productId, offerInForce(offers, events[position] ?? []) ?? normal),
  );
  return settled;
}
