import type { TFunction } from 'i18next';
import type { StandardMeasure } from '@/domain/amounts/measures';
import type { Quantity } from '@/domain/amounts/quantity';
import type { Food } from '@/domain/food/food';
import { roundToMinor } from '@/domain/money/money';
import type { Ratio } from '@/domain/numbers/ratio';
import type { PriceTag } from '@/domain/prices/price';
import { comparisonMeasure, unitPrice, type ShrunkPack } from '@/domain/prices/price-insights';
import type { Formatter } from '../format/formatter';

/** Says how a food is sold, where that is not how it is logged: what swells is sold dry, what shrinks raw or undrained. */
export function soldAs({ yieldMilli }: Pick<Food, 'yieldMilli'>): 'dry' | 'raw' | null {
  if (yieldMilli === undefined || yieldMilli === 1000) return null;
  return yieldMilli > 1000 ? 'dry' : 'raw';
}

/** "500 g", or "500 g dry". */
export function soldAmountText(food: Food, quantity: Quantity, format: Formatter, t: TFunction): string {
  const state = soldAs(food);
  const amount = format.quantity(quantity);
  return state ? t(`shopping.${state}Amount`, { amount }) : amount;
}

/** "$8.00 per kg" or "$0.25 each". */
export function perMeasureText(
  perUnit: Ratio,
  per: StandardMeasure,
  format: Formatter,
  t: TFunction,
): string {
  const price = format.money(roundToMinor(perUnit));
  return per === 'pc'
    ? t('common.priceEach', { price })
    : t('common.pricePer', { price, amount: format.measure(per) });
}

export function shelfUnitText(
  food: Food,
  tag: Pick<PriceTag, 'priceMinor' | 'pack'>,
  format: Formatter,
  t: TFunction,
): string | null {
  const per = comparisonMeasure(tag.pack);
  const perUnit = unitPrice(food, tag, per);
  return perUnit && perMeasureText(perUnit, per, format, t);
}

export function shrunkText({ before, after, rise }: ShrunkPack, format: Formatter, t: TFunction): string {
  return t(
    before.priceMinor === after.priceMinor ? 'shopping.prices.shrunk' : 'shopping.prices.shrunkAndDearer',
    {
      before: format.quantity(before.pack),
      after: format.quantity(after.pack),
      day: format.day(after.day, 'date'),
      rise: format.percent(rise),
    },
  );
}
