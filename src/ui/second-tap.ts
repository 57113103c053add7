import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 16;

let last = { id: '', at: -Infinity, x: 0, y: 0 };

/**
 * A save is over before the second tap of a double tap comes, which then lands on whatever has moved under
 * the finger. This tells such a tap. Two taps on one thing, such as stepping through days, both count.
 */
export function isStraySecondTap(id: string, event: GestureResponderEvent | undefined): boolean {
  const {
    pageX: x = NaN,
    pageY: y = NaN,
    detail,
  }: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  const at = performance.now();
  // A browser counts the clicks itself.
  const isSecond =
    detail === undefined
      ? at - last.at < DOUBLE_TAP_MS && x + y > 0 && Math.hypot(x - last.x, y - last.y) < SAME_SPOT
      : detail === 2;
  if (isSecond && id !== last.id) return true;
  last = { id, at, x, y };
  return false;
}
