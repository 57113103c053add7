import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DayRange } from '@/domain/days/day';
import type { Figure } from '@/domain/trends/trend';

export function eatenIn({ from, to }: DayRange): RawBuilder<SqlBool> {
  return sql`day BETWEEN ${from} AND ${to} AND planned = 0`;
}

export function columnOf(figure: Figure): RawBuilder<number | null> {
  return sql.ref(figure === 'cost' ? 'costMinor' : figure);
}

/** The entry lacks the figure, in whole or in part. */
export function lacks(figure: Figure): RawBuilder<SqlBool> {
  return sql`(${columnOf(figure)} IS NULL OR ${sql.ref(figure === 'cost' ? 'costIsPartial' : 'nutrientsArePartial')})`;
}
