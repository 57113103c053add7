import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set<() => void>();
let isReduced = false;

function update(value: boolean): void {
  isReduced = value;
  listeners.forEach((listener) => listener());
}

// The setting can only be read asynchronously, so it is read once and followed from then on.
void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function isMotionReduced(): boolean {
  return isReduced;
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, isMotionReduced);
}
