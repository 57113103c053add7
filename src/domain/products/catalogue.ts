import type { Food } from '../food/food';
import type { Product } from '../food/product';
import { searchByName } from '../search/search-by-name';

/** What a product is found and sorted by. It is a fraction of the product, and has no price to work out. */
export interface ProductName extends Pick<Product, 'id' | 'brand' | 'isRegular' | 'builtInId' | 'barcode'> {
  readonly food: Pick<Food, 'name' | 'portions'>;
}

export function nameAndBrand({ food, brand }: Pick<ProductName, 'food' | 'brand'>): string {
  return brand === null ? food.name : `${food.name} ${brand}`;
}

/** The best match first. With no query, the order stays. */
export function matchingProducts(
  products: readonly ProductName[],
  query: string,
  regularOnly: boolean,
): ProductName[] {
  const candidates = regularOnly ? products.filter(({ isRegular }) => isRegular) : products;
  return searchByName(candidates, nameAndBrand, query);
}
