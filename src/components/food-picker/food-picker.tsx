import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { Quantity } from '@/domain/amounts/quantity';
import { parseFoodQuery } from '@/domain/diary/food-query';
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
import { usePreferences } from '../format/use-format';
import { useBuiltInSearch } from '../reference/use-built-in-search';
import { PickerRowView } from './picker-row';
import { byLikelihood, namesOwnFood, savedRows, searchRows, type PickerRow } from './picker-rows';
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

/** Longer than any name with its amount. */
const LONGEST_SEARCH = 120;
const NO_FOODS: readonly OwnFood[] = [];
const NO_MEALS: readonly SavedMeal[] = [];
const NO_BUILT_IN = { generic: [], branded: [] };

/** One search over the user's foods and the built-in ones. With nothing typed it lists the user's own. */
export function FoodPicker(props: FoodPickerProps): ReactNode {
  const {
    filter,
    onOpen,
    onQuickPick,
    onCreate,
    savedMeals,
    hideFigures,
    quickLabel,
    autoFocus = true,
  } = props;
  const { t } = useTranslation();
  const { format, measureSystem } = usePreferences();
  const field = useRef<Focusable>(null);
  const [text, setText] = useState('');
  const enterWaits = useRef(false);

  const { foods: loaded, isComplete } = useOwnFoods();
  // The list keeps the order it opened with, so that logging a row does not move the rows under the finger.
  const [lastUses] = useState(() => new Map<string, string | null>());
  const listed = useMemo(() => {
    const asOpened = loaded.map((food) => {
      if (!lastUses.has(food.origin.id)) lastUses.set(food.origin.id, food.lastUsedAt);
      const lastUsedAt = lastUses.get(food.origin.id) ?? null;
      return lastUsedAt === food.lastUsedAt ? food : { ...food, lastUsedAt };
    });
    return byLikelihood(filter ? asOpened.filter(filter) : asOpened);
  }, [loaded, filter, lastUses]);
  const foods = isComplete ? listed : NO_FOODS;
  const query = useMemo(() => {
    const words = text.trim().slice(0, LONGEST_SEARCH);
    const parsed = parseFoodQuery(words, format.marks, measureSystem);
    return parsed.amount && namesOwnFood(words, foods) ? { words, amount: null } : parsed;
  }, [text, format, measureSystem, foods]);
  const builtIn = useBuiltInSearch(query.words);
  const meals = savedMeals?.meals ?? NO_MEALS;
  const rows = useMemo(
    () => (query.words ? searchRows(query, foods, meals, builtIn) : savedRows(listed, meals)),
    [query, foods, listed, meals, builtIn],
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
  const isSettled = isComplete && !builtIn.genericLoading && (first !== undefined || !builtIn.loading);
  function enter(): void {
    if (query.words === '') return;
    // Built-in rows may still be those of an earlier text, so only one of the user's own is taken at once.
    enterWaits.current = !isSettled && searchRows(query, foods, meals, NO_BUILT_IN).length === 0;
    if (enterWaits.current) return;
    if (first === undefined) onCreate?.(query.words);
    else if (first.kind === 'food' && first.typed) quickPick(first);
    else open(first);
  }
  const enterAgain = useEffectEvent(enter);
  useEffect(() => {
    if (isSettled && enterWaits.current) enterAgain();
  }, [isSettled]);

  const create = onCreate && query.words !== '' && (
    <Button
      kind="tonal"
      icon={Plus}
      label={props.createLabel?.(query.words) ?? t('diary.picker.create', { name: query.words })}
      onPress={() => onCreate(query.words)}
    />
  );
  const empty = query.words === '' ? 'empty' : 'noMatch';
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
          props.onType?.();
        }}
        onSubmitEditing={enter}
      />
      <LongList
        bare={!props.onPage}
        items={rows}
        resetKey={query.words}
        keyOf={({ key }) => key}
        renderItem={renderRow}
        header={props.createLabel && create ? create : undefined}
        footer={
          <>
            {rows.length === 0 && builtIn.loading && <Spinner label={t('diary.picker.searching')} />}
            {rows.length === 0 && isSettled && (
              <EmptyState
                icon={Search}
                title={t(`diary.picker.${empty}Title`)}
                text={t(`diary.picker.${empty}Text`)}
              />
            )}
            {!props.createLabel && create}
          </>
        }
      />
    </>
  );
}
