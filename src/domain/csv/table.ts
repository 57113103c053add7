import Papa from 'papaparse';
import { accept, refuse, type Parsed } from '../numbers/parsed';
import type { Column, Field } from './columns';
import { readHeader, type Header, type HeaderProblem } from './header';
import { MAX_CSV_BYTES, MAX_CSV_ROWS, MAX_PRODUCT_ROWS, MAX_ROW_LENGTH } from './limits';
import type { OnProgress } from '../work/progress';

/** Why a row's cells cannot be matched with the columns. */
export type RowDamage = 'brokenQuotes' | 'tooManyCells' | 'cutOff';

export interface Row {
  /** The line of the file on which it starts, from 1. */
  readonly line: number;
  /** Trimmed, and absent where blank. */
  readonly cells: Partial<Record<Field, string>>;
  readonly damage: RowDamage | null;
}

export interface Table extends Header {
  readonly rows: readonly Row[];
}

export type FileProblem =
  HeaderProblem | 'empty' | 'notUtf8' | 'tooLarge' | 'tooManyRows' | 'tooManyProducts' | 'rowTooLong';

const ROWS_ABOVE_HEADER = 30;
// Papa Parse takes quadratic time on quoted rows when it is given a large text in one piece.
const CHUNK_LENGTH = 8192;

interface Layout {
  readonly header: Header;
  readonly delimiter: string;
  readonly headerIndex: number;
}

/** The separator is whichever one makes a header of some row, which a title above it cannot mislead. */
function findLayout(text: string): Parsed<Layout, HeaderProblem> {
  let problem: HeaderProblem = 'noHeader';
  for (const delimiter of [',', ';', '\t', '|']) {
    const config = { delimiter, newline: '\n', preview: ROWS_ABOVE_HEADER + 1 } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, MAX_ROW_LENGTH), config);
    for (const [headerIndex, cells] of data.entries()) {
      const header = readHeader(cells);
      if (header.ok) return accept({ header: header.value, delimiter, headerIndex });
      if (problem === 'noHeader') problem = header.problem;
    }
  }
  return refuse(problem);
}

/** Hands over the text's rows a chunk at a time, until `take` names a problem. */
function parseChunks(
  text: string,
  delimiter: string,
  onProgress: OnProgress,
  take: (chunk: Papa.ParseResult<string[]>) => FileProblem | null,
): Promise<FileProblem | null> {
  return new Promise((resolve, reject) => {
    let read = 0;
    Papa.parse<string[]>(text as never, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        read += CHUNK_LENGTH;
        const unfinishedRow = Math.min(read, text.length) - chunk.meta.cursor;
        const problem = unfinishedRow > MAX_ROW_LENGTH ? 'rowTooLong' : take(chunk);
        if (problem) return resolve(problem);
        onProgress(chunk.meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(null),
    });
  });
}

function lineCount(cells: readonly string[]): number {
  return cells.reduce(
    (lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines),
    1,
  );
}

async function readRows(
  text: string,
  layout: Layout,
  onProgress: OnProgress,
): Promise<Parsed<Table, FileProblem>> {
  const { header, delimiter, headerIndex } = layout;
  const columns = Object.entries(header.columns) as [Field, Column][];
  const rows: Row[] = [];
  let [index, line] = [0, 1];
  let endsShort = false;
  let widthAbove = header.width;

  function addRow(texts: readonly string[], hasBrokenQuotes: boolean): void {
    const filled = texts.findLastIndex((cell) => cell.trim() !== '') + 1;
    endsShort = filled > 0 && texts.length < Math.min(widthAbove, header.width);
    if (filled === 0) return;
    const cells: Row['cells'] = {};
    for (const [field, column] of columns) cells[field] = texts[column.index]?.trim() || undefined;
    if (!hasBrokenQuotes && !Object.values(cells).some(Boolean)) return;
    // A stray separator shifts every cell after it, even where the one pushed off the end is blank.
    const isShifted = texts.length > header.width && (filled > header.width || texts.length > widthAbove);
    rows.push({ line, cells, damage: hasBrokenQuotes ? 'brokenQuotes' : isShifted ? 'tooManyCells' : null });
    if (!isShifted) widthAbove = texts.length;
  }

  const problem = await parseChunks(text, delimiter, onProgress, ({ data, errors }) => {
    const broken = new Set(errors.map(({ row }) => row));
    data.forEach((texts, inChunk) => {
      if (index === headerIndex) widthAbove = texts.length;
      if (index++ > headerIndex) addRow(texts, broken.has(inChunk));
      line += lineCount(texts);
    });
    if (header.kind === 'products' && rows.length > MAX_PRODUCT_ROWS) return 'tooManyProducts';
    return rows.length > MAX_CSV_ROWS ? 'tooManyRows' : null;
  });
  if (problem) return refuse(problem);
  const last = rows.at(-1);
  if (last && endsShort && !text.endsWith('\n')) rows[rows.length - 1] = { ...last, damage: 'cutOff' };
  return accept({ ...header, rows });
}

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Finds the header and splits the rows below it into fields. No cell is interpreted yet. */
export async function readTable(
  bytes: Uint8Array,
  onProgress: OnProgress,
): Promise<Parsed<Table, FileProblem>> {
  if (bytes.length > MAX_CSV_BYTES) return refuse('tooLarge');
  // Papa Parse knows one kind of line end per file, and a file edited on two systems has two.
  const text = decode(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined) return refuse('notUtf8');
  if (!/\S/.test(text)) return refuse('empty');
  const layout = findLayout(text);
  return layout.ok ? readRows(text, layout.value, onProgress) : layout;
}
