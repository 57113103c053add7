import { useSyncExternalStore } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useTheme } from './theme';

/** At the usual text size, less than this leaves too little between a fixed title and fixed buttons. */
const ROOMY_HEIGHT = 360;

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

/** Whether a small screen, the keyboard or large text leaves so little height that the fixed bars should give way. */
export function useIsShort(): boolean {
  const screen = useWindowDimensions();
  const { textZoom } = useTheme();
  return screen.height - useKeyboardHeight() < ROOMY_HEIGHT * screen.fontScale * textZoom;
}
