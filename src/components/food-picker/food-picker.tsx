import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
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
import type { PickerRow } from './picker-rows';
import { useFoodSearch, type FirstRow } from './use-food-search';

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

function takesTypedAmount(row: PickerRow): boolean {
  return row.kind === 'food' && row.typed !== null && canLog(row.choice.food, row.typed);
}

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
  const { showBoundary } = useErrorBoundary();
  const search = useFoodSearch(text, savedMeals?.meals ?? NO_MEALS, filter);
  const { query, rows } = search;

  const open = useLatestCallback((row: PickerRow): void => {
    if (row.kind === 'meal') savedMeals?.onOpen(row.meal);
    else onOpen(row.choice, row.typed);
  });

  function take(row: PickerRow): void {
    if (row.kind === 'meal') return savedMeals?.onQuickPick(row.meal);
    const quantity = row.typed ?? row.choice.food.serving;
    // The sheet can say what is wrong with an amount, where a guess would log the wrong one.
    if (onQuickPick && canLog(row.choice.food, quantity)) onQuickPick(row.choice, quantity);
    else open(row);
  }

  function startAfresh(): void {
    setText('');
    field.current?.focus();
  }

  const quickPick = useLatestCallback((row: PickerRow): void => {
    take(row);
    if (takesTypedAmount(row)) startAfresh();
  });

  const choose = useLatestCallback(({ query: { words }, row }: FirstRow): void => {
    if (row === undefined) onCreate?.(words);
    else if (takesTypedAmount(row)) take(row);
    else open(row);
  });

  // Whoever types on, or leaves, before the rows have settled still gets what they entered, in their order.
  const entered = useRef<Promise<void>>(Promise.resolve());
  function enter(): void {
    if (query.words === '') return;
    const [row] = rows;
    const first = search.isSettled ? { query, row } : search.findFirst();
    entered.current = Promise.all([first, entered.current])
      .then(([found]) => choose(found))
      .catch(showBoundary);
    const logsAtOnce = search.isSettled ? row && takesTypedAmount(row) : query.amount;
    if (onQuickPick && logsAtOnce) startAfresh();
  }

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

  const { words } = query;
  const create = onCreate && words !== '' && (
    <Button
      kind="tonal"
      icon={Plus}
      label={createLabel?.(words) ?? t('diary.picker.create', { name: words })}
      onPress={() => onCreate(words)}
    />
  );
  const empty = words === '' ? 'empty' : 'noMatch';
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
          setText(typed);
          onType?.();
        }}
        onSubmitEditing={enter}
      />
      <LongList
        bare={!onPage}
        items={rows}
        resetKey={words}
        onEndReached={words === '' ? search.showMore : undefined}
        keyOf={({ key }) => key}
        renderItem={renderRow}
        header={createLabel && create ? create : undefined}
        footer={
          <>
            {rows.length === 0 && search.isLoadingLists && <Spinner label={t('diary.picker.searching')} />}
            {rows.length === 0 && search.isSettled && (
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
