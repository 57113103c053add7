import { readFileSync, writeFileSync } from 'node:fs';
import { buildBarcodes } from '../tools/data/barcodes/build-barcodes';
import { button, entry, field, foodRow } from './support/diary';
import { expect, test } from './support/test';

const CODE = '4000000000013';
const OFFLINE_NOTICE = 'Offline — enter details manually';

/** Serves a list of one product in place of the build's own. `answer` may hold it back or swap it. */
async function serveSmallList(context, answer = async (list) => list) {
  const [rows, path] = [test.info().outputPath('rows.json'), test.info().outputPath('list', 'barcodes.db')];
  writeFileSync(rows, JSON.stringify([{ barcode: CODE, name: 'Test egg noodles', kcalPer100: 375 }]));
  await buildBarcodes(path, { sources: [rows], countries: [], maxBytes: 1e6, say: () => {} });
  const served = { times: 0 };
  await context.route('**/barcodes.*.db', async (route) => {
    served.times++;
    await route.fulfill({ body: await answer(readFileSync(path)) });
  });
  return served;
}

async function scan(page, code) {
  await button(page, 'Scan').click();
  await field(page, 'Type a barcode').fill(code);
  await page.keyboard.press('Enter');
}

const keptLists = (page) =>
  page.evaluate(async () => (await (await caches.open('reference')).keys()).map(({ url }) => url));

test('everyday foods do not wait for the barcode list, a scan does, and it is downloaded once', async ({
  page,
  context,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const served = await serveSmallList(context, (list) => held.then(() => list));

  await page.goto('/');
  await page.evaluate(async () =>
    (await caches.open('reference')).put('/barcodes.older.db', new Response('')),
  );
  await button(page, 'Search foods').click();
  await field(page, 'Search foods').pressSequentially('2 eggs');
  await expect(page.getByTestId('food-row').first()).toContainText('Egg, raw');
  await foodRow(page, 'Egg, raw').click();
  await button(page, 'Add').click();
  await expect(entry(page, 'Egg, raw')).toContainText('143');

  await scan(page, CODE);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText(OFFLINE_NOTICE)).toBeHidden();
  release();
  await expect(field(page, 'Name')).toHaveValue('Test egg noodles');
  await expect(field(page, 'Calories')).toHaveValue('375');
  await expect
    .poll(async () => (await keptLists(page)).sort())
    .toEqual([
      expect.stringMatching(/barcodes\.[0-9a-f]{32}\.db/),
      expect.stringMatching(/generic\.[0-9a-f]{32}\.db/),
    ]);

  await page.goto('/');
  await button(page, 'Search foods').click();
  await field(page, 'Search foods').fill('noodles test');
  await expect(foodRow(page, 'Test egg noodles')).toBeVisible();
  expect(served.times).toBe(1);
});

test('a list that is cut off is a miss and is not kept, and About can load it again', async ({
  page,
  context,
}) => {
  let isCut = true;
  await serveSmallList(context, async (list) => (isCut ? list.subarray(0, -4096) : list));

  await page.goto('/');
  await scan(page, CODE);
  await expect(page.getByText(OFFLINE_NOTICE)).toBeVisible();

  await page.goto('/settings/about');
  await expect(page.getByTestId('about-generic')).toContainText('8,789');
  await expect(page.getByTestId('about-barcodes')).toContainText('could not be loaded');
  isCut = false;
  await button(page, 'Try again').click();
  await expect(page.getByTestId('about-barcodes')).toContainText('From rows.json');
});
