import type { Gtin } from './gtin';

/** The camera library holds a repeated result back for half a second, so this is well above that. */
const SAME_VIEW_MS = 2000;

/**
 * One misread in ten passes the check digit, so a code counts only when two frames in a row agree.
 * It then counts once, however long it stays in view.
 */
export function frameAgreement(): (seen: Gtin, atMs: number) => boolean {
  let last: { gtin: Gtin; atMs: number } | null = null;
  let accepted: Gtin | null = null;
  return (gtin, atMs) => {
    if (last !== null && atMs - last.atMs > SAME_VIEW_MS) last = accepted = null;
    const agrees = last?.gtin === gtin && accepted !== gtin;
    last = { gtin, atMs };
    if (agrees) accepted = gtin;
    return agrees;
  };
}
