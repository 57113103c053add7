import type { Gtin } from './gtin';

/** The camera library holds a repeated result back for half a second, so this is well above that. */
const SAME_VIEW_MS = 2000;

export interface Frame {
  readonly gtin: Gtin;
  readonly atMs: number;
}

/**
 * One misread in ten passes the check digit, so a code counts only when two frames in a row agree.
 * It then counts once, however long it stays in view. `counted` is one that may be in view already.
 */
export function frameAgreement(counted: Frame | null = null): (frame: Frame) => boolean {
  let last = counted;
  let accepted = counted?.gtin;
  return (frame) => {
    const follows = last !== null && frame.atMs - last.atMs <= SAME_VIEW_MS;
    if (!follows) accepted = undefined;
    const agrees = follows && last?.gtin === frame.gtin && accepted !== frame.gtin;
    last = frame;
    if (agrees) accepted = frame.gtin;
    return agrees;
  };
}
