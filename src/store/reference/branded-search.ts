import { sql } from 'kysely';
import type { BuiltInRef, FoodChoice } from '@/domain/food/food';
import { choiceOfLookup } from '@/domain/reference/lookup-result';
import { termsOf } from '@/domain/search/query';
import { matcherFor, nudged, ranked } from '@/domain/search/score';
import { wordsOf } from '@/domain/search/words';
import { candidatesFor, firstOfEach, MIN_TYPO_LENGTH } from './name-index';
import { lookupResultOf } from './product-rows';
import { barcodeList, TIER_STEP, type OpenList, type ProductRow } from './tables';

const MAX_CANDIDATES = 150;
const MAX_RESULTS = 25;
const FOR_EACH_TIER = -0.004;

type Candidate = ProductRow & { tier: number };

/** Packaged products by name and brand, best first. */
export async function searchBranded(open: OpenList, query: string): Promise<FoodChoice<BuiltInRef>[]> {
  const terms = termsOf(query, MIN_TYPO_LENGTH);
  // One letter says too little about half a million products.
  if (terms.every(({ word }) => /^\w$/.test(word))) return [];
  const db = await barcodeList(open);
  // The step is part of the statement, since phones would bind so large a number as a float.
  const step = sql.lit(TIER_STEP);
  const candidates = await candidatesFor(db, terms, async (expression) => {
    const { rows } = await sql<Candidate>`
      SELECT product.*, hit.id / ${step} AS tier
      FROM (SELECT rowid AS id FROM nameIndex WHERE nameIndex MATCH ${expression}
            ORDER BY rowid LIMIT ${MAX_CANDIDATES}) AS hit
      CROSS JOIN reference_product AS product
        ON product.gtin BETWEEN hit.id % ${step} * 10 AND hit.id % ${step} * 10 + 9`.execute(db);
    return rows;
  });

  const matchOf = matcherFor(terms);
  const found = ranked(candidates, ({ name, brand, tier }) => {
    const words = wordsOf(name);
    // The brand counts only where the name alone is not enough, so that having one costs nothing.
    const byName = matchOf(words);
    const match = byName && !byName.supposesTypo ? byName : matchOf([...wordsOf(brand ?? ''), ...words]);
    return nudged(match, tier * FOR_EACH_TIER);
  }).map(({ item }) => item);
  // Rows that would look the same give nothing to choose by.
  return firstOfEach(found, ({ name, brand }) => wordsOf(`${name} ${brand ?? ''}`).join(' '))
    .slice(0, MAX_RESULTS)
    .map((row) => choiceOfLookup(lookupResultOf(row)));
}
