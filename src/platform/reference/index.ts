import { open } from '@op-engineering/op-sqlite';
import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import type { OpenList } from '@/store/reference/tables';
import { opSql, pathOfUri } from '../sql/op-sql';
import { LIST_ASSETS } from './list-assets';
import { openOnce } from './open-once';

/** expo-asset leaves the copies of earlier versions behind. */
function removeOldCopies(): void {
  const current = Object.values(LIST_ASSETS).map(
    (asset) => `ExponentAsset-${Asset.fromModule(asset).hash}.db`,
  );
  for (const entry of Paths.cache.list()) {
    if (/^ExponentAsset-.*\.db$/.test(entry.name) && !current.includes(entry.name)) entry.delete();
  }
}

/**
 * On iOS a list is opened where it lies in the app. Android cannot, so expo-asset copies it to the cache
 * folder, and checks the copy's hash at each start. Neither place is part of a phone's backup.
 */
export const openList: OpenList = openOnce(async (list) => {
  removeOldCopies();
  const { localUri } = await Asset.fromModule(LIST_ASSETS[list]).downloadAsync();
  if (localUri === null) throw new Error(`The ${list} list is missing from the app.`);
  const path = pathOfUri(localUri);
  const slash = path.lastIndexOf('/');
  return opSql(open({ name: path.slice(slash + 1), location: path.slice(0, slash), readOnly: true }));
});
