import { importCsv } from './csv';
import { button, field, tab } from './diary';
import { expect } from './test';

export const planDay = (page, day) => page.getByTestId(`plan-day-${day}`);
export const proposedDay = (page, day) => page.getByTestId(`proposed-day-${day}`);

/** Takes the text of each field by its label, such as { 'Weekly budget': '40' }. It stays on Settings. */
export async function setTargets(page, targets) {
  await tab(page, 'Settings').click();
  for (const [label, text] of Object.entries(targets)) {
    await field(page, label).fill(text);
    await field(page, label).press('Enter');
    await expect(field(page, label)).toHaveAccessibleDescription(/Saved/);
  }
}

/** Imports the foods and the diary that a made-up eater would give the planner, and ends on the Day screen. */
export async function importEater(page, input) {
  const csv = (heading, rows) => [heading, ...rows.map((cells) => cells.join())].join('\n');
  const money = (minor) => (minor === null ? '' : (minor / 100).toFixed(2));
  const products = input.foods.map(({ food: { name, pack, priceMinor, nutrients } }) => [
    name,
    pack.count,
    pack.measure,
    money(priceMinor),
    nutrients.kcal,
    nutrients.protein,
  ]);
  const entries = input.entries.map(({ day, meal, name, quantity, costMinor, nutrients }) => [
    day,
    meal,
    name,
    quantity?.count,
    quantity?.measure,
    money(costMinor),
    nutrients.kcal?.toFixed(1),
    nutrients.protein?.toFixed(1),
  ]);
  await importCsv(
    page,
    csv('name,package size,unit,price,kcal,protein', products),
    csv('date,meal,name,quantity,unit,cost,kcal,protein', entries),
  );
  await page.goto('/');
  await expect(button(page, 'Quick add')).toBeVisible();
}

export const planMeal = (page, day, meal) =>
  planDay(page, day).getByTestId('plan-meal').filter({ hasText: meal });

/** A day of the open calendar, such as "January 12". */
export const calendarDay = (page, date) => page.getByRole('dialog').getByRole('button', { name: `${date},` });
