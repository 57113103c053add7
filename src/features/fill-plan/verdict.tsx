import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatter } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { BUDGET_PERIODS, goalsOn } from '@/domain/budget/targets';
import type { Proposal } from '@/domain/planning/proposal';
import type { PlanInput, Wishes } from '@/domain/planning/request';
import { prioritise, type Revision } from '@/domain/planning/revisions';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const PRIORITIES = ['goals', 'budget'] as const;

function overspendLines({ overspends }: Proposal, format: Formatter, t: TFunction): string[] {
  return BUDGET_PERIODS.flatMap((period) => {
    const over = overspends.filter((overspend) => overspend.period === period);
    const amount = format.money(over.reduce((sum, { overMinor }) => sum + overMinor, 0));
    if (over.length === 0) return [];
    return period === 'day'
      ? t('plan.verdict.overDay', { count: over.length, amount })
      : t(`plan.verdict.over.${period}`, { amount });
  });
}

function missLines({ days }: Proposal, format: Formatter, t: TFunction): string[] {
  const misses = [
    ['energyShort', days.map(({ kcalOff }) => -kcalOff), format.energy],
    ['energyOver', days.map(({ kcalOff }) => kcalOff), format.energy],
    ['proteinShort', days.map(({ proteinShort }) => proteinShort), format.grams],
  ] as const;
  return misses.flatMap(([miss, amounts, show]) => {
    const count = amounts.filter((amount) => amount > 0).length;
    return count > 0 ? t(`plan.verdict.${miss}`, { count, amount: show(Math.max(...amounts)) }) : [];
  });
}

export interface ProposalProps {
  readonly input: PlanInput;
  readonly proposal: Proposal;
  readonly wishes: Wishes;
  readonly onRevise: (revision: Revision) => void;
}

/** Says whether the goals and the budget are met, and if not, which and by how much. */
export function Verdict({ input, proposal, wishes, onRevise }: ProposalProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const goals = goalsOn(input.targets, input.range.to);
  const hasAims = goals.kcal !== null || goals.protein !== null || proposal.usualKcal !== null;
  const overspends = overspendLines(proposal, format, t);
  const misses = missLines(proposal, format, t);
  const [isOver, isMissed] = [overspends.length > 0, misses.length > 0];
  const leavesRoom = proposal.days.some(({ reservedKcal }) => reservedKcal > 0);
  const isTradeOff = hasAims && (isOver || wishes.priority === 'budget');
  const isOnlyOneMet = isOver !== isMissed && isMissed === (wishes.priority === 'budget');
  return (
    <Column testID="plan-verdict">
      {isOver || isMissed ? (
        <Notice
          tone="warning"
          text={t(isTradeOff && isOnlyOneMet ? 'plan.verdict.notBoth' : 'plan.verdict.closest')}
        >
          {[...overspends, ...misses].map((line) => (
            <Text key={line} variant="note" tone="text">
              {line}
            </Text>
          ))}
        </Notice>
      ) : (
        <Text variant="label" tone="accent" role="status">
          {t(
            goals.kcal === null && goals.protein === null
              ? 'plan.verdict.cheapest'
              : leavesRoom
                ? 'plan.verdict.metWithRoom'
                : 'plan.verdict.met',
          )}
        </Text>
      )}
      {isTradeOff && (
        <Choices
          label={t('plan.verdict.priority')}
          options={PRIORITIES}
          labelOf={(priority) => t(`plan.verdict.priorities.${priority}`)}
          value={wishes.priority}
          onChange={(priority) => onRevise(prioritise(wishes, priority))}
        />
      )}
      {isMissed && wishes.priority === 'goals' && (
        <Text variant="note">
          {t(
            proposal.days.some(({ proteinShort }) => proteinShort > 0)
              ? 'plan.advice.moreProtein'
              : 'plan.advice.otherSizes',
          )}
        </Text>
      )}
      {goals.kcal === null && (
        <Notice
          text={
            proposal.usualKcal === null
              ? t('plan.verdict.noGoal')
              : t('plan.verdict.usualEnergy', { energy: format.energy(proposal.usualKcal) })
          }
        >
          <Button kind="tonal" label={t('plan.verdict.setGoals')} onPress={() => go.toSection('Settings')} />
        </Notice>
      )}
    </Column>
  );
}
