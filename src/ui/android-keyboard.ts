import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

const height = (): number => (Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0);

/**
 * How far Android's keyboard reaches above the navigation bar, and 0 elsewhere. Unlike KeyboardAvoidingView,
 * it knows of a keyboard that was already open, as when a sheet opens from a search field.
 */
export function useAndroidKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, height);
}
