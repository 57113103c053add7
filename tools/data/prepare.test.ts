import { existsSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listBuilder, offText, testCode, usdaText } from '@test/support/list-builder';
import { barcodeListInfo, publishersFiles } from './build-reference';
import { listPath } from './files';
import { ensureReference, offerBarcodeList, requireBarcodeList } from './prepare';

const OFF = gzipSync(offText([{ code: testCode(1), product_name: 'Downloaded' }]));
const USDA = zipSync({
  'foods.json': Buffer.from(usdaText([{ gtinUpc: testCode(2), description: 'Zipped' }])),
});

/** Stands in for both publishers. A path such as /reset/off.csv.gz says how the download goes wrong. */
async function publishers() {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    const [, fault] = request.url.split('/');
    const body = request.url.endsWith('.zip') ? USDA : OFF;
    const cut = body.subarray(0, -10);
    if (fault === 'gone') response.writeHead(404).end('Not found');
    else if (fault === 'short') response.end(cut);
    else if (fault === 'reset')
      response.writeHead(200, { 'Content-Length': body.length }).write(cut, () => response.destroy());
    else response.end(body);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const progress = vi.spyOn(process.stderr, 'write').mockImplementation(() => true);
  onTestFinished(() => {
    progress.mockRestore();
    server.closeAllConnections();
    server.close();
  });
  return { at: (path) => `http://127.0.0.1:${server.address().port}${path}`, requests, progress };
}

test('downloads show their progress, and one that fails or is cut off leaves the last list', async () => {
  const { at, progress } = await publishers();
  const { build, find } = listBuilder();
  await build([at('/ok/usda.zip'), at('/ok/off.csv.gz')]);
  expect(progress.mock.calls.join()).toContain('100%');

  for (const [path, message] of [
    ['/gone/usda.zip', /Could not download .* answered 404/],
    ['/reset/off.csv.gz', /Could not download/],
    ['/short/off.csv.gz', /Could not read off.csv.gz/],
    ['/short/usda.zip', /Could not read usda.zip/],
  ]) {
    await expect(build([at('/ok/off.csv.gz'), at(path)])).rejects.toThrow(message);
    expect([(await find(testCode(1))).name, (await find(testCode(2))).name]).toEqual([
      'Downloaded',
      'Zipped',
    ]);
  }
});

test('a fresh clone runs with no barcode list, is offered one, and needs it for a release', async () => {
  const { at, requests } = await publishers();
  const { folder, find } = listBuilder();
  async function offer(answer, path = '/ok/off.csv.gz') {
    const said = [];
    const ask = answer === null ? null : async (question) => said.push(question) && answer;
    await offerBarcodeList({ folder, sources: [at(path)], ask, say: (line) => said.push(line) });
    return said.join('\n');
  }

  await ensureReference(folder);
  expect(existsSync(listPath(folder, 'generic'))).toBe(true);
  expect(await find(testCode(1))).toBeNull();
  expect(() => requireBarcodeList(folder)).toThrow('npm run data');

  for (const answer of [null, '', 'no']) expect(await offer(answer)).toContain('npm run data');
  expect(requests).toEqual([]);
  expect(await offer('y', '/gone/off.csv.gz')).toMatch(/404[^]*Going on with no barcode list/);
  expect(await offer('y')).toMatch(/1 {2}kept from Open Food Facts/);

  await ensureReference(folder);
  expect((await find(testCode(1))).name).toBe('Downloaded');
  expect(await offer('y')).toBe('');
  expect(() => requireBarcodeList(folder)).not.toThrow();

  writeFileSync(listPath(folder, 'barcodes'), 'damaged');
  await ensureReference(folder);
  expect(barcodeListInfo(folder).sources).toEqual([]);
});

test("USDA's file is fetched only where the US is included", () => {
  const counts = [[], ['en:united-states', 'en:canada'], ['en:france']].map(
    (tags) => publishersFiles(tags).length,
  );
  expect(counts).toEqual([2, 2, 1]);
});
