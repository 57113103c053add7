import { use, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { OwnFood } from '@/domain/food/own-food';
import { loadOwnFoods } from '@/store/foods/own-foods';
import { useServices } from '../store/services';
import { InSightContext } from '../store/use-read';

/** More than fill a screen. */
const FIRST_PRODUCTS = 30;
/** Long enough for the save to show, or for the picker to close. */
const AFTER_WRITE_MS = 150;

interface OwnFoods {
  readonly foods: readonly OwnFood[];
  /** Until then only the likeliest products are there, which will do for the top of the list but not for a search. */
  readonly isComplete: boolean;
}

/** Reading every product takes longer the more there are, so neither the first rows nor a save wait for it. */
export function useOwnFoods(): OwnFoods {
  const { store } = useServices();
  const { showBoundary } = useErrorBoundary();
  const inSight = use(InSightContext);
  const [own, setOwn] = useState<OwnFoods>({ foods: [], isComplete: false });

  useEffect(() => {
    if (!inSight) return;
    let isWanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function readAll(): Promise<void> {
      const foods = await store.read((db) => loadOwnFoods(db));
      if (isWanted) setOwn({ foods, isComplete: true });
    }
    async function open(): Promise<void> {
      const foods = await store.read((db) => loadOwnFoods(db, FIRST_PRODUCTS));
      if (!isWanted) return;
      setOwn((shown) => (shown.isComplete ? shown : { foods, isComplete: false }));
      await readAll();
    }
    open().catch(showBoundary);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => readAll().catch(showBoundary), AFTER_WRITE_MS);
    });
    return () => {
      isWanted = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, inSight, showBoundary]);

  return own;
}
