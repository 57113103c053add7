import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DIST } from '../tools/web/project';
import { addressOf, serve } from '../tools/web/server';
import { writeServiceWorker } from '../tools/web/write-service-worker';
import { button, entry, field, foodRow, quickAdd } from './support/diary';
import { barcodeFrame, cameraShowing, writeFrame } from './support/fake-camera';
import { expect, test as base } from './support/test';

const CAMERA = join(tmpdir(), `food-cost-install-${process.pid}.y4m`);

/** A server of the test's own on a copy of the build, which it can stop or give a new version. */
const test = base.extend({
  host: async ({ browserName: _ }, run) => {
    const folder = mkdtempSync(join(tmpdir(), 'food-cost-host-'));
    cpSync(DIST, folder, { recursive: true, filter: (path) => !path.endsWith('.gz') });
    const server = await serve(folder, 0);
    const requests = [];
    server.on('request', ({ url }) => requests.push(url));
    const stop = () => server.close().closeAllConnections();
    await run({ folder, requests, stop, address: addressOf(server.address().port) });
    stop();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ host }, run) => run(host.address),
});

test.use({ serviceWorkers: 'allow', permissions: ['camera'], launchOptions: cameraShowing(CAMERA) });
test.afterAll(() => rmSync(CAMERA, { force: true }));

const listsKept = (page) => page.evaluate(async () => (await (await caches.open('reference')).keys()).length);

async function firstVisit(page) {
  await page.goto('/');
  await quickAdd(page, { name: 'Soup', cost: '2.20' });
  await expect.poll(() => listsKept(page), { timeout: 60_000 }).toBe(2);
}

test('after one visit it starts, searches and scans with no network', async ({ page, context, host }) => {
  writeFrame(CAMERA, barcodeFrame('EAN-13', '4006381333931'));
  await firstVisit(page);
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  host.stop();
  await devtools.send('Network.clearBrowserCache');
  await page.goto('/day/today');
  await expect(entry(page, 'Soup')).toBeVisible();
  await button(page, 'Search foods').click();
  await field(page, 'Search foods').fill('banana');
  await expect(foodRow(page, 'Banana')).toBeVisible();
  await page.goto('/');
  await button(page, 'Scan').click();
  await expect(field(page, 'Barcode')).toHaveValue(/4006381333931/);
});

test('an update waits to be asked for, keeps the diary and fetches only what changed', async ({
  page,
  host,
}) => {
  await firstVisit(page);
  const index = join(host.folder, 'index.html');
  const script = /\/_expo[^"]*\/index-[^"]*\.js/.exec(readFileSync(index, 'utf8'))[0];
  const newScript = script.replace('.js', '-2.js');
  renameSync(join(host.folder, script), join(host.folder, newScript));
  appendFileSync(join(host.folder, newScript), '\nglobalThis.isNewVersion = true;');
  writeFileSync(index, readFileSync(index, 'utf8').replace(script, newScript));
  writeServiceWorker(host.folder);
  expect(host.requests.filter((url) => url.endsWith('.db'))).toHaveLength(2);
  host.requests.length = 0;

  await page.reload();
  await expect(page.getByText('A new version is ready.')).toBeVisible();
  expect(await page.evaluate('globalThis.isNewVersion')).toBeUndefined();
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);

  await expect(entry(page, 'Soup')).toBeVisible();
  expect(await page.evaluate('globalThis.isNewVersion')).toBe(true);
  expect(new Set(host.requests)).toEqual(new Set(['/service-worker.js', '/index.html', newScript]));
});

test.describe('the content security policy', () => {
  test.use({ serviceWorkers: 'block', expectedFault: /Content Security Policy/ });

  test('refuses another origin and inline script, on a host that sends no header', async ({ page }) => {
    await page.route('**/settings/privacy', (route) => route.fulfill({ path: join(DIST, 'index.html') }));
    await page.goto('/settings/privacy');
    await expect(page.getByText('tells your browser to block connections to any other')).toBeVisible();
    // The suite's own server is on another port, which makes it another origin.
    const other = test.info().project.use.baseURL;
    const fetched = await page.evaluate(
      (url) =>
        fetch(url, { mode: 'no-cors' }).then(
          () => 'sent',
          () => 'refused',
        ),
      other,
    );
    expect(fetched).toBe('refused');
    await expect(page.addScriptTag({ content: 'document.title = "ran"' })).rejects.toThrow(
      /Content Security Policy/,
    );
  });
});
