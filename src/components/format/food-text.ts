import type { TFunction } from 'i18next';
import { quantityOf } from '@/domain/amounts/quantity';
import { exactCostOf } from '@/domain/food/cost';
import { nutrientBasis, type Food } from '@/domain/food/food';
import { roundToMinor } from '@/domain/money/money';
import { dotted, type Formatter } from './formatter';

/** "$0.80 per 100 g" or "$0.25 each". It is derived for display and never stored. */
export function unitPriceText(food: Food, format: Formatter, t: TFunction): string | null {
  const basis = quantityOf(nutrientBasis(food.unit), food.unit);
  const cost = exactCostOf(food, basis);
  if (cost === null) return null;
  const price = format.money(roundToMinor(cost));
  return food.unit === 'pc'
    ? t('common.priceEach', { price })
    : t('common.pricePer', { price, amount: format.quantity(basis) });
}

/** "$4.00 for 500 g". */
export function packPriceText(
  { priceMinor, priceDivisor = 1, pack }: Food,
  format: Formatter,
  t: TFunction,
): string | null {
  if (priceMinor === null || pack === null) return null;
  return t('common.priceFor', {
    price: format.money(priceMinor / priceDivisor),
    amount: format.quantity(pack),
  });
}

/** Both, as a sheet's subtitle. A pot has only its own cost. */
export function priceLine(food: Food, format: Formatter, t: TFunction): string {
  return dotted(
    packPriceText(food, format, t),
    food.priceDivisor === undefined && unitPriceText(food, format, t),
  );
}
