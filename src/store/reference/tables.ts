import type { Kysely } from 'kysely';
import type { MeasureSystem, StandardMeasure } from '@/domain/amounts/measures';
import type { Nutrients } from '@/domain/nutrition/nutrients';
import { kyselyOn } from '../db/kysely';
import type { Sql } from '../ports';

/** The two prebuilt, read-only databases. tools/data writes them. */
export type ListName = 'generic' | 'barcodes';

/** Gives the same connection each time, once the list has loaded. */
export type OpenList = (list: ListName) => Promise<Sql>;

interface SharedTables {
  /** One row of JSON. */
  info: { json: string };
  /** The commoner words of the full-text index `nameIndex`, for completing and correcting what is typed. */
  word: { text: string; uses: number };
}

export interface GenericRow extends Nutrients {
  /** Plainer foods have lower ranks. */
  rank: number;
  sr28Id: string;
  name: string;
  /** From 0, for a plain food, to 1. */
  obscurity: number;
  /** JSON: the food's serving, portions, piece weight and density. */
  measures: string;
}

interface GenericTables extends SharedTables {
  genericFood: GenericRow;
  /** Each system's column is a Food as JSON, in English. */
  everydayFood: { rank: number; sr28Id: string; isStaple: number } & Record<MeasureSystem, string>;
  /** `otherNames` is a JSON array. */
  everydayName: { language: string; sr28Id: string; name: string; otherNames: string };
  portionName: { language: string; english: string; name: string };
}

/** Figures are whole numbers, since SQLite stores those in one to three bytes and a fraction in eight. */
export interface ProductRow {
  gtin: number;
  name: string;
  brand: string | null;
  unit: 'g' | 'ml' | null;
  servingCenti: number | null;
  packMilli: number | null;
  packMeasure: StandardMeasure | null;
  kcalDeci: number | null;
  proteinCenti: number | null;
  carbsCenti: number | null;
  fatCenti: number | null;
  energyIsEstimate: number;
}

interface BarcodeTables extends SharedTables {
  reference_product: ProductRow;
}

/**
 * A product's row in `nameIndex` is `tier * TIER_STEP` plus its GTIN less the check digit. The index gives
 * rows in that order, so the best-known products come first, and a search can stop early.
 */
export const TIER_STEP = 1e13;

export async function genericList(open: OpenList): Promise<Kysely<GenericTables>> {
  return kyselyOn(await open('generic'));
}

export async function barcodeList(open: OpenList): Promise<Kysely<BarcodeTables>> {
  return kyselyOn(await open('barcodes'));
}
