import { solve, type Model } from 'yalps';
import type { Option, Problem, ShadowPrices } from './problem';

const COST = 'cost';

/** The one model builder. Variable `n` is the amount of option `n`, and the rest measure missed bounds. */
export function modelOf({ options, bounds }: Problem, wholePortions: boolean): Model<number> {
  const variables = options.map(({ cost, adds }): [string, number][] => [[COST, cost], ...adds]);
  bounds.forEach(({ min, max, penalty }, key) => {
    if (penalty === undefined) return;
    if (min !== undefined)
      variables.push([
        [COST, penalty],
        [key, 1],
      ]);
    if (max !== undefined)
      variables.push([
        [COST, penalty],
        [key, -1],
      ]);
  });
  return {
    direction: 'minimize',
    objective: COST,
    constraints: bounds,
    variables: [...variables.entries()],
    integers: wholePortions ? [...options.keys()] : [],
  };
}

/** Bounds the work by branches and pivots, not by time, so that every device finds the same plan. */
const LIMITS = { maxIterations: 150, maxPivots: 150 };

/** The cheapest choice of whole options that was found, or null where none was. */
export function chooseWhole<Choice extends Option>(problem: Problem<Choice>): Choice[] | null {
  const { result, variables } = solve(modelOf(problem, true), { ...LIMITS, precision: 1e-6 });
  if (Number.isNaN(result)) return null;
  return variables.flatMap(([index, amount]) => {
    const option = problem.options[index];
    return option ? Array.from({ length: Math.round(amount) }, () => option) : [];
  });
}

/** What the problem says where any fraction of an option may be chosen. */
export interface Relaxation {
  /** No choice of whole options scores less. */
  readonly floor: number;
  readonly prices: ShadowPrices;
}

/** yalps does not report dual values, so they come from solving the dual of the continuous problem. */
export function relax({ options, bounds }: Problem): Relaxation {
  const sides = [...bounds].flatMap(([key, { min, max, penalty }]) => [
    ...(min === undefined ? [] : [{ key, sign: 1, limit: min, penalty }]),
    ...(max === undefined ? [] : [{ key, sign: -1, limit: max, penalty }]),
  ]);
  const ceilings = options.map(({ cost }) => cost);
  const variables = sides.map(({ key, sign, limit, penalty }) => {
    const column: [number, number][] = [[-1, sign * limit]];
    options.forEach(({ adds }, row) => {
      const amount = adds.get(key);
      if (amount) column.push([row, sign * amount]);
    });
    if (penalty !== undefined) column.push([ceilings.push(penalty) - 1, 1]);
    return column;
  });
  const solution = solve<number, number>({
    objective: -1,
    constraints: ceilings.map((max, row) => [row, { max }]),
    variables: [...variables.entries()],
  });
  const prices = new Map<string, number>();
  for (const [index, value] of solution.variables) {
    const side = sides[index];
    if (side) prices.set(side.key, (prices.get(side.key) ?? 0) - side.sign * value);
  }
  return { floor: solution.result, prices };
}
