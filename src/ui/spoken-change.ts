import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Use it beside `aria-live`. iOS has no live regions, so there a change is spoken outright. */
export function useSpokenChange(text: string): void {
  const last = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== last.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    last.current = text;
  }, [text]);
}
