import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, daysOf, isWithin, monthOf, weekOf, type DayKey } from '@/domain/days/day';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TOUCH } from '@/ui/tokens';
import { usePreferences } from '../format/use-format';

interface Props {
  /** Any day of the month. */
  readonly month: DayKey;
  readonly renderDay: (day: DayKey) => ReactNode;
}

const styles = StyleSheet.create({
  // On a 320-point phone it reaches into the padding around it, so that seven cells of 44 points fit.
  grid: { width: '100%', minWidth: 7 * TOUCH, alignSelf: 'center' },
  cell: { flex: 1 },
});

/** A month in rows of seven, starting on the locale's first day of the week. */
export function MonthGrid({ month, renderDay }: Props): ReactNode {
  const { format, firstWeekday } = usePreferences();
  const range = useMemo(() => monthOf(month), [month]);
  const weeks: DayKey[][] = [];
  for (let from = weekOf(range.from, firstWeekday).from; from <= range.to; from = addDays(from, 7)) {
    weeks.push(daysOf({ from, to: addDays(from, 6) }));
  }
  return (
    <View style={styles.grid}>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="note" center grow>
            {format.day(day, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none">
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {isWithin(day, range) && renderDay(day)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}
