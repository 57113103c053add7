import { button, entry, field, logFood, tab } from './support/diary';
import { chooseUnit, createProduct, fillProduct, pressSave, productRow } from './support/products';
import { expect, test } from './support/test';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('the form points at each mistake, keeps what was typed, and saves once', async ({ page }) => {
  await createProduct(page, { barcode: '042563008123' });
  await expect(productRow(page, 'Pasta')).toContainText('$0.80 per 100 g');

  await button(page, 'Add product').click();
  await fillProduct(page, { size: '0', price: 'a lot', kcal: '1001' });
  await pressSave(page);
  await expect(page.getByRole('alert')).toHaveText([
    /Fill this in/,
    /more than 0/,
    /a number/,
    /at most 1,000/,
  ]);
  await expect(field(page, 'Name')).toBeFocused();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Package price')).toHaveValue('a lot');

  await fillProduct(page, {
    name: 'Honey',
    size: '1 1/2',
    price: '1,51',
    kcal: '1280',
    carbs: 90,
    fat: 11,
    protein: 0,
  });
  await choose(page, 'kJ');
  await chooseUnit(page, 'Package', 'lb');
  await expect(page.getByText(/add up to more than the food weighs/)).toBeVisible();
  await expect(page.getByText(/come to about 1,920 kJ/)).toBeVisible();

  await fillProduct(page, { barcode: '0042563008123' });
  await pressSave(page);
  await expect(page.getByRole('alert')).toContainText('Pasta already has this barcode.');
  await expect(field(page, 'Barcode')).toBeFocused();
  await fillProduct(page, { barcode: '4006381333932', regular: true });
  await expect(page.getByText(/there may be a typo/)).toBeVisible();
  await button(page, 'Save').dblclick();

  await expect(page.getByTestId('product-row')).toHaveText([/Honey.*\$1\.51.*1 1\/2 lb/, /Pasta/]);
  await page.getByRole('checkbox', { name: 'Regulars' }).click();
  await expect(page.getByTestId('product-row')).toHaveText([/Honey/]);
  await page.getByRole('checkbox', { name: 'Regulars' }).click();
  await page.getByLabel('Search products').fill('pas');
  await expect(page.getByTestId('product-row')).toHaveText([/Pasta/]);
});

test('a label per serving reopens as it was typed, and a price updated beneath the form is kept', async ({
  page,
}) => {
  await page.goto('/products/new');
  await choose(page, 'serving');
  await chooseUnit(page, 'Serving', 'oz');
  await fillProduct(page, { name: 'Almonds', size: 454, price: 6, serving: '1', kcal: 160, fat: '14.5' });
  await field(page, 'Fat').press('Enter');

  await productRow(page, 'Almonds').click();
  await button(page, 'Update price').click();
  await page.getByRole('dialog').getByRole('textbox').first().fill('7.50');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Package price')).toHaveValue('7.50');
  await pressSave(page);

  await expect(productRow(page, 'Almonds')).toContainText('$7.50');
  await productRow(page, 'Almonds').click();
  await expect(field(page, 'Serving size')).toHaveValue('1');
  await expect(field(page, 'Calories')).toHaveValue('160');
  await expect(field(page, 'Fat')).toHaveValue('14.5');
  await choose(page, '100 g');
  await expect(field(page, 'Calories')).toHaveValue('564.383');
});

test('a first price and corrected nutrients are offered to past entries', async ({ page }) => {
  await createProduct(page, { price: '', kcal: 35 });
  await tab(page, 'Day').click();
  await logFood(page, 'Pasta', '150');

  async function edit(values, answer) {
    await tab(page, 'Foods').click();
    await productRow(page, 'Pasta').click();
    await fillProduct(page, values);
    await pressSave(page);
    await button(page, answer).click();
    await tab(page, 'Day').click();
  }

  await edit({ kcal: 300 }, 'Leave as logged');
  await expect(entry(page, 'Pasta')).toContainText(/53 kcal.*no price/);
  await edit({ price: '4' }, 'Price 1 entry');
  await expect(entry(page, 'Pasta')).toContainText(/53 kcal.*\$1\.20/);
  await edit({ price: '8', kcal: 350 }, 'Correct 1 entry');
  await expect(entry(page, 'Pasta')).toContainText(/525 kcal.*\$1\.20/);
});

const LOCATION = 'GPS 52.52N 13.40E';

/** A JPEG with a location in its metadata. */
async function jpegOf(page, width, height) {
  const base64 = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg').split(',')[1],
    { width, height },
  );
  const plain = Buffer.from(base64, 'base64');
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, LOCATION.length + 2]), Buffer.from(LOCATION)]);
  return Buffer.concat([plain.subarray(0, 2), segment, plain.subarray(2)]);
}

async function pickFile(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function setPhoto(page, width, height) {
  await button(page, /^(Add|Change) photo$/).click();
  await pickFile(page, await jpegOf(page, width, height));
  await expect(page.getByRole('dialog')).toBeHidden();
}

function storedPhotos(page) {
  return page.evaluate(async (location) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
    const photos = [];
    try {
      for await (const handle of folder.values()) {
        const file = await handle.getFile();
        const { width, height } = await createImageBitmap(file);
        photos.push({ width, height, located: (await file.text()).includes(location) });
      }
    } catch {
      return 'a file was removed while it was read';
    }
    return photos;
  }, LOCATION);
}

test('a photo is kept small and bare, survives a reload, and goes with its product', async ({ page }) => {
  await page.goto('/products/new');
  await fillProduct(page, { name: 'Pasta', size: 500 });
  await button(page, 'Add photo').click();
  await pickFile(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be read');
  await button(page, 'Close').click();
  await setPhoto(page, 1500, 2000);
  await pressSave(page);
  await expect(page).toHaveURL('/products');
  await page.reload();
  await expect(productRow(page, 'Pasta').locator('img')).toHaveJSProperty('naturalHeight', 1024);
  const large = { width: 768, height: 1024, located: false };
  expect(await storedPhotos(page)).toEqual([large]);

  await productRow(page, 'Pasta').click();
  await setPhoto(page, 300, 200);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedPhotos(page)).toEqual([large]);

  await productRow(page, 'Pasta').click();
  await setPhoto(page, 300, 200);
  await pressSave(page);
  await expect.poll(() => storedPhotos(page)).toEqual([{ width: 300, height: 200, located: false }]);

  await productRow(page, 'Pasta').click();
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No products yet')).toBeVisible();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});
