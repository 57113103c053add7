import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { BackupReminder } from '@/components/backup/backup-reminder';
import { useBrowsableDays } from '@/components/diary/use-browsable-days';
import { Page } from '@/components/navigation/page';
import type { ScreenProps } from '@/components/navigation/routes';
import { useGo } from '@/components/navigation/use-go';
import { useServices } from '@/components/store/services';
import { useToday } from '@/components/store/use-today';
import type { DayKey } from '@/domain/days/day';
import { mealAt, type Meal } from '@/domain/diary/meal';
import { countedOn } from '@/domain/diary/totals';
import { Button } from '@/ui/button';
import { lazyPart } from '@/ui/lazy-part';
import { BudgetPrompt } from './budget-prompt';
import { DayHeader } from './day-header';
import type { OpenSheet } from './day-sheet';
import { DaySummary } from './day-summary';
import { LogBar, type LogWay } from './log-bar';
import type { MealActions } from './meal-card';
import { Meals } from './meals';
import { useDay, type DayView } from './use-day';
import { useShownDay } from './use-shown-day';
import { WaitingPlan } from './waiting-plan';

export const DaySheet = lazyPart(async () => (await import('./day-sheet')).DaySheet);

interface ContentProps extends MealActions {
  readonly view: DayView;
  readonly today: DayKey;
  readonly wasScrolled: boolean;
}

function DayContent({ view, today, wasScrolled, onAdd, onSheet }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { day, entries, targets, streak } = view;
  const counted = countedOn(entries, today);
  const waiting = entries.filter((entry) => !counted.includes(entry));
  const askBudget = (): void => onSheet({ kind: 'budget' });
  const copyDay = useLatestCallback(() => onSheet({ kind: 'copyDay', day, entries }));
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
      <Meals view={view} today={today} wasScrolled={wasScrolled} onAdd={onAdd} onSheet={onSheet} />
      {entries.length > 0 && (
        <Button kind="plain" icon={Copy} label={t('diary.copy.openDay')} onPress={copyDay} />
      )}
      {day === today && <BackupReminder />}
    </>
  );
}

export function DayScreen({ route: { params } }: ScreenProps<'Day'>): ReactNode {
  const go = useGo();
  const { clock } = useServices();
  const today = useToday();
  const range = useBrowsableDays();
  const [day, showDay] = useShownDay(params?.day, today);
  const view = useDay(day, today);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [scrolledDay, setScrolledDay] = useState<DayKey>();
  // Another day starts at its top.
  if (scrolledDay !== undefined && scrolledDay !== view?.day) setScrolledDay(undefined);

  // These go by the day that was asked for, whose entries may be a moment behind.
  const add = useLatestCallback((meal: Meal) => go.to('AddEntry', { day, meal }));
  const log = useLatestCallback((way: LogWay) => {
    const slot = { day, meal: mealAt(clock.now()) };
    if (way === 'quickAdd') setSheet({ kind: 'quickAdd', slot });
    else go.to('AddEntry', { ...slot, tab: way });
  });

  return (
    <Page
      aboveTabBar
      resetKey={view?.day}
      onScrolled={() => setScrolledDay(view?.day)}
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
      {view && (
        <DayContent
          view={view}
          today={today}
          wasScrolled={scrolledDay === view.day}
          onAdd={add}
          onSheet={setSheet}
        />
      )}
      {sheet && <DaySheet sheet={sheet} onDay={showDay} onClose={() => setSheet(null)} />}
    </Page>
  );
}
