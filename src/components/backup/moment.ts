import { localDayOf } from '@/domain/days/day';
import type { Preferences } from '../format/preferences';

/** When a backup or a copy was made, as the values of a sentence. */
export function momentOf(instant: Date, { format, locale }: Preferences): { day: string; time: string } {
  return {
    day: format.day(localDayOf(instant), 'date'),
    time: new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }).format(instant),
  };
}
