import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import {
  BackupError,
  MANIFEST,
  MAX_BACKUP_BYTES,
  MAX_MEMBER_BYTES,
  MAX_MEMBERS,
  MAX_UNPACKED_BYTES,
  type Manifest,
} from './format';

export interface ArchiveWriter {
  addJson(name: string, value: unknown): void;
  /** Stored as it is, since a JPEG does not shrink. */
  addPhoto(name: string, bytes: Uint8Array): void;
  finish(manifest: Omit<Manifest, 'files'>): Uint8Array;
}

/** Refuses to go past the limits of a restore, so that no backup is made that could not be read. */
export function archiveWriter(): ArchiveWriter {
  const chunks: Uint8Array[] = [];
  const files: Manifest['files'] = {};
  const used = { packedBytes: 0, unpackedBytes: 0, members: 0 };
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    used.packedBytes += chunk.length;
  });

  function add(member: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
    zip.add(member);
    member.push(bytes, true);
    files[member.filename] = member.crc >>> 0;
    used.unpackedBytes += bytes.length;
    used.members++;
    if (bytes.length > MAX_MEMBER_BYTES) throw new BackupError('tooLarge', member.filename);
    checkLimits();
  }

  function checkLimits(): void {
    const { packedBytes, unpackedBytes, members } = used;
    if (packedBytes > MAX_BACKUP_BYTES || unpackedBytes > MAX_UNPACKED_BYTES || members > MAX_MEMBERS)
      throw new BackupError('tooLarge');
  }

  const addJson: ArchiveWriter['addJson'] = (name, value) =>
    add(new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value)));

  return {
    addJson,
    addPhoto: (name, bytes) => add(new ZipPassThrough(name), bytes),
    finish(manifest) {
      addJson(MANIFEST, { ...manifest, files });
      zip.end();
      checkLimits();
      const whole = new Uint8Array(used.packedBytes);
      let offset = 0;
      for (const chunk of chunks) {
        whole.set(chunk, offset);
        offset += chunk.length;
      }
      return whole;
    },
  };
}
