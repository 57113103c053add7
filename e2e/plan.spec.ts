import { EATERS, planInput } from '@test/support/eaters';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe, cook } from '@test/support/recipes';
import { button, startAt, tab } from './support/diary';
import { calendarDay, importEater, planDay, planMeal, proposedDay, setTargets } from './support/plan';
import { restorePrepared } from './support/prepared-diary';
import { expect, test } from './support/test';

test('a proposal is kept, swapped, excluded and accepted, and says what it misses', async ({ page }) => {
  await startAt(page);
  await page.goto('/plan');
  await button(page, 'Fill my plan').click();
  await expect(page.getByTestId('plan-advice')).toContainText(/A breakfast.*A lunch.*A dinner/);

  await importEater(page, planInput(EATERS.vegetarian, { days: 28 }));
  await setTargets(page, { 'Daily budget': '3.50', 'Energy goal': '1600', 'Protein goal': '60' });
  await tab(page, 'Plan').click();
  await button(page, 'Fill my plan').click();
  const verdict = page.getByTestId('plan-verdict');
  await expect(verdict).toContainText(
    /cannot both be met.*4 days are over the daily budget, by \$\d\.\d\d in all/,
  );
  await expect(page.getByTestId('plan-advice')).toContainText('A price for Halloumi');
  await page.getByRole('radio', { name: 'Keep to my budget' }).click();
  await expect(verdict).toContainText(/days are up to \d+ kcal short/);
  await page.getByRole('radio', { name: 'Meet my goals' }).click();
  await expect(verdict).not.toContainText('kcal short');

  const meal = (name) =>
    proposedDay(page, '2027-01-06').getByTestId('proposed-meal').filter({ hasText: name });
  const lunch = (await meal('Lunch').textContent()).replace('Lunch', 'Lunch · kept');
  await page.getByRole('checkbox', { name: 'Keep lunch, Today' }).click();
  await meal('Dinner').click();
  await page.getByTestId('swap-option').filter({ hasText: 'Vegetable lasagne' }).click();
  await expect(meal('Dinner')).toContainText(/kept.*Vegetable lasagne.*\$2\.87/);
  await expect(meal('Lunch')).toHaveText(lunch);

  const withRice = page.getByTestId('proposed-meal').filter({ hasText: 'Rice' });
  await withRice.first().click();
  await button(page, 'Exclude Rice').click();
  await expect(withRice).toHaveCount(0);
  await expect(button(page, 'Allow Rice again')).toBeVisible();
  await meal('Snacks').click();
  await button(page, 'Leave this meal empty').click();

  const accept = button(page, 'Add 11 meals to my plan');
  await expect(accept).toBeEnabled();
  const cost = await page.getByTestId('proposal-cost').textContent();
  await accept.dblclick();
  await expect(page.getByTestId('week-summary')).toContainText(`${cost} planned`);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('week-summary')).toContainText('$0.00 planned');

  await button(page, 'Fill my plan').click();
  await expect(button(page, 'Allow Rice again')).toBeVisible();
  await expect(withRice).toHaveCount(0);
  await button(page, 'Allow Rice again').click();
  await expect(withRice.first()).toBeVisible();
});

test('a batch is spread, a meal moved and the week repeated, up to 30 days ahead', async ({ page }) => {
  await restorePrepared(page, async (store) => {
    const pasta = await addProduct(store);
    await logProduct(store, pasta, grams(100), { day: '2027-01-07' });
    await cook(store, await addRecipe(store, [[pasta, grams(600)]], { portions: 3 }));
  });
  await page.goto('/plan');

  await page.getByRole('button', { name: 'Spread Chili over days' }).click();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await page.getByRole('checkbox', { name: 'Sat, Jan 9' }).click();
  await button(page, 'Plan 3 meals').click();
  for (const day of ['2027-01-06', '2027-01-08', '2027-01-09']) {
    await expect(planMeal(page, day, 'Dinner')).toHaveText('DinnerChili$1.60');
  }
  await expect(page.getByTestId('week-summary')).toContainText('$0.00 eaten · $5.60 planned');

  await planMeal(page, '2027-01-07', 'Lunch').click();
  await button(page, 'Copy or move').click();
  await page.getByRole('radio', { name: 'Move' }).click();
  await calendarDay(page, 'January 8').click();
  await button(page, 'Move to Fri, Jan 8').click();
  await expect(planMeal(page, '2027-01-08', 'Lunch')).toHaveText('LunchPasta$0.80');
  await expect(planDay(page, '2027-01-07').getByTestId('plan-meal')).toHaveCount(0);

  await button(page, 'Repeat a week').click();
  await page.getByRole('button', { name: 'Copy to the week of Jan 31' }).click();
  // Saturday's chili would be on the 31st day from now.
  await expect(page.getByText('Planned 3 meals')).toBeVisible();
  await expect(page.getByTestId('week-cost')).toHaveText('$4.00');
  await expect(page.getByTestId(/^plan-day-/)).toHaveCount(6);
  await expect(button(page, 'Next week')).toBeDisabled();
  await button(page, 'This week').click();
  await expect(page.getByTestId('week-cost')).toHaveText('$5.60');
});
