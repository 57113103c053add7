import { countRatio } from '../amounts/count';
import { roundToMilli } from '../amounts/quantity';
import type { Helping } from '../diary/entry';
import type { Slot } from '../diary/meal';
import { NUTRIENTS } from '../nutrition/nutrients';
import { foldText } from '../text/fold';
import type { ImportedEntry } from './entry-row';
import { between, type OnProgress } from '../work/progress';
import { forEachPaced } from './for-each-paced';
import { remembering } from './words';

/** What a comparison may overlook in rows for which it was chosen in the preview. The strictest comes first. */
const LENIENCIES = [
  { meal: false, cost: false },
  { meal: true, cost: false },
  { meal: false, cost: true },
  { meal: true, cost: true },
];

/**
 * The rows that the diary lacks. Each entry accounts for one row with its values, so of three identical
 * rows and two such entries, one is new. Figures are compared as an export writes them, to a thousandth.
 */
export async function newEntries(
  rows: readonly ImportedEntry[],
  diary: readonly (Helping & Slot)[],
  onProgress: OnProgress,
): Promise<readonly ImportedEntry[]> {
  const nameKey = remembering((text) => foldText(text).replace(/\s+/g, ' '));
  let [unmatched, unclaimed] = [rows, diary];

  for (const [pass, overlooks] of LENIENCIES.entries()) {
    const applies = (row: ImportedEntry): boolean =>
      (!overlooks.meal || row.mealIsChosen) && (!overlooks.cost || row.costIsChosen);
    if (unclaimed.length === 0 || !unmatched.some(applies)) continue;
    const keyOf = ({ day, meal, name, quantity, costMinor, nutrients }: Helping & Slot): string =>
      [
        day,
        overlooks.meal ? '' : meal,
        overlooks.cost ? '' : costMinor,
        ...NUTRIENTS.map((nutrient) => nutrients[nutrient]?.toFixed(3)),
        quantity && roundToMilli(countRatio(quantity.count)),
        quantity && nameKey(quantity.measure),
        nameKey(name),
      ].join('\n');
    const share = (from: number, to: number): OnProgress =>
      between((pass + from) / LENIENCIES.length, (pass + to) / LENIENCIES.length, onProgress);

    const twins = new Map<string, (Helping & Slot)[]>();
    await forEachPaced(unclaimed, share(0, 0.5), (entry) => {
      const key = keyOf(entry);
      const same = twins.get(key);
      if (same) same.push(entry);
      else twins.set(key, [entry]);
    });
    const left: ImportedEntry[] = [];
    await forEachPaced(unmatched, share(0.5, 1), (row) => {
      if (!applies(row) || !twins.get(keyOf(row))?.pop()) left.push(row);
    });
    [unmatched, unclaimed] = [left, [...twins.values()].flat()];
  }
  return unmatched;
}
