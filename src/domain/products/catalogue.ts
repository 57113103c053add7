import type { Product } from '../food/product';
import { searchByName } from '../search/search-by-name';
import { foldText } from '../text/fold';

/** Compares folded names, since a collator crosses into native code for each comparison on a phone. */
export function inNameOrder(products: readonly Product[]): Product[] {
  return products
    .map((product) => ({ product, key: foldText(product.food.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ product }) => product);
}

/** The best match first. With no query, the order stays. */
export function matchingProducts(
  products: readonly Product[],
  query: string,
  regularOnly: boolean,
): Product[] {
  const candidates = regularOnly ? products.filter(({ isRegular }) => isRegular) : products;
  return searchByName(candidates, ({ food, brand }) => `${food.name} ${brand ?? ''}`, query);
}
