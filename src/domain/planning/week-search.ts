import { pooled, type DayProblem, type WeekProblem } from './day-problem';
import { lowestFirst, NEGLIGIBLE, rankDay, relaxAll, solveDay, type Pause } from './day-search';
import { chooseWhole, relax } from './linear-model';
import {
  costAt,
  penaltyOf,
  roomLeft,
  scoreOf,
  totalsAdded,
  type Bounds,
  type Option,
  type Problem,
  type ShadowPrices,
} from './problem';
import { runnersUp } from './runners-up';
import { groupBy } from './sittings';

// A whole week is far too large for yalps as one integer program. So it is drafted a day at a time, with each
// day charged for what it takes from the others. Then more menus are gathered at the charges that the known
// ones imply (column generation), and a last, small integer program picks a menu for each day.

/** At its full worth a scarce cheap dish would tie with a plentiful dear one, and might be left unused. */
const SCARCITY_SHARE = 0.9;
const SHORTLISTS = { draft: [1, 3], final: [1, 3, 5, 9] };
const MENU_SEARCHES = 14;
const FINAL_MENUS = 35;

interface Draft<Choice> {
  readonly menus: Choice[][];
  readonly guess: ShadowPrices;
}

/** A whole day as one option of the week. */
interface MenuOption<Choice> extends Option {
  readonly menu: Choice[];
}

/** Days that ask for the same, and so can have one another's menus. */
interface Kind<Choice extends Option> {
  readonly key: string;
  readonly day: DayProblem<Choice>;
  readonly indexes: readonly number[];
  readonly options: MenuOption<Choice>[];
}

function chargesFor(shared: Bounds, prices: ShadowPrices, share: number): ShadowPrices {
  return new Map([...prices].flatMap(([key, price]) => (shared.has(key) ? [[key, share * price]] : [])));
}

async function draftWeek<Choice extends Option>(
  { days, shared }: WeekProblem<Choice>,
  shortlists: readonly number[],
  pause: Pause,
): Promise<Draft<Choice>> {
  const menus: Choice[][] = [];
  let guess: ShadowPrices = new Map();
  for (const [index, day] of days.entries()) {
    const room = roomLeft(shared, menus.flat());
    const toCome = days.slice(index).filter(({ slots }) => slots.length > 0);
    const hasRivals = toCome.length > 1 && toCome[0] === day;
    if (hasRivals) guess = (await relaxAll({ days: toCome, shared: room }, guess, pause)).prices;
    const charges = chargesFor(shared, guess, hasRivals ? SCARCITY_SHARE : 0);
    menus.push(await solveDay(await rankDay(day, { room, charges, guess }, pause), shortlists, pause));
  }
  return { menus, guess };
}

function kindsOf<Choice extends Option>(days: readonly DayProblem<Choice>[]): Kind<Choice>[] {
  const open = [...days.entries()].filter(([, { slots }]) => slots.length > 0);
  const alike = groupBy(open, ([, { slots, bounds }]) =>
    JSON.stringify([slots.map(({ key }) => key), [...bounds]]),
  );
  return [...alike.values()].map((group, kind) => ({
    key: `kind ${kind}`,
    day: group[0][1],
    indexes: group.map(([index]) => index),
    options: [],
  }));
}

/** The bounds that a draft keeps become strict, which makes the last solve several times quicker. */
function heldBy(draft: readonly Option[], shared: Bounds): Bounds {
  const totals = totalsAdded(draft);
  return new Map(
    [...shared].map(([key, bound]) => [
      key,
      penaltyOf(bound, totals.get(key) ?? 0) > 0 ? bound : { max: bound.max },
    ]),
  );
}

async function improved<Choice extends Option>(
  { days, shared }: WeekProblem<Choice>,
  { menus, guess }: Draft<Choice>,
  pause: Pause,
): Promise<Choice[][]> {
  const kinds = kindsOf(days);
  function learn({ key, day, options }: Kind<Choice>, menu: Choice[]): MenuOption<Choice> {
    const adds = new Map([...totalsAdded(menu)].filter(([total]) => shared.has(total))).set(key, 1);
    const option = { menu, adds, cost: scoreOf(menu, day.bounds) };
    options.push(option);
    return option;
  }
  const known = (): MenuOption<Choice>[] => kinds.flatMap(({ options }) => options);
  const among = (shortlist: readonly MenuOption<Choice>[], bounds: Bounds): Problem<MenuOption<Choice>> => {
    const oneMenuEach = kinds.flatMap(({ key, options, indexes }) =>
      indexes.map(() => ({ slots: [{ key, options, optional: false }], bounds: new Map() })),
    );
    return pooled({ days: oneMenuEach, shared: bounds }, new Set(shortlist));
  };
  const draft = kinds.flatMap((kind) => kind.indexes.map((index) => learn(kind, menus[index] ?? [])));

  let fruitless = 0;
  for (const kind of Array.from({ length: MENU_SEARCHES }, () => kinds)
    .flat()
    .slice(0, MENU_SEARCHES)) {
    await pause();
    const { prices } = relax(among(known(), shared));
    const day = await rankDay(
      kind.day,
      { room: shared, charges: chargesFor(shared, prices, 1), guess },
      pause,
    );
    await pause();
    const better = runnersUp(day, -(prices.get(kind.key) ?? 0) - NEGLIGIBLE);
    better.forEach((menu) => learn(kind, menu));
    fruitless = better.length === 0 ? fruitless + 1 : 0;
    if (fruitless === kinds.length) break;
  }

  await pause();
  const { prices } = relax(among(known(), shared));
  const promising = lowestFirst(known(), (option) => costAt(option, prices)).slice(0, FINAL_MENUS);
  const chosen = chooseWhole(among([...draft, ...promising.map(({ item }) => item)], heldBy(draft, shared)));
  if (!chosen || scoreOf(chosen, shared) >= scoreOf(draft, shared)) return menus;
  const menuOfDay = new Map(
    kinds.flatMap(({ key, indexes }) =>
      chosen.filter(({ adds }) => adds.has(key)).map(({ menu }, nth) => [indexes[nth], menu] as const),
    ),
  );
  return days.map((_, index) => menuOfDay.get(index) ?? []);
}

/** The options chosen for each day. */
export async function searchWeek<Choice extends Option>(
  week: WeekProblem<Choice>,
  pause: Pause,
): Promise<Choice[][]> {
  const isOneDay = week.days.filter(({ slots }) => slots.length > 0).length <= 1;
  const draft = await draftWeek(week, isOneDay ? SHORTLISTS.final : SHORTLISTS.draft, pause);
  return isOneDay ? draft.menus : improved(week, draft, pause);
}
