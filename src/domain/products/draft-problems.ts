import type { CodeProblem } from '../barcodes/code';
import type { NumberProblem } from '../numbers/decimal';
import type { Parsed } from '../numbers/parsed';
import type { Nutrient } from '../nutrition/nutrients';
import type { NameProblem } from '../text/name';

export type DraftField =
  | 'name'
  | 'brand'
  | 'barcode'
  | 'packCount'
  | 'price'
  | 'servingCount'
  | Nutrient
  | 'pieceGrams'
  | 'density'
  | 'cookedYield'
  | `portionName${number}`
  | `portionCount${number}`;

/** What a measure lacks before it converts to the product's unit. */
export type MissingBridge = 'needsPieceWeight' | 'needsDensity';

export interface DraftProblem {
  readonly problem: NumberProblem | NameProblem | CodeProblem | MissingBridge | 'repeatedPortion';
  /** For `tooLarge`, in the field's own terms. A price's limit comes from its currency. */
  readonly max?: number;
}

export type DraftProblems = Partial<Record<DraftField, DraftProblem>>;

/** The parsed value, or null after noting why there is none. A field keeps its first problem. */
export function noting<Value>(
  problems: DraftProblems,
  field: DraftField,
  parsed: Parsed<Value, DraftProblem['problem']>,
  max?: number,
): Value | null {
  if (parsed.ok) return parsed.value;
  problems[field] ??= { problem: parsed.problem, ...(parsed.problem === 'tooLarge' && { max }) };
  return null;
}
