import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { startTransition, useEffect, useOptimistic } from 'react';
import { useLinkedDay } from '@/components/diary/use-browsable-days';
import type { SectionParams } from '@/components/navigation/routes';
import type { DayKey } from '@/domain/days/day';
import { nextPaint } from '@/ui/after-paint';

/** The day that the route names, and the way to another. Today has no date there, so that it rolls over at midnight. */
export function useShownDay(param: string | undefined, today: DayKey): [DayKey, (day: DayKey) => void] {
  const navigation = useNavigation<NavigationProp<SectionParams, 'Day'>>();
  const linkedDay = useLinkedDay(param);
  const [day, showAtOnce] = useOptimistic(linkedDay ?? today);

  const isImpossible = param !== undefined && linkedDay === null;
  useEffect(() => {
    if (isImpossible) navigation.setParams({ day: undefined });
  }, [isImpossible, navigation]);

  // A change of route renders every navigator, so it follows the new day's first frame.
  const show = (next: DayKey): void =>
    startTransition(async () => {
      showAtOnce(next);
      await nextPaint();
      navigation.setParams({ day: next === today ? undefined : next });
    });
  return [day, show];
}
