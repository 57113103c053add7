import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { localDayOf, type DayKey } from '@/domain/days/day';
import { useServices } from './services';

const MINUTE_MS = 60_000;

const TodayContext = createContext<DayKey | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() => localDayOf(clock.now()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Looking at each full minute meets midnight exactly, and also follows a change of zone or clock.
    const look = (): void => {
      const now = clock.now();
      setToday(localDayOf(now));
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (now.getTime() % MINUTE_MS));
    };
    look();
    const foreground = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [clock]);
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** It rolls over at midnight, and on return to the foreground. */
export function useToday(): DayKey {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday needs a TodayProvider above it.');
  return today;
}
