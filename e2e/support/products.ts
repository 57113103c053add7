import { button, field } from './diary';
import { expect } from './test';

const LABELS = {
  name: 'Name',
  brand: 'Brand',
  size: 'Package size',
  price: 'Package price',
  serving: 'Serving size',
  kcal: 'Calories',
  protein: 'Protein',
  carbs: 'Carbohydrates',
  fat: 'Fat',
  barcode: 'Barcode',
};

/** `of` is Package or Serving, and `unit` is as the form shows it: kg, fl oz, pieces. */
export async function chooseUnit(page, of, unit) {
  await page.getByRole('button', { name: `${of} unit` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: unit, exact: true }).click();
}

/** Types into the open form. Takes the keys of LABELS, and `unit` and `regular`. */
export async function fillProduct(page, { unit, regular, ...values }) {
  if (unit) await chooseUnit(page, 'Package', unit);
  for (const [key, value] of Object.entries(values)) await field(page, LABELS[key]).fill(String(value));
  if (regular) await page.getByRole('switch', { name: 'Save as regular' }).click();
}

export const pressSave = (page) => button(page, 'Save').click();

/** Loads the form afresh and ends on Products. By default: Pasta, 500 g at 4.00, 350 kcal per 100 g. */
export async function createProduct(page, values = {}) {
  await page.goto('/products/new');
  await fillProduct(page, { name: 'Pasta', size: 500, price: '4.00', kcal: 350, ...values });
  await pressSave(page);
  await expect(page).toHaveURL('/products');
}

export const productRow = (page, name) => page.getByTestId('product-row').filter({ hasText: name });
