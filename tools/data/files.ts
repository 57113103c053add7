import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import type { ListName } from '@/store/reference/tables';

export const REFERENCE_FOLDER: string = resolve(__dirname, '../../generated/reference');

export function listPath(folder: string, list: ListName): string {
  return join(folder, `${list}.db`);
}

/** Lets `write` make a file in a scratch folder, and puts it at `path` only once that has succeeded. */
export async function replaceFile<Result>(
  path: string,
  write: (draft: string, scratch: string) => Result | Promise<Result>,
): Promise<Result> {
  mkdirSync(dirname(path), { recursive: true });
  // Beside the target, since a rename is one step only within a file system.
  const scratch = mkdtempSync(`${dirname(path)}-draft-`);
  const tidy = (): void => rmSync(scratch, { recursive: true, force: true });
  // The scratch folder can hold gigabytes, so it goes on Ctrl-C too.
  const onInterrupt = (): void => {
    tidy();
    process.exit(130);
  };
  process.once('SIGINT', onInterrupt);
  try {
    const draft = join(scratch, 'draft.db');
    const result = await write(draft, scratch);
    renameSync(draft, path);
    return result;
  } finally {
    process.off('SIGINT', onInterrupt);
    tidy();
  }
}
