import { photoNamesOf } from '../backup/photo-names';
import type { Store } from '../db/store';
import type { Files, Sql } from '../ports';

export async function removePhotosNotIn(diary: Sql, photos: Files, names: readonly string[]): Promise<void> {
  const used = new Set(await photoNamesOf(diary));
  for (const name of names) if (!used.has(name)) await photos.remove(name);
}

/** Removes those of these photos that no product or recipe has. */
export function removeUnusedPhotos(store: Store, photos: Files, names: readonly string[]): Promise<void> {
  return store.alone((sql) => removePhotosNotIn(sql, photos, names));
}
