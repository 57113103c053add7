import { mkdtempSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { BarcodeSource } from '@/domain/reference/list-info';
import { replaceFile } from '../files';
import { cleanRow } from './clean-row';
import { download } from './download';
import { readSourceFile } from './read-file';
import type { DropReason, SourceRow } from './source-row';
import { startStaging } from './staging';
import { productsIn, writeList, type WrittenList } from './write-list';

export interface BarcodeJob {
  /** Files, folders and addresses. With none, the list is empty. */
  readonly sources: readonly string[];
  /** Open Food Facts' tags. With none, every country is kept. */
  readonly countries: readonly string[];
  readonly maxBytes: number;
  readonly say: (line: string) => void;
}

export interface BarcodeReport extends WrittenList {
  readonly rowsRead: number;
  readonly dropped: ReadonlyMap<DropReason, number>;
}

export const isAddress = (source: string): boolean => /^https?:\/\//.test(source);

async function explained<Result>(what: string, job: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await job();
  } catch (error) {
    const { message, cause } = error as Error;
    throw new Error(`${what}: ${message}${cause instanceof Error ? ` (${cause.message})` : ''}.`);
  }
}

/** A file in a folder may be anything, but one that was named must be a source. */
async function filesOf(
  source: string,
  scratch: string,
  job: BarcodeJob,
): Promise<{ path: string; named: boolean }[]> {
  if (isAddress(source)) {
    const path = join(
      mkdtempSync(join(scratch, 'download-')),
      basename(new URL(source).pathname) || 'download',
    );
    job.say(`Downloading ${source}`);
    await explained(`Could not download ${source}`, () => download(source, path));
    return [{ path, named: true }];
  }
  const found = statSync(source, { throwIfNoEntry: false });
  if (!found) throw new Error(`There is no file or folder ${source}.`);
  if (!found.isDirectory()) return [{ path: source, named: true }];
  const paths = readdirSync(source)
    .sort()
    .map((name) => join(source, name));
  return paths.filter((path) => statSync(path).isFile()).map((path) => ({ path, named: false }));
}

/** Builds the barcode list at `path`. Whatever goes wrong, the list that was there stays. */
export function buildBarcodes(path: string, job: BarcodeJob): Promise<BarcodeReport> {
  return replaceFile(path, async (draft, scratch) => {
    const files = [];
    for (const source of job.sources) files.push(...(await filesOf(source, scratch, job)));

    const stagingPath = join(scratch, 'staging.db');
    const staging = startStaging(stagingPath);
    const filesBySource = new Map<BarcodeSource, Set<string>>();
    const dropped = new Map<DropReason, number>();
    let [rowsRead, rowsClean] = [0, 0];

    function take(row: SourceRow | null, file: string): DropReason | null {
      if (row === null) return 'unreadable row';
      const isSoldThere = row.countries?.some((tag) => job.countries.includes(tag)) ?? true;
      if (job.countries.length > 0 && !isSoldThere) return 'sold in other countries';
      const product = cleanRow(row);
      if (typeof product === 'string') return product;
      staging.add(product, row);
      filesBySource.set(row.source, (filesBySource.get(row.source) ?? new Set<string>()).add(file));
      return null;
    }

    try {
      for (const { path: file, named } of files) {
        const name = basename(file);
        let namesCountries = true;
        job.say(`Reading ${name}`);
        const isSource = await explained(`Could not read ${name}`, () =>
          readSourceFile(file, (row) => {
            rowsRead++;
            if (row?.countries === null) namesCountries = false;
            const reason = take(row, name);
            if (reason) dropped.set(reason, (dropped.get(reason) ?? 0) + 1);
            else rowsClean++;
          }),
        );
        const problem = `${name} is not an Open Food Facts export, a USDA branded foods file or JSON rows.`;
        if (!isSource && named) throw new Error(problem);
        if (!isSource) job.say(`Skipped: ${problem}`);
        if (job.countries.length > 0 && !namesCountries)
          job.say(`${name} names no countries, so all of it is kept.`);
      }
    } finally {
      staging.close();
    }
    if (job.sources.length > 0 && rowsClean === 0) {
      const reasons = [...dropped].map(([reason, rows]) => `; ${reason}: ${rows}`).join('');
      throw new Error(`No product was found (rows read: ${rowsRead}${reasons}).`);
    }

    const list = writeList(draft, stagingPath, job.maxBytes, filesBySource);
    dropped.set('duplicate', rowsClean - list.candidates);
    dropped.set('over the size limit', list.candidates - productsIn(list.info));
    return { ...list, rowsRead, dropped };
  });
}
