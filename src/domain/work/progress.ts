/**
 * Long work awaits this between its steps, with the share that is done, from 0 to 1.
 * It lets the screen draw, and throws `Cancelled` where the work should stop.
 */
export type OnProgress = (done: number) => Promise<void>;

export class Cancelled extends Error {}

/** For a part of the work that runs from one share of the whole to another. */
export function between(from: number, to: number, onProgress: OnProgress): OnProgress {
  return (done) => onProgress(from + (to - from) * done);
}
