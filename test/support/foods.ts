import { quantityOf } from '@/domain/amounts/quantity';
import { productChoice, productDetails } from '@/domain/food/product';
import { logFood } from '@/store/diary/entry-commands';
import { createProduct } from '@/store/products/product-commands';
import { loadProduct } from '@/store/products/product-queries';

export const grams = (value) => quantityOf(value, 'g');

/** By default 500 g at 4.00, with 350 kcal per 100 g. */
export function testFood(changes = {}) {
  return {
    name: 'Pasta',
    unit: 'g',
    pack: grams(500),
    priceMinor: 400,
    serving: grams(100),
    nutrients: { kcal: 350, protein: 12, carbs: 70, fat: 2 },
    ...changes,
  };
}

export async function addProduct(store, food = {}, details = {}) {
  const id = await store.write((tx) => createProduct(tx, productDetails(testFood(food), details)));
  return store.read((db) => loadProduct(db, id));
}

/** Logs a product and gives the new entry. */
export async function logProduct(store, product, quantity, { day, meal = 'lunch' } = {}) {
  const { after } = await store.write((tx) =>
    logFood(tx, { day: day ?? tx.today, meal }, productChoice(product), quantity),
  );
  return after[0];
}
