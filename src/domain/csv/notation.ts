import type { DayKey } from '../days/day';
import type { Currency } from '../money/money';
import type { Field } from './columns';
import { readDate, type DateOrder } from './dates';
import { decimalMarkOf, figureOf, isAmbiguous, otherMark, type DecimalMark } from './numerals';
import type { OnProgress } from '../work/progress';
import { forEachPaced } from './for-each-paced';
import type { Table } from './table';
import { remembering } from './words';

/** The first cell that can be read in two ways. */
export interface Doubt {
  readonly line: number;
  readonly text: string;
}

export interface DateDoubt extends Doubt, Readonly<Record<DateOrder, DayKey>> {}

/** What a file shows of one habit. There is a doubt only where a cell depends on a habit that is not shown. */
interface Habit<Choice, Example> {
  readonly shown: Choice | null;
  readonly doubt: Example | null;
}

/** How a file writes dates and numbers. It comes from the file alone, never from the device. */
export interface Notation {
  readonly dateOrder: Habit<DateOrder, DateDoubt>;
  readonly decimalMark: Habit<DecimalMark, Doubt>;
}

const NUMBER_FIELDS: readonly Field[] = [
  ...(['quantity', 'cost', 'kcal', 'kJ', 'protein', 'carbs', 'fat'] as const),
  ...(['packCount', 'servingCount', 'pieceGrams', 'density', 'cookedYield'] as const),
];

function habitOf<Choice, Example>(seen: ReadonlySet<Choice>, doubt: Example | null): Habit<Choice, Example> {
  const [only] = seen;
  return seen.size === 1 && only !== undefined ? { shown: only, doubt: null } : { shown: null, doubt };
}

export async function surveyNotation(
  { kind, rows }: Table,
  currency: Currency,
  onProgress: OnProgress,
): Promise<Notation> {
  const [orders, marks] = [new Set<DateOrder>(), new Set<DecimalMark>()];
  const doubts: { date: DateDoubt | null; number: Doubt | null } = { date: null, number: null };
  const dateOf = remembering(readDate);
  // A mark in a figure that is always whole can only group thousands.
  const isWhole = (field: Field): boolean =>
    (field === 'kcal' && kind === 'loseIt') || (field === 'cost' && currency.decimals === 0);

  await forEachPaced(rows, onProgress, ({ line, cells, damage }) => {
    if (damage) return;
    const { dayFirst, monthFirst } = dateOf(cells.date ?? '');
    if (dayFirst && monthFirst) {
      if (dayFirst !== monthFirst) doubts.date ??= { line, text: cells.date ?? '', dayFirst, monthFirst };
    } else if (dayFirst || monthFirst) orders.add(dayFirst ? 'dayFirst' : 'monthFirst');

    for (const field of NUMBER_FIELDS) {
      const cell = cells[field];
      const numeral = cell && /[.,．，]/.test(cell) && figureOf(cell)?.numeral;
      if (!numeral) continue;
      const mark = decimalMarkOf(numeral);
      if (mark) marks.add(mark);
      if (!isAmbiguous(numeral)) continue;
      doubts.number ??= { line, text: numeral };
      if (isWhole(field) && !cells.currency) marks.add(otherMark(numeral.charAt(numeral.length - 4)));
    }
  });
  return { dateOrder: habitOf(orders, doubts.date), decimalMark: habitOf(marks, doubts.number) };
}
