import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Proposal } from '@/domain/planning/proposal';
import { EmptyState } from '@/ui/empty-state';

export function NothingToPropose({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const isFull = proposal.scarceMeals.length === 0;
  const why = isFull ? 'full' : 'tooFew';
  return (
    <EmptyState
      icon={isFull ? CalendarCheck : Sparkles}
      title={t(`plan.fill.${why}.title`)}
      text={t(`plan.fill.${why}.text`)}
    />
  );
}
