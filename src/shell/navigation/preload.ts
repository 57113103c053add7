import { useEffect } from 'react';
import { DaySheet } from '@/features/day/day-screen';
import { ROUTES } from '../routes/all';

const AFTER_FIRST_SCREEN_MS = 250;
/** Leaves room for a tap between two screens. */
const BETWEEN_SCREENS_MS = 40;

/** Once the first screen is up, loads the code of the others one by one, those for logging first. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const waiting: (() => Promise<unknown>)[] = [
      DaySheet.preload,
      () => import('@/ui/field'),
      () => import('@/ui/long-list'),
      ...ROUTES.map(({ screen }) => screen.preload),
    ];
    const loadNext = (): void => {
      // After a failure, each screen loads when it is opened, and says so if it cannot.
      waiting
        .shift()?.()
        .then(
          () => waiting.length > 0 && (timer = setTimeout(loadNext, BETWEEN_SCREENS_MS)),
          () => {},
        );
    };
    let timer = setTimeout(loadNext, AFTER_FIRST_SCREEN_MS);
    return () => {
      waiting.length = 0;
      clearTimeout(timer);
    };
  }, []);
}
