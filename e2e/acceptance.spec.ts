import { button, entry, field, logFood, quickAdd, startAt, tab } from './support/diary';
import { createProduct, pressSave, productRow } from './support/products';
import { setBudget } from './support/settings';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => startAt(page));

test('1. Empty start', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('day-title')).toHaveText('Wed, Jan 6');
  await expect(page.getByText('Nothing logged — tap + to add')).toHaveCount(4);
  await expect(page.getByTestId('streak')).toHaveText('0-day streak');
  await expect(page.getByText('Set a daily food budget')).toBeVisible();

  await button(page, 'Set budget').click();
  await field(page, 'Daily budget').fill('0');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter more than 0.');
  await field(page, 'Daily budget').fill('12,50');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('budget-status')).toContainText('$12.50 left');
  await expect(page.getByText('Set a daily food budget')).toBeHidden();
});

test('2. Cost calculation', async ({ page }) => {
  await createProduct(page);
  await tab(page, 'Day').click();
  await logFood(page, 'Pasta', '150');
  await page.reload();
  await expect(entry(page, 'Pasta')).toHaveText('Pasta150 g · 525 kcal$1.20');
  await expect(page.getByTestId('subtotal-lunch')).toHaveText('$1.20');
  await expect(page.getByTestId('day-spend')).toHaveText('$1.20');
  await expect(page.getByTestId('day-kcal')).toHaveText('525');
});

test('3. Budget progress', async ({ page }) => {
  await page.goto('/');
  await setBudget(page, '10.00');
  await tab(page, 'Day').click();
  await quickAdd(page, { cost: '8.50' });
  await expect(page.getByTestId('budget-status')).toContainText('Near budget');
  await expect(page.getByTestId('budget-bar')).toHaveCSS('background-color', 'rgb(192, 127, 10)');
  await quickAdd(page, { cost: '2.00' });
  await expect(page.getByTestId('budget-status')).toContainText('Over by $0.50');
  await expect(page.getByTestId('budget-bar')).toHaveCSS('background-color', 'rgb(179, 38, 30)');
});

test('7. Price history kept', async ({ page }) => {
  await createProduct(page);
  await tab(page, 'Day').click();
  await button(page, 'Previous day').click();
  await logFood(page, 'Pasta', '150');
  await tab(page, 'Foods').click();
  await productRow(page, 'Pasta').click();
  await field(page, 'Package price').fill('8.00');
  await pressSave(page);
  await expect(productRow(page, 'Pasta')).toContainText('$8.00');
  await page.goto('/day/2027-01-05');
  await expect(entry(page, 'Pasta')).toContainText('$1.20');

  await entry(page, 'Pasta').click();
  await field(page, 'Quantity').fill('200');
  await expect(page.getByText('$3.20 at today’s price, and $1.60 at the logged price')).toBeVisible();
  await page.getByRole('switch', { name: 'Keep logged price' }).click();
  await button(page, 'Save').click();
  await expect(entry(page, 'Pasta')).toHaveText('Pasta200 g · 700 kcal$1.60');
});

test('8. Streak', async ({ page }) => {
  await page.goto('/');
  for (let back = 1; back <= 3; back++) {
    await button(page, 'Previous day').click();
    await quickAdd(page, { cost: '1' });
  }
  await tab(page, 'History').click();
  await expect(page.getByTestId('current-streak')).toHaveText('3 days');
  await tab(page, 'Day').click();
  await quickAdd(page, { cost: '1' });
  await tab(page, 'History').click();
  await expect(page.getByTestId('current-streak')).toHaveText('4 days');
  await expect(page.getByTestId('best-streak')).toHaveText('4 days');
  await page.getByTestId('history-day').filter({ hasText: 'Jan 4' }).click();
  await expect(page).toHaveURL('/day/2027-01-04');
});

test('9. Future entries', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Next day').click();
  await quickAdd(page, { cost: '3' });
  await expect(page.getByTestId('day-spend')).toHaveText('$3.00');
  await expect(page.getByText('Planned', { exact: true })).toBeVisible();
  await expect(page.getByText('Planned spend')).toBeVisible();
  await expect(page.getByTestId('streak')).toHaveText('0-day streak');
  await button(page, 'Today').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$0.00');
});

test('10. Regular products', async ({ page }) => {
  await createProduct(page, { name: 'Yogurt', regular: true });
  await createProduct(page, { name: 'Apples' });
  await tab(page, 'Day').click();
  await logFood(page, 'Apples', '100');
  await button(page, 'Add to dinner').click();
  await expect(tab(page, 'Saved')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('food-row')).toHaveText([/Yogurt/, /Apples/]);
});

test('11. Product delete', async ({ page }) => {
  await createProduct(page);
  await tab(page, 'Day').click();
  await logFood(page, 'Pasta', '150');
  await logFood(page, 'Pasta', '50', 'dinner');
  await tab(page, 'Foods').click();
  await productRow(page, 'Pasta').click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('dialog')).toContainText('2 entries');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(productRow(page, 'Pasta')).toBeHidden();
  await tab(page, 'Day').click();
  await expect(page.getByTestId('entry')).toHaveText([/Pasta.*\$1.20/, /Pasta.*\$0.40/]);
});
