import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/components/store/use-today';
import { useAct } from '@/components/store/use-write';
import { DAYS_AHEAD, daysBetween } from '@/domain/days/day';
import { chooseForList } from '@/store/shopping/list-commands';
import type { StoredList } from '@/store/shopping/list-queries';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';

const REACHES = [3, 7, 14];

/** Someone who plans a month does not buy its milk at once. Shown only where the plan is long enough to matter. */
export function PlanReach({ list: { daysAhead, lastPlannedDay } }: { list: StoredList }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const act = useAct();
  const planLength = lastPlannedDay ? daysBetween(today, lastPlannedDay) : 0;
  const shorter = REACHES.filter((days) => days < planLength);
  if (shorter.length === 0) return null;
  return (
    <Card title={t('shopping.list.reach')}>
      <Choices
        label={t('shopping.list.reach')}
        options={[...shorter, DAYS_AHEAD]}
        labelOf={(count) =>
          count === DAYS_AHEAD ? t('shopping.list.wholePlan') : t('shopping.list.days', { count })
        }
        value={shorter.includes(daysAhead) ? daysAhead : DAYS_AHEAD}
        onChange={(days) => act((tx) => chooseForList(tx, { daysAhead: days }))}
      />
    </Card>
  );
}
