import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { ALL_TIME } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import { loadPaidAndEaten } from '@/store/trends/paid-and-eaten';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ShareRow } from '@/ui/share-row';
import { Text } from '@/ui/text';
import { LackingLink } from './foot-link';

/** Money paid in shops beside what became of the food. They are never added up. */
export function PaidCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const { from, to } = trend.range;
  const money = useRead(
    loadPaidAndEaten,
    trend.period.span === 'all' ? { ...ALL_TIME, to: today } : { from, to: to < today ? to : today },
  );
  if (!money) return null;
  const rows = [
    { name: 'paid', note: t('trends.paid.trips', { count: money.trips }), onPress: () => go.to('Trips') },
    {
      name: 'eaten',
      note:
        money.eatenOutMinor > 0 && t('trends.paid.eatenOut', { amount: format.money(money.eatenOutMinor) }),
    },
    { name: 'thrownAway' },
    {
      name: 'atHome',
      note: to < today && t('trends.paid.on', { day: format.day(to, 'date') }),
      onPress: () => go.toSection('Pantry'),
    },
  ] as const;
  const largest = Math.max(1, ...rows.map(({ name }) => money[name].totalMinor));
  return (
    <Card title={t('trends.paid.title')} testID="trend-paid">
      <Column gap="none">
        {rows.map((row) => {
          const { totalMinor, unpriced } = money[row.name];
          return (
            <ShareRow
              key={row.name}
              title={t(`trends.paid.${row.name}`)}
              note={dotted(
                'note' in row && row.note,
                unpriced > 0 && t('trends.withoutPrice', { count: unpriced }),
              )}
              value={format.money(totalMinor)}
              fraction={totalMinor / largest}
              onPress={'onPress' in row ? row.onPress : undefined}
            />
          );
        })}
      </Column>
      <Text variant="note">{t('trends.paid.explanation')}</Text>
      <LackingLink {...trend} />
    </Card>
  );
}
