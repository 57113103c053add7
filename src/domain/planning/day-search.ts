import { pooled, type DayProblem, type WeekProblem } from './day-problem';
import { chooseWhole, relax, type Relaxation } from './linear-model';
import { costAt, scoreOf, type Bound, type Bounds, type Option, type ShadowPrices } from './problem';

/** Hands the thread back between two solves. It rejects to stop the search. */
export type Pause = () => Promise<void>;

/** How many options of each slot join a continuous solve at a time. */
const ENTERING = 6;
export const NEGLIGIBLE = 1e-6;

interface Valued<Item> {
  readonly item: Item;
  readonly value: number;
}

export function lowestFirst<Item>(items: readonly Item[], valueOf: (item: Item) => number): Valued<Item>[] {
  return items.map((item) => ({ item, value: valueOf(item) })).sort((a, b) => a.value - b.value);
}

/** The continuous solve. It starts with a few options, and adds those that would lower the cost until none does. */
export async function relaxAll(
  week: WeekProblem<Option>,
  guess: ShadowPrices,
  pause: Pause,
): Promise<Relaxation> {
  const slots = [...new Set(week.days.flatMap((day) => day.slots))];
  const shortlist = new Set<Option>();
  let relaxation = { floor: 0, prices: guess };
  for (;;) {
    const { prices } = relaxation;
    const ceiling = shortlist.size === 0 ? Infinity : -NEGLIGIBLE;
    const entering = slots.flatMap(({ options }) =>
      lowestFirst(
        options.filter((option) => !shortlist.has(option)),
        (option) => costAt(option, prices),
      )
        .slice(0, ENTERING)
        .filter(({ value }) => value < ceiling),
    );
    if (entering.length === 0) return relaxation;
    entering.forEach(({ item }) => shortlist.add(item));
    await pause();
    relaxation = relax(pooled(week, shortlist));
  }
}

export interface Setting {
  /** What the other days leave of the shared bounds. */
  readonly room: Bounds;
  /** What this day is charged for taking from that. */
  readonly charges: ShadowPrices;
  /** Prices of a like problem, which save the continuous solve a few rounds. */
  readonly guess: ShadowPrices;
}

/** An option with its charges included in its cost. */
export interface Charged<Choice> extends Option {
  readonly choice: Choice;
}

export interface RankedDay<Choice> {
  readonly problem: WeekProblem<Charged<Choice>>;
  /** No menu scores less. */
  readonly floor: number;
  /** Each slot's options by how far, at the least, choosing one lifts the score above the floor. */
  readonly slots: readonly { optional: boolean; ranked: readonly Valued<Charged<Choice>>[] }[];
}

export async function rankDay<Choice extends Option>(
  day: DayProblem<Choice>,
  { room, charges, guess }: Setting,
  pause: Pause,
): Promise<RankedDay<Choice>> {
  // A bound with no room left is simply a price on whatever adds to it, which spares the solver a row.
  const isUsedUp = ([, { min, max }]: [string, Bound]): boolean => min === undefined && max === 0;
  const withRoom = (bounds: Bounds): Bounds => new Map([...bounds].filter((named) => !isUsedUp(named)));
  const fines = [...room, ...day.bounds]
    .filter(isUsedUp)
    .map(([key, { penalty = 0 }]) => [key, penalty] as const);
  const surcharges = new Map([...charges, ...fines]);
  const slots = day.slots.map((slot) => ({
    ...slot,
    options: slot.options.map((choice) => ({ choice, adds: choice.adds, cost: costAt(choice, surcharges) })),
  }));
  const problem = { days: [{ slots, bounds: withRoom(day.bounds) }], shared: withRoom(room) };
  const { floor, prices } = await relaxAll(
    problem,
    new Map([...guess].filter(([key]) => !room.has(key))),
    pause,
  );
  return {
    problem,
    floor,
    slots: slots.map(({ optional, options }) => ({
      optional,
      ranked: lowestFirst(options, (option) => costAt(option, prices)),
    })),
  };
}

/**
 * Whole dishes for a day. `shortlists` are how many options of each slot go into each solve: a list of one
 * makes sure of an answer, and longer ones improve on it.
 */
export async function solveDay<Choice>(
  { problem, floor, slots }: RankedDay<Choice>,
  shortlists: readonly number[],
  pause: Pause,
): Promise<Choice[]> {
  let best = { menu: [] as Choice[], score: Infinity };
  let tried: ReadonlySet<Charged<Choice>> = new Set();
  for (const length of shortlists) {
    const promising = slots.flatMap(({ ranked }) =>
      ranked.slice(0, length).filter(({ value }) => floor + value < best.score),
    );
    if (promising.every(({ item }) => tried.has(item))) break;
    tried = new Set(promising.map(({ item }) => item));
    const shortened = pooled(problem, tried);
    await pause();
    const chosen = chooseWhole(shortened);
    const score = chosen ? scoreOf(chosen, shortened.bounds) : Infinity;
    if (chosen && score < best.score) best = { menu: chosen.map(({ choice }) => choice), score };
  }
  return best.menu;
}
