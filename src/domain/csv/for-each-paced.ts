import type { OnProgress } from '../work/progress';

const ITEMS_BETWEEN_PAUSES = 500;

/** A long loop that reports its progress, and so can be cancelled. */
export async function forEachPaced<Item>(
  items: readonly Item[],
  onProgress: OnProgress,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_BETWEEN_PAUSES) {
    await onProgress(start / items.length);
    items.slice(start, start + ITEMS_BETWEEN_PAUSES).forEach((item) => visit(item));
  }
}
