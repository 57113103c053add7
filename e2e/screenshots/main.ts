// Makes the pictures in docs/images from the production build and a made-up diary. Usage: npm run screenshots
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { seedDiary } from '../../test/support/seeded-diary';
import { DIST, ROOT } from '../../tools/web/project';
import { addressOf, serve } from '../../tools/web/server';
import { buildWeb } from '../../tools/web/web-build';
import { chromiumPath } from '../support/chromium';
import { button, field, foodRow, tab } from '../support/diary';
import { restorePrepared } from '../support/prepared-diary';

const PHONE = { width: 390, height: 844 };
const GAP = 20;
const FOLDER = join(ROOT, 'docs/images');

const SCENES = {
  async day(page) {
    await page.getByTestId('suggestion').first().waitFor();
  },
  async search(page) {
    await button(page, 'Search foods').click();
    await field(page, 'Search foods').fill('2 eggs');
    await foodRow(page, 'boiled').waitFor();
    await foodRow(page, 'Eggs').click();
  },
  async trends(page) {
    await tab(page, 'History').click();
    await tab(page, 'Trends').click();
    await button(page, 'Previous month').first().click();
  },
  async shopping(page) {
    await tab(page, 'Plan').click();
    await tab(page, 'Shopping').click();
    await page.getByTestId('list-line').first().click();
  },
};

async function prepare(store) {
  await seedDiary(store, { days: 400, entries: 3000, products: 28, seed: 3 });
  // The picture is taken in the afternoon, with dinner still to come.
  await store.write(({ db, today }) =>
    db.deleteFrom('entry').where('day', '=', today).where('meal', 'in', ['dinner', 'snack']).execute(),
  );
}

async function main() {
  await buildWeb({ onlyIfStale: true });
  const server = await serve(DIST, 0);
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({
      viewport: PHONE,
      locale: 'en-US',
      baseURL: addressOf(server.address().port),
      serviceWorkers: 'block',
    });
    await restorePrepared(page, prepare);
    const pictures = [];
    for (const [index, scene] of Object.values(SCENES).entries()) {
      await page.emulateMedia({ colorScheme: index < 2 ? 'light' : 'dark' });
      await page.goto('/');
      await scene(page);
      await page.waitForTimeout(1000);
      pictures.push(await page.screenshot({ caret: 'hide' }));
    }
    const sheet = await browser.newPage({
      viewport: { width: pictures.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP },
    });
    const images = pictures.map(
      (png) => `<img style="border-radius:28px" src="data:image/png;base64,${png.toString('base64')}">`,
    );
    await sheet.setContent(
      `<body style="margin:0;padding:${GAP}px;display:flex;gap:${GAP}px;background:#cfd3c8">${images.join('')}`,
    );
    mkdirSync(FOLDER, { recursive: true });
    await sheet.screenshot({ path: join(FOLDER, 'screens.png') });
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
