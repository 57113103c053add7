import { listPath, REFERENCE_FOLDER } from '../../tools/data/files';
import { openNodeSql } from '../../tools/sqlite/node-sql';

/** Opens the lists in a folder, as a phone opens those in the app. */
export function listsIn(folder) {
  const opened = {};
  return async (list) => (opened[list] ??= openNodeSql(listPath(folder, list), { readonly: true }));
}

/** Stands in for `@/platform/reference` in Jest. */
export const openList = listsIn(REFERENCE_FOLDER);
