import { pooled } from './day-problem';
import type { Charged, RankedDay } from './day-search';
import { penaltyOf, scoreOf } from './problem';

const SHORTLIST = 14;
const MENUS = 8;

/**
 * A day's best few menus that score below `ceiling`. yalps gives one answer a solve, and a week is put
 * together from dozens, so these are found by trying the combinations of a shortlist.
 */
export function runnersUp<Choice>({ problem, floor, slots }: RankedDay<Choice>, ceiling: number): Choice[][] {
  const shortlists = slots.map(({ ranked }) => ranked.slice(0, SHORTLIST));
  const { bounds } = pooled(problem, new Set(shortlists.flat().map(({ item }) => item)));
  // Nearly every combination fails on a goal, so those are added up on the way and looked at first.
  const goals = [...bounds].filter(([, { min, penalty }]) => min !== undefined && penalty !== undefined);
  const best: { menu: Choice[]; score: number }[] = [];
  const chosen: Charged<Choice>[] = [];
  let toBeat = ceiling;

  function weigh(): void {
    const score = scoreOf(chosen, bounds);
    if (score >= toBeat) return;
    best.push({ menu: chosen.map(({ choice }) => choice), score });
    best.sort((a, b) => a.score - b.score).splice(MENUS);
    toBeat = best[MENUS - 1]?.score ?? ceiling;
  }

  function visit(slot: number, least: number, cost: number, totals: readonly number[]): void {
    const shortlist = shortlists[slot];
    if (!shortlist) {
      if (goals.reduce((sum, [, goal], index) => sum + penaltyOf(goal, totals[index] ?? 0), cost) < toBeat)
        weigh();
      return;
    }
    if (slots[slot]?.optional) visit(slot + 1, least, cost, totals);
    for (const { item, value } of shortlist) {
      if (least + value >= toBeat) return;
      chosen.push(item);
      visit(
        slot + 1,
        least + value,
        cost + item.cost,
        goals.map(([key], index) => (totals[index] ?? 0) + (item.adds.get(key) ?? 0)),
      );
      chosen.pop();
    }
  }

  visit(0, floor, 0, []);
  return best.map(({ menu }) => menu);
}
