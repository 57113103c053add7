import Papa from 'papaparse';
import type { DayKey } from '../days/day';
import { moneyField, type Currency, type Minor } from '../money/money';
import { numberField, type NumberMarks } from '../numbers/decimal';
import { isAmbiguous } from './numerals';
import type { OnProgress } from '../work/progress';
import { forEachPaced } from './for-each-paced';
import { guardText } from './text-cells';

/** A file is written for the spreadsheets of the device's locale. */
export interface SheetFormat {
  readonly marks: NumberMarks;
  readonly currency: Currency;
}

/** Text, a plain number, yes or no, a day or an amount of money. Null and undefined are blank. */
type Cell = string | number | boolean | { day: DayKey } | { money: Minor | null } | null | undefined;

export type SheetColumn<Item> = readonly [heading: string, cellOf: (item: Item) => Cell];

function cellText(cell: Cell, { marks, currency }: SheetFormat): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') return guardText(cell);
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  if (typeof cell === 'object' && 'day' in cell) return cell.day;
  const numeral =
    typeof cell === 'number' ? numberField(cell, marks) : moneyField(cell.money, marks, currency);
  // With a fourth decimal, no spreadsheet and no import can take "1.250" for more than a thousand.
  return isAmbiguous(numeral) ? `${numeral}0` : numeral;
}

/** The bytes of a CSV file with a row for each item. */
export async function writeSheet<Item>(
  items: readonly Item[],
  columns: readonly SheetColumn<Item>[],
  format: SheetFormat,
  onProgress: OnProgress,
): Promise<Uint8Array> {
  const config: Papa.UnparseConfig = {
    // Excel splits on the system's list separator: a semicolon with decimal commas, and in Switzerland.
    delimiter: format.marks.decimal === ',' || /['’]/.test(format.marks.group) ? ';' : ',',
    // LibreOffice splits on all three at once, and no part of a name may start a cell of its own.
    quotes: (text: string) => /[,;\t]/.test(text),
  };
  const lines = [Papa.unparse([columns.map(([heading]) => heading)], config)];
  await forEachPaced(items, onProgress, (item) => {
    lines.push(Papa.unparse([columns.map(([, cellOf]) => cellText(cellOf(item), format))], config));
  });
  // Without the byte-order mark, Excel reads UTF-8 in the system's old code page.
  return new TextEncoder().encode(`\ufeff${lines.join('\r\n')}\r\n`);
}
