import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import type { DayKey } from '@/domain/days/day';
import { ALL_TIME } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import type { MoneySum } from '@/store/shopping/shop-money';
import { loadPaidAndEaten, loadWorthAtHome, type PaidAndEaten } from '@/store/trends/paid-and-eaten';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ShareRow } from '@/ui/share-row';
import { Text } from '@/ui/text';
import { LackingLink } from './foot-link';

interface Line {
  readonly name: 'paid' | 'eaten' | 'thrownAway' | 'atHome';
  /** Undefined while it is being read. */
  readonly sum: MoneySum | undefined;
  readonly note?: string | false;
  readonly onPress?: () => void;
}

function PaidLines({ money, lastDay }: { money: PaidAndEaten; lastDay: DayKey }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const atHome = useRead(loadWorthAtHome, lastDay);
  const { paid, eaten, thrownAway, trips, eatenOutMinor } = money;
  const lines: Line[] = [
    {
      name: 'paid',
      sum: paid,
      note: t('trends.paid.trips', { count: trips }),
      onPress: () => go.to('Trips'),
    },
    {
      name: 'eaten',
      sum: eaten,
      note: eatenOutMinor > 0 && t('trends.paid.eatenOut', { amount: format.money(eatenOutMinor) }),
    },
    { name: 'thrownAway', sum: thrownAway },
    {
      name: 'atHome',
      sum: atHome,
      note: lastDay < today && t('trends.paid.on', { day: format.day(lastDay, 'date') }),
      onPress: () => go.toSection('Pantry'),
    },
  ];
  const largest = Math.max(1, ...lines.map(({ sum }) => sum?.totalMinor ?? 0));
  return (
    <Column gap="none">
      {lines.map(({ name, sum, note, onPress }) => (
        <ShareRow
          key={name}
          title={t(`trends.paid.${name}`)}
          note={dotted(note, sum && sum.unpriced > 0 && t('trends.withoutPrice', { count: sum.unpriced }))}
          value={sum && format.money(sum.totalMinor)}
          fraction={(sum?.totalMinor ?? 0) / largest}
          onPress={onPress}
        />
      ))}
    </Column>
  );
}

/** Money paid in shops beside what became of the food. They are never added up. */
export function PaidCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const range = trend.period.span === 'all' ? ALL_TIME : trend.range;
  const money = useRead(loadPaidAndEaten, range);
  if (!money) return null;
  return (
    <Card title={t('trends.paid.title')} testID="trend-paid">
      <PaidLines money={money} lastDay={range.to < today ? range.to : today} />
      <Text variant="note">{t('trends.paid.explanation')}</Text>
      <LackingLink {...trend} />
    </Card>
  );
}
