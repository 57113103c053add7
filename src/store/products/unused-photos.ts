import type { Store } from '../db/store';
import type { Files } from '../ports';

/** Removes those of these photos that no product or recipe has. */
export async function removeUnusedPhotos(
  store: Store,
  photos: Files,
  names: readonly string[],
): Promise<void> {
  const used = await store.read((db) =>
    db
      .selectFrom('product')
      .select('photoFile')
      .where('photoFile', 'in', names)
      .union(db.selectFrom('recipe').select('photoFile').where('photoFile', 'in', names))
      .execute(),
  );
  for (const name of names) if (!used.some(({ photoFile }) => photoFile === name)) await photos.remove(name);
}
