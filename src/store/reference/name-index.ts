import { sql, type QueryExecutorProvider } from 'kysely';
import type { Term } from '@/domain/search/query';
import { slipsOf } from '@/domain/search/typos';
import { otherNumbersOf } from '@/domain/search/words';

// An open prefix makes SQLite merge every matching word's rows first. Past this many, that is too slow.
const MAX_ROWS_FOR_OPEN_PREFIX = 4000;
const MAX_COMPLETIONS = 10;
const MAX_CORRECTIONS = 4;
/** With this many rows found, no looser reading of the query is tried. */
const ENOUGH_ROWS = 5;

/** Built-in lists show a guess only where nothing fits as typed, so they can guess at short words too. */
export const MIN_TYPO_LENGTH = 3;

// Words hold only letters and digits, so quoting is enough to keep AND, OR and NEAR as text.
const quoted = (word: string): string => `"${word}"`;

async function spellingsOf(db: QueryExecutorProvider, { word, forms }: Term): Promise<string[]> {
  const { rows } = await sql<{ text: string; uses: number }>`
    SELECT text, uses FROM word WHERE text >= ${word} AND text < ${`${word}\uffff`}
    ORDER BY uses DESC LIMIT ${MAX_COMPLETIONS}`.execute(db);
  const isRare =
    word.length >= 3 && rows.reduce((sum, { uses }) => sum + uses, 0) <= MAX_ROWS_FOR_OPEN_PREFIX;
  const completions = isRare ? [`${quoted(word)}*`] : rows.map(({ text }) => quoted(text));
  return [...new Set([...[...forms.keys()].map(quoted), ...completions])];
}

async function correctionsOf(db: QueryExecutorProvider, { word, mayBeMistyped }: Term): Promise<string[]> {
  // Each form has hundreds of slips, so the other number is tried only where the typed one gives nothing.
  for (const form of mayBeMistyped ? [word, ...otherNumbersOf(word)] : []) {
    const { rows } = await sql<{ text: string }>`
      SELECT text FROM json_each(${JSON.stringify(slipsOf(form))}) CROSS JOIN word ON text = value
      ORDER BY uses DESC LIMIT ${MAX_CORRECTIONS}`.execute(db);
    if (rows.length > 0) return rows.flatMap(({ text }) => [text, ...otherNumbersOf(text)]).map(quoted);
  }
  return [];
}

const allOf = (choices: readonly string[][]): string =>
  choices.map((spellings) => `(${spellings.join(' OR ')})`).join(' AND ');

/**
 * Rows that may match, for the matcher to rank. It asks the index for every word, then for the required
 * words alone, and then with typos mended, until there are enough. A row may come more than once.
 */
export async function candidatesFor<Row>(
  db: QueryExecutorProvider,
  terms: readonly Term[],
  rowsMatching: (expression: string) => Promise<Row[]>,
): Promise<Row[]> {
  const typed = await Promise.all(
    terms.map(async (term) => ({ term, spellings: await spellingsOf(db, term) })),
  );
  const rows = await rowsMatching(allOf(typed.map(({ spellings }) => spellings)));
  const required = typed.filter(({ term }) => term.role === 'required');
  if (rows.length < ENOUGH_ROWS && required.length < typed.length) {
    rows.push(...(await rowsMatching(allOf(required.map(({ spellings }) => spellings)))));
  }
  if (rows.length < ENOUGH_ROWS && required.some(({ term }) => term.mayBeMistyped)) {
    const mended = required.map(async ({ term, spellings }) => [
      ...spellings,
      ...(await correctionsOf(db, term)),
    ]);
    rows.push(...(await rowsMatching(allOf(await Promise.all(mended)))));
  }
  return rows;
}

/** Keeps the first of the items that share a key. */
export function firstOfEach<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}
