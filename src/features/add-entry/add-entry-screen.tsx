import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuickAddSheet } from '@/components/diary/quick-add-sheet';
import { useLinkedDay } from '@/components/diary/use-browsable-days';
import { useEntryAct } from '@/components/diary/use-entry-change';
import { FoodPicker } from '@/components/food-picker/food-picker';
import { useFormat } from '@/components/format/use-format';
import { Page } from '@/components/navigation/page';
import type { ScreenProps } from '@/components/navigation/routes';
import { useGo } from '@/components/navigation/use-go';
import { useSavedProduct } from '@/components/products/use-saved-product';
import { LogSheet } from '@/components/quantity/log-sheet';
import { useServices } from '@/components/store/services';
import { useRead } from '@/components/store/use-read';
import { useToday } from '@/components/store/use-today';
import type { Quantity } from '@/domain/amounts/quantity';
import { isMeal, mealAt } from '@/domain/diary/meal';
import { refKey, type FoodChoice } from '@/domain/food/food';
import { productChoice, type Product } from '@/domain/food/product';
import { logFood, logInSlot } from '@/store/diary/entry-commands';
import { loadSavedMeals, type SavedMeal } from '@/store/diary/saved-meals';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { lazyPart } from '@/ui/lazy-part';
import { useIsNarrow } from '@/ui/room';
import { AddEntryHeader, WAYS, type Way } from './add-entry-header';
import { SavedMealSheet } from './saved-meal-sheet';

const ProductScanner = lazyPart(
  async () => (await import('@/components/scanner/product-scanner')).ProductScanner,
);

type OpenSheet =
  | { kind: 'food'; choice: FoodChoice; typed: Quantity | null }
  | { kind: 'meal'; meal: SavedMeal }
  | { kind: 'quickAdd' };

export function AddEntryScreen({ route: { params = {} } }: ScreenProps<'AddEntry'>): ReactNode {
  const { t } = useTranslation();
  const hasRoomForIcons = !useIsNarrow();
  const format = useFormat();
  const go = useGo();
  const act = useEntryAct();
  const { clock } = useServices();
  const [openedOn] = useState(useToday());
  const [meal, setMeal] = useState(() => (isMeal(params.meal) ? params.meal : mealAt(clock.now())));
  const slot = { day: useLinkedDay(params.day) ?? openedOn, meal };
  const [way, setWay] = useState<Way>(WAYS.find((each) => each === params.tab) ?? 'saved');
  // Going back to Saved starts a fresh picker, with nothing typed.
  const [visit, setVisit] = useState(0);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const meals = useRead(loadSavedMeals);

  const openProduct = (product: Product): void =>
    setSheet({ kind: 'food', choice: productChoice(product), typed: null });
  useSavedProduct(params.savedProductId, openProduct);
  const createProduct = (name?: string): void => go.to('NewProduct', { name, returnTo: 'AddEntry' });
  const close = (): void => setSheet(null);
  const leave = (): void => {
    close();
    go.back();
  };

  function changeWay(next: Way): void {
    if (next === 'saved') setVisit(visit + 1);
    setWay(next);
  }

  function logAtOnce(choice: FoodChoice, quantity: Quantity): void {
    const amount = format.quantity(quantity);
    act(refKey(choice.origin) + amount, t('diary.addedAmount', { name: choice.food.name, amount }), (tx) =>
      logFood(tx, slot, choice, quantity),
    );
  }

  return (
    <Page
      scroll={false}
      header={<AddEntryHeader slot={slot} way={way} onMeal={setMeal} onWay={changeWay} onDone={go.back} />}
      footer={
        way !== 'scan' && (
          <ButtonRow>
            <Button
              grow
              kind="tonal"
              icon={hasRoomForIcons ? Plus : undefined}
              label={t('diary.addEntry.newProduct')}
              onPress={() => createProduct()}
            />
            <Button
              grow
              kind="tonal"
              icon={hasRoomForIcons ? Zap : undefined}
              label={t('diary.quickAdd')}
              onPress={() => setSheet({ kind: 'quickAdd' })}
            />
          </ButtonRow>
        )
      }
    >
      {way === 'scan' ? (
        <ProductScanner returnTo="AddEntry" paused={sheet !== null} onProduct={openProduct} />
      ) : (
        <FoodPicker
          key={visit}
          onPage
          autoFocus={way === 'search'}
          onType={() => setWay('search')}
          onOpen={(choice, typed) => setSheet({ kind: 'food', choice, typed })}
          onQuickPick={logAtOnce}
          onCreate={createProduct}
          savedMeals={
            meals && {
              meals,
              onOpen: (saved) => setSheet({ kind: 'meal', meal: saved }),
              onQuickPick: ({ id, name, helpings }) =>
                act(id, t('diary.added', { name }), (tx) => logInSlot(tx, slot, helpings)),
            }
          }
        />
      )}
      {sheet?.kind === 'food' && (
        <LogSheet choice={sheet.choice} initial={sheet.typed} slot={slot} onClose={close} onLogged={leave} />
      )}
      {sheet?.kind === 'meal' && (
        <SavedMealSheet meal={sheet.meal} slot={slot} onClose={close} onLogged={leave} />
      )}
      {sheet?.kind === 'quickAdd' && <QuickAddSheet slot={slot} onClose={close} onLogged={leave} />}
    </Page>
  );
}
