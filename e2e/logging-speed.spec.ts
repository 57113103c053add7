import { importCsv } from './support/csv';
import { button, entry, field, logFood, startAt } from './support/diary';
import { person } from './support/person';
import { expect, test } from './support/test';

const PRODUCTS = `name,package size,unit,price,kcal,barcode
Rolled oats,1000,g,3.50,367,4006381333931
Eggs,12,pc,3.00,72,`;

async function expectStored(page, meal, rows) {
  const entries = page.getByTestId(`meal-${meal}`).getByTestId('entry');
  await expect(entries).toHaveCount(rows.length);
  await page.goto('/');
  await expect(entries).toHaveText(rows);
}

const OATS = 'Rolled oats60 g · 220 kcal$0.21';
const EGGS = 'Eggs2 pieces · 144 kcal$0.50';
const chip = (page, text) => page.getByTestId('suggestion').filter({ hasText: text });

test.beforeEach(async ({ page }) => {
  await startAt(page, '2027-01-06T12:30');
  await importCsv(page, PRODUCTS);
  await page.goto('/');
});

test('a usual food takes 1 action, two take 2, and yesterday’s meal 1, each with Undo', async ({ page }) => {
  await button(page, 'Previous day').click();
  await logFood(page, 'Rolled oats', '60', 'breakfast');
  await logFood(page, 'Eggs', '2', 'breakfast');
  await button(page, 'Today').click();

  const repeats = person(page);
  await repeats.tap(chip(page, 'Same as yesterday · $0.71'));
  await expect(page.getByTestId('entry')).toHaveText([OATS, EGGS]);
  expect(repeats.actions).toBe(1);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('day-spend')).toHaveText('$0.00');

  const picks = person(page);
  await picks.tap(chip(page, 'Rolled oats · 60 g · $0.21'));
  await expect(page.getByTestId('entry')).toHaveText([OATS]);
  expect(picks.actions).toBe(1);
  await picks.tap(chip(page, 'Eggs · 2 pieces · $0.50'));
  await expectStored(page, 'breakfast', [OATS, EGGS]);
  expect(picks.actions).toBe(2);
});

test('searching for two foods, each with its own amount, takes 6', async ({ page }) => {
  const someone = person(page);
  await someone.tap(button(page, 'Search foods'));
  await someone.type(['Search foods', 'oats 60g']);
  await someone.enter();
  await expect(field(page, 'Search foods')).toHaveValue('');
  await someone.type(['Search foods', '1/2 cup rice']);
  await someone.enter();
  await expect(field(page, 'Search foods')).toHaveValue('');
  await someone.tap(button(page, 'Done'));
  await expectStored(page, 'lunch', [OATS, /^Rice.*1\/2 cup · 103 kcalno price$/]);
  expect(someone.actions).toBe(6);

  // The built-in rice is now a product, and takes its price from the entry.
  await entry(page, 'Rice').click();
  await button(page, 'Add price').click();
  await field(page, 'Package size').fill('1000');
  await page.getByRole('textbox', { name: /price/i }).fill('2.00');
  await page.keyboard.press('Enter');
  await expect(entry(page, 'Rice')).toContainText('$0.06');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('foods that are entered faster than the diary answers are all logged, even after Done', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      if (window.isBusy) held.push(() => post.apply(this, message));
      else post.apply(this, message);
    };
    window.catchUp = () => {
      window.isBusy = false;
      held.forEach((send) => send());
    };
  });
  await page.reload();
  await button(page, 'Search foods').click();
  await expect(page.getByTestId('food-row')).toHaveCount(2);
  await page.evaluate(() => (window.isBusy = true));
  await field(page, 'Search foods').fill('oats 6g');
  await field(page, 'Search foods').fill('oats 60g');
  await button(page, 'Log Rolled oats').click();
  await page.keyboard.type('1/2 cup rice\n2 eggs\n');
  await button(page, 'Done').click();
  await page.evaluate(() => window.catchUp());
  await expectStored(page, 'lunch', [OATS, /^Rice.*1\/2 cup/, EGGS]);
});

test('a quick add takes 3, and 5 with calories', async ({ page }) => {
  const first = person(page);
  await first.tap(button(page, 'Quick add'));
  await first.type(['Cost', '4,50']);
  await first.enter();
  await expect(page.getByTestId('day-spend')).toHaveText('$4.50');
  expect(first.actions).toBe(3);

  const second = person(page);
  await second.tap(button(page, 'Quick add'));
  await second.type(['Cost', '12']);
  await second.tap(field(page, 'Calories'));
  await second.type(['Calories', '850']);
  await second.enter();
  await expectStored(page, 'lunch', ['Quick addEating out$4.50', 'Quick add850 kcal · Eating out$12.00']);
  expect(second.actions).toBe(5);
});
