import { setBudget } from './support/settings';
import { field } from './support/diary';
import { expect, test } from './support/test';

test('settings save themselves, and a mistake stays in its field', async ({ page }) => {
  await page.goto('/settings');
  await setBudget(page, '10,5');
  await expect(field(page, 'Daily budget')).toHaveValue('10.50');

  await field(page, 'Weekly budget').fill('0');
  await field(page, 'Energy goal').fill('2000');
  await expect(field(page, 'Weekly budget')).toHaveAccessibleDescription(/more than 0, or leave it blank/);
  await expect(field(page, 'Weekly budget')).toHaveValue('0');
  await page.getByRole('radio', { name: 'kJ' }).click();
  await expect(field(page, 'Energy goal')).toHaveValue('8368');

  // Going back leaves the tab with no blur, as switching tabs does on a phone.
  await page.getByRole('tab', { name: 'Day', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await field(page, 'Monthly budget').fill('300');
  await page.goBack();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(field(page, 'Monthly budget')).toHaveValue('300.00');

  await page.reload();
  await expect(field(page, 'Daily budget')).toHaveValue('10.50');
  await expect(field(page, 'Weekly budget')).toHaveValue('');
  await expect(field(page, 'Monthly budget')).toHaveValue('300.00');
  await expect(field(page, 'Energy goal')).toHaveValue('8368');
  await setBudget(page, '');
  await page.reload();
  await expect(field(page, 'Daily budget')).toHaveValue('');
});

test('a change of currency keeps the figures, and asks only before losing decimals', async ({ page }) => {
  const choose = async (typed) => {
    await page.getByRole('button', { name: /^Currency/ }).click();
    await page.getByLabel('Search currencies').fill(typed);
    await page.keyboard.press('Enter');
  };
  await page.goto('/settings');
  await setBudget(page, '12.5');
  await choose('kuwait');
  await expect(field(page, 'Daily budget')).toHaveValue('12.500');

  await choose('yen');
  await expect(page.getByText('4.678 KWD becomes 5 JPY')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(field(page, 'Daily budget')).toHaveValue('12.500');
  await choose('jpy');
  await page.getByRole('button', { name: 'Round and change' }).click();
  await expect(field(page, 'Daily budget')).toHaveValue('13');

  await field(page, 'Currency symbol').fill('円');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Currency symbol')).toHaveAccessibleDescription(/Saved/);
  await page.reload();
  await expect(page.getByText('Shown as 円13')).toBeVisible();
});
