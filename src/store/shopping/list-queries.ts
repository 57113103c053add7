import { milli } from '@/domain/amounts/quantity';
import { addDays, DAYS_AHEAD, type DayKey, type DayRange } from '@/domain/days/day';
import { expectedPrices, priceAt } from '@/domain/prices/shelf-price';
import type { Product } from '@/domain/food/product';
import { amountToBuy } from '@/domain/shopping/amount-to-buy';
import type { Purchase } from '@/domain/shopping/purchase';
import { needOf, plannedUses } from '@/domain/shopping/needs';
import {
  shoppingList,
  UNTOUCHED,
  type ListItem,
  type ShoppingList,
  type Wanted,
} from '@/domain/shopping/shopping-list';
import { inNameOrder } from '@/domain/text/name-order';
import type { ListItemRow } from '../db/schema/shopping';
import type { Db } from '../db/store';
import { loadEntries } from '../diary/entry-queries';
import { atCurrentPrices } from '../foods/current-foods';
import { packOfColumns } from '../prices/pack-columns';
import { loadLatestPrices } from '../prices/price-queries';
import { loadProducts } from '../products/product-queries';
import { loadStock } from '../stock/stock-queries';

export interface ListChoices {
  /** The name of the shop whose prices the list shows. */
  readonly shop: string | null;
  /** How far into the plan the list reaches. */
  readonly daysAhead: number;
}

export interface StoredList extends ShoppingList, ListChoices {
  /** The planned days that the list covers. Null with none. */
  readonly covers: DayRange | null;
  readonly lastPlannedDay: DayKey | null;
}

export async function loadListChoices(db: Db): Promise<ListChoices> {
  const row = await db
    .selectFrom('shoppingList')
    .leftJoin('shop', 'shop.id', 'shoppingList.shopId')
    .select(['shop.name as shop', 'daysAhead'])
    .executeTakeFirst();
  return row ?? { shop: null, daysAhead: DAYS_AHEAD };
}

function itemOfRow(row: ListItemRow): ListItem {
  const { extraPacks, count, measure, priceMinor } = row;
  const pack = packOfColumns(row);
  return {
    extraPacks,
    quantity: count && measure && { count, measure },
    ticked: row.ticked === 1,
    correction: pack || priceMinor !== null ? { pack, priceMinor, isOffer: row.isOffer === 1 } : null,
  };
}

function groupedByProduct<Row extends { productId: string | null }>(
  rows: readonly Row[],
): Map<string | null, Row[]> {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.productId);
    if (group) group.push(row);
    else groups.set(row.productId, [row]);
  }
  return groups;
}

/** A planned meal whose day has passed is not shopped for. */
export async function loadShoppingList(db: Db, today: DayKey): Promise<StoredList> {
  const [choices, rows, entries] = await Promise.all([
    loadListChoices(db),
    db.selectFrom('listItem').selectAll().execute(),
    loadEntries(db, { from: today, to: addDays(today, DAYS_AHEAD) }),
  ]);
  const plan = entries.filter(({ planned }) => planned);
  const covered = plan.filter(({ day }) => day <= addDays(today, choices.daysAhead));
  // A recipe is cooked as it is now, not as it was when it was planned.
  const helpings = await atCurrentPrices(db, covered);
  const items = groupedByProduct(rows);
  const mentioned = helpings.flatMap(plannedUses).map(({ productId }) => productId);
  const ids = [...new Set([...mentioned, ...rows.flatMap(({ productId }) => productId ?? [])])];
  const [products, stock, latestPrices] = await Promise.all([
    loadProducts(db, ids),
    loadStock(db, ids),
    loadLatestPrices(db, ids),
  ]);
  const units = new Map(products.map(({ id, food }) => [id, food.unit]));
  // An entry planned in a unit that its product no longer has says nothing about how much to buy.
  const uses = groupedByProduct(
    helpings
      .filter(({ source, food }) => source?.kind !== 'product' || units.get(source.id) === food?.unit)
      .flatMap(plannedUses),
  );
  const prices = groupedByProduct(latestPrices);

  const ofProducts = products.map((product): Wanted => {
    const { id, food } = product;
    const [row] = items.get(id) ?? [];

    return {
      key: id,
      name: food.name,
      product,
      ...(row ? itemOfRow(row) : UNTOUCHED),
      ...needOf(product, uses.get(id) ?? []),
      atHomeMilli: stock.get(id) ?? milli(0),
      ...expectedPrices(food, prices.get(id) ?? [], today),
    };
  });
  const ofText = (items.get(null) ?? []).map((row): Wanted => ({
    key: row.id,
    name: row.name ?? '',
    product: null,
    ...itemOfRow(row),
    plannedMilli: milli(0),
    dishes: [],
    atHomeMilli: milli(0),
    usualPrice: null,
    shopPrices: [],
  }));
  const wanted = inNameOrder([...ofProducts, ...ofText], ({ name }) => name);
  const [first, last] = [covered[0], covered.at(-1)];
  return {
    ...shoppingList(wanted, choices.shop),
    ...choices,
    covers: first && last ? { from: first.day, to: last.day } : null,
    lastPlannedDay: plan.at(-1)?.day ?? null,
  };
}

/** One package of a product, at what this shop last asked for it, or else at its usual price. */
export async function loadLikelyPurchase(
  db: Db,
  product: Product,
  shop: string,
  day: DayKey,
): Promise<Purchase> {
  const { id, food } = product;
  const expected = expectedPrices(food, await loadLatestPrices(db, [id]), day);
  const { pack, priceMinor, isOffer } = priceAt(shop, expected) ??
    expected.usualPrice ?? { ...food, isOffer: false };
  return {
    productId: id,
    name: food.name,
    quantity: amountToBuy(product, pack, 0, 1),
    pack,
    priceMinor,
    isOffer,
  };
}
