import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useCallback, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupReminder } from '@/components/backup/backup-reminder';
import { useBrowsableDays, useLinkedDay } from '@/components/diary/use-browsable-days';
import { Page } from '@/components/navigation/page';
import type { ScreenProps, SectionParams } from '@/components/navigation/routes';
import { useGo } from '@/components/navigation/use-go';
import { useServices } from '@/components/store/services';
import { useToday } from '@/components/store/use-today';
import type { DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import { mealAt, MEALS, type Meal } from '@/domain/diary/meal';
import { countedOn } from '@/domain/diary/totals';
import { Button } from '@/ui/button';
import { lazyPart } from '@/ui/lazy-part';
import { BudgetPrompt } from './budget-prompt';
import { DayHeader } from './day-header';
import type { OpenSheet } from './day-sheet';
import { DaySummary } from './day-summary';
import { LogBar, type LogWay } from './log-bar';
import { MealCard } from './meal-card';
import { useDay, type DayView } from './use-day';
import { WaitingPlan } from './waiting-plan';

export const DaySheet = lazyPart(async () => (await import('./day-sheet')).DaySheet);

/** More than a phone shows at once. */
const FIRST_ROWS = 14;

interface ContentProps {
  readonly view: DayView;
  readonly today: DayKey;
  readonly onAdd: (meal: Meal) => void;
  readonly onSheet: (sheet: OpenSheet) => void;
}

function DayContent({
  view: { day, entries, targets, streak, habits },
  today,
  onAdd,
  onSheet,
}: ContentProps): ReactNode {
  const { t } = useTranslation();
  const counted = countedOn(entries, today);
  const waiting = entries.filter((entry) => !counted.includes(entry));
  // A long day paints its first screenful at once, and the rest in a render that a tap can interrupt.
  const isNewDay = useDeferredValue<DayKey | null>(day, null) !== day;
  const rowsAbove = (meal: Meal): number =>
    entries.filter((entry) => MEALS.indexOf(entry.meal) < MEALS.indexOf(meal)).length;
  const mostRows = (meal: Meal): number | undefined =>
    isNewDay && entries.length > FIRST_ROWS ? Math.max(0, FIRST_ROWS - rowsAbove(meal)) : undefined;
  const askBudget = (): void => onSheet({ kind: 'budget' });
  const openEntry = useCallback((entry: Entry) => onSheet({ kind: 'entry', entry }), [onSheet]);
  const openMeal = useCallback(
    (meal: Meal) => onSheet({ kind: 'meal', meal, entries: entries.filter((entry) => entry.meal === meal) }),
    [onSheet, entries],
  );
  return (
    <>
      <DaySummary
        day={day}
        today={today}
        entries={counted}
        targets={targets}
        streak={streak}
        onSetBudget={askBudget}
      />
      {day === today && targets.budgets.length === 0 && <BudgetPrompt onSetBudget={askBudget} />}
      {waiting.length > 0 && <WaitingPlan entries={waiting} />}
      {MEALS.map((meal) => (
        <MealCard
          key={meal}
          day={day}
          today={today}
          meal={meal}
          dayEntries={entries}
          mostRows={mostRows(meal)}
          habits={habits}
          onAdd={onAdd}
          onOptions={openMeal}
          onEntry={openEntry}
        />
      ))}
      {entries.length > 0 && (
        <Button
          kind="plain"
          icon={Copy}
          label={t('diary.copy.openDay')}
          onPress={() => onSheet({ kind: 'copyDay', day, entries })}
        />
      )}
      {day === today && <BackupReminder />}
    </>
  );
}

export function DayScreen({ route: { params } }: ScreenProps<'Day'>): ReactNode {
  const go = useGo();
  const navigation = useNavigation<NavigationProp<SectionParams, 'Day'>>();
  const { clock } = useServices();
  const today = useToday();
  const range = useBrowsableDays();
  const linkedDay = useLinkedDay(params?.day);
  const day = linkedDay ?? today;
  const view = useDay(day, today);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  // Today has no date in its route, so that it rolls over at midnight.
  const showDay = (next: DayKey): void => navigation.setParams({ day: next === today ? undefined : next });
  const isImpossible = params?.day !== undefined && linkedDay === null;
  useEffect(() => {
    if (isImpossible) navigation.setParams({ day: undefined });
  }, [isImpossible, navigation]);

  // It goes by the day that was asked for, whose entries may be a moment behind.
  const add = useCallback((meal: Meal) => go.to('AddEntry', { day, meal }), [go, day]);
  const log = useCallback(
    (way: LogWay) => {
      const slot = { day, meal: mealAt(clock.now()) };
      if (way === 'quickAdd') setSheet({ kind: 'quickAdd', slot });
      else go.to('AddEntry', { ...slot, tab: way });
    },
    [day, clock, go],
  );

  return (
    <Page
      aboveTabBar
      resetKey={view?.day}
      header={
        <DayHeader
          day={day}
          shownDay={view?.day ?? day}
          today={today}
          range={range}
          onDay={showDay}
          onCalendar={() => setSheet({ kind: 'calendar', day })}
        />
      }
      footer={<LogBar onLog={log} />}
    >
      {view && <DayContent view={view} today={today} onAdd={add} onSheet={setSheet} />}
      {sheet && <DaySheet sheet={sheet} onDay={showDay} onClose={() => setSheet(null)} />}
    </Page>
  );
}
