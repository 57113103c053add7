import { seedDiary } from '@test/support/seeded-diary';
import { button } from './support/diary';
import { restorePrepared } from './support/prepared-diary';
import { expect, test } from './support/test';

const dollars = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

test('with no data, each card says what it needs', async ({ page }) => {
  await page.goto('/trends');
  for (const need of [
    /Nothing is logged in this period/,
    /Give a product its price/,
    /had a price 3 months ago/,
  ])
    await expect(page.getByText(need)).toBeVisible();
  await expect(page.getByRole('img', { name: /Cost per/ })).toHaveCount(0);
  await expect(page.getByTestId('trend-paid')).toHaveCount(0);
});

test('periods show their totals, bars open them, and a missing price is filled in', async ({ page }) => {
  const { entries } = await restorePrepared(page, (store) =>
    seedDiary(store, { days: 400, products: 200, entries: 3000 }),
  );
  const eaten = (from, to) => entries.filter(({ day, planned }) => !planned && from <= day && day <= to);
  const cost = (from, to) => dollars(eaten(from, to).reduce((sum, { costMinor }) => sum + costMinor, 0));
  const total = page.getByTestId('trend-total');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/trends');

  await expect(total).toHaveText(cost('2027-01-01', '2027-01-06'));
  await expect(page.getByText(`Dec 1 – Dec 6, 2026 (${cost('2026-12-01', '2026-12-06')})`)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Tuesday, January 5, 2027, \$.* budget, part of your streak$/ }),
  ).toBeVisible();
  await expect(page.getByTestId('trend-inflation')).toContainText('Prices are');
  await button(page, 'Week').click();
  await expect(total).toHaveText(cost('2027-01-03', '2027-01-06'));
  await expect(button(page, 'Next week')).toBeDisabled();
  await button(page, 'All').click();
  await expect(total).toHaveText(cost('2025', '2028'));

  await button(page, 'Year').click();
  await button(page, 'Previous year').click();
  await expect(total).toHaveText(cost('2026-01-01', '2026-12-31'));
  await page.getByTestId('chart-bar').nth(2).click();
  await expect(total).toHaveText(cost('2026-03-01', '2026-03-31'));
  const { day } = eaten('2026-03-01', '2026-03-31')[0];
  await button(page, 'Show costs as a list').click();
  await page.getByRole('dialog').getByRole('button', { name: /Mar/ }).first().click();
  await expect(page.getByTestId('day-spend')).toHaveText(cost(day, day));

  const unpriced = eaten('2025', '2028').filter(({ costMinor }) => costMinor === null);
  const { name } = unpriced.find(({ source }) => source !== null);
  const rest = unpriced.filter((entry) => entry.name !== name).length;
  await page.goto('/trends');
  await button(page, 'All').click();
  await button(page, `${unpriced.length} entries have no price`).first().click();
  await page.getByRole('button', { name }).filter({ visible: true }).click();
  await page.locator('input:focus').fill('2');
  await page.keyboard.press('Enter');
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: /^Price/ })
    .click();
  await expect(page.getByText(`${rest} entries have no price`).filter({ visible: true })).toBeVisible();
});
