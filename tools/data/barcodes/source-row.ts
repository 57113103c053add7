import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { BarcodeSource } from '@/domain/reference/list-info';

/** One product as its source gives it, before any cleaning. Texts are blank where it says nothing. */
export interface SourceRow {
  readonly source: BarcodeSource;
  readonly code: string;
  readonly name: string;
  readonly brand: string;
  readonly packageText: string;
  readonly servingText: string;
  /** Per 100 g or 100 ml. */
  readonly nutrients: Nutrients;
  readonly alcoholPercent: number | null;
  readonly scans: number;
  /** When it was published or last changed, as YYYY-MM-DD. */
  readonly day: string | null;
  /** Open Food Facts' tags. Null where the file does not say where its products are sold. */
  readonly countries: readonly string[] | null;
}

export type DropReason =
  | 'unreadable row'
  | 'sold in other countries'
  | 'not a barcode'
  | 'wrong check digit'
  | 'in-store code'
  | 'no name'
  | 'impossible nutrients'
  | 'duplicate'
  | 'over the size limit';

/** Readers give null for a row that they cannot read. */
export type OnRow = (row: SourceRow | null) => void;

export const UNITED_STATES = 'en:united-states';

/** Null for a blank. Anything else that is no number gives NaN, which cleaning refuses. */
export function figureOf(value: unknown): number | null {
  if (value === undefined || value === null || value === '') return null;
  return typeof value === 'number' || typeof value === 'string' ? Number(value) : NaN;
}

export function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}
