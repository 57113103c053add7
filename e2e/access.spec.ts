import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { awkwardDiary } from './access/awkward-diary';
import { inspector, SMALL_PHONE } from './access/inspect';
import { DAMAGED, FIRST_DAY, TOURS, until } from './access/tour';
import { restorePrepared } from './support/prepared-diary';
import { storedFiles } from './support/stored-data';
import { expect, test } from './support/test';

test.use({ viewport: SMALL_PHONE });

async function visit(page, inspect, name, { path, shows, steps = [], dialogs = {} }, ids = {}) {
  await page.goto(path.replace(/:(\w+)/, (_, id) => ids[id]));
  for (const step of [until(shows), ...steps]) await step(page);
  await inspect(name);
  const open = page.locator('[aria-modal]');
  for (const [dialog, opening] of Object.entries(dialogs)) {
    for (const step of opening) await step(page);
    await expect(page.getByRole('dialog').last()).toBeVisible();
    await inspect(dialog);
    for (let count = await open.count(); count > 0; count = await open.count()) {
      await expect(
        page.getByRole('dialog').last().locator(':focus'),
        `The focus in ${dialog}`,
      ).toBeAttached();
      await page.keyboard.press('Escape');
      await expect(open).not.toHaveCount(count);
    }
    await expect(page.locator('main :focus, main:focus'), `The focus after ${dialog}`).toBeAttached();
  }
}

for (const [area, screens] of Object.entries(TOURS)) {
  test(`the screens and dialogs of ${area} are accessible in every theme and size`, async ({ page }) => {
    test.slow();
    const ids = await restorePrepared(page, awkwardDiary);
    const inspect = await inspector(page);
    for (const [name, screen] of Object.entries(screens)) await visit(page, inspect, name, screen, ids);
  });
}

test('so are the first day, and a diary that will not open', async ({ page }) => {
  const inspect = await inspector(page);
  await visit(page, inspect, 'first day', FIRST_DAY);
  await storedFiles(page, { damage: 200 });
  await visit(page, inspect, 'damaged', DAMAGED);
});

test('German words stay whole where they are tightest', async ({ page }) => {
  const { recipeId } = await restorePrepared(page, awkwardDiary);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await until('Tagesbudget')(page);
  const inspect = await inspector(page);
  await visit(page, inspect, 'Recipe', { path: `/recipes/${recipeId}`, shows: '6 Portionen übrig' });
  await visit(page, inspect, 'Pantry', {
    ...TOURS.planning.Pantry,
    dialogs: { 'stock-sheet': TOURS.planning.Pantry.dialogs['stock-sheet'] },
  });
});

test('the tour leaves out no screen and no dialog', () => {
  const sources = (folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => ({
        name: basename(file).split('.')[0],
        text: readFileSync(join(folder, file), 'utf8'),
      }));
  const routes = sources('src/shell/routes').flatMap(({ text }) =>
    [...text.matchAll(/route\(\s*'(\w+)'/g)].map(([, name]) => name),
  );
  const dialogs = ['src/components', 'src/features', 'src/shell']
    .flatMap(sources)
    .filter(({ text }) => /<(Confirm)?Sheet\b/.test(text))
    .map(({ name }) => name);
  const screens = Object.assign({}, ...Object.values(TOURS));
  const toured = [...Object.values(screens), FIRST_DAY, DAMAGED].flatMap((screen) =>
    Object.keys(screen.dialogs ?? {}),
  );
  const withoutForms = (names) => new Set(names.map((name) => name.split(' ')[0]));
  expect(withoutForms(Object.keys(screens))).toEqual(new Set(['Day', ...routes]));
  expect(withoutForms(toured)).toEqual(new Set(dialogs));
});
