import type { DayRange } from '@/domain/days/day';
import { minor, type Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { loadDayTotals } from '../diary/day-totals';

interface Spending {
  readonly range: DayRange;
  readonly costMinor: Minor;
  readonly unpriced: number;
}

/** The cost of what was eaten in a week or a month. Plans do not count. */
export async function loadSpending(db: Db, range: DayRange): Promise<Spending> {
  const days = await loadDayTotals(db, range);
  return {
    range,
    costMinor: minor(days.reduce((sum, { costMinor }) => sum + costMinor, 0)),
    unpriced: days.reduce((sum, { unpriced }) => sum + unpriced, 0),
  };
}
