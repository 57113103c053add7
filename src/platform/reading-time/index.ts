import { AccessibilityInfo, Platform } from 'react-native';

/** A screen reader goes through a screen one item at a time. */
const SCREEN_READER_FACTOR = 6;

async function timeNeeded(usualMs: number): Promise<number> {
  const ms = (await AccessibilityInfo.isScreenReaderEnabled()) ? usualMs * SCREEN_READER_FACTOR : usualMs;
  // Android has a setting of its own, "Time to take action".
  return Platform.OS === 'android' ? AccessibilityInfo.getRecommendedTimeoutMillis(ms) : ms;
}

/** A timer that waits longer for someone who needs longer to reach a button. Gives the way to cancel it. */
export function afterReadingTime(usualMs: number, onOver: () => void): () => void {
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  void timeNeeded(usualMs).then((ms) => {
    if (!isCancelled) timer = setTimeout(onOver, ms);
  });
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
