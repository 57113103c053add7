import { expect } from './test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true }).or(scope.getByRole('searchbox', { name, exact: true }));
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: true });
export const entry = (page, text) => page.getByTestId('entry').filter({ hasText: text });
export const foodRow = (page, text) => page.getByTestId('food-row').filter({ hasText: text }).first();

/** Sets the browser's clock, which then runs on. Call it before the first page is loaded. */
export async function startAt(page, localTime = '2027-01-06T12:00') {
  await page.clock.install({ time: new Date(localTime) });
}

/** From the Day screen, logs a food that is under Saved, and ends on the Day screen again. */
export async function logFood(page, name, quantity, meal = 'lunch') {
  await button(page, `Add to ${meal}`).click();
  await foodRow(page, name).click();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Add').click();
  await expect(entry(page.getByTestId(`meal-${meal.replace('snacks', 'snack')}`), name).last()).toBeVisible();
}

export async function quickAdd(page, { cost = '', name = '', kcal = '' }) {
  await button(page, 'Quick add').click();
  await field(page, 'Cost').fill(cost);
  await field(page, 'Calories').fill(kcal);
  await field(page, 'Name').fill(name);
  await button(page, 'Add').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
