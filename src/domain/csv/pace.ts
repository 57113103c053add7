/** Long work calls this with the share that is done. It lets the screen draw, and rejects to cancel. */
export type Pace = (done: number) => Promise<void>;

export const UNPACED: Pace = async () => {};

/** The pace for one step, which takes the work from one share to another. */
export function stepOf(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + done * (to - from));
}

const ITEMS_BETWEEN_PAUSES = 500;

export async function forEachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_BETWEEN_PAUSES) {
    await pace(start / items.length);
    items.slice(start, start + ITEMS_BETWEEN_PAUSES).forEach((item) => visit(item));
  }
}
