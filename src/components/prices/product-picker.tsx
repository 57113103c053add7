import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '@/domain/amounts/quantity';
import type { FoodChoice } from '@/domain/food/food';
import type { Product } from '@/domain/food/product';
import { adoptFood } from '@/store/products/product-commands';
import { loadProduct } from '@/store/products/product-queries';
import { FoodPicker } from '../food-picker/food-picker';
import { useAct } from '../store/use-write';

interface Props {
  readonly onPick: (product: Product, typed: Quantity | null) => void;
  /** The search starts afresh when this changes. */
  readonly resetKey?: number;
  /** Offers what was typed as an item that is only text. */
  readonly onText?: (name: string) => void;
}

const isProduct = ({ origin }: FoodChoice): boolean => origin.kind === 'product';

/** Picks something that can be bought. A built-in food becomes one of the user's products. */
export function ProductPicker({ onPick, resetKey, onText }: Props): ReactNode {
  const { t } = useTranslation();
  const act = useAct();
  const pick = (choice: FoodChoice, typed: Quantity | null): void =>
    act(async (tx) => loadProduct(tx.db, (await adoptFood(tx, choice)).id), {
      key: choice.origin.id,
      onDone: (product) => product && onPick(product, typed),
    });
  return (
    <FoodPicker
      key={resetKey}
      hideFigures
      filter={isProduct}
      onOpen={pick}
      onCreate={onText}
      createLabel={(name) => t('shopping.list.addAsText', { name })}
    />
  );
}
