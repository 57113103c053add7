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

/** Two products that no row can tell apart share their prices here, so that an export adds none to either. */
function priceKey(product: ProductDetails, { priceMinor, pack }: ShopPrice, shop: string | null): string {
  return [
    product.barcode ?? nameKey(product),
    priceMinor,
    pack.count,
    pack.measure,
    foldText(shop ?? ''),
  ].join('\n');
}

/** Within one file, a barcode or other calories show that a name is shared by two products. */
function isNamesake({ id, details: listed }: ProductChange, { barcode, food }: ProductDetails): boolean {
  const [kcal, listedKcal] = [food.nutrients.kcal, listed.food.nutrients.kcal];
  return id === null && (barcode !== null || (kcal !== null && listedKcal !== null && kcal !== listedKcal));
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
  const byBarcode = new Map<Gtin, ProductChange>();
  const byName = new Map<string, ProductChange>();
  const uncodedByName = new Map<string, ProductChange>();
  const prices = new Set<string>();

  function addProduct(id: string | null, details: ProductDetails): ProductChange {
    const change = { id, details, prices: [] };
    changes.push(change);
    if (details.barcode) byBarcode.set(details.barcode, change);
    else uncodedByName.set(nameKey(details), change);
    byName.set(nameKey(details), change);
    return change;
  }

  function findProduct({ details, code }: ImportedProduct): ProductChange | undefined {
    const scanned = code?.readings.map((gtin) => byBarcode.get(gtin)).find(Boolean);
    const named = uncodedByName.get(nameKey(details)) ?? (code ? undefined : byName.get(nameKey(details)));
    return scanned ?? (named && !isNamesake(named, details) ? named : undefined);
  }

  function notePrice(product: ProductDetails, price: ShopPrice): void {
    // A row that names no shop says nothing new about a price known from any.
    for (const shop of [price.shop, null]) prices.add(priceKey(product, price, shop));
  }

  const byId = new Map(products.map((product) => [product.id, addProduct(product.id, product)]));
  for (const price of knownPrices) {
    const known = byId.get(price.productId);
    if (known) notePrice(known.details, price);
  }

  for (const row of rows) {
    const found = findProduct(row);
    const change = found ?? addProduct(null, row.details);
    const { priceMinor, pack } = row.details.food;
    // The price of a package whose unit does not convert could not cost any amount of the product.
    if (priceMinor === null || pack === null || amountOf(change.details.food, pack) === null) continue;
    const price = { priceMinor, pack, shop: row.shop };
    if (!found || !prices.has(priceKey(change.details, price, row.shop))) change.prices.push(price);
    notePrice(change.details, price);
  }
  return changes.filter((change) => change.id === null || change.prices.length > 0);
}
