import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { totalsNote } from '@/components/diary/helping-text';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useToday } from '@/components/store/use-today';
import { budgetStatus } from '@/domain/budget/budget-status';
import { budgetOn, type TargetHistory } from '@/domain/budget/targets';
import { daysOf } from '@/domain/days/day';
import { totalsOf } from '@/domain/diary/totals';
import type { Week } from '@/store/planning/week';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

/** The week's days that are over, in brief, since there is nothing left to plan in them. */
export function PastDays({ week, targets }: { week: Week; targets: TargetHistory }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const days = daysOf(week.range).filter((day) => day < today);
  if (days.length === 0) return null;
  return (
    <Card rows title={t('plan.week.past')}>
      {days.map((day) => {
        const entries = week.entries.filter((entry) => entry.day === day);
        const eaten = totalsOf(entries.filter(({ planned }) => !planned));
        const waiting = entries.length - eaten.entries;
        const budget = eaten.priced > 0 ? budgetOn(targets, day) : null;
        const note = dotted(
          budget !== null && t(`common.status.${budgetStatus(eaten.costMinor, budget)}`),
          totalsNote(eaten, format, t),
          waiting > 0 && t('plan.week.waiting', { count: waiting }),
          entries.length === 0 && t('plan.week.nothingLogged'),
        );
        return (
          <ListRow
            key={day}
            chevron
            title={format.nearDay(day, today)}
            note={note}
            value={eaten.priced > 0 ? format.money(eaten.costMinor) : undefined}
            onPress={() => go.toSection('Day', { day })}
          />
        );
      })}
    </Card>
  );
}
