import type { TargetHistory } from '../budget/targets';
import type { DayRange } from '../days/day';
import type { Entry } from '../diary/entry';
import type { Batch } from '../recipes/batch';
import type { Dish } from './dish';
import type { Larder } from './repertoire';

/** All that a plan is made from. */
export interface PlanInput extends Larder {
  /** A week at most. */
  readonly range: DayRange;
  /** The recent diary and all that is planned, oldest first. */
  readonly entries: readonly Entry[];
  /** Oldest first. */
  readonly batches: readonly Batch[];
  readonly targets: TargetHistory;
  readonly firstWeekday: number;
}

/** What the person has said about the proposal so far. */
export interface Wishes {
  /** Dishes that stay as they are, by `slotKey`. Null keeps a slot empty. */
  readonly kept: ReadonlyMap<string, Dish | null>;
  readonly excludedFoods: ReadonlySet<string>;
  /** Which is held where the goals and the budget cannot both be. */
  readonly priority: 'goals' | 'budget';
}

export const NO_WISHES: Wishes = { kept: new Map(), excludedFoods: new Set(), priority: 'goals' };
