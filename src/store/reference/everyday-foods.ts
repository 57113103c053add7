import type { MeasureSystem } from '@/domain/amounts/measures';
import type { Food } from '@/domain/food/food';
import {
  searchableNames,
  translatedFood,
  type EverydayFood,
  type FoodNames,
} from '@/domain/reference/everyday-food';
import { genericList, type OpenList } from './tables';

/** The language of the names, and the region whose cups, cans and pints are meant. */
export interface Audience {
  readonly language: string;
  readonly system: MeasureSystem;
}

function namesOf(name: string, otherNames: string): FoodNames {
  return { name, otherNames: JSON.parse(otherNames) as string[] };
}

/** The whole list, which is small enough to be searched in memory. A language that it lacks gets English. */
export async function loadEverydayFoods(
  open: OpenList,
  { language, system }: Audience,
): Promise<EverydayFood[]> {
  const db = await genericList(open);
  const rows = await db
    .selectFrom('everydayFood as food')
    .innerJoin('everydayName as english', (join) =>
      join.onRef('english.sr28Id', '=', 'food.sr28Id').on('english.language', '=', 'en'),
    )
    .leftJoin('everydayName as local', (join) =>
      join.onRef('local.sr28Id', '=', 'food.sr28Id').on('local.language', '=', language),
    )
    .select(['food.sr28Id', 'food.isStaple', `food.${system} as json`, 'english.name', 'english.otherNames'])
    .select(['local.name as localName', 'local.otherNames as localOtherNames'])
    .orderBy('food.rank')
    .execute();
  const portions = await db.selectFrom('portionName').selectAll().where('language', '=', language).execute();
  const portionNames = new Map(portions.map(({ english, name }) => [english, name]));

  return rows.map((row) => {
    const local = namesOf(row.localName ?? row.name, row.localOtherNames ?? '[]');
    return {
      sr28Id: row.sr28Id,
      isStaple: row.isStaple === 1,
      food: translatedFood(JSON.parse(row.json) as Food, local.name, portionNames),
      ...searchableNames(local, namesOf(row.name, row.otherNames)),
    };
  });
}
