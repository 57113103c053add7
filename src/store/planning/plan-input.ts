import { addDays, DAYS_AHEAD, type DayKey, type DayRange } from '@/domain/days/day';
import type { PlanInput } from '@/domain/planning/request';
import type { BatchRecipes } from '@/domain/planning/sittings';
import type { Db } from '../db/store';
import { loadEntries } from '../diary/entry-queries';
import { loadSavedMeals } from '../diary/saved-meals';
import { loadOwnFoods } from '../foods/own-foods';
import { loadOpenBatches } from '../recipes/batch-queries';
import { loadTargets } from '../settings/targets';

const HABIT_DAYS = 56;

export async function loadBatchRecipes(db: Db): Promise<BatchRecipes> {
  const rows = await db.selectFrom('batch').select(['id', 'recipeId']).execute();
  return new Map(rows.flatMap(({ id, recipeId }) => (recipeId === null ? [] : [[id, recipeId]])));
}

/** Habits come from the last eight weeks of the diary, however long ago it was last kept. */
export async function loadPlanInput(
  db: Db,
  range: DayRange,
  today: DayKey,
  firstWeekday: number,
): Promise<PlanInput> {
  const lastEaten = await db
    .selectFrom('entry')
    .select('day')
    .where('day', '<', today)
    .where('planned', '=', 0)
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  const [entries, foods, savedMeals, batches, batchRecipes, targets] = await Promise.all([
    loadEntries(db, {
      from: addDays(lastEaten?.day ?? today, 1 - HABIT_DAYS),
      to: addDays(today, DAYS_AHEAD),
    }),
    loadOwnFoods(db),
    loadSavedMeals(db),
    loadOpenBatches(db),
    loadBatchRecipes(db),
    loadTargets(db),
  ]);
  return { range, entries, foods, savedMeals, batches, batchRecipes, targets, firstWeekday };
}
