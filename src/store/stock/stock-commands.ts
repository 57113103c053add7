import type { StandardMeasure } from '@/domain/amounts/measures';
import { milli, quantityOf, roundToMilli, type Quantity } from '@/domain/amounts/quantity';
import type { Product } from '@/domain/food/product';
import { soldAmount } from '@/domain/stock/as-sold';
import { worthOf } from '@/domain/stock/worth';
import { newId } from '../db/columns';
import type { StockCorrectionRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';
import { loadProduct } from '../products/product-queries';
import { loadStock } from './stock-queries';

// Each correction gives its id, which `undoStockCorrection` takes.

async function correct(
  { db, today, now }: Tx,
  row: Pick<StockCorrectionRow, 'productId' | 'kind' | 'count' | 'measure' | 'costMinor'>,
): Promise<string> {
  const id = newId();
  await db
    .insertInto('stockCorrection')
    .values({ id, day: today, recordedAt: now, ...row })
    .execute();
  return id;
}

/** "This much left", as sold. It also brings in food that was never recorded as bought. */
export async function setAmountLeft(
  tx: Tx,
  productId: string,
  left: Quantity<StandardMeasure>,
): Promise<string> {
  return correct(tx, { productId, kind: 'left', count: left.count, measure: left.measure, costMinor: null });
}

async function productToCorrect({ db }: Tx, productId: string): Promise<Product> {
  const product = await loadProduct(db, productId);
  if (product === null) throw new RangeError('The product has been deleted.');
  return product;
}

export async function markUsedUp(tx: Tx, productId: string): Promise<string> {
  const { food } = await productToCorrect(tx, productId);
  return setAmountLeft(tx, productId, quantityOf(0, food.unit));
}

/** Throws away an amount, or all there is. Its cost is fixed now, like an entry's. */
export async function throwAway(
  tx: Tx,
  productId: string,
  quantity?: Quantity<StandardMeasure>,
): Promise<string> {
  const { food } = await productToCorrect(tx, productId);
  const atHome = (await loadStock(tx.db, [productId])).get(productId) ?? 0;
  const asked = quantity && soldAmount(food, quantity);
  if (asked === null) throw new RangeError(`${food.name} cannot be measured in ${quantity?.measure}.`);
  const amountMilli = milli(asked ? Math.min(atHome, roundToMilli(asked)) : atHome);
  const thrown = quantityOf(amountMilli / 1000, food.unit);
  return correct(tx, { productId, kind: 'thrownAway', ...thrown, costMinor: worthOf(food, amountMilli) });
}

export async function undoStockCorrection({ db }: Tx, id: string): Promise<void> {
  await db.deleteFrom('stockCorrection').where('id', '=', id).execute();
}
