import type { Pause } from './day-search';
import { outlineOf } from './outline';
import { planProblem } from './plan-problem';
import { proposalOf, type Proposal } from './proposal';
import type { PlanInput, Wishes } from './request';
import { spreadRepeats } from './spread-repeats';
import { searchWeek } from './week-search';

/** Proposes meals for the empty slots of a day or a week. The same input always gives the same proposal. */
export async function fillPlan(input: PlanInput, wishes: Wishes, pause: Pause): Promise<Proposal> {
  const outline = outlineOf(input, wishes);
  await pause();
  const problem = planProblem(outline, input.range, wishes.priority);
  const menus = await searchWeek(problem, pause);
  return proposalOf(outline, await spreadRepeats(problem.days, menus, pause), wishes.kept);
}
