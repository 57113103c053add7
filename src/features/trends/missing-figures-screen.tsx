import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySheet } from '@/components/diary/entry-sheet';
import { nameOf } from '@/components/diary/helping-text';
import { dotted } from '@/components/format/formatter';
import { useFormat } from '@/components/format/use-format';
import { GoToToday } from '@/components/navigation/go-to-today';
import type { ScreenProps } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { useGo } from '@/components/navigation/use-go';
import { FirstPriceSheet } from '@/components/recipes/first-price-sheet';
import { useOpenFood } from '@/components/recipes/use-open-food';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import { useAct, useUndoToast } from '@/components/store/use-write';
import { parseDay, type DayRange } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { FoodRef } from '@/domain/food/food';
import { isFigure, type Figure } from '@/domain/trends/trend';
import { fillIn, loadGaps, undoFillingIn, type Gap } from '@/store/trends/missing-figures';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Text } from '@/ui/text';

const MOST_ROWS = 200;

function GapRow({ gap, figure, onOpen }: { gap: Gap; figure: Figure; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const act = useAct();
  const undoToast = useUndoToast();
  const { source, latest, entries, canFillIn } = gap;
  const name = nameOf(latest, t);
  const fill = (food: FoodRef): void =>
    act((tx) => fillIn(tx, food, figure), {
      key: food.id,
      onDone: (filling) =>
        undoToast(t('trends.missing.filled', { count: filling.entries.after.length }), (tx) =>
          undoFillingIn(tx, filling),
        ),
    });
  return (
    <ListRow
      title={name}
      note={
        source
          ? dotted(source.kind === 'recipe' && t('recipes.recipe'), t('common.entries', { count: entries }))
          : dotted(format.nearDay(latest.day, today), t(`common.meals.${latest.meal}`))
      }
      chevron={!canFillIn}
      onPress={onOpen}
      action={
        source && canFillIn ? (
          <Button
            kind="tonal"
            label={t('trends.missing.fillIn')}
            aria-label={t('trends.missing.fillInFood', { name })}
            onPress={() => fill(source)}
          />
        ) : undefined
      }
    />
  );
}

function GapList({ figure, range }: { figure: Figure; range: DayRange }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [edited, setEdited] = useState<Entry | null>(null);
  const [pricedId, setPricedId] = useState<string | null>(null);
  const openFood = useOpenFood();
  const open = ({ source, latest, canFillIn }: Gap): void => {
    if (source === null) setEdited(latest);
    else if (source.kind === 'product' && figure === 'cost' && !canFillIn) setPricedId(source.id);
    else openFood(source);
  };
  const found = useRead(loadGaps, figure, range, MOST_ROWS);
  if (!found) return null;
  if (found.entries === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('trends.missing.doneTitle')}
        text={t('trends.missing.doneText')}
      >
        <Button
          kind="tonal"
          label={t('trends.missing.backToTrends')}
          onPress={() => go.toSection('Trends')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <LongList
        items={found.gaps}
        keyOf={({ latest }) => latest.id}
        renderItem={(gap) => <GapRow gap={gap} figure={figure} onOpen={() => open(gap)} />}
        header={
          <Column gap="xs">
            <Text variant="strong">{t(`trends.lacking.${figure}`, { count: found.entries })}</Text>
            <Text variant="note">{format.dayRange(range)}</Text>
            <Text variant="note">{t('trends.missing.how')}</Text>
          </Column>
        }
        footer={
          found.gaps.length === MOST_ROWS ? (
            <Text variant="note">{t('trends.missing.more', { rows: MOST_ROWS })}</Text>
          ) : undefined
        }
      />
      {pricedId && <FirstPriceSheet productId={pricedId} onClose={() => setPricedId(null)} />}
      {edited && <EntrySheet entry={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

export function MissingFiguresScreen({ route: { params } }: ScreenProps<'MissingFigures'>): ReactNode {
  const { t } = useTranslation();
  const [from, to] = [parseDay(params.from), parseDay(params.to)];
  if (from === null || to === null || !isFigure(params.lacking)) return <GoToToday />;
  return (
    <StackPage title={t(`trends.missing.titles.${params.lacking}`)} scroll={false}>
      <GapList figure={params.lacking} range={{ from, to }} />
    </StackPage>
  );
}
