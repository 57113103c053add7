import { addProduct, grams, logProduct } from '@test/support/foods';
import { button, entry, field, foodRow, logFood, quickAdd, startAt, tab } from './support/diary';
import { restorePrepared } from './support/prepared-diary';
import { createProduct } from './support/products';
import { expect, test } from './support/test';

async function swipe(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a swipe deletes at once, and Undo restores for five seconds', async ({ page }) => {
  await startAt(page);
  await page.goto('/');
  await quickAdd(page, { cost: '2', name: 'Coffee' });
  await swipe(page, entry(page, 'Coffee'));
  await expect(page.getByTestId('day-spend')).toHaveText('$0.00');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Undo').click();
  await swipe(page, entry(page, 'Coffee'));
  await expect(page.getByText('Deleted Coffee')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(button(page, 'Undo')).toBeHidden();
  await page.reload();
  await expect(page.getByText('Nothing logged')).toHaveCount(4);
});

test('bad input is named at its field, typing keeps the focus, and a double tap saves once', async ({
  page,
}) => {
  await createProduct(page);
  await tab(page, 'Day').click();
  await button(page, 'Add to lunch').click();
  await foodRow(page, 'Pasta').click();
  for (const [text, message] of [
    ['0', 'Enter more than 0.'],
    ['lots', 'Enter a number, such as 2.5.'],
    ['10001', 'Enter at most 10,000 g.'],
  ]) {
    await field(page, 'Quantity').fill(text);
    await button(page, 'Add').click();
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await field(page, 'Quantity').fill('');
  await page.keyboard.type('125');
  await expect(field(page, 'Quantity')).toHaveValue('125');
  await expect(page.getByTestId('quantity-figures')).toContainText('$1.00');
  await button(page, 'Add').dblclick({ delay: 60 });
  await expect(page.getByTestId('day-spend')).toHaveText('$1.00');

  await button(page, 'Add to dinner').click();
  await button(page, 'Log Pasta').dblclick();
  await button(page, 'Done').click();
  await expect(page.getByTestId('entry')).toHaveText([/125 g/, /100 g/]);
});

test('at midnight the day rolls over, a sheet keeps its date, and the plan waits for a tap', async ({
  page,
}) => {
  await startAt(page, '2027-01-06T23:50');
  await page.goto('/day/2027-01-07');
  await quickAdd(page, { cost: '3', name: 'Toast' });
  await quickAdd(page, { cost: '4', name: 'Soup' });
  await button(page, 'Today').click();
  await button(page, 'Quick add').click();
  await field(page, 'Cost').fill('1');
  await page.clock.fastForward('11:00');
  await expect(page.getByTestId('day-title')).toHaveText('Thu, Jan 7');
  await button(page, 'Add').click();

  await expect(page.getByText('2 planned entries are waiting, $7.00')).toBeVisible();
  await expect(page.getByTestId('day-spend')).toHaveText('$0.00');
  await button(page, 'Mark Toast as eaten').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$3.00');
  await button(page, 'Mark the day as eaten').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$7.00');
  await button(page, 'Previous day').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$1.00');
});

test('meals are copied, moved, saved under a name, and found again in History', async ({ page }) => {
  await startAt(page);
  await createProduct(page, { name: 'Crème fraîche' });
  await tab(page, 'Day').click();
  await logFood(page, 'Crème', '150');
  await quickAdd(page, { cost: '2', name: 'Coffee' });

  await button(page, 'Options for Lunch').click();
  await button(page, 'Save as a meal').click();
  await field(page, 'Name').fill('Usual lunch');
  await page.keyboard.press('Enter');
  await button(page, 'Add to dinner').click();
  await button(page, 'Log Usual lunch').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('subtotal-dinner')).toHaveText('$3.20');

  await button(page, 'Options for Dinner').click();
  await button(page, 'Copy or move').click();
  await page.getByRole('radio', { name: 'Move' }).click();
  await button(page, 'Monday, January 4, 2027').click();
  await button(page, 'Move to Mon, Jan 4').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$3.20');

  await button(page, 'Copy or move this day').click();
  await button(page, 'Monday, January 4, 2027').click();
  await button(page, 'Friday, January 8, 2027').click();
  await button(page, 'Copy to 2 days').click();
  await button(page, 'Wed, Jan 6, pick a date').click();
  await button(page, 'Monday, January 4, 2027').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$6.40');

  await tab(page, 'History').click();
  await field(page, 'Search history').fill('creme');
  await expect(page.getByTestId('history-food')).toHaveText(['Crème fraîcheLast: Today · 3 times$1.20']);
});

test('an unknown or impossible route leads to today', async ({ page }) => {
  await startAt(page);
  for (const path of [
    '/nowhere',
    '/day/2027-02-30',
    '/day/2027-02-06',
    '/day/1999-01-01',
    '/products/missing',
    '/recipes/missing',
  ]) {
    await page.goto(path);
    await expect(page).toHaveURL('/');
    await expect(page.getByTestId('day-title')).toHaveText('Wed, Jan 6');
  }
  await page.goto('/day/2027-02-05');
  await expect(button(page, 'Next day')).toBeDisabled();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an evening meal is on its local day, though UTC is a day ahead', async ({ page }) => {
    await startAt(page, '2027-01-07T02:00Z');
    await page.goto('/');
    await quickAdd(page, { cost: '9', name: 'Tacos' });
    await expect(entry(page.getByTestId('meal-dinner'), 'Tacos')).toBeVisible();
    await page.goto('/day/2027-01-06');
    await expect(entry(page, 'Tacos')).toBeVisible();
  });
});

test('a very long day shows every entry once it is scrolled, and so does a long list of foods', async ({
  page,
}) => {
  await restorePrepared(page, async (store) => {
    for (let number = 10; number < 90; number++) {
      const product = await addProduct(store, { name: `Food ${number}` });
      await logProduct(store, product, grams(100), { meal: number < 50 ? 'breakfast' : 'snack' });
    }
  });
  await page.goto('/');
  await expect(page.getByTestId('day-spend')).toHaveText('$64.00');
  await expect(page.getByTestId('subtotal-snack')).toHaveText('$32.00');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 100);
  await expect(page.getByTestId('entry')).toHaveCount(80);

  await button(page, 'Search foods').click();
  await expect(foodRow(page, 'Food 89')).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(foodRow(page, 'Food 10')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
