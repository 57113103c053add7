import { sql } from 'kysely';
import type { BuiltInRef, Food, FoodChoice } from '@/domain/food/food';
import { perNutrient } from '@/domain/nutrition/nutrients';
import { matchEverydayFoods, type EverydayFood } from '@/domain/reference/everyday-food';
import { termsOf, type Term } from '@/domain/search/query';
import { matcherFor, nudged, ranked, type Found } from '@/domain/search/score';
import { wordsOf } from '@/domain/search/words';
import { candidatesFor, firstOfEach, MIN_TYPO_LENGTH } from './name-index';
import { genericList, type GenericRow, type OpenList } from './tables';

const MAX_CANDIDATES = 120;
const MAX_EVERYDAY = 15;
// Few, since branded products are listed below them. Another word in the query brings up others.
const MAX_OTHERS = 8;
const FOR_OBSCURITY = -0.3;

/** Baby foods have the words of most meals in their names, so they are shown only when asked for. */
export const BABY_FOOD_OBSCURITY = 1;
const FOR_BABIES = /^(?:bab[yi]|infant|toddler|child|formula|gerber|similac|enfamil)/;

export type GenericMeasures = Pick<Food, 'serving' | 'portions' | 'pieceGramsMilli' | 'densityMilli'>;

function foodOf(row: GenericRow): Food {
  const measures = JSON.parse(row.measures) as GenericMeasures;
  const nutrients = perNutrient((nutrient) => row[nutrient]);
  return { name: row.name, unit: 'g', pack: null, priceMinor: null, nutrients, ...measures };
}

async function matchAllOfSr28(open: OpenList, terms: readonly Term[]): Promise<Found<GenericRow>[]> {
  const db = await genericList(open);
  const candidates = await candidatesFor(db, terms, async (expression) => {
    const { rows } = await sql<GenericRow>`
      SELECT * FROM genericFood WHERE rank IN (
        SELECT rowid FROM nameIndex WHERE nameIndex MATCH ${expression} ORDER BY rowid LIMIT ${MAX_CANDIDATES}
      )`.execute(db);
    return rows;
  });
  const matchOf = matcherFor(terms);
  const wantsBabyFood = terms.some(({ word }) => FOR_BABIES.test(word));
  const fitting = candidates.filter(({ obscurity }) => wantsBabyFood || obscurity < BABY_FOOD_OBSCURITY);
  return ranked(fitting, ({ name, obscurity }) => nudged(matchOf(wordsOf(name)), obscurity * FOR_OBSCURITY));
}

/** Everyday foods, and then the rest of SR28. A typo is supposed only where nothing fits as typed. */
export async function searchGeneric(
  open: OpenList,
  everydayFoods: readonly EverydayFood[],
  query: string,
): Promise<FoodChoice<BuiltInRef>[]> {
  const terms = termsOf(query, MIN_TYPO_LENGTH);
  if (terms.length === 0) return [];
  const everyday = matchEverydayFoods(everydayFoods, terms);
  const others = await matchAllOfSr28(open, terms);
  const onlyTypos = [...everyday, ...others].every(({ supposesTypo }) => supposesTypo);
  function shown<Item>(found: Found<Item>[]): Item[] {
    return found.filter(({ supposesTypo }) => onlyTypos || !supposesTypo).map(({ item }) => item);
  }

  const first = shown(everyday).slice(0, MAX_EVERYDAY);
  // An everyday food that only its SR28 name matched, such as "catsup", is still shown by its plain name.
  const rest = shown(others).map(
    (row) =>
      everydayFoods.find(({ sr28Id }) => sr28Id === row.sr28Id) ?? { sr28Id: row.sr28Id, food: foodOf(row) },
  );
  return firstOfEach([...first, ...rest], ({ sr28Id }) => sr28Id)
    .slice(0, first.length + MAX_OTHERS)
    .map(({ sr28Id, food }) => ({ origin: { kind: 'builtIn', id: `sr28:${sr28Id}` }, food }));
}
