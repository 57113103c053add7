import { accept, refuse, type Parsed } from '../numbers/parsed';

export const MAX_NAME_LENGTH = 80;

export type NameProblem = 'required' | 'tooLong';

/** The limit counts code points, so an emoji is one character. */
export function parseName(typed: string): Parsed<string, NameProblem> {
  const name = typed.trim();
  if (name === '') return refuse('required');
  return Array.from(name).length > MAX_NAME_LENGTH ? refuse('tooLong') : accept(name);
}
