import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { briefCost } from '@/components/diary/helping-text';
import { useEntryAct } from '@/components/diary/use-entry-change';
import { useFormat } from '@/components/format/use-format';
import type { Entry } from '@/domain/diary/entry';
import { totalsOf } from '@/domain/diary/totals';
import { markEaten } from '@/store/diary/entry-commands';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

/** The planned entries of a day that has come, with the one tap that eats them all. */
export function WaitingPlan({ entries }: { entries: readonly Entry[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const act = useEntryAct();
  const count = entries.length;
  return (
    <Card>
      <Text>{t('diary.waiting', { count, amount: briefCost(totalsOf(entries), format, t) })}</Text>
      <Button
        kind="tonal"
        icon={Check}
        label={t('diary.markDayEaten')}
        onPress={() =>
          act('day', t('diary.markedEaten', { count }), (tx) =>
            markEaten(
              tx,
              entries.map(({ id }) => id),
            ),
          )
        }
      />
    </Card>
  );
}
