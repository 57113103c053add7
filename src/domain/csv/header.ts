import { accept, refuse, type Parsed } from '../numbers/parsed';
import { columnOf, type Column, type Field } from './columns';
import { plainWords } from './words';

export type FileKind = 'diary' | 'cronometer' | 'myFitnessPal' | 'loseIt' | 'products';

export interface Header {
  readonly kind: FileKind;
  readonly columns: Partial<Record<Field, Column>>;
  readonly width: number;
  /** Headings whose column is not imported. */
  readonly unused: readonly string[];
}

export type HeaderProblem = 'noHeader' | 'noNameColumn' | 'noDateColumn' | 'dailyTotals';

const FIGURES: readonly Field[] = ['name', 'unit', 'currency', 'kcal', 'kJ', 'protein', 'carbs', 'fat'];

/** For each field that a kind reads, the columns that can supply it, the best first. */
type Sources = readonly (Field | readonly [Field, ...Field[]])[];

const ENTRY_SOURCES: Sources = [
  ...FIGURES,
  ...(['date', 'time', 'quantity', 'planned', 'eatingOut', 'deleted'] as const),
  ['meal', 'type'],
  ['cost', 'price'],
];

const PRODUCT_SOURCES: Sources = [
  ...FIGURES,
  ...(['brand', 'barcode', 'shop', 'servingCount', 'servingUnit', 'nutrientsPer'] as const),
  ...(['pieceGrams', 'density', 'cookedYield', 'soldLoose', 'isRegular'] as const),
  ['packCount', 'quantity'],
  ['cost', 'price'],
];

function kindOf(found: readonly Column[], headings: readonly string[]): Parsed<FileKind, HeaderProblem> {
  const has = (...fields: Field[]): boolean => found.some(({ field }) => fields.includes(field));
  const says = (...words: string[]): boolean => headings.some((heading) => words.includes(heading));
  if (found.length < 2) return refuse('noHeader');
  if (!has('name')) {
    const isMealTotals = has('date') && has('meal') && !has('quantity');
    if (isMealTotals && says('saturated fat', 'trans fat', 'sodium mg')) return accept('myFitnessPal');
    return refuse(
      has('date') && !has('meal') && says('entries', 'completed') ? 'dailyTotals' : 'noNameColumn',
    );
  }
  const isCatalogue = has('date') ? has('packCount') : has('packCount', 'price', 'barcode', 'brand', 'shop');
  if (isCatalogue && !has('meal')) return accept('products');
  if (!has('date')) return refuse('noDateColumn');
  if (says('food name') && says('group', 'category')) return accept('cronometer');
  return accept(says('icon', 'deleted', 'saturated fat g') && says('units') ? 'loseIt' : 'diary');
}

/** What kind of file has this row as its header, and where its fields are. */
export function readHeader(cells: readonly string[]): Parsed<Header, HeaderProblem> {
  const headings = cells.map((cell) => cell.trim());
  const all = headings.flatMap((heading, index) => columnOf(heading, index) ?? []);
  const kind = kindOf(all, headings.map(plainWords));
  if (!kind.ok) return kind;
  const isProducts = kind.value === 'products';
  // An entry's nutrients are those of the amount eaten, so a figure per 100 g is not one of them.
  const found = all.filter(({ isPer100 }) => isProducts || !isPer100);
  const columns: Header['columns'] = {};
  for (const source of isProducts ? PRODUCT_SOURCES : ENTRY_SOURCES) {
    const choices = typeof source === 'string' ? ([source] as const) : source;
    const [column] = choices.flatMap((choice) => found.filter(({ field }) => field === choice));
    if (column) columns[choices[0]] = column;
  }
  const used = new Set(Object.values(columns).map(({ index }) => index));
  const unused = headings.filter((heading, index) => heading !== '' && !used.has(index));
  return accept({ kind: kind.value, columns, width: headings.findLastIndex(Boolean) + 1, unused });
}
