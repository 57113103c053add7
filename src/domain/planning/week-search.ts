import { pooled, type DayProblem, type WeekProblem } from './day-problem';
import { chooseWhole, relax, type Relaxation } from './linear-model';
import {
  costAt,
  roomLeft,
  scoreOf,
  type Bound,
  type Bounds,
  type Option,
  type ShadowPrices,
} from './problem';

// A whole week is far too large for yalps as one integer program. So a continuous solve of the days to
// come says what each scarce thing is worth, and each day is then solved in whole dishes at those prices.

/** Hands the thread back between two solves. It rejects to stop the search. */
export type Pause = () => Promise<void>;

/** How many options of each slot join a continuous solve at a time. */
const ENTERING = 6;
/** The options of each slot in a day's solves. The short lists make sure of an answer, and the long one improves it. */
const SHORTLISTS = [1, 3, 5, 9];
/** At its full worth a scarce cheap dish would tie with a plentiful dear one, and might be left unused. */
const SCARCITY_SHARE = 0.9;
const NEGLIGIBLE = 1e-6;

function lowest<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): { item: Item; value: number }[] {
  return items.map((item) => ({ item, value: valueOf(item) })).sort((a, b) => a.value - b.value);
}

/** Solves a few options at a time, and adds those that would lower the cost until there are none. */
async function relaxAll(week: WeekProblem<Option>, guess: ShadowPrices, pause: Pause): Promise<Relaxation> {
  const slots = [...new Set(week.days.flatMap((day) => day.slots))];
  const shortlist = new Set<Option>();
  let relaxation = { floor: 0, prices: guess };
  for (;;) {
    const { prices } = relaxation;
    const ceiling = shortlist.size === 0 ? Infinity : -NEGLIGIBLE;
    const entering = slots.flatMap(({ options }) =>
      lowest(options, (option) => (shortlist.has(option) ? Infinity : costAt(option, prices)))
        .slice(0, ENTERING)
        .filter(({ value }) => value < ceiling),
    );
    if (entering.length === 0) return relaxation;
    entering.forEach(({ item }) => shortlist.add(item));
    await pause();
    relaxation = relax(pooled(week, shortlist));
  }
}

interface Setting {
  /** What the other days leave of the shared bounds. */
  readonly room: Bounds;
  /** What this day is charged for taking from that. */
  readonly charges: ShadowPrices;
  readonly guess: ShadowPrices;
}

async function solveDay<Choice extends Option>(
  day: DayProblem<Choice>,
  { room, charges, guess }: Setting,
  pause: Pause,
): Promise<Choice[]> {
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
  const ranked = slots.map(({ options }) => lowest(options, (option) => costAt(option, prices)));

  let best = { menu: [] as Choice[], score: Infinity };
  let tried: ReadonlySet<Option & { choice: Choice }> = new Set();
  for (const length of SHORTLISTS) {
    // Choosing an option lifts the score above the floor by at least its value at these prices.
    const promising = ranked.flatMap((options) =>
      options.slice(0, length).filter(({ value }) => floor + value < best.score),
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

/** The options chosen for each day. */
export async function searchWeek<Choice extends Option>(
  { days, shared }: WeekProblem<Choice>,
  pause: Pause,
): Promise<Choice[][]> {
  const menus: Choice[][] = [];
  let guess: ShadowPrices = new Map();
  for (const [index, day] of days.entries()) {
    const room = roomLeft(shared, menus.flat());
    const isLast = index === days.length - 1;
    if (!isLast) guess = (await relaxAll({ days: days.slice(index), shared: room }, guess, pause)).prices;
    const scarce = isLast ? [] : [...guess].filter(([key]) => shared.has(key));
    const charges = new Map(scarce.map(([key, price]) => [key, SCARCITY_SHARE * price]));
    menus.push(await solveDay(day, { room, charges, guess }, pause));
  }
  // Each earlier day may now have whatever the later ones turned out not to need.
  for (const [index, day] of days.slice(0, -1).entries()) {
    const room = roomLeft(shared, menus.filter((_, other) => other !== index).flat());
    const bounds = new Map([...room, ...day.bounds]);
    const menu = await solveDay(day, { room, charges: new Map(), guess }, pause);
    if (scoreOf(menu, bounds) < scoreOf(menus[index] ?? [], bounds)) menus[index] = menu;
  }
  return menus;
}
