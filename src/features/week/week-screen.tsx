import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowsableDays, useLinkedDay } from '@/components/diary/use-browsable-days';
import { usePreferences } from '@/components/format/use-format';
import type { ScreenProps } from '@/components/navigation/routes';
import { TabPage } from '@/components/navigation/tab-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { daysOf, isWithin, weekOf } from '@/domain/days/day';
import { plannablePart } from '@/domain/planning/reach';
import { loadWeek } from '@/store/planning/week';
import { loadTargets } from '@/store/settings/targets';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { DayCard } from './day-card';
import { LeftoversCard } from './leftovers-card';
import { PastDays } from './past-days';
import { PlanSheet, type PlanPlace } from './plan-sheet';
import { WeekSummary } from './week-summary';

export function WeekScreen({ route }: ScreenProps<'Week'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const { firstWeekday } = usePreferences();
  const reach = useBrowsableDays();
  const linked = useLinkedDay(route.params?.day);
  const week = useRead(loadWeek, weekOf(linked ?? today, firstWeekday));
  const targets = useRead(loadTargets);
  const [opened, setOpened] = useState<PlanPlace | null>(null);
  if (!week || !targets) return <TabPage />;

  const ahead = plannablePart(week.range, today);
  return (
    <TabPage
      actions={
        !isWithin(today, week.range) && (
          <Button
            kind="plain"
            label={t('plan.week.current')}
            onPress={() => go.toSection('Week', { day: undefined })}
          />
        )
      }
      footer={
        ahead && (
          <Button icon={Sparkles} label={t('plan.fill.title')} onPress={() => go.to('FillPlan', ahead)} />
        )
      }
    >
      <WeekSummary week={week} targets={targets} reach={reach} />
      {ahead && <LeftoversCard />}
      {ahead &&
        daysOf(ahead).map((day) => (
          <DayCard
            key={day}
            day={day}
            entries={week.entries.filter((entry) => entry.day === day)}
            targets={targets}
            onOpen={setOpened}
          />
        ))}
      {week.range.to > reach.to && (
        <Text variant="note" center>
          {t('plan.week.reach')}
        </Text>
      )}
      <PastDays week={week} targets={targets} />
      {opened && <PlanSheet place={opened} weekEntries={week.entries} onClose={() => setOpened(null)} />}
    </TabPage>
  );
}
