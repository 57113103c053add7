/** Something that can be chosen, with what it costs and how much it adds to each bounded total. */
export interface Option {
  readonly cost: number;
  readonly adds: ReadonlyMap<string, number>;
}

export interface Bound {
  readonly min?: number;
  readonly max?: number;
  /** What each unit outside the bound costs. Without it, the bound must hold. */
  readonly penalty?: number;
}

export type Bounds = ReadonlyMap<string, Bound>;

/** The diet problem: choose amounts of the options that keep every total in bounds, at the lowest cost. */
export interface Problem<Choice extends Option = Option> {
  readonly options: readonly Choice[];
  readonly bounds: Bounds;
}

/** What one more unit of each total would add to the lowest cost. */
export type ShadowPrices = ReadonlyMap<string, number>;

export function totalsAdded(chosen: readonly Option[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { adds } of chosen)
    adds.forEach((amount, key) => totals.set(key, (totals.get(key) ?? 0) + amount));
  return totals;
}

export function penaltyOf(
  { min = -Infinity, max = Infinity, penalty = Infinity }: Bound,
  total: number,
): number {
  const outside = Math.max(min - total, total - max);
  return outside > 0 ? outside * penalty : 0;
}

/** The cost of a choice, with the penalties of the bounds that it breaks. */
export function scoreOf(chosen: readonly Option[], bounds: Bounds): number {
  const totals = totalsAdded(chosen);
  let score = chosen.reduce((sum, { cost }) => sum + cost, 0);
  bounds.forEach((bound, key) => (score += penaltyOf(bound, totals.get(key) ?? 0)));
  return score;
}

/** The room that is left under upper bounds once some options have been chosen. */
export function roomLeft(ceilings: Bounds, chosen: readonly Option[]): Bounds {
  const totals = totalsAdded(chosen);
  return new Map(
    [...ceilings].map(([key, { max = Infinity, penalty }]) => [
      key,
      { max: Math.max(0, max - (totals.get(key) ?? 0)), penalty },
    ]),
  );
}

/** An option's cost, plus what it takes from scarce totals and less what it gives to wanted ones. */
export function costAt({ cost, adds }: Option, prices: ShadowPrices): number {
  let total = cost;
  adds.forEach((amount, key) => (total += amount * (prices.get(key) ?? 0)));
  return total;
}
