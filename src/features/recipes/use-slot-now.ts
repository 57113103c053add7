import { useServices } from '@/components/store/services';
import { localDayOf } from '@/domain/days/day';
import { mealAt, type Slot } from '@/domain/diary/meal';

/** Gives today's meal for the time of day at which it is called. */
export function useSlotNow(): () => Slot {
  const { clock } = useServices();
  return () => ({ day: localDayOf(clock.now()), meal: mealAt(clock.now()) });
}
