import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { Quantity } from '@/domain/amounts/quantity';
import { canLog } from '@/domain/diary/logged-quantity';
import type { FoodChoice } from '@/domain/food/food';
import type { OwnFood } from '@/domain/food/own-food';
import type { SavedMeal } from '@/store/diary/saved-meals';
import type { Focusable } from '@/ui/auto-focus';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { LongList } from '@/ui/long-list';
import { Spinner } from '@/ui/spinner';
import { PickerRowView } from './picker-row';
import { orderKeeper, savedRows, searchRows, type PickerRow } from './picker-rows';
import { useFoodSearch } from './use-food-search';
import { useOwnFoods } from './use-own-foods';

export interface FoodPickerProps {
  readonly filter?: (food: OwnFood) => boolean;
  /** A row was tapped. The quantity is the one that the search asked for. */
  readonly onOpen: (choice: FoodChoice, typed: Quantity | null) => void;
  /** A row's plus button, or Enter after a search with an amount. */
  readonly onQuickPick?: (choice: FoodChoice, quantity: Quantity) => void;
  readonly quickLabel?: (name: string) => string;
  readonly onCreate?: (name: string) => void;
  /** With a label of its own, creating is a main way in, and its button goes above the rows. */
  readonly createLabel?: (name: string) => string;
  readonly hideFigures?: boolean;
  readonly savedMeals?: {
    readonly meals: readonly SavedMeal[];
    onOpen(meal: SavedMeal): void;
    onQuickPick(meal: SavedMeal): void;
  };
  readonly autoFocus?: boolean;
  readonly onType?: () => void;
  /** For a picker on a page, whose list is a card of its own. */
  readonly onPage?: boolean;
}

const anyFood = (): boolean => true;
const NO_MEALS: readonly SavedMeal[] = [];
const NO_BUILT_IN = { generic: [], branded: [] };

/** One search over the user's foods and the built-in ones. With nothing typed it lists the user's own. */
export function FoodPicker({
  filter = anyFood,
  onOpen,
  onQuickPick,
  onCreate,
  savedMeals,
  hideFigures,
  quickLabel,
  autoFocus = true,
  createLabel,
  onType,
  onPage,
}: FoodPickerProps): ReactNode {
  const { t } = useTranslation();
  const field = useRef<Focusable>(null);
  const [text, setText] = useState('');
  const enterWaits = useRef(false);

  const [listed, showMore] = useOwnFoods();
  const { query, builtIn, found, isCurrent } = useFoodSearch(text, listed);
  const [inOrder] = useState(orderKeeper);
  const meals = savedMeals?.meals ?? NO_MEALS;
  const saved = useMemo(() => inOrder((listed ?? []).filter(filter)), [inOrder, listed, filter]);
  const searched = useMemo(() => {
    const dishes = saved.filter(({ origin }) => origin.kind !== 'product');
    return inOrder([...dishes, ...(found?.products ?? []).filter(filter)]);
  }, [inOrder, saved, found, filter]);
  const shownQuery = query.words !== '' && found?.query.words ? found.query : null;
  const { generic, branded } = builtIn;
  const rows = useMemo(
    () =>
      shownQuery ? searchRows(shownQuery, searched, meals, { generic, branded }) : savedRows(saved, meals),
    [shownQuery, searched, saved, meals, generic, branded],
  );

  const open = useLatestCallback((row: PickerRow): void => {
    if (row.kind === 'meal') savedMeals?.onOpen(row.meal);
    else onOpen(row.choice, row.typed);
  });

  const quickPick = useLatestCallback((row: PickerRow): void => {
    if (row.kind === 'meal') return savedMeals?.onQuickPick(row.meal);
    const quantity = row.typed ?? row.choice.food.serving;
    // The sheet can say what is wrong with an amount, where a guess would log the wrong one.
    if (!onQuickPick || !canLog(row.choice.food, quantity)) return open(row);
    onQuickPick(row.choice, quantity);
    if (row.typed) {
      setText('');
      field.current?.focus();
    }
  });

  const plus = onQuickPick && quickPick;
  const renderRow = useCallback(
    (row: PickerRow) => (
      <PickerRowView
        row={row}
        hideFigures={hideFigures}
        quickLabel={quickLabel}
        onOpen={open}
        onQuickPick={plus}
      />
    ),
    [hideFigures, quickLabel, open, plus],
  );

  const [first] = rows;
  const isSettled = isCurrent && !builtIn.genericLoading && (first !== undefined || !builtIn.loading);
  function enter(): void {
    if (query.words === '') return;
    // Built-in rows may still be those of an earlier text, so only one of the user's own is taken at once.
    enterWaits.current =
      !isCurrent || (!isSettled && searchRows(query, searched, meals, NO_BUILT_IN).length === 0);
    if (enterWaits.current) return;
    if (first === undefined) onCreate?.(query.words);
    else if (first.kind === 'food' && first.typed) quickPick(first);
    else open(first);
  }
  const enterAgain = useEffectEvent(enter);
  useEffect(() => {
    if (enterWaits.current) enterAgain();
  }, [isCurrent, isSettled]);

  // The list goes by the search that it shows, so that a keystroke renders the field alone.
  const shownWords = shownQuery?.words ?? '';
  const create = onCreate && shownWords !== '' && (
    <Button
      kind="tonal"
      icon={Plus}
      label={createLabel?.(shownWords) ?? t('diary.picker.create', { name: shownWords })}
      onPress={() => onCreate(shownWords)}
    />
  );
  const isSearching = first === undefined && builtIn.loading;
  const isEmpty = first === undefined && isSettled;
  const empty = shownWords === '' ? 'empty' : 'noMatch';
  return (
    <>
      <Field
        ref={field}
        hideLabel
        autoFocus={autoFocus}
        keypad="search"
        label={t('diary.searchFoods')}
        placeholder={t(hideFigures ? 'diary.searchFoods' : 'diary.picker.placeholder')}
        value={text}
        onChangeText={(typed) => {
          enterWaits.current = false;
          setText(typed);
          onType?.();
        }}
        onSubmitEditing={enter}
      />
      <LongList
        bare={!onPage}
        items={rows}
        resetKey={shownWords}
        onEndReached={shownQuery ? undefined : showMore}
        keyOf={({ key }) => key}
        renderItem={renderRow}
        header={createLabel && create ? create : undefined}
        footer={
          <>
            {isSearching && <Spinner label={t('diary.picker.searching')} />}
            {isEmpty && (
              <EmptyState
                icon={Search}
                title={t(`diary.picker.${empty}Title`)}
                text={t(`diary.picker.${empty}Text`)}
              />
            )}
            {!createLabel && create}
          </>
        }
      />
    </>
  );
}
