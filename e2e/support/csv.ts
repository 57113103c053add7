import { expect } from './test';

/** Picks a file with this text or these bytes on the Data screen, which must be open. */
export async function chooseCsv(page, content, name = 'diary.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Seeds a test with entries or products. It loads the Data screen, and stays there. */
export async function importCsv(page, ...files) {
  await page.goto('/settings/data');
  for (const content of files) {
    await chooseCsv(page, content);
    await page.getByRole('button', { name: 'Import', exact: true }).click();
    await expect(page.getByTestId('import-result')).toHaveText(/^Imported [1-9][\d,]* \w+$/);
  }
}
