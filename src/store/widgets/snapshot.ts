import { budgetOn } from '@/domain/budget/targets';
import type { DayKey } from '@/domain/days/day';
import { totalsOf, type Totals } from '@/domain/diary/totals';
import type { Minor } from '@/domain/money/money';
import type { Db } from '../db/store';
import { loadDayTotals } from '../diary/day-totals';
import { loadTargets } from '../settings/targets';

/** All that widgets learn of the diary: one day's sums, with no planned entry and no food's name. */
export interface WidgetSnapshot {
  readonly day: DayKey;
  readonly eaten: Totals;
  readonly budgetMinor: Minor | null;
}

export async function loadWidgetSnapshot(db: Db, day: DayKey): Promise<WidgetSnapshot> {
  const [[eaten], targets] = await Promise.all([loadDayTotals(db, { from: day, to: day }), loadTargets(db)]);
  return { day, eaten: eaten ?? totalsOf([]), budgetMinor: budgetOn(targets, day) };
}
