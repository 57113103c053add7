import type { MeasureSystem } from '../amounts/measures';
import { addDays, DAYS_AHEAD, type DayKey, type DayRange } from '../days/day';
import type { Currency } from '../money/money';
import { readDate, type DateOrder } from './dates';
import { readEntry, type EntryRules, type ImportedEntry } from './entry-row';
import { mealMapping, type MealChoice, type UnknownMeal } from './meal-mapping';
import type { Notation } from './notation';
import type { DecimalMark } from './numerals';
import type { OnProgress } from '../work/progress';
import { forEachPaced } from './for-each-paced';
import { readProduct, type ImportedProduct } from './product-row';
import { RowReader, type Adjustment, type CellFormat, type RowProblem } from './row-reader';
import type { Row, Table } from './table';
import { readUnit } from './unit-words';
import { remembering } from './words';

/** The diary that a file is read for. */
export interface ImportTarget {
  readonly currency: Currency;
  readonly system: MeasureSystem;
  readonly today: DayKey;
}

type ForeignCosts = 'keep' | 'leaveOut';

/** What the person chose in the preview. */
export interface Answers {
  readonly dateOrder?: DateOrder;
  readonly decimalMark?: DecimalMark;
  readonly foreignCosts?: ForeignCosts;
  readonly meals?: ReadonlyMap<string, MealChoice>;
}

export interface Reading {
  readonly entries: readonly ImportedEntry[];
  readonly products: readonly ImportedProduct[];
  readonly problems: readonly RowProblem[];
  /** Exercise, deleted rows and a spreadsheet's row of sums. */
  readonly notFood: number;
  readonly adjusted: Readonly<Record<Adjustment, number>>;
  readonly unknownMeals: readonly UnknownMeal[];
  /** The signs and codes of costs that are not in the diary's currency. */
  readonly foreignSigns: readonly string[];
  /** What becomes of those costs. Null until that is answered. */
  readonly foreignCosts: ForeignCosts | null;
  /** Something in the file can be read in two ways. Until that is answered, the rest is a guess. */
  readonly needsAnswer: boolean;
}

const TOTAL = /^(?:grand )?(?:totals?|sum|summe|gesamt|somme|suma):?$/i;

/** "Total" is also a cereal, so a row with a date or a unit is a food. */
function isRowOfSums({ cells: { date, name, meal, unit } }: Row): boolean {
  return date === undefined ? unit === undefined && TOTAL.test(name ?? meal ?? '') : TOTAL.test(date);
}

export async function readRows(
  table: Table,
  notation: Notation,
  answers: Answers,
  { currency, system, today }: ImportTarget,
  onProgress: OnProgress,
): Promise<Reading> {
  const dateOrder = notation.dateOrder.shown ?? answers.dateOrder ?? 'dayFirst';
  const format: CellFormat = {
    columns: table.columns,
    decimalMark: notation.decimalMark.shown ?? answers.decimalMark ?? '.',
    currency,
    keepsForeignCosts: answers.foreignCosts !== 'leaveOut',
  };
  const { mealOf, unknownMeals } = mealMapping(answers.meals ?? new Map());
  const rules: EntryRules = {
    kind: table.kind,
    today,
    lastDay: addDays(today, DAYS_AHEAD),
    dayOf: remembering((cell) => {
      const days = readDate(cell);
      return days[dateOrder] ?? days.dayFirst ?? days.monthFirst;
    }),
    // The three other apps are American, wherever they are used.
    measureOf: remembering((word) =>
      readUnit(word, ['diary', 'products'].includes(table.kind) ? system : 'us'),
    ),
    mealOf,
  };

  const entries: ImportedEntry[] = [];
  const products: ImportedProduct[] = [];
  const problems: RowProblem[] = [];
  const adjusted = { nameShortened: 0, costRounded: 0, barcodeMistyped: 0 };
  const foreignSigns = new Set<string>();
  await forEachPaced(table.rows, onProgress, (row) => {
    if (isRowOfSums(row)) return;
    const reader = new RowReader(row, format);
    const read = table.kind === 'products' ? readProduct(reader, rules.measureOf) : readEntry(reader, rules);
    if (reader.problem) problems.push(reader.problem);
    if (read === null) return;
    if ('details' in read) products.push(read);
    else entries.push(read);
    for (const adjustment of reader.adjustments) adjusted[adjustment]++;
    if (reader.foreignSign !== null) foreignSigns.add(reader.foreignSign);
  });

  // A sign may be no more than a spreadsheet's cell format, so it gets a notice. A currency column is meant.
  const statesOtherCurrency = foreignSigns.size > 0 && table.columns.currency !== undefined;
  const foreignCosts = answers.foreignCosts ?? (statesOtherCurrency ? null : 'keep');
  return {
    entries,
    products,
    problems,
    notFood: table.rows.length - entries.length - products.length - problems.length,
    adjusted,
    unknownMeals: unknownMeals(),
    foreignSigns: [...foreignSigns],
    foreignCosts,
    needsAnswer:
      (notation.dateOrder.doubt !== null && !answers.dateOrder) ||
      (notation.decimalMark.doubt !== null && !answers.decimalMark) ||
      foreignCosts === null,
  };
}

export function daysCovered(entries: readonly ImportedEntry[]): DayRange | null {
  const days = [...new Set(entries.map(({ day }) => day))].sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : null;
}
