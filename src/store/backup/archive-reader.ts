import { strFromU8, unzipSync, ZipPassThrough, type UnzipFileFilter, type Unzipped } from 'fflate';
import { MIGRATIONS } from '../db/migrations';
import {
  BackupError,
  MANIFEST,
  MAX_BACKUP_BYTES,
  MAX_MEMBER_BYTES,
  MAX_MEMBERS,
  MAX_UNPACKED_BYTES,
  type Manifest,
} from './format';
import { isInstant, isListOf, isRecordOf, isShaped, isText, isWhole } from './value-checks';

/** Each unpacking walks the archive's whole index, so small files are unpacked several at a time. */
const BYTES_AT_A_TIME = 8e6;

/** Packing a backup again can add files of the system's own, which this leaves out. */
const OWN_FILE = /^(?:tables\/\w+\/\d+\.json|photos\/[\w-]+\.jpg)$/;

export interface Archive {
  readonly manifest: Manifest;
  /** Visits the manifest's files under a folder in its order, each checked against its CRC. */
  eachIn(folder: string, visit: (name: string, bytes: Uint8Array) => Promise<void>): Promise<void>;
}

export function jsonOf(name: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new BackupError('damaged', name);
  }
}

/** fflate computes this when it packs, but does not check it when it unpacks. */
function crcOf(bytes: Uint8Array): number {
  const member = new ZipPassThrough('');
  member.ondata = () => {};
  member.push(bytes, true);
  return member.crc >>> 0;
}

function unzip(bytes: Uint8Array, filter: UnzipFileFilter, problem: 'cutOff' | 'damaged'): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError(problem);
  }
}

/** The sizes that the archive claims. Unpacking never gives more than was claimed. */
function unpackedSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let [members, total] = [0, 0];
  const note: UnzipFileFilter = ({ name, size, originalSize }) => {
    const claimed = Math.max(size, originalSize);
    total += claimed;
    if (++members > MAX_MEMBERS || total > MAX_UNPACKED_BYTES) throw new BackupError('tooLarge');
    if (sizes.has(name)) throw new BackupError('damaged', name);
    sizes.set(name, claimed);
    return false;
  };
  unzip(bytes, note, 'cutOff');
  return sizes;
}

function manifestOf(value: unknown, latestVersion: number): Manifest {
  if (!isShaped({ version: (version) => isWhole(version) && version !== 0 })(value))
    throw new BackupError('damaged', MANIFEST);
  if ((value as Manifest).version > latestVersion) throw new BackupError('newer');
  if (
    !isShaped({ madeAt: isInstant, tables: isRecordOf(isListOf(isText)), files: isRecordOf(isWhole) })(value)
  )
    throw new BackupError('damaged', MANIFEST);
  return value as Manifest;
}

export function readArchive(bytes: Uint8Array, latestVersion: number = MIGRATIONS.length): Archive {
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  const sizes = unpackedSizes(bytes);
  // A backup that was unpacked and packed again has everything inside one more folder.
  const manifestPath = [...sizes.keys()].find((path) => path.split('/').pop() === MANIFEST);
  if (manifestPath === undefined) throw new BackupError('foreign');
  const root = manifestPath.slice(0, -MANIFEST.length);

  function sizeOf(name: string): number {
    const size = sizes.get(root + name);
    if (size === undefined) throw new BackupError('damaged', name);
    if (size > MAX_MEMBER_BYTES) throw new BackupError('tooLarge', name);
    return size;
  }

  function unpack(names: string[]): (name: string) => Uint8Array {
    const paths = new Set(names.map((name) => root + name));
    const unpacked = unzip(bytes, ({ name }) => paths.has(name), 'damaged');
    return (name) => unpacked[root + name] as Uint8Array;
  }

  sizeOf(MANIFEST);
  const manifest = manifestOf(jsonOf(MANIFEST, unpack([MANIFEST])(MANIFEST)), latestVersion);

  // Nothing vouches for the manifest itself, and a name that is garbled there would drop its rows unseen.
  const unlisted = [...sizes.keys()]
    .filter((path) => path.startsWith(root))
    .map((path) => path.slice(root.length))
    .find((name) => OWN_FILE.test(name) && !Object.hasOwn(manifest.files, name));
  if (unlisted !== undefined) throw new BackupError('damaged', MANIFEST);

  function groupsIn(folder: string): string[][] {
    const groups: string[][] = [];
    let size = Infinity;
    for (const name of Object.keys(manifest.files).filter((path) => path.startsWith(folder))) {
      if (size > BYTES_AT_A_TIME) {
        groups.push([]);
        size = 0;
      }
      groups[groups.length - 1]?.push(name);
      size += sizeOf(name);
    }
    return groups;
  }

  return {
    manifest,
    async eachIn(folder, visit) {
      for (const names of groupsIn(folder)) {
        const bytesOf = unpack(names);
        for (const name of names) {
          if (crcOf(bytesOf(name)) !== manifest.files[name]) throw new BackupError('damaged', name);
          await visit(name.slice(folder.length), bytesOf(name));
        }
      }
    },
  };
}
