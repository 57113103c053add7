import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostLabel } from '@/components/diary/cost-label';
import { amountAndEnergy } from '@/components/diary/helping-text';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { useGo } from '@/components/navigation/use-go';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { searchByName } from '@/domain/search/search-by-name';
import { loadEatenFoods, loadTimesEaten, type EatenFood } from '@/store/diary/eaten-foods';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Sheet } from '@/ui/sheet';

const FIRST_PAGE = 50;

function TimesEatenSheet({
  food: { name, times },
  onClose,
}: {
  food: EatenFood;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const go = useGo();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const entries = useRead(loadTimesEaten, name, limit) ?? [];
  return (
    <Sheet tall title={name} subtitle={t('diary.history.times', { count: times })} onClose={onClose}>
      <LongList
        bare
        items={entries}
        keyOf={({ id }) => id}
        onEndReached={() => entries.length === limit && setLimit(limit * 3)}
        renderItem={(entry) => (
          <ListRow
            title={format.nearDay(entry.day, today)}
            note={dotted(t(`common.meals.${entry.meal}`), amountAndEnergy(entry, format))}
            value={<CostLabel helping={entry} />}
            onPress={() => {
              onClose();
              go.toSection('Day', { day: entry.day });
            }}
          />
        )}
      />
    </Sheet>
  );
}

/** When each food of that name was last eaten, and what it cost. */
export function FoodHistory({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const foods = useRead(loadEatenFoods);
  const matches = useMemo(() => foods && searchByName(foods, ({ name }) => name, search), [foods, search]);
  const [opened, setOpened] = useState<EatenFood | null>(null);
  if (!matches) return null;
  if (matches.length === 0)
    return (
      <EmptyState
        icon={Search}
        title={t('diary.history.noMatchTitle')}
        text={t('diary.history.noMatchText')}
      />
    );
  return (
    <>
      <LongList
        items={matches}
        resetKey={search}
        keyOf={({ name }) => name}
        renderItem={(food) => (
          <ListRow
            testID="history-food"
            title={food.name}
            note={dotted(
              t('diary.history.lastEaten', { day: format.nearDay(food.lastDay, today) }),
              t('diary.history.times', { count: food.times }),
            )}
            value={<CostLabel helping={{ costMinor: food.lastCostMinor, food: null }} />}
            onPress={() => setOpened(food)}
          />
        )}
      />
      {opened && <TimesEatenSheet food={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
