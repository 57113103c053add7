import { foldText } from '../text/fold';

/** A keyword without its case, accents, width or punctuation. */
export function plainWords(text: string): string {
  return foldText(text.normalize('NFKC'))
    .replace(/[\s.,:;_*!?'’"()[\]/-]+/g, ' ')
    .trim();
}

/** Turns each meaning's comma-separated spellings into a look-up by spelling. */
export function bySpelling<Meaning extends string>(spellings: Record<Meaning, string>): Map<string, Meaning> {
  const meanings = Object.keys(spellings) as Meaning[];
  return new Map(meanings.flatMap((meaning) => spellings[meaning].split(',').map((word) => [word, meaning])));
}

/** Dates, meals and units repeat all through a file, and reading one anew is the slow part. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}
