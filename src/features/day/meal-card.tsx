import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { hasSameData } from '@/components/store/same-data';
import { EntryRow } from '@/components/diary/entry-row';
import { totalsNote } from '@/components/diary/helping-text';
import { useEntryAct } from '@/components/diary/use-entry-change';
import { useFormat } from '@/components/format/use-format';
import { addDays, type DayKey } from '@/domain/days/day';
import type { Entry } from '@/domain/diary/entry';
import type { Meal } from '@/domain/diary/meal';
import { countedOn, totalsOf } from '@/domain/diary/totals';
import { suggestionsFor, type Habits } from '@/domain/suggestions/suggestions';
import { markEaten } from '@/store/diary/entry-commands';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { SplitRow } from '@/ui/split-row';
import { LARGE_TEXT_MAX_SCALE, Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import type { OpenSheet } from './day-sheet';
import { SuggestionChips } from './suggestion-chips';

export interface MealActions {
  readonly onAdd: (meal: Meal) => void;
  readonly onSheet: (sheet: OpenSheet) => void;
}

interface Props extends MealActions {
  readonly day: DayKey;
  readonly today: DayKey;
  readonly meal: Meal;
  readonly entries: readonly Entry[];
  readonly mostRows?: number;
  readonly habits: Habits | undefined;
}

const styles = StyleSheet.create({
  header: { marginRight: -space.sm },
  title: { flex: 1 },
  empty: { paddingBottom: space.sm },
});

function MealView({ day, today, meal, entries, mostRows, habits, onAdd, onSheet }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const act = useEntryAct();
  const name = t(`common.meals.${meal}`);
  const totals = totalsOf(countedOn(entries, today));
  const waiting = entries.length - totals.entries;
  // A meal of long ago is looked at, not added to.
  const isSettled = entries.length > 0 && day < addDays(today, -1);
  const suggestions = habits && !isSettled ? suggestionsFor(meal, entries, habits) : [];
  const note = totalsNote(totals, format, t);
  const openOptions = useLatestCallback(() => onSheet({ kind: 'meal', meal, entries }));
  const openEntry = (entry: Entry): void => onSheet({ kind: 'entry', entry });
  const eatAll = (): void =>
    act(meal + day, t('diary.markedEaten', { count: waiting }), (tx) =>
      markEaten(
        tx,
        entries.map(({ id }) => id),
      ),
    );
  return (
    <Card rows testID={`meal-${meal}`}>
      <Row gap="none" style={styles.header}>
        <SplitRow
          style={styles.title}
          end={
            totals.entries > 0 && (
              <Text
                variant="heading"
                testID={`subtotal-${meal}`}
                maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
              >
                {format.money(totals.costMinor)}
              </Text>
            )
          }
        >
          <Text variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {name}
          </Text>
          {note !== '' && <Text variant="note">{note}</Text>}
        </SplitRow>
        {entries.length > 0 && (
          <IconButton
            icon={Ellipsis}
            tone="quiet"
            label={t('diary.mealOptions', { meal: name })}
            onPress={openOptions}
          />
        )}
        <IconButton tonal icon={Plus} label={t(`diary.addTo.${meal}`)} onPress={() => onAdd(meal)} />
      </Row>
      {/* Keyed by place, so that a step to another day rewrites the rows instead of building them anew. */}
      {entries.slice(0, mostRows).map((entry, place) => (
        <EntryRow key={place} entry={entry} onOpen={openEntry} />
      ))}
      {waiting > 1 && (
        <Row>
          <Chip icon={Check} label={t('diary.markMealEaten', { meal: name })} onPress={eatAll} />
        </Row>
      )}
      {suggestions.length > 0 && waiting === 0 && (
        <SuggestionChips slot={{ day, meal }} suggestions={suggestions} oneLine={entries.length > 0} />
      )}
      {entries.length + suggestions.length === 0 && (
        <Text variant="note" style={styles.empty}>
          {t('diary.nothingLogged')}
        </Text>
      )}
    </Card>
  );
}

// A save reads the whole day again, and leaves most of its meals as they were.
export const MealCard = memo(MealView, hasSameData);
