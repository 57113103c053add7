import { copyDatabase, DIARY, listCopies, withDatabase, type Copy } from '../db/copies';
import { migrate } from '../db/migrations';
import { numberOf } from '../db/catalog';
import type { Clock, Databases, Device } from '../ports';
import { incomingCopy } from './incoming';

export interface OfferedCopy extends Copy {
  readonly entries: number;
}

/** The copies that SQLite can open, the newest first. */
export async function copiesOnOffer(databases: Databases): Promise<OfferedCopy[]> {
  const offered: OfferedCopy[] = [];
  for (const copy of await listCopies(databases)) {
    const counting = withDatabase(databases, copy.name, (sql) => numberOf(sql, 'SELECT count(*) FROM entry'));
    const entries = await counting.catch(() => null);
    if (entries !== null) offered.push({ ...copy, entries });
  }
  return offered;
}

/** The file is kept, since a repair tool may still get something out of it. */
async function setDiaryAside({ databases, damaged }: Device, clock: Clock): Promise<void> {
  if (!(await databases.list()).includes(DIARY)) return;
  const bytes = await databases.bytesOf(DIARY);
  if (bytes.length > 0) await damaged.write(`diary-${clock.now().getTime()}.sqlite`, bytes);
  await databases.remove(DIARY);
}

/** Replaces a diary that will not open with one of its copies. The diary must be closed. */
export async function recoverFromCopy(device: Device, clock: Clock, copy: Copy): Promise<void> {
  const { databases } = device;
  const { name } = await incomingCopy(databases, copy);
  try {
    await setDiaryAside(device, clock);
    await withDatabase(databases, name, (sql) => copyDatabase(sql, databases, DIARY));
  } finally {
    await databases.remove(name);
  }
}

/** Replaces a diary that will not open with an empty one, into which a backup can then be restored. */
export async function startAfresh(device: Device, clock: Clock): Promise<void> {
  await setDiaryAside(device, clock);
  await withDatabase(device.databases, DIARY, migrate);
}
