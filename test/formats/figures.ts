import { loadEntries } from '@/store/diary/entry-queries';
import { loadProducts } from '@/store/products/product-queries';
import { loadSettings } from '@/store/settings/settings';

const sum = (values) => values.reduce((total, value) => total + (value ?? 0), 0);

/** What a frozen diary must still add up to, read through the app's own queries. */
export async function figuresOf({ store }) {
  const entries = await store.read((db) => loadEntries(db, { from: '2000-01-01', to: '2100-01-01' }));
  const products = await store.read((db) => loadProducts(db));
  return {
    currency: (await store.read(loadSettings)).currency.code,
    entries: entries.length,
    planned: entries.filter(({ planned }) => planned).length,
    costMinor: sum(entries.map(({ costMinor }) => costMinor)),
    kcal: Math.round(sum(entries.map(({ nutrients }) => nutrients.kcal))),
    protein: Math.round(sum(entries.map(({ nutrients }) => nutrients.protein))),
    products: products.length,
    pricesMinor: sum(products.map(({ food }) => food.priceMinor)),
  };
}
