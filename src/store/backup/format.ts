export const MANIFEST = 'food-cost-tracker.json';

export const MAX_BACKUP_BYTES = 500e6;
export const MAX_UNPACKED_BYTES = 1000e6;
/** One file inside a backup. A page of rows is about 1 MB, and a photo less. */
export const MAX_MEMBER_BYTES = 50e6;
/** Below the 65,535 that a plain ZIP archive can count. */
export const MAX_MEMBERS = 60_000;

export interface Manifest {
  /** The number of migrations that the diary had been through. */
  readonly version: number;
  /** An ISO instant. */
  readonly madeAt: string;
  /** Each table's columns, in the order of a row's values. */
  readonly tables: Record<string, string[]>;
  /** The CRC-32 of every other file. */
  readonly files: Record<string, number>;
}

export const PHOTOS_FOLDER = 'photos/';

export function tableFolder(table: string): string {
  return `tables/${table}/`;
}

export type BackupProblem = 'foreign' | 'cutOff' | 'damaged' | 'newer' | 'tooLarge';

/** `detail` names the file, table or column at fault. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    readonly detail: string = '',
  ) {
    super(`${problem} ${detail}`.trim());
  }
}

/** Every ZIP archive begins this way, and no CSV does. */
export function isArchive(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}
