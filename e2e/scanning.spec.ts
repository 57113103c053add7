import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, entry, field } from './support/diary';
import { barcodeFrame, blankFrame, cameraShowing, writeFrame } from './support/fake-camera';
import { person } from './support/person';
import { createProduct, fillProduct, pressSave } from './support/products';
import { expect, test } from './support/test';

const video = join(tmpdir(), `food-cost-camera-${process.pid}.y4m`);
const OFFLINE = 'Offline — enter details manually';

test.use({ launchOptions: cameraShowing(video), permissions: ['camera'] });
test.beforeEach(() => writeFrame(video, blankFrame()));
test.afterAll(() => rmSync(video, { force: true }));

const sheetOf = (page, name) => page.getByRole('dialog', { name });

/** From the Day screen, holds a barcode in front of the camera. */
async function scan(page, symbology, digits) {
  writeFrame(video, barcodeFrame(symbology, digits));
  await button(page, 'Scan').click();
}

async function typeCode(page, digits) {
  await field(page, 'Type a barcode').fill(digits);
  await page.keyboard.press('Enter');
}

test('4. Known barcode, logged with its own amount in 3 actions', async ({ page }) => {
  await createProduct(page, { barcode: '4006381333931' });
  await page.goto('/');
  writeFrame(video, barcodeFrame('EAN-13', '4006381333931'));
  const someone = person(page);
  await someone.tap(button(page, 'Scan'));
  await expect(sheetOf(page, 'Pasta')).toBeVisible();
  await someone.type(['Quantity', '150']);
  await someone.enter();
  await expect(entry(page, 'Pasta')).toContainText('$1.20');
  expect(someone.actions).toBe(3);
  await page.reload();
  await expect(entry(page, 'Pasta')).toHaveText('Pasta150 g · 525 kcal$1.20');
});

test.describe('installed', () => {
  // The barcode list may still be on its way when the network goes.
  test.use({ serviceWorkers: 'allow', expectedFault: /net::ERR_.*barcodes/ });

  test('5. Unknown barcode, offline', async ({ page, context }) => {
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await scan(page, 'EAN-13', '4006381333931');
    await expect(page.getByText(OFFLINE)).toBeVisible();
    await expect(page.getByText(/is not in the built-in list/)).toBeVisible();
    await expect(field(page, 'Barcode')).toHaveValue('4006381333931');

    await fillProduct(page, { name: 'Pasta', size: 500, price: 4 });
    await pressSave(page);
    await button(sheetOf(page, 'Pasta'), 'Add').click();
    await expect(entry(page, 'Pasta')).toContainText('$0.80');

    // Scanning it again finds that one product.
    await button(page, 'Scan').click();
    await expect(sheetOf(page, 'Pasta')).toBeVisible();
  });
});

test('6. Camera denied', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto('/');
  await button(page, 'Scan').click();
  await expect(page.getByText(/The camera is needed to read barcodes/)).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText(/beside the address/)).toBeVisible();
  await page.getByRole('link', { name: 'Enter manually' }).click();
  await expect(field(page, 'Name')).toBeFocused();
});

test('EAN-8, UPC-A and UPC-E are read by the bundled decoder', async ({ page }) => {
  await page.goto('/');
  for (const [symbology, printed, shown] of [
    ['EAN-8', '20000059', '20000059'],
    ['UPC-A', '412345678903', '412345678903'],
    ['UPC-E', '04252614', '042100005264'],
  ]) {
    await scan(page, symbology, printed);
    await expect(field(page, 'Barcode')).toHaveValue(shown);
    await button(page, 'Back').click();
    await button(page, 'Done').click();
  }
});

test('the next weighed tray is the same product, after one confirmation', async ({ page }) => {
  await createProduct(page, { name: 'Mince', barcode: '2406024003177' });
  await page.goto('/');
  await button(page, 'Scan').click();
  await typeCode(page, '24060');
  await expect(page.getByRole('alert')).toHaveText('A barcode has 8 to 14 digits.');
  await typeCode(page, '2406024004525');
  await button(page, 'Yes, Mince').click();
  await button(sheetOf(page, 'Mince'), 'Close').click();
  await typeCode(page, '2406024009995');
  await expect(sheetOf(page, 'Mince')).toBeVisible();
});

test('the camera is released on leaving, even while it is still starting', async ({ page }) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.starts = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      return new Promise((resolve) => window.starts.push({ stream, finish: () => resolve(stream) }));
    };
  });
  const active = () => page.evaluate(() => window.starts.map(({ stream }) => stream.active));
  const finishStart = () => page.evaluate(() => window.starts.at(-1).finish());
  await page.goto('/');
  await button(page, 'Scan').click();
  await expect.poll(active).toEqual([true]);
  await finishStart();
  await page.getByRole('link', { name: 'Enter manually' }).click();
  await expect.poll(active).toEqual([false]);

  await button(page, 'Back').click();
  await expect.poll(active).toEqual([false, true]);
  await button(page, 'Done').click();
  await expect(page.locator('video')).toHaveCount(0);
  await finishStart();
  await expect.poll(active).toEqual([false, false]);
});
