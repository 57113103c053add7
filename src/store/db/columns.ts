import { sql, type RawBuilder } from 'kysely';
import { uuidv7 } from 'uuidv7';

/** SQLite has no booleans. */
export type Flag = 0 | 1;

export function flag(value: boolean | undefined): Flag {
  return value ? 1 : 0;
}

/** Ids sort in the order they were made, which orders rows and keeps large inserts quick. */
export function newId(): string {
  return uuidv7();
}

/** Splits rows so that one statement stays below SQLite's 32,766 parameters. */
export function inBatches<Row>(rows: readonly Row[], size: number = 500): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}

/** The right side of IN. It is one parameter however many ids there are, so the statement is prepared once. */
export function idList(ids: readonly string[]): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}
