import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '@/ui/screen';
import { ToastOutlet } from '@/ui/toast';

function ToastIfInFront(): ReactNode {
  return useIsFocused() && <ToastOutlet />;
}

const TOAST = <ToastIfInFront />;

/** A screen inside the navigation, with a header of its own making. */
export function Page(props: Omit<ScreenProps, 'overlay'>): ReactNode {
  return <Screen {...props} overlay={TOAST} />;
}
