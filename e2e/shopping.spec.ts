import { importCsv } from './support/csv';
import { button, field } from './support/diary';
import { productRow } from './support/products';
import {
  addToList,
  chooseShop,
  correctLine,
  correctStock,
  finishShopping,
  linePrice,
  listLine,
  nameShop,
  openPlanSection,
  pantryRow,
  pickProduct,
  savePrice,
  sheet,
  tick,
} from './support/shopping';
import { expect, test } from './support/test';

const PRODUCTS = `name,package size,unit,price,shop,kcal,barcode
Rice,500,g,1.20,Valley,350,
Milk,1,l,0.99,Corner,64,4006381333931
Oats,500,g,2.00,Valley,370,`;

test('a price is updated in three actions, compared, corrected and deleted', async ({ page }) => {
  await importCsv(page, PRODUCTS);
  await page.goto('/products');
  await productRow(page, 'Rice').click();

  await button(page, 'Update price').click();
  await expect(field(sheet(page, 'Rice'), 'Price')).toBeFocused();
  await page.keyboard.type('1,35');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Package price')).toHaveValue('1.35');

  await page.getByRole('button', { name: 'Price history' }).click();
  const update = async (figures) => {
    await button(page, 'Update price').click();
    await savePrice(page, 'Rice', figures);
  };
  await update({ price: '2.20', size: '1000', seen: true, shop: 'Corner' });
  await update({ size: '450', shop: 'valley' });
  await expect(page.getByTestId('price-in-force')).toHaveText('$1.35');
  await expect(page.getByText('at the same price. That is 11% more').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('shop-price')).toHaveText([
    /Corner.*Cheapest.*\$2\.20 per kg/,
    /Valley.*\$3\.00 per kg/,
  ]);
  await expect(page.getByRole('img', { name: 'The lowest was $2.20 and the highest $3.00' })).toBeVisible();

  const shrunk = page.getByTestId('price-row').filter({ hasText: '450 g' });
  await shrunk.click();
  await field(page, 'Price').fill('a lot');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Price')).toHaveAccessibleDescription(/Enter a number/);
  await savePrice(page, 'Rice', { price: '1.10' });
  await expect(page.getByTestId('price-in-force')).toHaveText('$1.10');
  await shrunk.click();
  await button(page, 'Delete').click();
  await expect(page.getByTestId('price-in-force')).toHaveText('$1.35');
});

test('a list is shared, ticked, scanned, finished and undone, and its trip corrected', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await importCsv(page, PRODUCTS);
  await page.goto('/shopping');
  await addToList(page, 'Rice', 'Oats');
  await button(page, 'Add item').click();
  await field(page, 'Search foods').fill('Bin bags');
  await button(page, 'Add “Bin bags” as text').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('list-total')).toHaveText('$3.20');

  await chooseShop(page, 'Valley');
  await correctLine(page, 'Rice', { price: '1.00', packages: '3', offer: true });
  await tick(page, 'Rice');
  await button(page, 'Scan').click();
  await field(page, 'Type a barcode').fill('4006381333931');
  await page.keyboard.press('Enter');
  await expect(listLine(page, 'Milk')).toContainText('not priced here');
  await button(page, 'Done').click();
  await page.reload();
  await expect(page.getByTestId('basket-total')).toHaveText('$3.99');
  await expect(page.getByTestId('shop-total').filter({ hasText: 'Corner' })).toContainText(
    'No price here for Oats, Rice',
  );

  await button(page, 'Share list').click();
  await expect(page.getByText('The list was copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Shopping list · Valley',
    '',
    '☐ Bin bags · no price',
    '☑ Milk · 1 × 1 l · $0.99',
    '☐ Oats · 1 × 500 g · $2.00',
    '☑ Rice · 3 × 500 g · $3.00',
    '',
    'Total: $5.99 · 1 item has no price',
  ]);

  await finishShopping(page);
  await expect(page.getByTestId('list-line')).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(linePrice(page, 'Rice')).toHaveText('$3.00');
  await finishShopping(page);

  await button(page, 'Shopping trips').click();
  await button(page, 'Record a trip').click();
  await field(page, 'Receipt total').fill('12.50');
  await nameShop(page, 'Market');
  await button(page, 'Save').click();
  await expect(page.getByTestId('trips-total')).toHaveText('$16.49');
  await page.getByTestId('trip-row').filter({ hasText: 'Valley' }).click();
  await button(page, 'Add item').click();
  await pickProduct(page, 'Oats');
  await savePrice(page, 'Oats', { packages: '2' });
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('trips-total')).toHaveText('$20.49');

  await button(page, 'Back').click();
  await openPlanSection(page, 'At home');
  await expect(page.getByTestId('pantry-total')).toHaveText('$7.99');
  await correctStock(page, 'Rice', 'Thrown away', '500');
  await correctStock(page, 'Oats', 'This much left', '250');
  await correctStock(page, 'Milk', 'Used up');
  await expect(pantryRow(page, 'Rice')).toContainText('1000 g');
  await expect(page.getByTestId('pantry-total')).toHaveText('$3.00');
});
