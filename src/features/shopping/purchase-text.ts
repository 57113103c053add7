import type { TFunction } from 'i18next';
import { dotted, type Formatter } from '@/components/format/formatter';
import { soldAmountText } from '@/components/prices/price-text';
import { countField } from '@/domain/amounts/count';
import { quantityOf, type Quantity } from '@/domain/amounts/quantity';
import type { Food } from '@/domain/food/food';
import { roundHalfUp } from '@/domain/numbers/ratio';
import { boughtAmount, paidFor, type Purchase } from '@/domain/shopping/purchase';
import type { ShoppingList } from '@/domain/shopping/shopping-list';

const NAMES_SHOWN = 3;

/** "Rice, Oats, Kale and 2 more". */
export function namesText(names: readonly string[], t: TFunction): string {
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  const count = names.length - NAMES_SHOWN;
  return count > 0 ? t('shopping.andMore', { names: shown, count }) : shown;
}

/** "2 × 500 g", or "186 g" of something loose. A single thing of no known size needs no words. */
export function boughtText(
  { quantity, pack }: Purchase,
  food: Food | undefined,
  format: Formatter,
  t: TFunction,
): string {
  const asSold = (amount: Quantity): string =>
    food ? soldAmountText(food, amount, format, t) : format.quantity(amount);
  if (quantity.measure !== 'package') return asSold(quantity);
  const packs = countField(quantity.count, format.marks);
  if (pack) return t('shopping.list.packs', { packs, size: asSold(pack) });
  return packs === '1' ? '' : `${packs} ×`;
}

/** "about 6 pieces", since loose fruit is picked before it is weighed. */
export function piecesText(
  purchase: Purchase,
  food: Food | undefined,
  format: Formatter,
  t: TFunction,
): string | null {
  const { measure } = purchase.quantity;
  if (!food || measure === 'package' || measure === 'pc') return null;
  const pieces = boughtAmount({ ...food, unit: 'pc' }, purchase);
  const count = pieces ? roundHalfUp(pieces) : 0;
  return count > 0 ? t('shopping.list.about', { amount: format.quantity(quantityOf(count, 'pc')) }) : null;
}

export function paidText(purchase: Purchase, format: Formatter, t: TFunction): string {
  const paid = paidFor(purchase);
  return paid === null ? t('common.noPrice') : format.money(paid);
}

/** The list as a message for someone who does not have the app. */
export function listAsText(list: ShoppingList, shop: string | null, format: Formatter, t: TFunction): string {
  const lines = list.lines.map((line) => {
    const parts = dotted(
      line.name,
      boughtText(line, line.product?.food, format, t),
      paidText(line, format, t),
    );
    return `${line.ticked ? '☑' : '☐'} ${parts}`;
  });
  const total = dotted(
    t('shopping.list.shareTotal', { total: format.money(list.totalMinor) }),
    list.unpriced.length > 0 && t('shopping.unpriced', { count: list.unpriced.length }),
  );
  return [dotted(t('shopping.list.shareTitle'), shop), '', ...lines, '', total].join('\n');
}
