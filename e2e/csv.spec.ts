import { readFileSync } from 'node:fs';
import { chooseCsv, importCsv } from './support/csv';
import { button } from './support/diary';
import { expect, test } from './support/test';

const sample = (name) => readFileSync(`test/samples/csv/${name}`);

async function exported(page, name) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await download).path(), 'utf8');
}

test('a file is previewed, imported once, exported, and undone after a reload', async ({ page }) => {
  await page.goto('/settings/data');
  await chooseCsv(page, sample('diary-excel-de.csv'), 'old.csv');
  const preview = page.getByRole('dialog');
  for (const text of [
    '$11.91',
    '4 entries · Dec 13 – Dec 14, 2026',
    '1,507 kcal',
    '1 entry has no price',
    'prices in €',
  ]) {
    await expect(preview).toContainText(text);
  }
  await button(page, 'Import').dblclick();
  await expect(page.getByTestId('import-result')).toHaveText('Imported 4 entries');

  const entries = await exported(page, 'Export CSV');
  expect(entries).toContain('2026-12-14,dinner,Döner kebab,1,pc,9.50,USD,872,41,78,43,no,no');
  expect(await exported(page, 'Export daily totals')).toContain('2026-12-13,2.41,');
  await chooseCsv(page, entries);
  await expect(preview).toContainText('4 entries are in your diary already');
  await button(page, 'Import').click();
  await expect(page.getByTestId('import-result')).toContainText('Imported 0');

  await page.reload();
  await button(page, 'Undo old.csv').click();
  await button(page, 'Remove them').click();
  await expect(page.getByText('The import was undone')).toBeVisible();
  expect(await exported(page, 'Export CSV')).not.toContain('kebab');
});

test('the preview asks what a file leaves open, and names what it cannot read', async ({ page }) => {
  await page.goto('/settings/data');
  await chooseCsv(page, Buffer.from('date,name\n2026-12-13,Döner', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await button(page, 'Close').click();

  await chooseCsv(page, 'date;meal;name;kcal\n03/04/2026;Late;Pizza;1.160\n03/04/2026;lunch;Soup;lots\n');
  await page.getByRole('radio', { name: 'Apr 3, 2026' }).click();
  await expect(page.getByRole('radio', { name: 'Apr 3, 2026' })).toBeChecked();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: '1160 (thousands)' }).click();
  await expect(page.getByText('Line 3: “lots” under “kcal” is not a number')).toBeVisible();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await button(page, 'Import').click();
  await expect(page.getByTestId('import-result')).toContainText('1 row could not be read');
  expect(await exported(page, 'Export CSV')).toContain('2026-04-03,dinner,Pizza,,,,USD,1160,');
});

test('a price list becomes products, and Undo takes them away', async ({ page }) => {
  await importCsv(page, sample('products.csv'));
  expect(await exported(page, 'Export products')).toContain(
    "Rolled oats,,'042100005264,1,kg,3.49,USD,Valley Foods",
  );
  await button(page, 'Undo').click();
  await expect(page.getByTestId('import-result')).toBeHidden();
  expect(await exported(page, 'Export products')).not.toContain('oats');
});
