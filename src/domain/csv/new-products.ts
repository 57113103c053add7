import type { Gtin } from '../barcodes/gtin';
import { amountOf } from '../food/amount';
import type { Food } from '../food/food';
import type { Product, ProductDetails } from '../food/product';
import type { Minor } from '../money/money';
import { foldText } from '../text/fold';
import type { ImportedProduct } from './product-row';

export interface ShopPrice {
  readonly priceMinor: Minor;
  readonly pack: NonNullable<Food['pack']>;
  readonly shop: string | null;
}

/** A product to create, or one of the diary's (with its id) that gains prices. */
export interface ProductChange {
  readonly id: string | null;
  readonly details: ProductDetails;
  readonly prices: ShopPrice[];
}

function nameKey({ food, brand }: ProductDetails): string {
  return foldText([food.name, brand, food.unit].join('\n'));
}

function priceKey({ priceMinor, pack }: ShopPrice, shop: string | null): string {
  return [priceMinor, pack.count, pack.measure, foldText(shop ?? '')].join('\n');
}

/**
 * A row is a known product if it has its barcode, or its name, brand and unit with no barcode against it.
 * A known product keeps its details, and gains the row's price unless it has had that price at that shop.
 */
export function productChanges(
  rows: readonly ImportedProduct[],
  products: readonly Product[],
  knownPrices: readonly (ShopPrice & { productId: string })[],
): ProductChange[] {
  const changes: ProductChange[] = [];
  const byBarcode = new Map<Gtin, number>();
  const byName = new Map<string, number>();
  const uncodedByName = new Map<string, number>();
  const prices = new Set<string>();

  function addProduct(id: string | null, details: ProductDetails): number {
    const index = changes.push({ id, details, prices: [] }) - 1;
    if (details.barcode) byBarcode.set(details.barcode, index);
    else uncodedByName.set(nameKey(details), index);
    byName.set(nameKey(details), index);
    return index;
  }

  function notePrice(index: number | undefined, price: ShopPrice): void {
    // A row that names no shop says nothing new about a price known from any.
    for (const shop of [price.shop, null]) prices.add(`${index}\n${priceKey(price, shop)}`);
  }

  const indexOfId = new Map(products.map((product) => [product.id, addProduct(product.id, product)]));
  for (const price of knownPrices) notePrice(indexOfId.get(price.productId), price);

  for (const { details, code, shop } of rows) {
    const key = nameKey(details);
    const scanned = code?.readings.map((gtin) => byBarcode.get(gtin)).find((found) => found !== undefined);
    const index =
      scanned ?? uncodedByName.get(key) ?? (code ? undefined : byName.get(key)) ?? addProduct(null, details);
    const { priceMinor, pack } = details.food;
    const change = changes[index];
    // The price of a package whose unit does not convert could not cost any amount of the product.
    if (priceMinor === null || pack === null || !change || amountOf(change.details.food, pack) === null)
      continue;
    const price = { priceMinor, pack, shop };
    if (!prices.has(`${index}\n${priceKey(price, shop)}`)) change.prices.push(price);
    notePrice(index, price);
  }
  return changes.filter((change) => change.id === null || change.prices.length > 0);
}
