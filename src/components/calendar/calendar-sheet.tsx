import type { ReactNode } from 'react';
import type { DayKey, DayRange } from '@/domain/days/day';
import { Sheet } from '@/ui/sheet';
import { Calendar } from './calendar';

interface Props {
  readonly title: string;
  readonly value: DayKey;
  readonly range: DayRange;
  readonly onPick: (day: DayKey) => void;
  readonly onClose: () => void;
}

/** It closes once a day is picked. */
export function CalendarSheet({ title, value, range, onPick, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar
        start={value}
        selected={[value]}
        range={range}
        onPress={(day) => {
          onPick(day);
          onClose();
        }}
      />
    </Sheet>
  );
}
