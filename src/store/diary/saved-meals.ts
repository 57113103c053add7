import type { Helping } from '@/domain/diary/entry';
import { newId } from '../db/columns';
import type { Db, Tx } from '../db/store';
import { atCurrentPrices } from '../foods/current-foods';
import { helpingColumns, helpingOfColumns } from './entry-rows';

export interface SavedMeal {
  readonly id: string;
  readonly name: string;
  readonly helpings: readonly Helping[];
}

/** By name, at today's prices. */
export async function loadSavedMeals(db: Db): Promise<SavedMeal[]> {
  const [meals, rows] = await Promise.all([
    db
      .selectFrom('savedMeal')
      .selectAll()
      .orderBy('name', (order) => order.collate('nocase'))
      .execute(),
    db.selectFrom('savedMealItem').selectAll().orderBy('id').execute(),
  ]);
  const helpings = await atCurrentPrices(db, rows.map(helpingOfColumns));
  return meals.map((meal) => ({
    ...meal,
    helpings: helpings.filter((_, index) => rows[index]?.savedMealId === meal.id),
  }));
}

export async function saveMeal({ db }: Tx, name: string, helpings: readonly Helping[]): Promise<string> {
  const id = newId();
  await db.insertInto('savedMeal').values({ id, name }).execute();
  const priced = await atCurrentPrices(db, helpings);
  await db
    .insertInto('savedMealItem')
    .values(priced.map((helping) => ({ ...helpingColumns(helping), id: newId(), savedMealId: id })))
    .execute();
  return id;
}

export async function deleteSavedMeal({ db }: Tx, id: string): Promise<void> {
  await db.deleteFrom('savedMeal').where('id', '=', id).execute();
}
