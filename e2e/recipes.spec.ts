import { quantityOf } from '@/domain/amounts/quantity';
import { addProduct, grams } from '@test/support/foods';
import { addRecipe, portions } from '@test/support/recipes';
import { button, field } from './support/diary';
import { restorePrepared } from './support/prepared-diary';
import { fillProduct, pressSave } from './support/products';
import { expect, test } from './support/test';

// Name, grams in the package, its price, grams in the pot. The pot costs 9.435, so a sixth is 1.5725.
const CHILI = [
  ['Ground beef', 500, 480, 500],
  ['Kidney beans', 400, 90, 800],
  ['Chopped tomatoes', 400, 70, 800],
  ['Onions', 1000, 130, 300],
  ['Peppers', 500, 200, 150],
  ['Garlic', 100, 60, 10],
  ['Cumin', 40, 160, 5],
  ['Paprika', 50, 150, 5],
  ['Salt', 1000, 350, 10],
];

test('a nine-ingredient chili is typed in one go, cooked, eaten and thrown away', async ({ page }) => {
  await restorePrepared(page, async (store) => {
    for (const [name, pack, priceMinor] of CHILI)
      await addProduct(store, { name, pack: grams(pack), priceMinor });
  });
  await page.goto('/recipes');
  await button(page, 'New recipe').click();
  const enter = async (name, text) => {
    await expect(field(page, name)).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  };
  await enter('Name', 'Chili');
  await enter('Portions', '6');
  for (const [name, , , amount] of CHILI) {
    // One is given its amount in the sheet, which must leave the search ready for the next.
    await enter('Search foods', name === 'Garlic' ? name : `${name} ${amount}g`);
    if (name === 'Garlic') await enter('Quantity', `${amount}`);
    await expect(page.getByText(`Added ${amount} g ${name}`)).toBeVisible();
  }
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(page.getByTestId('portion-cost')).toHaveText('$1.57');
  await expect(page.getByRole('row', { name: /^Cost/ })).toContainText('$9.44');
  await expect(page.getByTestId('ingredient').first()).toContainText('51% of the cost');
  await button(page, 'Cook').click();
  const batch = page.getByTestId('batch-row').filter({ visible: true });
  await expect(batch).toContainText('6 portions left');
  await button(page, 'Log 1 portion of Chili').click();
  await expect(batch).toContainText('5 portions left');

  await batch.click();
  await expect(page.getByText('What is left cost $7.86 to make.')).toBeVisible();
  await button(page, 'Throw the rest away').click();
  await expect(batch).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(batch).toContainText('5 portions left');

  await page.goto('/');
  await expect(page.getByTestId('day-spend')).toHaveText('$1.57');
  await expect(page.getByTestId('entry')).toContainText('1 portion');
  await expect(page.getByTestId('suggestion').filter({ hasText: 'Chili · 5 left' }).first()).toBeVisible();
});

test('a recipe is priced, edited with a new product, and deleted from under another', async ({ page }) => {
  const sauce = await restorePrepared(page, async (store) => {
    const tomatoes = await addProduct(store, { name: 'Tomatoes' });
    const basil = await addProduct(store, { name: 'Basil', pack: grams(30), priceMinor: null });
    const recipe = await addRecipe(
      store,
      [
        [tomatoes, grams(500)],
        [basil, grams(30)],
      ],
      { name: 'Sauce', portions: 4, weight: quantityOf(0.5, 'kg') },
    );
    await addRecipe(store, [[recipe, portions(2)]], { name: 'Lasagne', portions: 1 });
    return recipe;
  });
  await page.goto(`/recipes/${sauce.id}`);
  await expect(page.getByText(/1 ingredient has no full price/)).toBeVisible();
  await page.getByTestId('ingredient').filter({ hasText: 'Basil' }).click();
  await page.locator('input:focus').fill('1,20');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('portion-cost')).toHaveText('$1.30');

  await button(page, 'Edit recipe').click();
  await field(page, 'Portions').fill('0');
  await button(page, 'Save').click();
  await expect(field(page, 'Portions')).toHaveAccessibleDescription('Enter more than 0.');
  await field(page, 'Portions').fill('5');
  await button(page, 'Add ingredients').click();
  await expect(page.getByTestId('food-row')).toHaveText([/Basil|Tomatoes/, /Basil|Tomatoes/]);
  await field(page, 'Search foods').fill('Zzz cream');
  await page.getByRole('button', { name: /Zzz cream/ }).click();
  await fillProduct(page, { name: 'Cream', size: '500', price: '4' });
  await pressSave(page);
  await field(page, 'Quantity').fill('100');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('running-cost')).toContainText('$1.20');
  await button(page, 'Save').click();

  await button(page, 'Delete recipe').click();
  await expect(page.getByText('1 other recipe uses it, and keeps a copy.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByTestId('recipe-row')).toHaveText([/Lasagne.*\$2\.40/]);
});
