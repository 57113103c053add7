import { useWindowDimensions } from 'react-native';
import { useKeyboardHeight } from './keyboard';
import { useTheme } from './theme';

/** In points at the usual text size. */
const ROOMY = 360;

/** Whether a small screen, the keyboard or large text leaves so little height that the fixed bars should give way. */
export function useIsShort(): boolean {
  const screen = useWindowDimensions();
  const { textZoom } = useTheme();
  return screen.height - useKeyboardHeight() < ROOMY * screen.fontScale * textZoom;
}

/** Whether a small screen or large text leaves no width for decoration. */
export function useIsNarrow(): boolean {
  const screen = useWindowDimensions();
  const { textZoom } = useTheme();
  return screen.width < ROOMY * screen.fontScale * textZoom;
}
