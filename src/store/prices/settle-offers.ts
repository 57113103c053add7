import { sql, type RawBuilder } from 'kysely';
import type { Count } from '@/domain/amounts/count';
import type { StandardMeasure } from '@/domain/amounts/measures';
import { milli, roundToMilli } from '@/domain/amounts/quantity';
import type { DayKey } from '@/domain/days/day';
import type { Minor } from '@/domain/money/money';
import { offerInForce, type Offer } from '@/domain/prices/offers';
import type { CurrentPrice } from '@/domain/prices/price';
import { boughtAmount, type BoughtMeasure } from '@/domain/shopping/purchase';
import type { Conversions } from '@/domain/stock/as-sold';
import type { Flag } from '../db/columns';
import type { Db } from '../db/store';
import { historyUntil, readHistory, USE_SOURCES } from '../stock/stock-events';

/** Offers in a row that are followed until they are used up. It bounds the work for a habitual bargain. */
const OFFERS_FOLLOWED = 5;

type Candidate = [
  priceId: string,
  priceMinor: Minor | null,
  packCount: Count,
  packMeasure: StandardMeasure,
  isOffer: Flag,
  day: DayKey,
  count: Count,
  measure: BoughtMeasure,
];

/** A product whose latest price is an offer, with the value of `candidatesOn`. */
export interface OnOffer {
  readonly productId: string;
  readonly food: Conversions;
  readonly candidates: string;
}

/** A product's last normal price, and the offers since, oldest first. */
interface Run extends Omit<OnOffer, 'candidates'> {
  readonly normal: CurrentPrice;
  readonly offers: readonly (Offer & { readonly price: CurrentPrice; readonly day: DayKey })[];
}

/** The rowids of the latest prices of the row `product` that were paid or typed. */
export function latestPrices(onDay: DayKey, limit: number, where = sql`TRUE`): RawBuilder<unknown> {
  return sql`
    SELECT rowid FROM price WHERE productId = product.id AND kind != 'seen' AND day <= ${onDay} AND ${where}
    ORDER BY day DESC, recordedAt DESC, id DESC LIMIT ${sql.lit(limit)}`;
}

/** An expression for the last normal price of the row `product` and its latest offers since, oldest first. */
export function candidatesOn(onDay: DayKey): RawBuilder<string> {
  const normal = latestPrices(onDay, 1, sql`isOffer = 0`);
  const offers = latestPrices(onDay, OFFERS_FOLLOWED, sql`day >= normal.day`);
  return sql`(
    SELECT json_group_array(json_array(
      price.id, price.priceMinor, price.packCount, price.packMeasure, price.isOffer, price.day,
      coalesce(count, '1'), coalesce(measure, 'package')
    ) ORDER BY price.day, price.recordedAt, price.id)
    FROM price AS normal CROSS JOIN price ON price.rowid IN (SELECT normal.rowid UNION ALL SELECT * FROM (${offers}))
    LEFT JOIN purchase ON purchase.id = price.purchaseId WHERE normal.rowid = (${normal}))`;
}

function priceOf([priceId, priceMinor, count, measure]: Candidate): CurrentPrice {
  return { priceId, priceMinor, pack: { count, measure } };
}

/** With no normal price to go back to, an offer is the only price known, and stays. */
function runOf({ productId, food, candidates }: OnOffer): Run | null {
  const prices = JSON.parse(candidates) as Candidate[];
  const index = prices.map(([, , , , isOffer]) => isOffer).lastIndexOf(0);
  const normal = prices[index] && priceOf(prices[index]);
  if (!normal || normal.priceMinor === null) return null;
  const offers = prices.slice(index + 1).map((candidate) => {
    const [, , , , , day, count, measure] = candidate;
    const price = priceOf(candidate);
    const bought = boughtAmount(food, { quantity: { count, measure }, pack: price.pack });
    return { price, day, boughtMilli: bought ? roundToMilli(bought) : milli(0) };
  });
  return { productId, food, normal, offers };
}

/**
 * Each product's history since its first offer. It is left out where more was used since the newest offer than
 * all its offers hold. The running sum stops at that row, so an offer from years ago costs a few rows.
 */
async function loadHistories(db: Db, runs: readonly Run[], onDay: DayKey): Promise<Map<string, string>> {
  if (runs.length === 0) return new Map();
  const wanted = runs.map(({ productId, food, offers }) => [
    productId,
    food.unit,
    offers[0]?.day,
    offers.at(-1)?.day,
    offers.reduce((sum, { boughtMilli }) => sum + boughtMilli, 0),
  ]);
  const coveredBy = (source: RawBuilder<unknown>): RawBuilder<unknown> => sql`EXISTS (
    SELECT 1 FROM (
      SELECT sum(amountMilli * 1000 / coalesce(yieldMilli, 1000)) OVER (ORDER BY day ROWS UNBOUNDED PRECEDING) AS usedMilli
      FROM ${source} WHERE productId = wanted.id AND unit = wanted.unit AND day > lastDay AND day <= ${onDay}
    ) WHERE usedMilli >= boughtMilli)`;
  const { rows } = await sql<{ id: string; history: string }>`
    WITH wanted(id, unit, fromDay, lastDay, boughtMilli, fromTrip) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, '' FROM json_each(${JSON.stringify(wanted)})
    )
    SELECT id, ${historyUntil(onDay, sql`price`)} AS history FROM wanted
    WHERE NOT (${sql.join(USE_SOURCES.map(coveredBy), sql` OR `)})`.execute(db);
  return new Map(rows.map(({ id, history }) => [id, history]));
}

/** The price that counts for each product, where there is more than its latest offer to choose from. */
export async function settleOffers(
  db: Db,
  products: readonly OnOffer[],
  onDay: DayKey,
): Promise<Map<string, CurrentPrice>> {
  const runs = products.flatMap((product) => runOf(product) ?? []);
  const histories = await loadHistories(db, runs, onDay);
  return new Map(
    runs.map(({ productId, food, offers, normal }) => {
      const byId = new Map(offers.map((offer) => [offer.price.priceId, offer]));
      const history = readHistory(food, histories.get(productId) ?? '[]', byId);
      return [productId, offerInForce(history)?.price ?? normal];
    }),
  );
}
