import type { Bound, Bounds, Option, Problem } from './problem';

/** One of its options is chosen, or at most one where it is optional. Days with a like slot share the object. */
export interface OpenSlot<Choice extends Option> {
  /** Every option of the slot adds 1 to this total. */
  readonly key: string;
  readonly options: readonly Choice[];
  readonly optional: boolean;
}

export interface DayProblem<Choice extends Option> {
  readonly slots: readonly OpenSlot<Choice>[];
  readonly bounds: Bounds;
}

export interface WeekProblem<Choice extends Option> {
  readonly days: readonly DayProblem<Choice>[];
  /** Upper bounds on the totals of all days together. */
  readonly shared: Bounds;
}

function sumOfBounds(a: Bound | undefined, b: Bound): Bound {
  const sum = (side: 'min' | 'max'): number | undefined =>
    b[side] === undefined ? undefined : b[side] + (a?.[side] ?? 0);
  return { min: sum('min'), max: sum('max'), penalty: b.penalty };
}

/**
 * Days as one diet problem over a shortlist of their options. For one day that is its problem. For more,
 * their bounds are added up, which lets one day make up for another.
 */
export function pooled<Choice extends Option>(
  { days, shared }: WeekProblem<Choice>,
  shortlist: ReadonlySet<Choice>,
): Problem<Choice> {
  const bounds = new Map<string, Bound>();
  const reach = new Map<string, number>();
  const add = (bound: Bound, key: string): void => void bounds.set(key, sumOfBounds(bounds.get(key), bound));
  for (const { key, optional, options } of days.flatMap(({ slots }) => slots)) {
    add({ min: optional ? undefined : 1, max: 1 }, key);
    const most = new Map([[key, Infinity]]);
    for (const { adds } of options.filter((option) => shortlist.has(option)))
      adds.forEach((amount, total) => most.set(total, Math.max(amount, most.get(total) ?? 0)));
    most.forEach((amount, total) => reach.set(total, amount + (reach.get(total) ?? 0)));
  }
  for (const each of [shared, ...days.map((day) => day.bounds)]) each.forEach(add);
  // Most limits on repeats cannot be reached by the shortlist, and every row slows the solver down.
  const binding = [...bounds].filter(
    ([key, { min, max = 0 }]) => min !== undefined || (reach.get(key) ?? 0) > max,
  );
  return { options: [...shortlist], bounds: new Map(binding) };
}
