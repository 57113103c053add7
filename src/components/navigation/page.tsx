import { useIsFocused } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { useScreenFocus } from '@/platform/focus';
import { Screen, type ScreenProps } from '@/ui/screen';
import { ToastOutlet } from '@/ui/toast';

/** Gives the screen in front the toast and the focus. It is a part of its own, so that only it renders again. */
function WhileInFront({ screenId }: { screenId: string }): ReactNode {
  const isInFront = useIsFocused();
  useScreenFocus(screenId, isInFront);
  return isInFront && <ToastOutlet />;
}

/** A screen inside the navigation, with a header of its own making. */
export function Page(props: Omit<ScreenProps, 'id' | 'overlay'>): ReactNode {
  const id = useId();
  return <Screen {...props} id={id} overlay={<WhileInFront screenId={id} />} />;
}
