import { button, entry, field, foodRow, startAt, tab } from './support/diary';
import { expect, test } from './support/test';

test.use({ locale: 'de-DE' });

test('the app follows the device’s language until another is chosen', async ({ page, context }) => {
  const choose = (name) => page.getByRole('radio', { name }).click();
  const html = page.locator('html');
  await startAt(page);
  await page.goto('/');
  await expect(page.getByText('Heute ausgegeben')).toBeVisible();
  await expect(html).toHaveAttribute('lang', 'de');

  await button(page, 'Mittagessen eintragen').click();
  await tab(page, 'Suche').click();
  await field(page, 'Suchen').fill('Käse');
  await expect(page.getByTestId('food-row').first()).toContainText(/käse/i);
  await field(page, 'Suchen').fill('2 EL Olivenöl');
  await foodRow(page, 'Olivenöl').click();
  await button(page, 'Hinzufügen').click();
  await expect(entry(page, 'Olivenöl')).toContainText('2 EL');

  // A notice that comes before the diary opens has no settings to go by.
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Dein Tagebuch ist in einem anderen Tab offen')).toBeVisible();
  await second.close();

  await tab(page, 'Einstellungen').click();
  await choose('Français');
  await tab(page, 'Jour').click();
  await expect(entry(page, 'Olivenöl')).toContainText('2 c.à.s.');
  await page.reload();
  await expect(page.getByText('Dépense du jour')).toBeVisible();
  await expect(html).toHaveAttribute('lang', 'fr');
  await button(page, 'Rechercher').click();
  await field(page, 'Rechercher').fill('fromage');
  await expect(foodRow(page, 'Cheddar')).toContainText('1 tranche');
  await button(page, 'Terminé').click();

  await tab(page, 'Réglages').click();
  await choose('Español');
  await choose('El del dispositivo');
  await page.getByRole('button', { name: /^Alle Daten löschen/ }).click();
  await field(page, 'Gib zur Bestätigung LÖSCHEN ein').fill('löschen');
  await button(page, 'Alles löschen').click();
  await expect(page.getByText('Alles wurde gelöscht')).toBeVisible();
});
