import loadHighs from 'highs';
import { scoreOf } from '@/domain/planning/problem';

const loading = loadHighs();

/** The cost of a week's choices, with the penalties of every bound that they miss. */
export function weekScore({ days, shared }, plan) {
  const free = plan.flat().map(({ adds }) => ({ cost: 0, adds }));
  return days.reduce((sum, { bounds }, index) => sum + scoreOf(plan[index], bounds), scoreOf(free, shared));
}

/**
 * Whether any plan scores this low, with the whole week as one integer program in HiGHS.
 * Proving that none does is far quicker than proving a plan the very best. Null where a given time limit ran out.
 */
export async function hasPlanScoring({ days, shared }, score, options = {}) {
  const columns = days.flatMap(({ slots }, day) =>
    slots.flatMap(({ options }, slot) =>
      options.map((option, n) => ({ name: `x${day}_${slot}_${n}`, day, slot, option })),
    ),
  );
  const objective = columns.map(({ name, option }) => `${option.cost.toFixed(9)} ${name}`);
  const rows = [];
  const bound = (among, key, { min, max, penalty }) => {
    const terms = among.filter(({ option }) => option.adds.get(key));
    const sum = terms.map(({ name, option }) => `+ ${option.adds.get(key).toFixed(9)} ${name}`).join(' ');
    for (const [limit, sign, sense] of [
      [min, '+', '>='],
      [max, '-', '<='],
    ]) {
      if (limit === undefined) continue;
      const slack = penalty === undefined ? '' : `${sign} s${rows.length}`;
      if (slack) objective.push(`${penalty} s${rows.length}`);
      rows.push(`r${rows.length}: ${sum} ${slack} ${sense} ${limit.toFixed(9)}`);
    }
  };
  days.forEach(({ slots, bounds }, day) => {
    const own = columns.filter((column) => column.day === day);
    for (const { key, optional } of slots) bound(own, key, { min: optional ? undefined : 1, max: 1 });
    bounds.forEach((each, key) => bound(own, key, each));
  });
  shared.forEach((each, key) => bound(columns, key, each));
  const total = objective.join(' + ');
  const names = columns.map(({ name }) => name);
  const text = [
    'Minimize',
    `cost: ${total}`,
    'Subject To',
    ...rows,
    `cap: ${total} <= ${score}`,
    'Binary',
    ...names,
    'End',
  ];
  // Any plan under the cap answers the question, so the gap that HiGHS may stop at is as wide as can be.
  const { Status } = (await loading).solve(text.join('\n'), {
    output_flag: false,
    mip_rel_gap: 1,
    ...options,
  });
  if (Status === 'Time limit reached') return null;
  if (Status !== 'Optimal' && Status !== 'Infeasible') throw new Error(`HiGHS ended with "${Status}".`);
  return Status === 'Optimal';
}
