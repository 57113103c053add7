import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSheet } from '@/components/calendar/calendar-sheet';
import { CopySheet } from '@/components/diary/copy-sheet';
import { EntrySheet } from '@/components/diary/entry-sheet';
import { QuickAddSheet } from '@/components/diary/quick-add-sheet';
import { useBrowsableDays } from '@/components/diary/use-browsable-days';
import { useFormat } from '@/components/format/use-format';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { Meal, Slot } from '@/domain/diary/meal';
import { BudgetSheet } from './budget-sheet';
import { MealOptionsSheet } from './meal-options-sheet';

/** Each carries what it was opened for, so that midnight changes nothing under it. */
export type OpenSheet =
  | { kind: 'budget' }
  | { kind: 'calendar'; day: DayKey }
  | { kind: 'copyDay'; day: DayKey; entries: readonly Entry[] }
  | { kind: 'entry'; entry: Entry }
  | { kind: 'meal'; meal: Meal; entries: readonly Entry[] }
  | { kind: 'quickAdd'; slot: Slot };

export interface DaySheetProps {
  readonly sheet: OpenSheet;
  readonly onDay: (day: DayKey) => void;
  readonly onClose: () => void;
}

/** All the sheets of the Day screen. They load together, after the screen itself is up. */
export function DaySheet({ sheet, onDay, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const range = useBrowsableDays();
  switch (sheet.kind) {
    case 'budget':
      return <BudgetSheet onClose={onClose} />;
    case 'calendar':
      return (
        <CalendarSheet
          title={t('diary.goToDay')}
          value={sheet.day}
          range={range}
          onPick={onDay}
          onClose={onClose}
        />
      );
    case 'copyDay':
      return <CopySheet title={format.day(sheet.day)} entries={sheet.entries} onClose={onClose} />;
    case 'entry':
      return <EntrySheet entry={sheet.entry} onClose={onClose} />;
    case 'meal':
      return <MealOptionsSheet meal={sheet.meal} entries={sheet.entries} onClose={onClose} />;
    case 'quickAdd':
      return <QuickAddSheet slot={sheet.slot} onClose={onClose} />;
  }
}
