import { expect } from './test';

/** Sets the daily budget, and stays on Settings. */
export async function setBudget(page, text) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  const field = page.getByRole('textbox', { name: 'Daily budget' });
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toHaveAccessibleDescription(/Saved/);
}
