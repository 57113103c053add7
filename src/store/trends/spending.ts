import { sql, type RawBuilder } from 'kysely';
import type { DayRange } from '@/domain/days/day';
import { MEALS, type Meal } from '@/domain/diary/meal';
import { minor, type Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { eatenIn, lacks } from './eaten';

interface Spent {
  readonly costMinor: Minor;
  readonly entries: number;
  /** Entries with no price, or with an ingredient that has none. */
  readonly unpriced: number;
}

type MealShare = Spent & { readonly meal: Meal };
type PlaceShare = Spent & { readonly eatingOut: boolean };
/** The name is empty for quick adds that were given none. */
type FoodShare = Spent & { readonly name: string };

/** A part of the cost of what was eaten. */
export type Share = MealShare | PlaceShare | FoodShare;

const SPENT = sql`coalesce(sum(costMinor), 0) AS costMinor, count(*) AS entries, sum(${lacks('cost')}) AS unpriced`;

async function loadSpentBy(
  db: Db,
  column: RawBuilder<unknown>,
  range: DayRange,
): Promise<(part: string | number) => Spent> {
  const { rows } = await sql<Spent & { part: string | number }>`
    SELECT ${column} AS part, ${SPENT} FROM entry WHERE ${eatenIn(range)} GROUP BY 1`.execute(db);
  const byPart = new Map(rows.map(({ part, ...spent }) => [part, spent]));
  return (part) => byPart.get(part) ?? { costMinor: minor(0), entries: 0, unpriced: 0 };
}

async function loadMealShares(db: Db, range: DayRange): Promise<MealShare[]> {
  const spentOn = await loadSpentBy(db, sql.ref('meal'), range);
  return MEALS.map((meal) => ({ meal, ...spentOn(meal) }));
}

export async function loadPlaceShares(db: Db, range: DayRange): Promise<[home: PlaceShare, out: PlaceShare]> {
  const spent = await loadSpentBy(db, sql.ref('eatingOut'), range);
  return [
    { eatingOut: false, ...spent(0) },
    { eatingOut: true, ...spent(1) },
  ];
}

/** The dearest first. Foods go by the name they have now, and a batch counts with its recipe. */
async function loadFoodShares(db: Db, range: DayRange): Promise<FoodShare[]> {
  const { rows } = await sql<FoodShare>`
    SELECT coalesce(product.name, recipe.name, eaten.name) AS name,
      sum(eaten.costMinor) AS costMinor, sum(entries) AS entries, sum(unpriced) AS unpriced
    FROM (
      SELECT productId, recipeId, batchId, name, ${SPENT} FROM entry WHERE ${eatenIn(range)}
      GROUP BY coalesce(productId, recipeId, batchId, name)
    ) AS eaten
    LEFT JOIN product ON product.id = productId
    LEFT JOIN batch ON batch.id = batchId
    LEFT JOIN recipe ON recipe.id = coalesce(eaten.recipeId, batch.recipeId)
    GROUP BY 1 COLLATE NOCASE HAVING sum(eaten.costMinor) > 0 ORDER BY 2 DESC, 1`.execute(db);
  return rows;
}

export const SPLITS = ['food', 'meal', 'place'] as const;

export type Split = (typeof SPLITS)[number];

export function loadShares(db: Db, split: Split, range: DayRange): Promise<Share[]> {
  return { food: loadFoodShares, meal: loadMealShares, place: loadPlaceShares }[split](db, range);
}
