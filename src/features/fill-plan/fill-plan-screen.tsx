import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryToast } from '@/components/diary/use-entry-change';
import { usePreferences } from '@/components/format/use-format';
import { GoToToday } from '@/components/navigation/go-to-today';
import type { ScreenProps } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { useSave } from '@/components/store/use-write';
import { daysBetween, parseDay, type DayRange } from '@/domain/days/day';
import { refKey } from '@/domain/food/food';
import type { ProposedMeal } from '@/domain/planning/proposal';
import { plannablePart } from '@/domain/planning/reach';
import { mealCount } from '@/domain/planning/sittings';
import { planHelpings } from '@/store/planning/plan-commands';
import { loadPlanInput } from '@/store/planning/plan-input';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Spinner } from '@/ui/spinner';
import { Advice } from './advice';
import { NothingToPropose } from './nothing-to-propose';
import { ProposalSummary } from './proposal-summary';
import { ProposedDayCard } from './proposed-day-card';
import { SwapSheet } from './swap-sheet';
import { useProposal } from './use-proposal';

function FillPlan({ range }: { range: DayRange }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const entryToast = useEntryToast();
  const { save, error } = useSave();
  const input = useRead(loadPlanInput, range, useToday(), usePreferences().firstWeekday);
  const { proposal, wishes, isWorking, revise } = useProposal(input);
  const [swapping, setSwapping] = useState<ProposedMeal | null>(null);
  const title = t('plan.fill.title');

  if (!input || !proposal) {
    return (
      <StackPage title={title}>
        <Spinner label={t('plan.fill.working')} />
      </StackPage>
    );
  }

  const count = mealCount(proposal.helpings);
  const excluded = input.foods.filter(({ origin }) => wishes.excludedFoods.has(refKey(origin)));
  // Where the user's own wishes may have emptied the proposal, they stay on show to be taken back.
  const mayBeWished = wishes.kept.size > 0 || (excluded.length > 0 && proposal.scarceMeals.length > 0);
  if (count === 0 && !mayBeWished && !isWorking) {
    return (
      <StackPage title={title}>
        <NothingToPropose proposal={proposal} />
        <Advice proposal={proposal} />
      </StackPage>
    );
  }

  const accept = (): void =>
    save(
      (tx) => planHelpings(tx, proposal.helpings),
      (change) => {
        entryToast(t('plan.planned', { count }), change);
        go.toSection('Week', { day: range.from });
      },
    );
  return (
    <StackPage
      title={title}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <Button
            label={isWorking ? t('plan.fill.working') : t('plan.fill.accept', { count })}
            disabled={isWorking || count === 0}
            onPress={accept}
          />
        </>
      }
    >
      <ProposalSummary
        input={input}
        proposal={proposal}
        wishes={wishes}
        excluded={excluded}
        onRevise={revise}
      />
      {proposal.days.map((day) => (
        <ProposedDayCard
          key={day.day}
          proposed={day}
          targets={input.targets}
          wishes={wishes}
          onRevise={revise}
          onSwap={setSwapping}
        />
      ))}
      <Advice proposal={proposal} />
      {swapping && (
        <SwapSheet
          proposed={swapping}
          alternatives={proposal.alternatives[swapping.meal]}
          wishes={wishes}
          onRevise={(revision) => {
            setSwapping(null);
            revise(revision);
          }}
          onClose={() => setSwapping(null)}
        />
      )}
    </StackPage>
  );
}

export function FillPlanScreen({ route }: ScreenProps<'FillPlan'>): ReactNode {
  const today = useToday();
  const from = parseDay(route.params?.from ?? '');
  const to = parseDay(route.params?.to ?? '');
  const range = from && to && daysBetween(from, to) < 7 ? plannablePart({ from, to }, today) : null;
  return range ? <FillPlan key={range.from + range.to} range={range} /> : <GoToToday />;
}
