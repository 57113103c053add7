import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryToast } from '@/components/diary/use-entry-change';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { useSave } from '@/components/store/use-write';
import { addDays, type DayRange } from '@/domain/days/day';
import { mealCount } from '@/domain/planning/sittings';
import { repeatWeek } from '@/store/planning/plan-commands';
import { loadRepeatOffers, type RepeatOffer } from '@/store/planning/week';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  readonly week: DayRange;
  readonly onClose: () => void;
}

export function RepeatSheet({ week, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const go = useGo();
  const entryToast = useEntryToast();
  const { save, error } = useSave();
  const offers = useRead(loadRepeatOffers, week, today);
  if (!offers) return null;

  const repeat = ({ source, weeksLater, target }: RepeatOffer): void =>
    save(
      (tx) => repeatWeek(tx, source, weeksLater),
      (change) => {
        entryToast(t('plan.planned', { count: mealCount(change.after) }), change);
        onClose();
        go.toSection('Week', { day: target.from });
      },
    );

  return (
    <Sheet title={t('plan.repeat.title')} subtitle={t('plan.repeat.hint')} onClose={onClose}>
      {offers.length === 0 && <Text>{t('plan.repeat.nothing')}</Text>}
      <Column gap="none">
        {offers.map((offer) => (
          <ListRow
            key={offer.target.from}
            chevron
            title={
              offer.source.from === week.from
                ? t('plan.repeat.onward', {
                    date: format.day(addDays(week.from, 7 * offer.weeksLater), 'dayMonth'),
                  })
                : t('plan.repeat.fromBefore')
            }
            note={t('plan.meals', { count: offer.meals })}
            onPress={() => repeat(offer)}
          />
        ))}
      </Column>
      <Notice tone="danger" text={error} />
    </Sheet>
  );
}
