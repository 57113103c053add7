import type { TFunction } from 'i18next';
import { countOf, countRatio } from '@/domain/amounts/count';
import type { Helping } from '@/domain/diary/entry';
import type { Totals } from '@/domain/diary/totals';
import type { OwnFood } from '@/domain/food/own-food';
import { approximate } from '@/domain/numbers/ratio';
import { dotted, type Formatter } from '../format/formatter';

export function nameOf({ name }: Pick<Helping, 'name'>, t: TFunction): string {
  return name || t('common.unnamed');
}

/** "60 g · 220 kcal". */
export function amountAndEnergy({ quantity, nutrients }: Helping, format: Formatter): string {
  return dotted(
    quantity && format.quantity(quantity),
    nutrients.kcal !== null && format.energy(nutrients.kcal),
  );
}

/** A total where there is no room to count what it lacks: "$2.80", "$2.80+" or "no price". */
export function briefCost({ costMinor, priced, unpriced }: Totals, format: Formatter, t: TFunction): string {
  if (priced === 0) return t('common.noPrice');
  return unpriced > 0 ? t('diary.atLeast', { amount: format.money(costMinor) }) : format.money(costMinor);
}

/** "1,059 kcal · 1 without a price". A plus says that some entry's energy is not known. */
export function totalsNote(
  { entries, nutrients, unknown, unpriced }: Totals,
  format: Formatter,
  t: TFunction,
): string {
  const value = format.energyValue(nutrients.kcal);
  const energy = `${unknown.kcal > 0 ? t('diary.atLeast', { amount: value }) : value} ${format.energyUnit}`;
  return dotted(
    unknown.kcal < entries && energy,
    unpriced > 0 && t('diary.withoutPrice', { count: unpriced }),
  );
}

/** "3 left", or "850 g left" of a pot that was only weighed. */
export function leftText(
  { food: { serving }, servingsLeft = 0 }: OwnFood,
  format: Formatter,
  t: TFunction,
): string {
  const weight = {
    ...serving,
    count: countOf(Math.round(servingsLeft * approximate(countRatio(serving.count)))),
  };
  return t('diary.suggestions.left', {
    amount: serving.measure === 'portion' ? format.number(servingsLeft, 1) : format.quantity(weight),
  });
}
