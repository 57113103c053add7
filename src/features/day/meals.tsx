import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { MEALS, type Meal } from '@/domain/diary/meal';
import { useAfterPaint } from '@/ui/after-paint';
import { MealCard, type MealActions } from './meal-card';
import type { DayView } from './use-day';

// In points. Each is the least that it can be, so that nothing on screen is taken to be below it.
const BARS_AND_SUMMARY = 340;
const MEAL_FRAME = 72;
const ROW = 52;

/** How many of a meal's rows reach into a screen that is scrolled to its top. Null where the meal starts below it. */
function rowsInSight(meal: Meal, entries: readonly Entry[], screenHeight: number): number | null {
  const above = MEALS.slice(0, MEALS.indexOf(meal));
  const rowsAbove = entries.filter((entry) => above.includes(entry.meal)).length;
  const room = screenHeight - BARS_AND_SUMMARY - above.length * MEAL_FRAME - rowsAbove * ROW;
  return room > 0 ? Math.ceil(room / ROW) : null;
}

/** More than anyone usually logs in a day. */
const LONG_DAY = 30;

interface Props extends MealActions {
  readonly view: DayView;
  readonly today: DayKey;
  readonly wasScrolled: boolean;
}

/**
 * A new day paints what is on screen first. What lies below follows in the next frame,
 * or on a very long day once it is scrolled, so that no step or save pays for rows that nobody looks at.
 */
export function Meals({ view, wasScrolled, ...card }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const painted = useAfterPaint(view);
  const showsAll = useDeferredValue(wasScrolled) && wasScrolled;
  return MEALS.map((meal) => {
    const firstRows = painted?.day === view.day ? undefined : rowsInSight(meal, view.entries, height);
    const shown = firstRows === null ? painted : view;
    if (shown === undefined) return null;
    const isCut = shown.entries.length > LONG_DAY && !showsAll;
    return (
      <MealCard
        key={meal}
        {...card}
        day={shown.day}
        meal={meal}
        entries={shown.entries.filter((entry) => entry.meal === meal)}
        mostRows={firstRows ?? (isCut ? (rowsInSight(meal, shown.entries, 1.5 * height) ?? 0) : undefined)}
        habits={shown.habits}
      />
    );
  });
}
