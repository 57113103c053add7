import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/diary/helping-text';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useRead } from '@/components/store/use-read';
import type { Trend } from '@/domain/trends/trend';
import { loadShares, SPLITS, type Share, type Split } from '@/store/trends/spending';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { ShareRow } from '@/ui/share-row';
import { Text } from '@/ui/text';
import { LackingLink } from './foot-link';
import { TopRows } from './top-rows';

/** Where the money goes. `trend` is the period's cost. */
export function SpendingCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [split, setSplit] = useState<Split>('food');
  const shares = useRead(loadShares, split, trend.range) ?? [];
  const total = Math.max(
    1,
    shares.reduce((sum, { costMinor }) => sum + costMinor, 0),
  );
  const largest = Math.max(1, ...shares.map(({ costMinor }) => costMinor));
  const titleOf = (share: Share): string => {
    if ('meal' in share) return t(`common.meals.${share.meal}`);
    if ('eatingOut' in share) return t(share.eatingOut ? 'trends.eatingOut' : 'trends.atHome');
    return nameOf(share, t);
  };
  return (
    <Card title={t('trends.spending')} testID="trend-spending">
      {trend.total === 0 ? (
        <Text tone="quiet">{t('trends.needs.spending')}</Text>
      ) : (
        <>
          <Choices
            label={t('trends.spending')}
            options={SPLITS}
            labelOf={(option) => t(`trends.splits.${option}`)}
            value={split}
            onChange={setSplit}
          />
          <TopRows
            title={t('trends.spending')}
            items={shares}
            shown={5}
            keyOf={titleOf}
            renderItem={(share) => (
              <ShareRow
                title={titleOf(share)}
                note={dotted(
                  format.percent(share.costMinor / total),
                  t('common.entries', { count: share.entries }),
                  share.unpriced > 0 && t('trends.withoutPrice', { count: share.unpriced }),
                )}
                value={format.money(share.costMinor)}
                fraction={share.costMinor / largest}
              />
            )}
          />
        </>
      )}
      <LackingLink {...trend} />
    </Card>
  );
}
