import { openList } from '@/platform/reference';

/** For when the first screen is up, so that the lists are there before they are needed, and offline. */
export async function loadLists(): Promise<void> {
  // The small one first, so that it has the connection to itself. A failure shows when the list is used.
  for (const list of ['generic', 'barcodes'] as const) await openList(list).catch(() => {});
}
