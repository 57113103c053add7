import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { browsableDays, type DayKey } from '@/domain/days/day';
import { Chip } from '@/ui/chip';
import { CalendarSheet } from '../calendar/calendar-sheet';
import { useFormat } from '../format/use-format';
import { useToday } from '../store/use-today';

interface Props {
  readonly value: DayKey;
  readonly onChange: (day: DayKey) => void;
}

/** The day on which something was paid or seen, up to today. */
export function DayChip({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chip icon={Calendar} label={format.nearDay(value, today)} onPress={() => setPicking(true)} />
      {picking && (
        <CalendarSheet
          title={t('shopping.price.date')}
          value={value}
          range={{ from: browsableDays(today, value).from, to: today }}
          onClose={() => setPicking(false)}
          onPick={(day) => {
            setPicking(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}
