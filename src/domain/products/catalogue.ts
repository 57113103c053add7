import type { Product } from '../food/product';
import { searchByName } from '../search/search-by-name';

/** The best match first. With no query, the order stays. */
export function matchingProducts(
  products: readonly Product[],
  query: string,
  regularOnly: boolean,
): Product[] {
  const candidates = regularOnly ? products.filter(({ isRegular }) => isRegular) : products;
  return searchByName(candidates, ({ food, brand }) => `${food.name} ${brand ?? ''}`, query);
}
