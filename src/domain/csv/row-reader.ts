import { countOf } from '../amounts/count';
import { roundToMinor, type Currency, type Minor } from '../money/money';
import { decimalRatio, ratio, times } from '../numbers/ratio';
import { toKcal, type Nutrient } from '../nutrition/nutrients';
import type { DraftProblem } from '../products/draft-problems';
import { headingOf, type Field } from './columns';
import type { Header } from './header';
import { isForeign, signOf } from './money-cells';
import { figureOf, readNumeral, type DecimalMark, type Figure } from './numerals';
import type { Row, RowDamage } from './table';
import { readText } from './text-cells';
import { bySpelling, plainWords } from './words';

export type RowReason =
  | RowDamage
  | Exclude<DraftProblem['problem'], 'repeatedPortion'>
  | 'negative'
  | 'notADate'
  | 'tooFarAhead'
  | 'notYesOrNo'
  | 'notAUnit'
  | 'barcodeRounded';

export interface RowProblem {
  readonly line: number;
  readonly reason: RowReason;
  readonly column: string;
  readonly value: string;
}

/** A change that a row needed before it could be imported. */
export type Adjustment = 'nameShortened' | 'costRounded' | 'barcodeMistyped';

export interface CellFormat {
  readonly columns: Header['columns'];
  readonly decimalMark: DecimalMark;
  readonly currency: Currency;
  readonly keepsForeignCosts: boolean;
}

const UNKNOWN = /^(?:#?n\/?a|nan|null|none|unknown|[-–—?]+)$/i;
const FRACTION = /^((?:\d+ )?\d+ ?\/ ?\d+|(?:\d+ ?)?[¼-¾⅐-⅞])\s*(.*)$/;
const ANSWER_OF = bySpelling({
  yes: 'yes,y,true,1,x,ja,wahr,oui,vrai,si,verdadero',
  no: 'no,n,false,0,nein,falsch,non,faux,falso',
});

/** Reads one row's cells. A cell that cannot be read counts as blank, and the first such is `problem`. */
export class RowReader {
  problem: RowProblem | null = null;
  /** The sign or code of the row's cost, where that is not the diary's currency. */
  foreignSign: string | null = null;
  readonly adjustments: Adjustment[] = [];

  constructor(
    readonly row: Row,
    readonly format: CellFormat,
  ) {
    if (row.damage) this.problem = { line: row.line, reason: row.damage, column: '', value: '' };
  }

  refuse(field: Field, reason: RowReason): null {
    const column = this.format.columns[field]?.heading ?? headingOf(field);
    this.problem ??= { line: this.row.line, reason, column, value: this.row.cells[field] ?? '' };
    return null;
  }

  text(field: Field): string {
    const cell = this.row.cells[field];
    return cell === undefined ? '' : readText(cell);
  }

  flag(field: Field): boolean {
    const cell = this.row.cells[field];
    if (cell === undefined) return false;
    const answer = ANSWER_OF.get(cell) ?? ANSWER_OF.get(plainWords(cell.replace(/[.,]0+$/, '')));
    if (answer === undefined) this.refuse(field, 'notYesOrNo');
    return answer === 'yes';
  }

  /** The cell's number as plain decimal text, with whatever stands around it. */
  private figure(field: Field): Figure | null {
    const cell = this.row.cells[field];
    if (cell === undefined) return null;
    if (/^\d{1,15}$/.test(cell)) return { before: '', numeral: cell, after: '' };
    if (UNKNOWN.test(cell)) return null;
    const figure = figureOf(cell);
    const numeral = figure && readNumeral(figure.numeral, this.format.decimalMark);
    if (!figure || numeral === null) return this.refuse(field, 'notANumber');
    return /[-−(]/.test(figure.before) ? this.refuse(field, 'negative') : { ...figure, numeral };
  }

  /** A number that has nothing beside it but its own unit. */
  number(field: Field, unit: RegExp = /^(?:g|gr|grams?)?$/i): number | null {
    const figure = this.figure(field);
    if (figure === null) return null;
    return figure.before === '' && unit.test(figure.after)
      ? Number(figure.numeral)
      : this.refuse(field, 'notANumber');
  }

  nutrient(nutrient: Nutrient): number | null {
    if (nutrient !== 'kcal') return this.number(nutrient);
    const kcal = this.number('kcal', /^(?:k?cal|calories)?$/i);
    const kJ = kcal === null ? this.number('kJ', /^(?:kj)?$/i) : null;
    return kJ === null ? kcal : toKcal(kJ, 'kJ');
  }

  /** A count for `parseCount`, and its unit: the one beside it, as in "2.00 slice", or that of `unitField`. */
  amount(field: Field, unitField: Field): { count: string; unit: string } | null {
    const [, fraction, rest = ''] = FRACTION.exec(this.row.cells[field] ?? '') ?? [];
    const figure = fraction ? { before: '', numeral: fraction, after: rest } : this.figure(field);
    if (figure === null) return null;
    if (figure.before !== '' || /^[\d/:-]/.test(figure.after)) return this.refuse(field, 'notANumber');
    const count = fraction ?? countOf(Number(figure.numeral));
    return { count, unit: figure.after ? readText(figure.after) : this.text(unitField) };
  }

  /** Never converted. In another currency it keeps its figure or is left out, as the person chose. */
  cost(): Minor | null {
    const { currency, columns, keepsForeignCosts } = this.format;
    const figure = this.figure('cost');
    if (figure === null) return null;
    const ownSign = signOf(figure, currency);
    if (ownSign === null) return this.refuse('cost', 'notANumber');
    const sign = this.text('currency') || ownSign || (columns.cost?.sign ?? '');
    if (isForeign(sign, currency)) this.foreignSign = sign;
    if (this.foreignSign !== null && !keepsForeignCosts) return null;
    const exact = times(decimalRatio(figure.numeral), ratio(10 ** currency.decimals));
    if (exact.top % exact.bottom !== 0n) this.adjustments.push('costRounded');
    return roundToMinor(exact);
  }
}
