import { countOf, countRatio } from '@/domain/amounts/count';
import { quantityOf } from '@/domain/amounts/quantity';
import { approximate } from '@/domain/numbers/ratio';
import type { Purchase } from '@/domain/shopping/purchase';
import type { ListLine } from '@/domain/shopping/shopping-list';
import { flag, newId } from '../db/columns';
import type { ListItemRow } from '../db/schema/shopping';
import type { Tx } from '../db/store';
import { packPriceColumns } from '../prices/pack-columns';
import { setAmountLeft } from '../stock/stock-commands';
import { loadListChoices, loadShoppingList, type ListChoices } from './list-queries';
import { shopIdOf } from './shops';

export const NO_CORRECTION = packPriceColumns({ pack: null, priceMinor: null, isOffer: false });

const BLANK = {
  extraPacks: 0,
  count: null,
  measure: null,
  quantityIsTyped: 0,
  ticked: 0,
  ...NO_CORRECTION,
} as const;

type LineRef = Pick<ListLine, 'key' | 'productId'>;

/** A product's row has the product's id, so one key finds a line whether or not it has a row yet. */
async function changeItem(
  { db }: Tx,
  { key, productId }: LineRef,
  change: (row: ListItemRow) => Partial<ListItemRow>,
): Promise<void> {
  const stored = await db.deleteFrom('listItem').where('id', '=', key).returningAll().executeTakeFirst();
  if (!stored && productId === null) return;
  const before = stored ?? { ...BLANK, id: key, productId, name: null };
  const row = { ...before, ...change(before) };
  const saysSomething =
    row.extraPacks > 0 || row.count !== null || row.packCount !== null || row.priceMinor !== null;
  if (saysSomething) await db.insertInto('listItem').values(row).execute();
}

/** That many packages more than the list had. */
export async function addProductToList(tx: Tx, productId: string, packs: number = 1): Promise<void> {
  await changeItem(tx, { key: productId, productId }, ({ extraPacks, count, measure }) => ({
    extraPacks: extraPacks + packs,
    count: count && measure === 'package' ? countOf(approximate(countRatio(count)) + packs) : count,
  }));
}

export async function addTextToList({ db }: Tx, name: string): Promise<void> {
  await db
    .insertInto('listItem')
    .values({ ...BLANK, id: newId(), productId: null, name, extraPacks: 1 })
    .execute();
}

/** A tick fixes the quantity, so that the basket stays as it is when the plan or the stock changes. */
export async function tickLine(
  tx: Tx,
  line: LineRef & Pick<ListLine, 'quantity'>,
  ticked: boolean,
): Promise<void> {
  await changeItem(tx, line, ({ quantityIsTyped }) => ({
    ticked: flag(ticked),
    ...(quantityIsTyped ? {} : ticked ? line.quantity : { count: null, measure: null }),
  }));
}

export async function tickAll(tx: Tx, lines: readonly ListLine[]): Promise<void> {
  for (const line of lines) await tickLine(tx, line, true);
}

/** Ticks a scanned product, and adds it first where the list lacks it. Scanning its second package changes nothing. */
export async function putInBasket(tx: Tx, productId: string): Promise<ListLine> {
  const line = (await loadShoppingList(tx.db, tx.today)).lines.find(({ key }) => key === productId);
  if (line) {
    await tickLine(tx, line, true);
    return line;
  }
  await addProductToList(tx, productId);
  return putInBasket(tx, productId);
}

/** Saves a line's sheet. Only what differs from the line is fixed; the rest goes on following the plan and the shop. */
export async function editLine(tx: Tx, line: ListLine, edited: Purchase): Promise<void> {
  const differs = (read: (purchase: Purchase) => unknown): boolean =>
    JSON.stringify(read(line)) !== JSON.stringify(read(edited));
  const quantity = { count: edited.quantity.count, measure: edited.quantity.measure };
  await changeItem(tx, line, ({ ticked }) => ({
    ...(ticked && quantity),
    ...(differs(({ quantity: { count, measure } }) => [count, measure]) && {
      ...quantity,
      quantityIsTyped: 1,
    }),
    ...(differs(packPriceColumns) && packPriceColumns(edited)),
  }));
}

/** Forgets all that was done to a line. What the plan needs stays on the list. `restoreItems` takes it back. */
export async function removeLine({ db }: Tx, key: string): Promise<ListItemRow[]> {
  return db.deleteFrom('listItem').where('id', '=', key).returningAll().execute();
}

/** "I have enough at home": the stock becomes what the plan needs, and so the line leaves the list. */
export async function coverAtHome(
  tx: Tx,
  { key, product, plannedMilli }: ListLine,
): Promise<{ rows: ListItemRow[]; correctionId: string }> {
  if (product === null) throw new RangeError('Only a product can be at home.');
  const correctionId = await setAmountLeft(
    tx,
    product.id,
    quantityOf(plannedMilli / 1000, product.food.unit),
  );
  return { rows: await removeLine(tx, key), correctionId };
}

export async function restoreItems(tx: Tx, rows: readonly ListItemRow[]): Promise<void> {
  const { db } = tx;
  for (const row of rows) {
    await removeLine(tx, row.id);
    const { productId } = row;
    const isGone =
      productId !== null &&
      !(await db.selectFrom('product').select('id').where('id', '=', productId).executeTakeFirst());
    if (!isGone) await db.insertInto('listItem').values(row).execute();
  }
}

export async function chooseForList(tx: Tx, change: Partial<ListChoices>): Promise<void> {
  const { shop, daysAhead } = { ...(await loadListChoices(tx.db)), ...change };
  const row = { id: 1, shopId: await shopIdOf(tx, shop), daysAhead } as const;
  await tx.db
    .insertInto('shoppingList')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}
