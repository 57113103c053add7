import { localDayOf } from '@/domain/days/day';
import { numberOf } from '../db/catalog';
import { isIncoming, listCopies, saveCopy, withDatabase } from '../db/copies';
import type { Store } from '../db/store';
import type { Clock, Device, Sql } from '../ports';
import { photoNamesOf } from './photo-names';

/** Removes those of the named photos that neither the diary nor a copy of it refers to. */
async function removeOrphanPhotos(diary: Sql, device: Device, names: string[]): Promise<void> {
  const orphans = new Set(names);
  const spare = (used: string[]): void => used.forEach((name) => orphans.delete(name));
  spare(await photoNamesOf(diary));
  for (const { name } of await listCopies(device.databases)) {
    // A copy that cannot be read cannot be restored either.
    if (orphans.size > 0) spare(await withDatabase(device.databases, name, photoNamesOf).catch(() => []));
  }
  for (const name of orphans) await device.photos.remove(name);
}

/**
 * Notes the files that are there at start-up, and gives the job that removes those left over from an
 * interrupted save or restore. A file that is written later is never touched, however long the job waits.
 */
export async function planSweep(store: Store, device: Device): Promise<() => Promise<void>> {
  const [photos, databases] = await Promise.all([device.photos.list(), device.databases.list()]);
  return () =>
    store.alone(async (sql) => {
      for (const name of databases.filter(isIncoming)) await device.databases.remove(name);
      if (photos.length > 0) await removeOrphanPhotos(sql, device, photos);
    });
}

/** At most one a day. An empty diary gets none, so that it never pushes out a copy worth having. */
export function saveDailyCopy(store: Store, { databases }: Device, clock: Clock): Promise<void> {
  return store.alone(async (sql) => {
    const now = clock.now();
    const isDone = (await listCopies(databases)).some(
      ({ reason, madeAt }) => reason === 'daily' && localDayOf(madeAt) === localDayOf(now),
    );
    if (isDone) return;
    if (await numberOf(sql, 'SELECT EXISTS (SELECT 1 FROM entry) OR EXISTS (SELECT 1 FROM product)'))
      await saveCopy(sql, databases, 'daily', now);
  });
}
