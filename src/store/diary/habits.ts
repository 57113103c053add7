import { sql } from 'kysely';
import { addDays, type DayKey } from '@/domain/days/day';
import { MEALS, type Meal } from '@/domain/diary/meal';
import type { Habits } from '@/domain/suggestions/suggestions';
import { likelihood } from '@/domain/suggestions/usuals';
import type { Db } from '../db/store';
import { atCurrentPrices } from '../foods/current-foods';
import { loadLeftovers } from '../foods/own-foods';
import { loadDayEntries, loadEntriesById } from './entry-queries';

/** About two months of eating. A count, not a span of days, so that a break in logging forgets nothing. */
const RECENT_ENTRIES = 600;
const USUALS_PER_MEAL = 6;

async function loadUsualIds(db: Db, day: DayKey, today: DayKey): Promise<string[]> {
  // An entry whose product was deleted still has its food copy, and is not offered again.
  const { rows } = await sql<{ meal: Meal; latest: string; daysAway: string }>`
    SELECT meal, max(day || id) AS latest, json_group_array(DISTINCT CAST(julianday(day) - julianday(${day}) AS INTEGER)) AS daysAway
    FROM (
      SELECT id, day, meal, coalesce(productId, recipeId, batchId, iif(food IS NULL, name, '')) AS thing
      FROM entry WHERE day <= ${today} AND planned = 0 ORDER BY day DESC LIMIT ${RECENT_ENTRIES}
    )
    WHERE thing != '' GROUP BY meal, thing`.execute(db);
  const ranked = rows
    .map(({ meal, latest, daysAway }) => ({
      meal,
      id: latest.slice(day.length),
      score: likelihood(JSON.parse(daysAway) as number[]),
    }))
    .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1));
  return MEALS.flatMap((meal) => ranked.filter((usual) => usual.meal === meal).slice(0, USUALS_PER_MEAL)).map(
    ({ id }) => id,
  );
}

export async function loadHabits(db: Db, day: DayKey, today: DayKey): Promise<Habits> {
  const [usualIds, entriesBefore, leftovers] = await Promise.all([
    loadUsualIds(db, day, today),
    loadDayEntries(db, addDays(day, -1)),
    loadLeftovers(db),
  ]);
  const usuals = (await loadEntriesById(db, usualIds)).sort(
    (a, b) => usualIds.indexOf(a.id) - usualIds.indexOf(b.id),
  );
  // A plan that was never eaten is nothing to repeat, but tomorrow's plan is.
  const dayBefore = entriesBefore.filter((entry) => !entry.planned || entry.day >= today);
  const priced = await atCurrentPrices(db, [...usuals, ...dayBefore]);
  return { day, usuals: priced.slice(0, usuals.length), dayBefore: priced.slice(usuals.length), leftovers };
}
