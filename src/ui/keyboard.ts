import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

// A browser makes its window shorter instead.
const height = (): number => (Platform.OS === 'web' ? 0 : (Keyboard.metrics()?.height ?? 0));

/** Unlike KeyboardAvoidingView, it knows of a keyboard that was already open, as when a sheet opens from a search. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, height);
}
