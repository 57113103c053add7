import type { DayKey } from '@/domain/days/day';
import type { Statements } from '../db/catalog';

/** What a diary holds, for comparing a backup with what is there now. */
export interface Summary {
  readonly entries: number;
  readonly products: number;
  readonly recipes: number;
  readonly trips: number;
  readonly firstDay: DayKey | null;
  readonly lastDay: DayKey | null;
  readonly currencyCode: string | null;
}

export async function summaryOf(sql: Statements): Promise<Summary> {
  const { rows } = await sql.execute(`SELECT
    (SELECT count(*) FROM entry) AS entries,
    (SELECT count(*) FROM product) AS products,
    (SELECT count(*) FROM recipe) AS recipes,
    (SELECT count(*) FROM trip) AS trips,
    (SELECT min(day) FROM entry) AS firstDay,
    (SELECT max(day) FROM entry) AS lastDay,
    (SELECT currencyCode FROM settings) AS currencyCode`);
  return rows[0] as unknown as Summary;
}
