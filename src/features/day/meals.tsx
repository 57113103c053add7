import type { ReactNode } from 'react';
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

interface Props extends MealActions {
  readonly view: DayView;
  readonly today: DayKey;
}

/** A new day paints what is on screen first, however long it is. What lies below follows in the next frame. */
export function Meals({ view, ...card }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const painted = useAfterPaint(view);
  return MEALS.map((meal) => {
    const mostRows = painted?.day === view.day ? undefined : rowsInSight(meal, view.entries, height);
    const shown = mostRows === null ? painted : view;
    return (
      shown && (
        <MealCard
          key={meal}
          {...card}
          day={shown.day}
          meal={meal}
          entries={shown.entries.filter((entry) => entry.meal === meal)}
          mostRows={mostRows ?? undefined}
          habits={shown.habits}
        />
      )
    );
  });
}
