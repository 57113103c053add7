import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useFormat } from '@/components/format/use-format';
import { addDays, type DayKey, type DayRange } from '@/domain/days/day';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';

interface Props {
  readonly day: DayKey;
  /** The day whose entries are on screen. The title changes together with them. */
  readonly shownDay: DayKey;
  readonly today: DayKey;
  readonly range: DayRange;
  readonly onDay: (day: DayKey) => void;
  readonly onCalendar: () => void;
}

const styles = StyleSheet.create({
  // The date takes the free width, so the arrows stay where they are from day to day.
  date: { flex: 1, paddingLeft: 4 },
  arrows: { flexDirection: 'row' },
});

export function DayHeader({ day, shownDay, today, range, onDay, onCalendar }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.day(shownDay, shownDay.slice(0, 4) === today.slice(0, 4) ? 'short' : 'date');
  // With handlers that stay the same, a step redraws the date alone.
  const step = useLatestCallback((days: number) => onDay(addDays(day, days)));
  return (
    <Row gap="xs">
      <Tap aria-label={t('diary.pickDate', { date })} style={styles.date} onPress={onCalendar}>
        <Text variant="title" testID="day-title" aria-live="polite">
          {date}
        </Text>
      </Tap>
      <Chip label={t('common.today')} onPress={() => onDay(today)} />
      <View style={styles.arrows}>
        <IconButton
          icon={ChevronLeft}
          label={t('diary.previousDay')}
          disabled={day <= range.from}
          onPress={() => step(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('diary.nextDay')}
          disabled={day >= range.to}
          onPress={() => step(1)}
        />
      </View>
    </Row>
  );
}
