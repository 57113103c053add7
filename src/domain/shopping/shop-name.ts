import { accept, type Parsed } from '../numbers/parsed';
import { parseName, type NameProblem } from '../text/name';

/** A shop is always optional, so blank means none. */
export function parseShopName(typed: string): Parsed<string | null, NameProblem> {
  return typed.trim() === '' ? accept(null) : parseName(typed);
}
