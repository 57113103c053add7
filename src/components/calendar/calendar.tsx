import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addMonths, isWithin, monthOf, type DayKey, type DayRange } from '@/domain/days/day';
import type { IconShape } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, TOUCH } from '@/ui/tokens';
import { useFormat } from '../format/use-format';
import { useToday } from '../store/use-today';
import { MonthGrid } from './month-grid';

interface Props {
  /** Its month is shown first. */
  readonly start: DayKey;
  readonly selected: readonly DayKey[];
  readonly range: DayRange;
  readonly onPress: (day: DayKey) => void;
}

const useStyles = makeStyles((colors) => ({
  // Room for six weeks, so that the arrows stay under the finger from month to month.
  weeks: { minHeight: 6 * TOUCH + 18 },
  day: { alignItems: 'center', borderRadius: radius.field, borderWidth: 1, borderColor: 'transparent' },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));

export function Calendar({ start, selected, range, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const styles = useStyles();
  const [month, setMonth] = useState(start);
  const { from, to } = monthOf(month);
  const step = (months: number, icon: IconShape, label: string): ReactNode => {
    const target = addMonths(from, months);
    const landing = target < range.from ? range.from : target > range.to ? range.to : target;
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={months < 0 ? from <= range.from : to >= range.to}
        onPress={() => setMonth(landing)}
      />
    );
  };
  const renderDay = (day: DayKey): ReactNode => {
    const isSelected = selected.includes(day);
    const date = format.day(day, 'full');
    return (
      <Tap
        aria-label={isSelected ? t('diary.selectedDay', { date }) : date}
        disabled={!isWithin(day, range)}
        style={[styles.day, day === today && styles.today, isSelected && styles.selected]}
        onPress={() => onPress(day)}
      >
        <Text
          variant={isSelected ? 'strong' : 'body'}
          tone={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.6}
        >
          {Number(day.slice(8))}
        </Text>
      </Tap>
    );
  };
  return (
    <View>
      <Row gap="none">
        {step(-12, ChevronsLeft, t('diary.previousYear'))}
        {step(-1, ChevronLeft, t('diary.previousMonth'))}
        <Text variant="strong" center grow aria-live="polite" maxFontSizeMultiplier={1.2}>
          {format.day(month, 'month')}
        </Text>
        {step(1, ChevronRight, t('diary.nextMonth'))}
        {step(12, ChevronsRight, t('diary.nextYear'))}
      </Row>
      <View style={styles.weeks}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </View>
  );
}
